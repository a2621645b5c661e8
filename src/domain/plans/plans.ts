import type { PlanFields } from './records';

/** Returns `null` when a shift plan has no price for `shiftId`. */
export function getPlanPricePaise(plan: PlanFields, shiftId: string | null): number | null {
  if (plan.type === 'full_day') return plan.pricePaise;
  return shiftId === null ? null : (plan.shiftPricesPaise[shiftId] ?? null);
}

export function listPlanPricesPaise(plan: PlanFields): number[] {
  return plan.type === 'shift' ? Object.values(plan.shiftPricesPaise) : [plan.pricePaise];
}
