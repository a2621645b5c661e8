import { z } from 'zod';

import { createCountTextSchema, nameSchema, parseSeatLabels } from '../../domain';
import { columnCountSchema, rowCountSchema } from '../../domain/rooms';
import { describeLabelProblem } from '../seats/newSeatsSchema';

/** An empty field gives `null`: the room then takes the seats that have no room. */
const labelsSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const parsed = parseSeatLabels(text);
  if ('labels' in parsed) return parsed.labels;
  context.addIssue(describeLabelProblem(parsed.problem));
  return z.NEVER;
});

export const roomFormSchema = z.object({
  name: nameSchema,
  rowCount: createCountTextSchema(rowCountSchema),
  columnCount: createCountTextSchema(columnCountSchema),
  labels: labelsSchema,
});

export type RoomFormInput = z.input<typeof roomFormSchema>;
export type RoomFormValues = z.output<typeof roomFormSchema>;
