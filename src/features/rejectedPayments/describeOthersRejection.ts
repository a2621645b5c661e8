import type { LibraryView, LocalDate, Rejection } from '../../domain';
import { describeRejection, t } from '../../i18n';

/** `describeRejection` addresses whoever made the entry, and the owner reads about other people. */
export function describeOthersRejection(
  rejection: Rejection,
  view: LibraryView,
  today: LocalDate,
): string {
  const { code } = rejection;
  if (code === 'notMember' || code === 'permissionDenied' || code === 'clockAhead') {
    return t(`rejectedPayments:reason.${code}`);
  }
  return describeRejection(rejection, view, today);
}
