import { createStore } from 'zustand/vanilla';

import type { DashboardPrefs, UserProfile } from '../domain';
import type { RoundDraft } from '../domain/attendance';
import type { Services } from '../services/interfaces';
import {
  dashboardPrefsSchema,
  DEFAULT_PREFERENCES,
  preferencesSchema,
  profileSchema,
  type PreferencesState,
} from './preferencesFormat';
import { createStoredValue } from './storedValue';

const MAX_ROUND_DRAFT_COUNT = 20;

/** A user's preferences: saved on the phone first, and uploaded in the background. */
export async function loadPreferences(services: Services, userId: string) {
  const { backend, reportError } = services;
  const storedValue = createStoredValue(services, `preferences/v1/${userId}`, preferencesSchema);
  const initialState = (await storedValue.readValue()) ?? DEFAULT_PREFERENCES;
  const store = createStore<PreferencesState>(() => initialState);
  const stopStoring = store.subscribe(storedValue.writeValue);

  function getUnsentProfile(): Partial<UserProfile> {
    const { profile, unsentProfileFields } = store.getState();
    return Object.fromEntries(unsentProfileFields.map((field) => [field, profile[field]]));
  }

  async function uploadProfile(): Promise<void> {
    const { profile, unsentProfileFields } = store.getState();
    if (unsentProfileFields.length === 0) return;
    await backend.saveUserProfile(userId, getUnsentProfile());
    store.setState((state) => ({
      unsentProfileFields: state.unsentProfileFields.filter(
        (field) => !unsentProfileFields.includes(field) || state.profile[field] !== profile[field],
      ),
    }));
  }

  async function uploadDashboard(libraryId: string): Promise<void> {
    const prefs = store.getState().dashboardsByLibraryId[libraryId];
    if (!prefs) return;
    await backend.saveDashboardPrefs(userId, libraryId, prefs);
    if (store.getState().dashboardsByLibraryId[libraryId] !== prefs) return;
    store.setState((state) => ({
      unsentLibraryIds: state.unsentLibraryIds.filter((id) => id !== libraryId),
    }));
  }

  async function downloadProfile(): Promise<void> {
    const previous = store.getState().profile;
    const downloaded = await backend.fetchUserProfile(userId);
    if (store.getState().profile !== previous) return;
    const profile = profileSchema.parse({ ...previous, ...downloaded, ...getUnsentProfile() });
    store.setState({ profile });
  }

  async function downloadDashboard(libraryId: string): Promise<void> {
    const previous = store.getState().dashboardsByLibraryId;
    const downloaded = await backend.fetchDashboardPrefs(userId, libraryId);
    if (!downloaded || store.getState().dashboardsByLibraryId !== previous) return;
    const prefs = dashboardPrefsSchema.parse(downloaded);
    store.setState({ dashboardsByLibraryId: { ...previous, [libraryId]: prefs } });
  }

  function runInBackground(operation: Promise<void>): void {
    operation.catch((error) => reportError('sync preferences', error));
  }

  return {
    store,

    updateProfile(fields: Partial<UserProfile>): void {
      const changedFields = Object.keys(fields) as (keyof UserProfile)[];
      store.setState((state) => ({
        profile: { ...state.profile, ...fields },
        unsentProfileFields: [...new Set([...state.unsentProfileFields, ...changedFields])],
      }));
      runInBackground(uploadProfile());
    },

    updateDashboard(libraryId: string, prefs: DashboardPrefs): void {
      store.setState((state) => ({
        dashboardsByLibraryId: { ...state.dashboardsByLibraryId, [libraryId]: prefs },
        unsentLibraryIds: [...new Set([...state.unsentLibraryIds, libraryId])],
      }));
      runInBackground(uploadDashboard(libraryId));
    },

    setSeatLayout(seatLayout: PreferencesState['seatLayout']): void {
      store.setState({ seatLayout });
    },

    setReminderLanguage(reminderLanguage: PreferencesState['reminderLanguage']): void {
      store.setState({ reminderLanguage });
    },

    /** An empty `draft` is removed, and so is the oldest one beyond the limit. */
    setRoundDraft(roundKey: string, draft: RoundDraft): void {
      const entries = Object.entries(store.getState().roundDrafts).filter(
        ([key]) => key !== roundKey,
      );
      if (Object.keys(draft).length > 0) entries.push([roundKey, draft]);
      store.setState({ roundDrafts: Object.fromEntries(entries.slice(-MAX_ROUND_DRAFT_COUNT)) });
    },

    /** Uploads what an earlier run could not, and downloads the profile. */
    syncProfile(): void {
      runInBackground(uploadProfile().then(downloadProfile));
      for (const libraryId of store.getState().unsentLibraryIds)
        runInBackground(uploadDashboard(libraryId));
    },

    syncDashboard(libraryId: string): void {
      if (!store.getState().unsentLibraryIds.includes(libraryId))
        runInBackground(downloadDashboard(libraryId));
    },

    /** A request can still settle after this, and must not write over a newer store's value. */
    stopStoring,

    removePreferences: () => storedValue.writeValue(null),
  };
}

export type Preferences = Awaited<ReturnType<typeof loadPreferences>>;
