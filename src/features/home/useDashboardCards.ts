import { useMember } from '../../hooks/useLibrary';
import { useAccount, usePreferences } from '../../hooks/useSession';
import { listMemberCards, type CardPreference } from './dashboardCards';

export function useDashboardCards() {
  const { preferences } = useAccount();
  const member = useMember();
  const prefs = usePreferences((state) => state.dashboardsByLibraryId[member.libraryId]);
  const cards = listMemberCards(member, prefs);

  function saveCards(nextCards: CardPreference[]): void {
    preferences.updateDashboard(member.libraryId, { cards: nextCards });
  }

  return { cards, saveCards };
}
