import {
  canReadCollection,
  DASHBOARD_CARD_KEYS,
  hasAccess,
  type DashboardCardKey,
  type DashboardPrefs,
  type Member,
} from '../../domain';
import { CASH_PERMISSIONS } from '../../domain/closings';

export type CardPreference = DashboardPrefs['cards'][number];

export const DEFAULT_CARDS: CardPreference[] = DASHBOARD_CARD_KEYS.map((key) => ({
  key,
  isVisible: true,
}));

function canSeeCard(member: Member, key: DashboardCardKey): boolean {
  switch (key) {
    case 'today':
      return hasAccess(member, [...CASH_PERMISSIONS, 'finance_view']);
    case 'seats':
    case 'students':
      return canReadCollection(member, 'memberships');
    case 'fees':
      return canReadCollection(member, 'invoices');
    case 'profit':
      return hasAccess(member, 'finance_view');
    case 'followUp':
      return hasAccess(member, ['students', 'fees']);
  }
}

/** The member's cards in their saved order. If `prefs` lacks Today it leads; any other is last. */
export function listMemberCards(
  member: Member,
  prefs: DashboardPrefs | undefined,
): CardPreference[] {
  const savedCards = prefs?.cards.filter(({ key }) => DASHBOARD_CARD_KEYS.includes(key)) ?? [];
  const newCards = DEFAULT_CARDS.filter(({ key }) => !savedCards.some((card) => card.key === key));
  const leadingCards = newCards.filter(({ key }) => key === 'today');
  const trailingCards = newCards.filter(({ key }) => key !== 'today');
  return [...leadingCards, ...savedCards, ...trailingCards].filter(({ key }) =>
    canSeeCard(member, key),
  );
}
