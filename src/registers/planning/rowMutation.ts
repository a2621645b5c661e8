import {
  calculateEndDate,
  ERASED_STUDENT_NAME,
  getEarlierDate,
  getOptionalDetails,
  getPlanPricePaise,
  multiplyDuration,
  omitEmptyDetails,
  PERIOD_COUNTS,
  type Enrolment,
  type LocalDate,
  type Mutation,
  type MutationInput,
  type Period,
  type PlanFields,
} from '../../domain';
import type { RowProblem } from '../problems';
import type { AskQuestion } from '../questions';
import type { RegisterRow } from '../reading/readRow';
import { calculateRowTotal, settleAmounts, type RowAmounts } from '../reading/rowAmounts';
import { calculateStartDate } from '../reading/rowPeriod';
import type { ImportChoices } from './importChoices';
import { estimatePeriodCount, isFeeImplausiblyLow } from './inferPlan';

export type RowMutation = Mutation<'importStudent' | 'importRenewal'>;

/** What the inputs of an admission and of a renewal share. */
export type ImportedEnrolment = Omit<MutationInput<'importRenewal'>, 'studentId'>;

export interface RowContext {
  today: LocalDate;
  choices: ImportChoices;
  generateId: () => string;
}

export function isLeftRow({ status }: RegisterRow): boolean {
  return status === 'left' || status === 'erased';
}

/** The plan gives the date that a row lacks. A fee of three times its price buys three periods. */
export function getRowPeriod(
  row: RegisterRow,
  plan: PlanFields,
  shiftIds: readonly string[],
  defaultStartDate: LocalDate,
): Period {
  if (row.startDate && row.endDate) return { startDate: row.startDate, endDate: row.endDate };
  const pricePaise = getPlanPricePaise(plan, shiftIds);
  const count = PERIOD_COUNTS.find((other) => pricePaise && other * pricePaise === row.feePaise);
  const duration = row.planDuration ?? multiplyDuration(plan, count ?? 1);
  const startDate =
    row.startDate ?? (row.endDate ? calculateStartDate(row.endDate, duration) : defaultStartDate);
  return { startDate, endDate: row.endDate ?? calculateEndDate(startDate, duration) };
}

/**
 * A register says who has a seat now, and nothing of earlier moves. So a row holds its seat from
 * today: one that has expired holds none, and no past occupant can block the present one.
 */
export function getSeatAssignedOn({ startDate }: Period, today: LocalDate): LocalDate | null {
  return startDate < today ? today : null;
}

interface Sale {
  row: RegisterRow;
  membership: Enrolment['membership'];
  pauses: ImportedEnrolment['pauses'];
  plan: PlanFields;
  askQuestion: AskQuestion;
}

/** Completes the amounts of a row that gives no fee with the plan's price. */
function completeAmounts({ row, membership, plan, askQuestion }: Sale): RowAmounts | RowProblem {
  if (row.feePaise !== null) return row;
  if (askQuestion('missingFee') === 'fix') return { code: 'missingFee', field: 'fee' };
  const pricePaise = getPlanPricePaise(plan, membership.shiftIds);
  if (pricePaise === null) return { code: 'noShiftPrice', field: 'fee', planName: plan.name };
  const feePaise = pricePaise * (estimatePeriodCount(membership, plan) ?? 1);
  const { amounts, problem } = settleAmounts({ ...row, feePaise }, askQuestion);
  return problem ?? amounts;
}

/** The price of one period of the plan that the student's renewals keep, if it is not the plan's. */
function findAgreedPrice({ row, membership, plan, askQuestion }: Sale): number | null {
  if (row.agreedPricePaise !== undefined) return row.agreedPricePaise;
  const pricePaise = getPlanPricePaise(plan, membership.shiftIds);
  if (row.feePaise === null || row.feePaise === pricePaise || isLeftRow(row)) return null;
  const count = estimatePeriodCount(membership, plan);
  if (count === null) return null;
  const ownPaise = row.feePaise / count;
  // The share of a long period is a price only when it is whole rupees, and not far below the plan's.
  const isPrice = count === 1 || (ownPaise % 100 === 0 && ownPaise * 2 > (pricePaise ?? 0));
  if (!isPrice || ownPaise === pricePaise) return null;
  return askQuestion('ownPrice') === 'agreedPrice' ? ownPaise : null;
}

/** Whether the row's fee is at most half of what the plan charges for so many periods. */
function isFeeFarBelowPlan({ row: { feePaise }, membership, plan }: Sale): boolean {
  const count = estimatePeriodCount(membership, plan) ?? 1;
  if (!feePaise || count === 1) return false;
  return feePaise * 2 <= count * (getPlanPricePaise(plan, membership.shiftIds) ?? 0);
}

function checkDates(sale: Sale): RowProblem | null {
  const { row, membership, askQuestion } = sale;
  const hasOneDate = (row.startDate === null) !== (row.endDate === null);
  if (hasOneDate && !row.planDuration && askQuestion('oneDate') === 'fix')
    return { code: 'missingDate', field: row.startDate ? 'endDate' : 'startDate' };
  const isAmbiguous =
    row.planPricePaise === null &&
    (isFeeImplausiblyLow(membership, row.feePaise ?? 0) || isFeeFarBelowPlan(sale));
  if (isAmbiguous && askQuestion('implausiblePlan') === 'fix')
    return { code: 'implausiblePlan', field: 'startDate' };
  return null;
}

export function buildRowEnrolment(
  sale: Sale,
  { today, choices, generateId }: RowContext,
): ImportedEnrolment | RowProblem {
  const { row, membership, pauses, askQuestion } = sale;
  const completed = checkDates(sale) ?? completeAmounts(sale);
  if ('code' in completed) return completed;
  // The library already has a renewing student's earlier dues and held money.
  const standing = { earlierDuePaise: 0, depositPaise: 0, advancePaise: 0 };
  const amounts = row.status === 'renewal' ? { ...completed, ...standing } : completed;
  const { earlierDuePaise, lockerFeePaise, depositPaise, registrationFeePaise } = amounts;
  const feePaise = amounts.feePaise ?? 0;
  const paidPaise =
    amounts.paidPaise ??
    (askQuestion('missingPaid') === 'paid' ? Math.max(0, calculateRowTotal(amounts, feePaise)) : 0);

  const advancePaise = amounts.advancePaise + amounts.overpaidPaise;
  const amountPaise = paidPaise + depositPaise + advancePaise;
  const pricePaise = findAgreedPrice(sale);
  const lockerCharge = { kind: 'locker' as const, name: row.locker, amountPaise: lockerFeePaise };
  const paidOn = getEarlierDate(row.paidOn ?? membership.startDate, today);
  return {
    membership,
    // An invoice is issued when its period starts, or earlier when it was paid earlier.
    issuedOn: getEarlierDate(membership.startDate, amountPaise === 0 ? today : paidOn),
    seatAssignedOn: getSeatAssignedOn(membership, today),
    ...(pauses && { pauses }),
    ...(pricePaise !== null && { agreedPrice: { pricePaise, expectedPaise: null } }),
    invoice: {
      id: generateId(),
      feePaise: feePaise + earlierDuePaise,
      ...(earlierDuePaise > 0 && { earlierDuePaise }),
      ...(lockerFeePaise > 0 && { charges: [lockerCharge] }),
      registrationFeePaise,
      discountPaise: amounts.discountPaise,
    },
    payment:
      amountPaise === 0
        ? null
        : {
            id: generateId(),
            amountPaise,
            mode: row.mode ?? choices.defaultMode,
            paidOn,
            note: '',
            ...(depositPaise > 0 && { depositPaise }),
            ...(advancePaise > 0 && { advancePaise }),
          },
  };
}

export function buildImportMutation(
  row: RegisterRow,
  enrolment: ImportedEnrolment,
  { today, generateId }: RowContext,
): Mutation<'importStudent'> {
  const { mobile, altMobile, address } = row;
  const name = row.status === 'erased' && mobile === '' ? ERASED_STUDENT_NAME : row.name;
  const { membership } = enrolment;
  const details = omitEmptyDetails(getOptionalDetails(row));
  const leftAt = row.leftOn ?? getEarlierDate(membership.endDate, today);
  return {
    type: 'importStudent',
    input: {
      student: { id: generateId(), name, mobile, altMobile, address, photoPath: null, ...details },
      ...enrolment,
      ...(row.joinedOn && { joinedOn: row.joinedOn }),
      leftAt: isLeftRow(row) ? leftAt : null,
    },
  };
}
