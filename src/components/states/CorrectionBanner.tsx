import { useLibrary } from '../../hooks/useLibrary';
import { describeRejection } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { Banner } from '../display/Banner';

/** Says why the "Not saved" entry that a form corrects was rejected. */
export function CorrectionBanner({ correctedEntry }: { correctedEntry?: RejectedEntry }) {
  const { view, today } = useLibrary();
  if (!correctedEntry) return null;
  const reason = describeRejection(correctedEntry.rejection, view, today);
  return <Banner tone="warning" message={`This was not saved. ${reason}`} />;
}
