import { usePreferences, useUser } from '../../hooks/useSession';

/** The user's own name, which can be empty. A manager's name in a library is its owner's choice. */
export function useDisplayName(): string {
  const authName = useUser().displayName;
  return usePreferences((state) => state.profile.displayName) || authName;
}
