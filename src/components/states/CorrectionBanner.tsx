import { useRejectionText } from '../../hooks/useRejectionText';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { Banner } from '../display/Banner';

function RejectionBanner({ correctedEntry }: { correctedEntry: RejectedEntry }) {
  const reason = useRejectionText(correctedEntry);
  return <Banner tone="warning" message={t('syncStatus:correction.banner', { reason })} />;
}

/** Says why the "Not saved" entry that a form corrects was rejected. */
export function CorrectionBanner({ correctedEntry }: { correctedEntry?: RejectedEntry }) {
  return correctedEntry ? <RejectionBanner correctedEntry={correctedEntry} /> : null;
}
