import type { Attribution } from '../mutations/attribution';
import type { PlanFields, ShiftFields } from './records';

export type SetupCollectionName = 'plans' | 'shifts' | 'seats';
export type SetupField = keyof PlanFields | keyof ShiftFields | 'label';

export type PlanRejection =
  | {
      code: 'setupChanged';
      collectionName: SetupCollectionName;
      recordId: string;
      field: SetupField;
      lastChange: Attribution | null;
    }
  | { code: 'duplicatePlanName'; name: string }
  | { code: 'duplicateShiftName'; name: string }
  | { code: 'invalidDuration' }
  | { code: 'planArchived' }
  | { code: 'planInUse' }
  | { code: 'planPriceMissing' }
  | { code: 'shiftArchived' }
  | { code: 'shiftInUse' }
  | { code: 'equalShiftTimes' }
  | { code: 'shiftHoursConflict'; seatId: string; studentIds: [string, string] };
