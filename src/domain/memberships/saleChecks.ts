import { sumCharges } from '../billing/invoices/invoiceLines';
import type { Charge } from '../billing/records';
import { getDayOfMonth } from '../common/dates';
import type { RecordReader } from '../mutations/recordReader';
import { rejectWith, type Rejected } from '../mutations/rejections';
import type { Plan } from '../plans/records';
import { findBillingDay } from './billingDay';
import { listPeriodCounts } from './pricing/planPeriods';
import { quoteSale, type SaleTerms } from './pricing/saleQuote';
import type { Membership } from './records';

/** The mutators' counterpart of `getSaleTerms`. */
export async function readSaleTerms(
  recordReader: RecordReader,
  { studentId, shiftIds, startDate }: Membership,
  plan: Plan,
): Promise<SaleTerms> {
  const [student, memberships, [locker = null], plans] = await Promise.all([
    recordReader.getRecord('students', studentId),
    recordReader.listStudentRecords('memberships', studentId),
    recordReader.listStudentRecords('lockers', studentId),
    // Only a start on the first of a month can have another billing day.
    getDayOfMonth(startDate) === 1 ? recordReader.listAll('plans') : [],
  ]);
  const billingDay = findBillingDay(memberships, plans, startDate);
  return {
    plan,
    shiftIds,
    startDate,
    billingDay,
    locker,
    agreedPrice: student?.agreedPrice ?? null,
  };
}

/** A member without `fees` bills a quote of whole periods, and gives no more days than it has. */
export function checkQuotedSale(
  terms: SaleTerms,
  { endDate }: Membership,
  { feePaise, charges }: { feePaise: number; charges?: Charge[] },
): Rejected | null {
  const quotes = listPeriodCounts(terms).map((periodCount) => quoteSale(terms, { periodCount }));
  if (quotes[0]?.planPricePaise === null) return rejectWith({ code: 'planPriceMissing' });
  const quote = quotes.findLast(
    (candidate) =>
      candidate.feePaise === feePaise && candidate.totalPaise === feePaise + sumCharges(charges),
  );
  if (!quote) return rejectWith({ code: 'priceMismatch' });
  return endDate > quote.endDate
    ? rejectWith({ code: 'periodAboveInvoice', latestEndDate: quote.endDate })
    : null;
}
