import {
  addDaysToDate,
  countDaysBetween,
  getMonthPeriod,
  type ExpenseFields,
  type LocalDate,
  type Plan,
} from '../../src/domain';
import type { Booking, DemoEnrolment, DemoLibrary } from './DemoLibrary';

const RENEWAL_PROBABILITY = 0.84;
/** A student who lapsed longer ago than this has been marked left, and has no dues. */
const FOLLOW_UP_DAY_COUNT = 21;

export interface SeatSlot {
  seatLabel: string;
  shiftId: string | null;
  /** Each student takes one of these at random. */
  plans: readonly Plan[];
}

function scheduleBalance(library: DemoLibrary, enrolment: DemoEnrolment): void {
  if (enrolment.duePaise === 0) return;
  const delayDayCount = library.random.drawInteger(4, FOLLOW_UP_DAY_COUNT);
  library.collectDue(enrolment, addDaysToDate(enrolment.membership.startDate, delayDayCount));
}

/** Schedules one student's admission, renewals and departure, and returns their last end date. */
function scheduleStudent(library: DemoLibrary, slot: SeatSlot, joinedOn: LocalDate): LocalDate {
  const { random, today } = library;
  const plan = random.drawItem(slot.plans);

  function drawBooking(startDate: LocalDate): Booking {
    const paidShare = random.drawItem([1, 1, 1, 1, 1, 1, 1, 0.5, 0.6, 0]);
    const discountPaise = random.drawBoolean(0.06) ? 100_00 : 0;
    return { ...slot, plan, startDate, paidShare, discountPaise };
  }

  let enrolment = library.admitStudent(drawBooking(joinedOn));
  scheduleBalance(library, enrolment);
  while (enrolment.membership.endDate < today && random.drawBoolean(RENEWAL_PROBABILITY)) {
    const startDate = addDaysToDate(enrolment.membership.endDate, 1);
    enrolment = library.renewMembership(enrolment.studentId, drawBooking(startDate));
    scheduleBalance(library, enrolment);
  }
  const { endDate } = enrolment.membership;
  if (countDaysBetween(endDate, today) > FOLLOW_UP_DAY_COUNT) {
    library.markStudentLeft(enrolment.studentId, addDaysToDate(endDate, 3));
  }
  return endDate;
}

/** Fills a seat's shift with one student after another, from `firstDate` to today. */
export function scheduleSeatHistory(
  library: DemoLibrary,
  slot: SeatSlot,
  firstDate = library.openedOn,
): void {
  const { random } = library;
  let joinedOn = addDaysToDate(firstDate, random.drawInteger(0, 29));
  while (joinedOn <= library.today) {
    const endDate = scheduleStudent(library, slot, joinedOn);
    joinedOn = addDaysToDate(endDate, random.drawInteger(4, 30));
  }
}

export interface MonthlyExpense extends Omit<ExpenseFields, 'date'> {
  dayOfMonth: number;
  /** The most that a month's amount can exceed `amountPaise` by, in rupees. */
  variationRupees?: number;
}

export function scheduleMonthlyExpenses(
  library: DemoLibrary,
  expenses: readonly MonthlyExpense[],
): void {
  let monthStart = library.openedOn;
  while (monthStart <= library.today) {
    for (const { dayOfMonth, variationRupees = 0, amountPaise, ...fields } of expenses) {
      library.addExpense({
        ...fields,
        date: addDaysToDate(monthStart, dayOfMonth - 1),
        amountPaise: amountPaise + library.random.drawInteger(0, variationRupees) * 100,
      });
    }
    monthStart = getMonthPeriod(monthStart, 1).startDate;
  }
}

export function listSeatLabels(firstNumber: number, lastNumber: number): string[] {
  const seatCount = lastNumber - firstNumber + 1;
  return Array.from({ length: seatCount }, (_, index) => `S${firstNumber + index}`);
}
