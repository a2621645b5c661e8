import {
  calculatePaidPaise,
  compareText,
  sumCharges,
  type Enrolment,
  type LocalDate,
} from '../../domain';
import type { PlannedRow } from './planImport';

export interface ImportSummary {
  studentCount: number;
  paidPaise: number;
  duePaise: number;
  /** Deposits and advances, which are no income. */
  heldPaise: number;
  /** The latest month first. `month` is its first day. */
  monthlyPayments: { month: LocalDate; paidPaise: number }[];
  /** How many ready rows lack each value, and so take its default. */
  defaultedCounts: Record<'dates' | 'mode', number>;
}

export function calculateEnrolmentAmounts({ invoice, payment }: Enrolment) {
  const paidPaise = payment ? calculatePaidPaise(payment) : 0;
  const billedPaise = invoice.feePaise + invoice.registrationFeePaise + sumCharges(invoice.charges);
  return {
    paidPaise,
    duePaise: billedPaise - invoice.discountPaise - paidPaise,
    heldPaise: (payment?.amountPaise ?? 0) - paidPaise,
  };
}

export function summarizeImport(rows: readonly PlannedRow[]): ImportSummary {
  const totals = { paidPaise: 0, duePaise: 0, heldPaise: 0 };
  const studentIds = new Set<string>();
  const defaultedCounts = { dates: 0, mode: 0 };
  const paidPaiseByMonth = new Map<LocalDate, number>();
  for (const plannedRow of rows) {
    if (plannedRow.state !== 'ready') continue;
    const { row } = plannedRow.entry;
    const { input } = plannedRow.mutation;
    const { paidPaise, duePaise, heldPaise } = calculateEnrolmentAmounts(input);
    studentIds.add('student' in input ? input.student.id : input.studentId);
    totals.paidPaise += paidPaise;
    totals.duePaise += duePaise;
    totals.heldPaise += heldPaise;
    if (!row.startDate && !row.endDate) defaultedCounts.dates += 1;
    if (input.payment && row.mode === null) defaultedCounts.mode += 1;
    if (!input.payment || paidPaise === 0) continue;
    const month = `${input.payment.paidOn.slice(0, 7)}-01`;
    paidPaiseByMonth.set(month, (paidPaiseByMonth.get(month) ?? 0) + paidPaise);
  }
  const monthlyPayments = [...paidPaiseByMonth]
    .map(([month, paidPaise]) => ({ month, paidPaise }))
    .sort((first, second) => compareText(second.month, first.month));
  return { ...totals, studentCount: studentIds.size, monthlyPayments, defaultedCounts };
}
