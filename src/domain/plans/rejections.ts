import type { Attribution } from '../billing/records';

export type PlanRejection =
  | { code: 'invalidDuration' }
  | { code: 'planArchived' }
  | { code: 'planInUse' }
  | { code: 'planPriceMissing' }
  | { code: 'planRepriced'; repriced?: Attribution }
  | { code: 'shiftArchived' }
  | { code: 'shiftInUse' }
  | { code: 'equalShiftTimes' }
  | { code: 'shiftHoursConflict'; seatId: string; studentIds: [string, string] };
