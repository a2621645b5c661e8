import { z } from 'zod';

import { DASHBOARD_CARD_KEYS, LANGUAGES } from '../domain';
import { createKnownItemsSchema } from './storedValue';

// Another release may have written these values, on this phone or on the server. A missing or
// unknown value becomes its default, and the other values stay.

export const profileSchema = z.object({
  displayName: z.string().catch(''),
  signUpIntent: z.enum(['owner', 'manager']).catch('owner'),
  theme: z.enum(['light', 'dark', 'system']).catch('system'),
  language: z.enum([...LANGUAGES, 'system']).catch('system'),
  noticesReadAtMs: z.number().catch(0),
});

export const dashboardPrefsSchema = z.object({
  cards: createKnownItemsSchema(
    z.object({ key: z.enum(DASHBOARD_CARD_KEYS), isVisible: z.boolean() }),
  ),
});

export const preferencesSchema = z.object({
  profile: profileSchema.catch(profileSchema.parse({})),
  dashboardsByLibraryId: z.record(z.string(), dashboardPrefsSchema).catch({}),
  seatLayout: z.enum(['grid', 'list']).catch('grid'),
  /** Chosen in Remind all; `null` follows the library's language for students. */
  reminderLanguage: z.enum(LANGUAGES).nullable().catch(null),
  /** The unsaved marks of attendance rounds, by round and student id. They stay on the phone. */
  roundDrafts: z.record(z.string(), z.record(z.string(), z.boolean())).catch({}),
  /** Changes that the server has not confirmed. They win over what the server holds. */
  unsentProfileFields: createKnownItemsSchema(profileSchema.keyof()),
  unsentLibraryIds: createKnownItemsSchema(z.string()),
});

export type PreferencesState = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: PreferencesState = preferencesSchema.parse({});
