import { createThemedStyles, type Tone } from '../../theme';
import type { SeatAppearance } from './seatText';

export const SEAT_TONES: Record<SeatAppearance, Tone> = {
  free: 'default',
  partial: 'default',
  full: 'onHeader',
  expiring: 'onAccent',
  inactive: 'secondary',
};

/** The fill and border of each `SeatAppearance`, shared by tiles, list rows and the legend. */
export const useSeatStyles = createThemedStyles((colors) => ({
  free: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  partial: {
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  full: {
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.seatOccupied,
    backgroundColor: colors.seatOccupied,
  },
  expiring: {
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  inactive: {
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
