import type { Attribution } from '../mutations/attribution';

export type LockerRejection =
  | { code: 'duplicateLockerLabel'; label: string }
  | { code: 'lockerTaken'; label: string; studentId: string; lastChange?: Attribution }
  | { code: 'studentHasLocker'; label: string }
  | { code: 'lockerChanged'; label: string; lastChange?: Attribution };
