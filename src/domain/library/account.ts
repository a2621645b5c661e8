import type { LocalDate } from '../common/dates';
import { LANGUAGES, type Language } from '../common/languages';

export type ThemePreference = 'light' | 'dark' | 'system';
export type LanguagePreference = Language | 'system';

/** `phoneLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  preference: LanguagePreference,
  phoneLanguageCodes: readonly string[],
): Language {
  if (preference !== 'system') return preference;
  const isLanguage = (code: string): code is Language => LANGUAGES.includes(code as Language);
  return phoneLanguageCodes.find(isLanguage) ?? 'en';
}

/** The document `users/{userId}`, which only that user writes. */
export interface UserProfile {
  /** Empty for an account of release 1.0, whose name is only in Auth. */
  displayName: string;
  /** Chooses the Library Picker's empty state, and grants nothing. */
  signUpIntent: 'owner' | 'manager';
  theme: ThemePreference;
  language: LanguagePreference;
  noticesReadAtMs: number;
}

export const DASHBOARD_CARD_KEYS = [
  'today',
  'followUp',
  'seats',
  'students',
  'fees',
  'profit',
] as const;
export type DashboardCardKey = (typeof DASHBOARD_CARD_KEYS)[number];

/** The document `users/{userId}/dashboardPrefs/{libraryId}`. `cards` is in display order. */
export interface DashboardPrefs {
  cards: { key: DashboardCardKey; isVisible: boolean }[];
}

/** The document `users/{userId}/deletedLibraries/{libraryId}`, kept until the manager dismisses it. */
export interface DeletedLibrary {
  libraryId: string;
  libraryName: string;
}

export interface Notice {
  id: string;
  title: string;
  body: string;
  kind: 'notice' | 'update';
  publishedAtMs: number;
}

export interface SubscriptionPlan {
  id: string;
  name: string;
  pricePaise: number;
  durationMonths: number;
  benefits: string[];
}

/** The document `entitlements/{userId}`, which only the server writes. */
export interface Entitlement {
  planId: string;
  planName: string;
  endDate: LocalDate;
}
