import { addMonths } from 'date-fns/addMonths';

import {
  addDaysToDate,
  calculateEndDate,
  getEarlierDate,
  getPlanPricePaise,
  toDate,
  toLocalDate,
  type Duration,
  type Enrolment,
  type LocalDate,
  type Mutation,
  type Period,
  type PlanFields,
} from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { calculateRowTotal, completeAmounts, describeBalanceMismatch } from '../reading/rowAmounts';
import type { ImportChoices } from './importChoices';

export type RowMutation = Mutation<'importStudent' | 'renewMembership'>;

export interface RowContext {
  today: LocalDate;
  choices: ImportChoices;
  generateId: () => string;
}

const PAYMENT_NOTE = 'Paid before the register was imported';

export function isLeftRow({ status }: RegisterRow): boolean {
  return status === 'left' || status === 'erased';
}

function calculateStartDate(endDate: LocalDate, { unitCount, durationUnit }: Duration): LocalDate {
  const nextDate = addDaysToDate(endDate, 1);
  if (durationUnit === 'day') return addDaysToDate(nextDate, -unitCount);
  return toLocalDate(addMonths(toDate(nextDate), -unitCount));
}

/** The plan's duration gives the date that a row lacks. */
export function getRowPeriod(
  row: RegisterRow,
  plan: Duration,
  defaultStartDate: LocalDate,
): Period {
  const startDate =
    row.startDate ?? (row.endDate ? calculateStartDate(row.endDate, plan) : defaultStartDate);
  return { startDate, endDate: row.endDate ?? calculateEndDate(startDate, plan) };
}

/**
 * A register says who has a seat now, and nothing of earlier moves. So a row holds its seat from
 * today: one that has expired holds none, and no past occupant can block the present one.
 */
export function getSeatAssignedOn({ startDate }: Period, today: LocalDate): LocalDate | null {
  return startDate < today ? today : null;
}

/** Returns the reason, in the user's words, when the row's amounts cannot be completed. */
export function buildRowEnrolment(
  row: RegisterRow,
  membership: Enrolment['membership'],
  plan: PlanFields,
  { today, choices, generateId }: RowContext,
): Enrolment | { reason: string } {
  const feePaise = row.feePaise ?? getPlanPricePaise(plan, membership.shiftIds);
  if (feePaise === null)
    return { reason: `The fee is missing, and ${plan.name} has no price for this shift.` };
  const amounts = completeAmounts({ ...row, feePaise });
  const balanceMismatch = describeBalanceMismatch(amounts);
  if (balanceMismatch) return { reason: balanceMismatch };

  const defaultPaidPaise = choices.isPaidByDefault ? calculateRowTotal(row, feePaise) : 0;
  const paidPaise = amounts.paidPaise ?? defaultPaidPaise;
  const invoice = {
    id: generateId(),
    feePaise: feePaise + row.earlierDuePaise,
    ...(row.earlierDuePaise > 0 && { earlierDuePaise: row.earlierDuePaise }),
    registrationFeePaise: 0,
    discountPaise: row.discountPaise,
  };
  if (paidPaise <= 0) return { membership, invoice, payment: null };
  const payment = {
    id: generateId(),
    amountPaise: paidPaise,
    mode: row.mode ?? choices.defaultMode,
    paidOn: getEarlierDate(membership.startDate, today),
    note: PAYMENT_NOTE,
  };
  return { membership, invoice, payment };
}

export function buildImportMutation(
  row: RegisterRow,
  enrolment: Enrolment,
  { today, generateId }: RowContext,
): Mutation<'importStudent'> {
  const { name, mobile, altMobile, address } = row;
  const { membership } = enrolment;
  const leftAt = row.leftOn ?? getEarlierDate(membership.endDate, today);
  return {
    type: 'importStudent',
    input: {
      ...enrolment,
      student: { id: generateId(), name, mobile, altMobile, address, photoPath: null },
      ...(row.joinedOn && { joinedOn: row.joinedOn }),
      issuedOn: getEarlierDate(membership.startDate, today),
      seatAssignedOn: getSeatAssignedOn(membership, today),
      leftAt: isLeftRow(row) ? leftAt : null,
    },
  };
}
