import {
  formatRupees,
  FULL_DAY_LABEL,
  listPlanPricesPaise,
  type PlanFields,
} from '../../../domain';
import { formatDuration, formatShiftHours } from '../../../i18n';
import type { PlanGroup } from '../../../registers/planning/planGroups';
import type { SeatGroup } from '../../../registers/planning/seatGroups';
import type { ShiftGroup } from '../../../registers/planning/shiftGroups';

const LISTED_SEAT_COUNT = 6;

export function describeSeatTarget({ isNew, seat }: SeatGroup): string {
  return isNew ? `New seat ${seat.label}` : `Goes to ${seat.label}`;
}

export function describeSeatGroups(groups: readonly SeatGroup[]): string {
  const labels = groups
    .slice(0, LISTED_SEAT_COUNT)
    .map(({ isNew, text, seat }) => (isNew ? seat.label : `${text} as ${seat.label}`));
  const prefix = groups.every((group) => group.isNew) ? 'New: ' : '';
  return `${prefix}${labels.join(', ')}${groups.length > labels.length ? ' and more' : ''}`;
}

export function getShiftGroupTitle({ text }: ShiftGroup): string {
  return text === '' ? 'No shift given' : text;
}

export function describeShiftTarget({ target }: ShiftGroup): string {
  if (target.kind === 'undecided') return 'Choose its hours, or one of your shifts';
  if (target.kind === 'fullDay') return `Goes to ${FULL_DAY_LABEL}`;
  const prefix = target.kind === 'new' ? 'New shift' : `Goes to ${target.shift.name}`;
  return `${prefix}, ${formatShiftHours(target.shift)}`;
}

export function getPlanGroupTitle({ text, type }: PlanGroup): string {
  if (text === '')
    return type === 'shift' ? 'Plan for shift students' : 'Plan for full-day students';
  return type === 'shift' ? `${text}, by shift` : text;
}

/** 1 month at ₹500 to ₹600 */
export function describePlanTerms(plan: PlanFields): string {
  const prices = listPlanPricesPaise(plan);
  const priceTexts = new Set([Math.min(...prices), Math.max(...prices)].map(formatRupees));
  return `${formatDuration(plan)} at ${[...priceTexts].join(' to ')}`;
}

export function describePlanTarget({ isNew, plan }: PlanGroup): string {
  if (!plan) return 'Choose a plan';
  return isNew ? `New plan, ${describePlanTerms(plan)}` : `Goes to ${plan.name}`;
}
