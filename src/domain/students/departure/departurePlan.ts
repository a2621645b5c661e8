import { getExpectedInvoice } from '../../billing/invoices/invoiceChanges';
import { calculateInvoiceDue, listOpenInvoices } from '../../billing/invoices/invoices';
import type { LocalDate } from '../../common/dates';
import { getHeldBalances, sumHeldBalances, type HeldBalances } from '../../heldMoney/heldBalances';
import { proposeHeldSettlement, type HeldSettlementAmounts } from '../../heldMoney/heldSettlement';
import { findSuccessor, isUnreleased, listInvoiceMemberships } from '../../memberships/memberships';
import type { MutationInput } from '../../mutations/registry';
import type { StudentDetail, StudentPeriod } from '../studentDetail';

/** What becomes of the held money that no due takes. `hold` leaves all of it untouched. */
export type HeldMoneyChoice = 'return' | 'keep' | 'hold';

export interface DepartureChoice {
  cancelledPeriods: readonly StudentPeriod[];
  /** What becomes of the money that was paid for `cancelledPeriods`. */
  settlementKind: 'refund' | 'void';
  heldMoney: HeldMoneyChoice;
}

export interface DeparturePlan {
  /** With the held money that a void gives back. */
  heldBalances: HeldBalances;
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
  { records }: StudentDetail,
  { cancelledPeriods, settlementKind, heldMoney }: DepartureChoice,
): DeparturePlan {
  function isCancelled(invoiceId: string | null): boolean {
    return cancelledPeriods.some(({ invoice }) => invoice?.id === invoiceId);
  }
  const invoices = listOpenInvoices(records.invoices).filter(({ id }) => !isCancelled(id));
  const heldBalances = getHeldBalances(
    records.payments.filter(
      ({ invoiceId }) => settlementKind !== 'void' || !isCancelled(invoiceId),
    ),
  );
  const heldPaise = sumHeldBalances(heldBalances);
  const heldSettlement =
    heldPaise > 0 && heldMoney !== 'hold'
      ? proposeHeldSettlement(heldBalances, invoices, heldMoney === 'keep' ? heldPaise : 0)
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
  const remainingDues = dues.filter(({ amountPaise }) => amountPaise > 0);
  return { heldBalances, heldSettlement, remainingDues };
}
