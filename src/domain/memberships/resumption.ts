import { calculateInvoiceTotal } from '../billing/invoices/invoices';
import { isVoided } from '../billing/payments/payments';
import type { Invoice } from '../billing/records';
import {
  addDaysToDate,
  getLaterDate,
  isDateInPeriod,
  type LocalDate,
  type Period,
} from '../common/dates';
import { getSeatAvailability } from '../seats/seatAvailability';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { compareMemberships, findMembershipInvoice, findResumption } from './memberships';
import type { Membership, MembershipFields } from './records';
import { getStudentRecords, type StudentRecords } from './studentRecords';

/** The days of one released membership that a left student can have back. */
export interface ResumablePeriod extends Period {
  source: Membership;
  invoice: Invoice | undefined;
  /** What was waived on `invoice`. It is due again once the days are resumed. */
  restoredDuePaise: number;
}

/** Release 1.0 did not link resumed days to their source, so only their dates find the invoice. */
function findSourceInvoice(records: StudentRecords, source: Membership): Invoice | undefined {
  return (
    findMembershipInvoice(records, source) ??
    records.invoices.find((invoice) => isDateInPeriod(source.endDate, invoice))
  );
}

/** An invoice that charged nothing, or that a refund lowered, buys no days. */
function hasBilledDays({ payments }: StudentRecords, invoice: Invoice): boolean {
  const isRefunded = payments.some(
    (entry) =>
      entry.invoiceId === invoice.id && entry.invoiceReductionPaise > 0 && !isVoided(entry),
  );
  return !isRefunded && calculateInvoiceTotal(invoice) + (invoice.waivedPaise ?? 0) > 0;
}

/** The billed days from `today` on that `student` gave up on leaving, the earliest first. */
export function listResumablePeriods(
  { leftAt }: Student,
  records: StudentRecords,
  today: LocalDate,
): ResumablePeriod[] {
  if (leftAt === null) return [];
  const sources = records.memberships
    .filter(({ releasedOn, cancelledOn }) => releasedOn === leftAt && !cancelledOn)
    .filter((source) => !findResumption(records.memberships, source))
    .sort(compareMemberships);

  const periods: ResumablePeriod[] = [];
  // Two departures on one day can release memberships that overlap.
  let firstFreeDate = today;
  for (const source of sources) {
    const invoice = findSourceInvoice(records, source);
    if (source.endDate < firstFreeDate || (invoice && !hasBilledDays(records, invoice))) continue;
    const isInvoiceListed = periods.some((period) => period.invoice === invoice);
    periods.push({
      source,
      invoice,
      startDate: getLaterDate(source.startDate, firstFreeDate),
      endDate: source.endDate,
      restoredDuePaise: isInvoiceListed ? 0 : (invoice?.waivedPaise ?? 0),
    });
    firstFreeDate = addDaysToDate(source.endDate, 1);
  }
  return periods;
}

export function getResumablePeriods(
  view: LibraryView,
  today: LocalDate,
  studentId: string,
): ResumablePeriod[] {
  const student = view.getRecord('students', studentId);
  return student ? listResumablePeriods(student, getStudentRecords(view, studentId), today) : [];
}

export interface ResumedBooking {
  period: ResumablePeriod;
  fields: MembershipFields;
  planName: string;
  seatLabel: string;
}

/**
 * Puts each period on `seatId`. A later period that cannot have it, because its shift or dates
 * differ, takes the seat that it had, or else the first free one.
 */
export function getResumedBookings(
  view: LibraryView,
  today: LocalDate,
  { periods, seatId }: { periods: readonly ResumablePeriod[]; seatId: string | null },
): ResumedBooking[] {
  function findRenewalSeatId({ source, startDate, endDate }: ResumablePeriod) {
    const request = { studentId: source.studentId, shiftIds: source.shiftIds, startDate, endDate };
    const freeSeatIds = getSeatAvailability(view, today, request)
      .options.filter(({ conflict }) => !conflict)
      .map(({ seat }) => seat.id);
    return [seatId, source.seatId].find((id) => id && freeSeatIds.includes(id)) ?? freeSeatIds[0];
  }

  return periods.map((period, index) => {
    const { source, startDate, endDate } = period;
    const { planId, shiftIds } = source;
    const freeSeatId = index === 0 ? seatId : findRenewalSeatId(period);
    const bookedSeatId = source.seatId && (freeSeatId ?? source.seatId);
    return {
      period,
      fields: { planId, shiftIds, seatId: bookedSeatId, startDate, endDate },
      planName: view.getRecord('plans', planId)?.name ?? '',
      seatLabel: view.getRecord('seats', bookedSeatId)?.label ?? '',
    };
  });
}
