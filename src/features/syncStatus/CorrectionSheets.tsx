import { useSnackbar } from '../../components';
import { findEditedPlan, getInvoiceSummary, type LibraryView } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { RefundSheet } from '../fees/corrections/RefundSheet';
import { PlanSheet } from '../plans/PlanSheet';

interface CorrectionSheetsProps {
  view: LibraryView;
  /** `null` closes the sheet. */
  correctedEntry: RejectedEntry | null;
  onClose: () => void;
}

/** The correction forms that open over the Sync screen. */
export function CorrectionSheets({ view, correctedEntry, onClose }: CorrectionSheetsProps) {
  const showSnackbar = useSnackbar();
  const today = useToday();
  const entry = correctedEntry?.entry;
  const plan = findEditedPlan(view, entry);
  const refundedSummary =
    entry?.type === 'refundPayment' ? getInvoiceSummary(view, today, entry.input.invoiceId) : null;

  return (
    <>
      <RefundSheet
        summary={refundedSummary ?? null}
        correctedEntry={correctedEntry ?? undefined}
        onClose={onClose}
      />
      <PlanSheet
        isOpen={entry?.type === 'addPlan' || plan !== undefined}
        plan={plan}
        correctedEntry={correctedEntry ?? undefined}
        onClose={onClose}
        onSaved={() => showSnackbar(t('syncStatus:planSaved'))}
      />
    </>
  );
}
