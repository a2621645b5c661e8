import type { PlanFields } from './records';

/** The price of one period. Returns `null` when a shift plan has none for one of `shiftIds`. */
export function getPlanPricePaise(plan: PlanFields, shiftIds: readonly string[]): number | null {
  if (plan.type === 'full_day') return plan.pricePaise;
  if (shiftIds.length === 0) return null;
  let totalPaise = 0;
  for (const shiftId of shiftIds) {
    const pricePaise = plan.shiftPricesPaise[shiftId];
    if (pricePaise === undefined) return null;
    totalPaise += pricePaise;
  }
  return totalPaise;
}

export function listPlanPricesPaise(plan: PlanFields): number[] {
  return plan.type === 'shift' ? Object.values(plan.shiftPricesPaise) : [plan.pricePaise];
}
