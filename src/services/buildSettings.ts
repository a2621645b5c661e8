import { z } from 'zod';

/** Each setting in `extra.settings` of the app config, and the variable that it is read from. */
const VARIABLE_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
  privacyPolicyUrl: 'PRIVACY_POLICY_URL',
};

const settingSchema = z.string().trim().min(1);
const settingsSchema = z.object({
  apiKey: settingSchema,
  projectId: settingSchema,
  appId: settingSchema,
  privacyPolicyUrl: settingSchema.startsWith('https://'),
});

export type BuildSettingsResult =
  | { isComplete: true; settings: z.infer<typeof settingsSchema> }
  | { isComplete: false; missingVariableNames: string[] };

export function parseBuildSettings(configValue: unknown): BuildSettingsResult {
  const result = settingsSchema.safeParse(configValue ?? {});
  if (result.success) return { isComplete: true, settings: result.data };

  const missingKeys = result.error.issues.map((issue) => issue.path[0]);
  const missingVariableNames = Object.entries(VARIABLE_NAMES)
    .filter(([key]) => missingKeys.includes(key))
    .map(([, variableName]) => variableName);
  return { isComplete: false, missingVariableNames };
}
