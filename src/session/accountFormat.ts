import { z } from 'zod';

import { PERMISSIONS } from '../domain';
import { createKnownItemsSchema } from './storedValue';

/** A value that only a later release knows grants nothing here. */
const memberSchema = z.object({
  libraryId: z.string(),
  libraryName: z.string(),
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(['owner', 'manager']).catch('manager'),
  permissions: createKnownItemsSchema(z.enum(PERMISSIONS)),
  status: z.enum(['active', 'revoked']).catch('revoked'),
  hasLeft: z.boolean().optional(),
});

const accessLossSchema = z.object({
  libraryId: z.string(),
  libraryName: z.string(),
  reason: z.enum(['revoked', 'deleted']).catch('revoked'),
});

/** A library that the user could open, and no longer can. */
export type AccessLoss = z.infer<typeof accessLossSchema>;

export const storedAccountSchema = z.object({
  libraryId: z.string().nullable(),
  members: z.null().or(createKnownItemsSchema(memberSchema)),
  accessLosses: createKnownItemsSchema(accessLossSchema),
});
