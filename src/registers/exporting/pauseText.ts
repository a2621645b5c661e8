import { joinDetails, type Membership } from '../../domain';
import type { Pause } from '../../domain/pauses';
import { t } from '../../i18n';

function formatPause({ kind, startDate, endDate, isSeatKept, reason }: Pause): string {
  const seatText = t(isSeatKept ? 'pauses:seatKept' : 'pauses:seatReleased');
  const kindText = kind === 'closure' ? t('pauses:libraryClosed') : seatText;
  return joinDetails([`${startDate} – ${endDate}`, kindText, reason]);
}

/** In the form that `parsePausesCell` reads. */
export function formatPauses(memberships: readonly Membership[]): string {
  return memberships.flatMap(({ pauses = [] }) => pauses.map(formatPause)).join('\n');
}
