import type { Plan } from './records';

/** Returns `null` when a shift plan has no price for `shiftId`. */
export function getPlanPricePaise(plan: Plan, shiftId: string | null): number | null {
  if (plan.type === 'full_day') return plan.pricePaise;
  return shiftId === null ? null : (plan.shiftPricesPaise[shiftId] ?? null);
}
