import {
  countDaysBetween,
  formatRupees,
  getFirstName,
  getSeatAlert,
  type LocalDate,
  type StudentSummary,
} from '../../domain';
import { t } from '../../i18n';
import type { TileAppearance } from './tileStyles';

export interface StudentTileText {
  appearance: TileAppearance;
  /** Fits the second line of a tile. */
  caption: string;
  /** The same in full. It is empty for a student who is paid up. */
  description: string;
}

export function describeLateStudent(dayCount: number): StudentTileText {
  return {
    appearance: 'late',
    caption: t('floorPlan:lateDays', { dayCount }),
    description: t('floorPlan:lateDescription', { count: dayCount }),
  };
}

export function describePausedStudent(): StudentTileText {
  const word = t('floorPlan:paused');
  return { appearance: 'paused', caption: word, description: word };
}

export function describeStudent(summary: StudentSummary, today: LocalDate): StudentTileText {
  switch (getSeatAlert(summary)) {
    case 'paused':
      return describePausedStudent();
    case 'late':
      return describeLateStudent(summary.lateDays);
    case 'owing': {
      const amount = formatRupees(summary.duePaise);
      const description = t('floorPlan:owesAmount', { amount });
      return { appearance: 'owing', caption: amount, description };
    }
    case 'expiring': {
      const count = countDaysBetween(today, summary.dateKey);
      const caption = count === 0 ? t('floorPlan:endsToday') : t('floorPlan:daysLeft', { count });
      return { appearance: 'expiring', caption, description: t('seats:expiring') };
    }
    case null:
      return { appearance: 'paid', caption: getFirstName(summary.student.name), description: '' };
  }
}

/** Start with the tile's visible text, by which voice control finds it. A repeated part is dropped. */
export function joinAriaLabel(parts: readonly (string | false | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(', ');
}
