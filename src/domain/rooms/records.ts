import { z } from 'zod';

import { createCountSchema, idSchema, nameSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import type { Attribution } from '../mutations/attribution';
import type { BaseRecord } from '../records';

export const NUMBERINGS = ['rows', 'reversedRows', 'alternatingRows', 'columns'] as const;
export type Numbering = (typeof NUMBERINGS)[number];

export const rowCountSchema = createCountSchema(1, LIMITS.roomRowCount);
export const columnCountSchema = createCountSchema(1, LIMITS.roomColumnCount);

export const roomFieldsSchema = z.strictObject({
  name: nameSchema,
  columnCount: columnCountSchema,
  /** The indexes of the columns that have an aisle on their left. */
  aisleColumns: z.array(z.int().min(1).max(LIMITS.roomColumnCount)).max(LIMITS.roomColumnCount),
  /** The order in which the editor fills the cells. */
  numbering: z.enum(NUMBERINGS),
  /** Seat ids, row by row. `null`, or the id of a deleted seat, is a gap. */
  cells: z
    .array(idSchema.nullable())
    .min(1)
    .max(LIMITS.roomRowCount * LIMITS.roomColumnCount),
});

export type RoomFields = z.infer<typeof roomFieldsSchema>;

export type RoomLayout = Pick<RoomFields, 'columnCount' | 'aisleColumns' | 'cells'>;

/** The room holds the positions, so rearranging it writes no seat and no membership. */
export interface Room extends BaseRecord, RoomFields {
  createdAtMs: number;
  /** New with each save. An edit names the one that its user saw. */
  revisionId: string;
  lastChange: Attribution;
}
