import { formatRupees, joinDetails, listPlanPricesPaise, type PlanFields } from '../../../domain';
import { formatDuration, formatShiftHours, t } from '../../../i18n';
import type { PlanGroup } from '../../../registers/planning/planGroups';
import type { SeatGroup } from '../../../registers/planning/seatGroups';
import type { ShiftGroup } from '../../../registers/planning/shiftGroups';

const LISTED_SEAT_COUNT = 6;

export function describeSeatTarget({ isNew, seat: { label } }: SeatGroup): string {
  return isNew
    ? t('importExport:seats.new', { label })
    : t('importExport:setup.goesTo', { name: label });
}

export function describeSeatGroups(groups: readonly SeatGroup[]): string {
  const texts = groups
    .slice(0, LISTED_SEAT_COUNT)
    .map(({ isNew, text, seat }) => (isNew ? seat.label : `${text} = ${seat.label}`));
  const labels = texts.join(', ') + (groups.length > texts.length ? '…' : '');
  return groups.every((group) => group.isNew) ? t('importExport:seats.allNew', { labels }) : labels;
}

export function getShiftGroupTitle({ text }: ShiftGroup): string {
  return text || t('importExport:shift.blank');
}

export function describeShiftTarget({ target }: ShiftGroup): string {
  if (target.kind === 'undecided') return t('importExport:shift.undecided');
  if (target.kind === 'fullDay')
    return t('importExport:setup.goesTo', { name: t('common:fullDay') });
  const { name } = target.shift;
  const outcome =
    target.kind === 'new' ? t('importExport:shift.new') : t('importExport:setup.goesTo', { name });
  return joinDetails([outcome, formatShiftHours(target.shift)]);
}

export function describePlanKind({ type, isUnreserved }: PlanGroup): string {
  return joinDetails([t(`common:planType.${type}`), isUnreserved && t('common:unreserved')]);
}

export function getPlanGroupTitle(group: PlanGroup): string {
  const { text, type, isUnreserved } = group;
  if (text !== '') return joinDetails([text, describePlanKind(group)]);
  return joinDetails([
    t(`importExport:plan.blank.${type}`),
    isUnreserved && t('common:unreserved'),
  ]);
}

/** 1 month at ₹500 to ₹600 */
export function describePlanTerms(plan: PlanFields): string {
  const duration = formatDuration(plan);
  const prices = listPlanPricesPaise(plan);
  if (prices.length === 0) return duration;
  const lowest = formatRupees(Math.min(...prices));
  const highest = formatRupees(Math.max(...prices));
  return lowest === highest
    ? t('importExport:plan.terms', { duration, price: lowest })
    : t('importExport:plan.termsRange', { duration, lowest, highest });
}

export function describePlanTarget({ isNew, plan }: PlanGroup): string {
  if (!plan) return t('importExport:plan.undecided');
  const outcome = isNew
    ? t('importExport:plan.new')
    : t('importExport:setup.goesTo', { name: plan.name });
  return joinDetails([outcome, describePlanTerms(plan)]);
}
