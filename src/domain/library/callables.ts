import { z } from 'zod';

import {
  addressSchema,
  createCountSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '../common/fieldSchemas';
import { LANGUAGES } from '../common/languages';
import { LIMITS } from '../common/limits';
import type { Rejected } from '../mutations/rejections';
import { PERMISSIONS, type Member, type ReceivedInvite } from './library';

/** Firestore reserves document ids that start and end with two underscores. */
const userIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);
const permissionsSchema = z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length);

/** The requests of the functions that need a connection. Each is safe to repeat. */
export const CALLABLE_SCHEMAS = {
  getServerTime: z.strictObject({}),
  createLibrary: z.strictObject({
    libraryId: idSchema,
    name: nameSchema,
    address: addressSchema,
    seatCount: createCountSchema(1, LIMITS.activeSeatCount),
    /** The name in the caller's ID token when absent. */
    ownerName: nameSchema.optional(),
    /** English when absent. */
    studentLanguage: z.enum(LANGUAGES).optional(),
  }),
  deleteLibrary: z.strictObject({ libraryId: idSchema, confirmedName: nameSchema }),
  inviteManager: z.strictObject({
    libraryId: idSchema,
    email: emailSchema,
    displayName: nameSchema,
    permissions: permissionsSchema,
  }),
  cancelInvite: z.strictObject({ libraryId: idSchema, email: emailSchema }),
  listInvites: z.strictObject({}),
  acceptInvite: z.strictObject({ libraryId: idSchema }),
  declineInvite: z.strictObject({ libraryId: idSchema }),
  /** An absent field stays as it is. */
  updateManager: z.strictObject({
    libraryId: idSchema,
    userId: userIdSchema,
    displayName: nameSchema.optional(),
    permissions: permissionsSchema.optional(),
  }),
  leaveLibrary: z.strictObject({ libraryId: idSchema }),
  renameOwner: z.strictObject({ displayName: nameSchema }),
  revokeManager: z.strictObject({ libraryId: idSchema, userId: userIdSchema }),
  deleteAccount: z.strictObject({}),
};

interface CallablePayloads {
  getServerTime: { serverTimeMs: number };
  createLibrary: { member: Member };
  listInvites: { invites: ReceivedInvite[] };
  acceptInvite: { member: Member };
}

export type CallableName = keyof typeof CALLABLE_SCHEMAS;

export type CallableRequest<Name extends CallableName> = z.infer<(typeof CALLABLE_SCHEMAS)[Name]>;

export type CallableResponse<Name extends CallableName> =
  | ({ isAccepted: true } & (Name extends keyof CallablePayloads
      ? CallablePayloads[Name]
      : unknown))
  | Rejected;
