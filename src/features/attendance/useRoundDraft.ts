import type { Round, RoundDraft } from '../../domain/attendance';
import { useMember } from '../../hooks/useLibrary';
import { useAccount, usePreferences } from '../../hooks/useSession';

const NO_MARKS: RoundDraft = {};

/** The round's unsaved marks. They are stored on the phone, so they outlast the screen. */
export function useRoundDraft({ date, shiftId, floor }: Round) {
  const { preferences } = useAccount();
  const key = [useMember().libraryId, date, shiftId, floor.id].join('/');
  return {
    draft: usePreferences((state) => state.roundDrafts[key]) ?? NO_MARKS,
    /** Takes a function, since a second tap can arrive before the first one has rendered. */
    updateDraft(getNextDraft: (draft: RoundDraft) => RoundDraft) {
      const draft = preferences.store.getState().roundDrafts[key] ?? NO_MARKS;
      preferences.setRoundDraft(key, getNextDraft(draft));
    },
  };
}
