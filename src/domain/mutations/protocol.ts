import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { dateSchema, idSchema } from '../common/fieldSchemas';
import type { ActivityDetails, TeamActivityType } from './activityDetails';
import type { FieldChange } from './fieldChanges';
import type { MutationType } from './registry';
import type { Rejected, Rejection } from './rejections';

/**
 * The version of the mutations' inputs and of the records that they write. The server speaks only
 * this one. Raising it needs a step in `src/sync/queue/migrateItem.ts`.
 */
export const PROTOCOL_VERSION = 2;

export const FUNCTIONS_REGION = 'asia-south1';

/** A mutation as the queue stores it and the server receives it. */
export const mutationEnvelopeSchema = z.object({
  mutationId: idSchema,
  protocolVersion: z.int(),
  type: z.string().max(64),
  input: z.unknown(),
  /** The device's date and time when the user saved. */
  localDate: dateSchema,
  createdAtMs: z.int().nonnegative(),
  /** The rejected mutation that this one resends, corrects or resolves. */
  replacedMutationId: idSchema.optional(),
});

export type MutationEnvelope = z.infer<typeof mutationEnvelopeSchema>;

export interface SendMutationsRequest {
  libraryId: string;
  /** The queue's user. The call fails when the token belongs to another user. */
  userId: string;
  mutations: MutationEnvelope[];
}

export type MutationResult = { mutationId: string } & (
  { isAccepted: true; sequenceNumber: number } | Rejected
);

/** `results` covers a prefix of the request. A mutation without a result must be sent again. */
export interface SendMutationsResponse {
  results: MutationResult[];
  stopReason: 'serverError' | 'unsupportedProtocol' | 'invalidRequest' | 'dailyLimitReached' | null;
}

/** A document of `mutations`: the idempotency record and the activity log entry. */
export interface ActivityEntry {
  id: string;
  mutationId: string;
  type: MutationType | TeamActivityType | 'unknown';
  userId: string;
  localDate: LocalDate;
  serverTimeMs: number;
  isAccepted: boolean;
  sequenceNumber: number | null;
  rejection: Rejection | null;
  details: ActivityDetails;
  /** Absent from a rejected entry, and from those of release 1.0. */
  fieldChanges?: FieldChange[];
  replacedMutationId?: string;
}

export interface RecordPosition {
  sequenceNumber: number;
  recordId?: string;
}
