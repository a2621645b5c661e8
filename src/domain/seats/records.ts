import { createLineSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';

export const seatLabelSchema = createLineSchema(LIMITS.seatLabelLength, 'seatLabelRequired');

export interface Seat extends BaseRecord {
  label: string;
  isActive: boolean;
  /** Absent until the first edit. */
  lastChange?: Attribution;
}
