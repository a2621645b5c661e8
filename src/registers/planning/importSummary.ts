import { calculateInvoiceDue, compareText, type Enrolment, type LocalDate } from '../../domain';
import type { PlannedRow } from './planImport';

export interface ImportSummary {
  studentCount: number;
  paidPaise: number;
  duePaise: number;
  /** The latest month first. `month` is its first day. */
  monthlyPayments: { month: LocalDate; paidPaise: number }[];
  /** How many ready rows lack each value, and so take its default. */
  defaultedCounts: Record<'seat' | 'dates' | 'fee' | 'paid' | 'mode', number>;
}

export function calculateEnrolmentDue({ invoice, payment }: Enrolment): number {
  return calculateInvoiceDue({
    amountPaise: invoice.feePaise,
    discountPaise: invoice.discountPaise,
    paidPaise: payment?.amountPaise ?? 0,
  });
}

export function summarizeImport(rows: readonly PlannedRow[]): ImportSummary {
  const totals = { paidPaise: 0, duePaise: 0 };
  const studentIds = new Set<string>();
  const defaultedCounts = { seat: 0, dates: 0, fee: 0, paid: 0, mode: 0 };
  const paidPaiseByMonth = new Map<LocalDate, number>();
  for (const plannedRow of rows) {
    if (plannedRow.state !== 'ready') continue;
    const { row } = plannedRow.entry;
    const { input } = plannedRow.mutation;
    studentIds.add('student' in input ? input.student.id : input.studentId);
    totals.duePaise += calculateEnrolmentDue(input);
    if (row.seat === '') defaultedCounts.seat += 1;
    if (!row.startDate && !row.endDate) defaultedCounts.dates += 1;
    if (row.feePaise === null) defaultedCounts.fee += 1;
    if (row.paidPaise === null && row.balancePaise === null) defaultedCounts.paid += 1;
    if (!input.payment) continue;
    if (row.mode === null) defaultedCounts.mode += 1;
    const { amountPaise, paidOn } = input.payment;
    const month = `${paidOn.slice(0, 7)}-01`;
    totals.paidPaise += amountPaise;
    paidPaiseByMonth.set(month, (paidPaiseByMonth.get(month) ?? 0) + amountPaise);
  }
  const monthlyPayments = [...paidPaiseByMonth]
    .map(([month, paidPaise]) => ({ month, paidPaise }))
    .sort((first, second) => compareText(second.month, first.month));
  return { ...totals, studentCount: studentIds.size, monthlyPayments, defaultedCounts };
}
