import {
  calculateEndDate,
  countPeriodDays,
  LIMITS,
  listActivePlans,
  type Duration,
  type LibraryView,
  type MutationInput,
  type PlanFields,
} from '../../domain';
import { formatDuration } from '../../i18n';
import type { RegisterRow } from '../reading/readRow';
import { findMostFrequent, getNameKey, groupItems } from './grouping';
import type { ImportChoices } from './importChoices';

export type PlanInput = MutationInput<'addPlan'>;

/** The full-day rows, or the shift rows, that name one plan. */
export interface PlanGroup {
  key: string;
  /** As the register spells it; empty for the rows that name none. */
  text: string;
  type: PlanFields['type'];
  rowCount: number;
  /** Whether the library has a plan with this name. */
  isKnown: boolean;
  isNew: boolean;
  /** `null` when the library has no plan that fits and the rows give no fee to create one from. */
  plan: PlanInput | null;
}

type GetShiftId = (row: RegisterRow) => string | null;

const ONE_MONTH: Duration = { unitCount: 1, durationUnit: 'month' };
const AVERAGE_MONTH_DAY_COUNT = 30.4;
const DURATION_SAMPLE_COUNT = 50;
const TYPE_SUFFIXES = { full_day: ' (full day)', shift: ' (shift)' };

function estimateDayCount({ unitCount, durationUnit }: Duration): number {
  return durationUnit === 'month' ? unitCount * AVERAGE_MONTH_DAY_COUNT : unitCount;
}

/** The usual length of the rows' periods, else the length in the plan's name, else one month. */
function inferDuration(text: string, rows: readonly RegisterRow[]): Duration {
  const periods = rows
    .flatMap(({ startDate, endDate }) => (startDate && endDate ? [{ startDate, endDate }] : []))
    .slice(0, DURATION_SAMPLE_COUNT);
  const dayCount = findMostFrequent(periods.map(countPeriodDays));
  if (dayCount === undefined || dayCount > LIMITS.membershipDays) return parseDuration(text);

  const monthCount = Math.round(dayCount / AVERAGE_MONTH_DAY_COUNT);
  const months: Duration = { unitCount: monthCount, durationUnit: 'month' };
  // Many registers end a month on the day that it started: 5 January to 5 February.
  const monthlyPeriods = periods.filter(
    ({ startDate, endDate }) =>
      endDate === calculateEndDate(startDate, months) || endDate.slice(8) === startDate.slice(8),
  );
  const isMonthly = monthCount > 0 && monthlyPeriods.length * 2 > periods.length;
  return isMonthly ? months : { unitCount: dayCount, durationUnit: 'day' };
}

function parseDuration(text: string): Duration {
  const key = getNameKey(text);
  const [, count, unit] = /([1-9]\d*)(day|month)/.exec(key) ?? [];
  if (count) return { unitCount: Number(count), durationUnit: unit === 'day' ? 'day' : 'month' };
  if (/week/.test(key)) return { unitCount: 7, durationUnit: 'day' };
  if (/quarter/.test(key)) return { ...ONE_MONTH, unitCount: 3 };
  if (/halfyear/.test(key)) return { ...ONE_MONTH, unitCount: 6 };
  return /year|annual/.test(key) ? { ...ONE_MONTH, unitCount: 12 } : ONE_MONTH;
}

function findUsualFee(rows: readonly RegisterRow[]): number | undefined {
  return findMostFrequent(rows.flatMap(({ feePaise }) => (feePaise === null ? [] : [feePaise])));
}

/** Returns `null` when no row gives a fee. */
function inferPrices(rows: readonly RegisterRow[], getShiftId: GetShiftId) {
  const prices = { pricePaise: 0, shiftPricesPaise: {} as Record<string, number> };
  let hasFee = false;
  for (const [shiftId, shiftRows] of groupItems(rows, getShiftId)) {
    const feePaise = findUsualFee(shiftRows);
    if (feePaise === undefined) continue;
    hasFee = true;
    if (shiftId === null) prices.pricePaise = feePaise;
    else prices.shiftPricesPaise[shiftId] = feePaise;
  }
  return hasFee ? prices : null;
}

function findClosestPlan(plans: readonly PlanInput[], duration: Duration): PlanInput | undefined {
  function getDistance(plan: PlanInput): number {
    return Math.abs(estimateDayCount(plan) - estimateDayCount(duration));
  }
  return [...plans].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export function groupRowsByPlan(
  view: LibraryView,
  rows: readonly RegisterRow[],
  getShiftId: GetShiftId,
  choices: ImportChoices,
  generateId: () => string,
): Map<RegisterRow, PlanGroup> {
  const activePlans = listActivePlans(view);
  const takenNameKeys = new Set(activePlans.map((plan) => getNameKey(plan.name)));

  function getPlanType(row: RegisterRow): PlanFields['type'] {
    return getShiftId(row) === null ? 'full_day' : 'shift';
  }

  /** A plan is for the full day or for shifts, so one name in a register can need two plans. */
  function reserveName(name: string, type: PlanFields['type']): string {
    const freeName = takenNameKeys.has(getNameKey(name)) ? name + TYPE_SUFFIXES[type] : name;
    takenNameKeys.add(getNameKey(freeName));
    return freeName;
  }

  function buildGroup(key: string, groupRows: [RegisterRow, ...RegisterRow[]]): PlanGroup {
    const text = groupRows[0].plan;
    const type = getPlanType(groupRows[0]);
    const plans = activePlans.filter((plan) => plan.type === type);
    const nameKeys = [text, text + TYPE_SUFFIXES[type]].map(getNameKey);
    const knownPlan = plans.find((plan) => nameKeys.includes(getNameKey(plan.name)));
    const group = { key, text, type, rowCount: groupRows.length, isKnown: Boolean(knownPlan) };

    const duration = inferDuration(text, groupRows);
    const existingPlan =
      knownPlan ??
      plans.find((plan) => plan.id === choices.planIdsByKey.get(key)) ??
      (text === '' ? findClosestPlan(plans, duration) : undefined);
    if (existingPlan) return { ...group, isNew: false, plan: existingPlan };

    const prices = inferPrices(groupRows, getShiftId);
    if (!prices) return { ...group, isNew: false, plan: null };
    const name = reserveName(text || formatDuration(duration), type);
    const plan = { id: generateId(), name, type, ...duration, ...prices, registrationFeePaise: 0 };
    return { ...group, isNew: true, plan };
  }

  const groupsByRow = new Map<RegisterRow, PlanGroup>();
  const rowsByKey = groupItems(rows, (row) => `${getPlanType(row)} ${getNameKey(row.plan)}`);
  for (const [key, groupRows] of rowsByKey) {
    const group = buildGroup(key, groupRows);
    for (const row of groupRows) groupsByRow.set(row, group);
  }
  return groupsByRow;
}
