import { getExpectedInvoice } from '../../billing/invoices/invoiceChanges';
import { calculateInvoiceDue, listOpenInvoices } from '../../billing/invoices/invoices';
import type { LocalDate } from '../../common/dates';
import { proposeHeldSettlement, type HeldSettlementAmounts } from '../../heldMoney/heldSettlement';
import { sumHeldBalances } from '../../heldMoney/heldBalances';
import { findSuccessor, isUnreleased, listInvoiceMemberships } from '../../memberships/memberships';
import type { MutationInput } from '../../mutations/registry';
import type { StudentDetail, StudentPeriod } from '../studentDetail';

/** What becomes of the held money that no due takes. `hold` leaves all of it untouched. */
export type HeldMoneyChoice = 'return' | 'keep' | 'hold';

export interface DeparturePlan {
  /** `null` when no held money moves. */
  heldSettlement: HeldSettlementAmounts | null;
  /** The dues that remain after the cancellations and the held money, ready to be waived. */
  remainingDues: MutationInput<'markStudentLeft'>['waivers'];
}

/** One period for each invoice none of whose days has begun: what Mark left offers to cancel. */
export function listUnstartedPeriods(
  { futurePeriods, records: { memberships } }: StudentDetail,
  today: LocalDate,
): StudentPeriod[] {
  return futurePeriods.filter(
    ({ membership }) =>
      !findSuccessor(memberships, membership) &&
      listInvoiceMemberships(memberships, membership).every(
        (part) =>
          part.startDate > today && (isUnreleased(part) || findSuccessor(memberships, part)),
      ),
  );
}

export function planDeparture(
  { records, heldBalances }: StudentDetail,
  cancelledPeriods: readonly StudentPeriod[],
  heldMoneyChoice: HeldMoneyChoice,
): DeparturePlan {
  const invoices = listOpenInvoices(records.invoices).filter(
    ({ id }) => !cancelledPeriods.some(({ invoice }) => invoice?.id === id),
  );
  const heldPaise = sumHeldBalances(heldBalances);
  const heldSettlement =
    heldPaise > 0 && heldMoneyChoice !== 'hold'
      ? proposeHeldSettlement(heldBalances, invoices, heldMoneyChoice === 'keep' ? heldPaise : 0)
      : null;
  const dues = invoices.map((invoice) => {
    const allocation = heldSettlement?.allocations.find(
      ({ invoiceId }) => invoiceId === invoice.id,
    );
    return {
      invoiceId: invoice.id,
      amountPaise: calculateInvoiceDue(invoice) - (allocation?.amountPaise ?? 0),
      expectedInvoice: getExpectedInvoice(invoice),
    };
  });
  return { heldSettlement, remainingDues: dues.filter(({ amountPaise }) => amountPaise > 0) };
}
