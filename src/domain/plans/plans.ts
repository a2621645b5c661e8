import { sumValues } from '../common/sums';
import type { PlanFields } from './records';

/** The price of one period. Returns `null` when a shift plan has none for one of `shiftIds`. */
export function getPlanPricePaise(plan: PlanFields, shiftIds: readonly string[]): number | null {
  if (plan.type === 'full_day') return plan.pricePaise;
  const prices = shiftIds.flatMap((shiftId) => plan.shiftPricesPaise[shiftId] ?? []);
  if (prices.length === 0 || prices.length < shiftIds.length) return null;
  return sumValues(prices);
}

export function listPlanPricesPaise(plan: PlanFields): number[] {
  return plan.type === 'shift' ? Object.values(plan.shiftPricesPaise) : [plan.pricePaise];
}
