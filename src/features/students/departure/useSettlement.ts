import { useState } from 'react';

import {
  buildCancellation,
  canVoidInvoicePayments,
  getLaterDate,
  getRefundMode,
  listRefundablePayments,
  sumAmounts,
  type Cancellation,
  type LocalDate,
  type Refund,
  type StudentPeriod,
  type StudentRecords,
} from '../../../domain';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';

/** A field that the user has not set follows its default. */
interface SettlementChoices {
  kind?: 'refund' | 'void';
  mode?: Refund['mode'];
  paidOn?: LocalDate;
}

/** What becomes of the money that was paid for `cancelledPeriods`. */
export function useSettlement(
  records: StudentRecords,
  cancelledPeriods: readonly StudentPeriod[],
  { canKeepAsAdvance }: { canKeepAsAdvance: boolean },
) {
  const today = useToday();
  const { generateId } = useServices();
  const [choices, setChoices] = useState<SettlementChoices>({});

  const invoices = cancelledPeriods.flatMap(({ invoice }) => (invoice?.paidPaise ? [invoice] : []));
  const refundable = invoices.flatMap(({ id }) => listRefundablePayments(records.payments, id));
  const canVoid = invoices.every((invoice) => canVoidInvoicePayments(invoice, records.payments));
  const kind = canVoid && choices.kind === 'void' ? 'void' : 'refund';
  const paidMode = getRefundMode(refundable[0]?.payment);
  const mode = choices.mode ?? (paidMode === 'advance' && !canKeepAsAdvance ? 'cash' : paidMode);
  const earliestDate = refundable.map(({ payment }) => payment.paidOn).reduce(getLaterDate, '');
  const paidOn = getLaterDate(choices.paidOn ?? today, earliestDate);

  /** A second save is refused, since its memberships are cancelled, so new refund ids are safe. */
  function buildCancellations(): Cancellation[] {
    return cancelledPeriods.map(({ membership }) =>
      buildCancellation(
        records,
        membership,
        kind === 'void' ? { kind } : { kind, id: generateId(), mode, paidOn },
      ),
    );
  }

  return {
    amountPaise: sumAmounts(refundable),
    canVoid,
    kind,
    mode,
    paidOn,
    earliestDate,
    updateChoices: (changes: SettlementChoices) => setChoices({ ...choices, ...changes }),
    buildCancellations,
  } as const;
}

export type Settlement = ReturnType<typeof useSettlement>;
