import { memo } from 'react';

import { Pressable, Text } from '../../components';
import { getFirstName, type LibraryView, type LocalDate, type SeatOption } from '../../domain';
import { formatDate } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { getHolderName } from './seatText';

interface SeatOptionTileProps {
  option: SeatOption;
  view: LibraryView;
  today: LocalDate;
  /** The first date of the request, which tells a later booking from a present occupant. */
  startDate: LocalDate;
  isSelected: boolean;
  onPress: (option: SeatOption) => void;
}

export const SEAT_TILE_GAP = spacing.sm;

const LONG_LABEL_LENGTH = 5;
const FREE_CAPTION = 'Free';

function getCaption({ option, view, today, startDate }: SeatOptionTileProps): string {
  const { conflict, recentHolder, laterBooking } = option;
  if (conflict) {
    const isLater = conflict.startDate > startDate;
    if (isLater) return `Booked ${formatDate(conflict.startDate, today)}`;
    return getFirstName(getHolderName(view, conflict));
  }
  if (recentHolder) return `Was ${getFirstName(getHolderName(view, recentHolder))}’s`;
  return laterBooking ? `Booked ${formatDate(laterBooking.startDate, today)}` : FREE_CAPTION;
}

/** Starts with the visible text, which voice control matches. */
function getAriaLabel({ seat, conflict }: SeatOption, caption: string): string {
  const statusText = conflict ? 'taken' : 'free';
  if (caption === FREE_CAPTION) return `${seat.label}, ${statusText}`;
  return `${seat.label}, ${caption}, ${statusText}`;
}

const textTones = {
  free: 'default',
  held: 'warning',
  taken: 'onHeader',
  selected: 'onAccent',
} as const;

function getAppearance({ option, isSelected }: SeatOptionTileProps): keyof typeof textTones {
  if (option.conflict) return 'taken';
  if (isSelected) return 'selected';
  return option.recentHolder ? 'held' : 'free';
}

export const SeatOptionTile = memo(function SeatOptionTile(props: SeatOptionTileProps) {
  const { option, isSelected, onPress } = props;
  const styles = useStyles();
  const appearance = getAppearance(props);
  const tone = textTones[appearance];
  const { label } = option.seat;
  const caption = getCaption(props);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={getAriaLabel(option, caption)}
      onPress={() => onPress(option)}
      style={[styles.tile, styles[appearance]]}
    >
      <Text
        variant={label.length > LONG_LABEL_LENGTH ? 'secondaryStrong' : 'rowTitle'}
        tone={tone}
        numberOfLines={2}
      >
        {label}
      </Text>
      <Text variant="caption" tone={tone} numberOfLines={2}>
        {caption}
      </Text>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    margin: SEAT_TILE_GAP / 2,
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
  },
  free: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineStrong,
    borderStyle: 'dashed',
  },
  held: {
    backgroundColor: colors.warningContainer,
    borderColor: colors.warning,
    borderStyle: 'dashed',
  },
  taken: { backgroundColor: colors.seatOccupied, borderColor: colors.seatOccupied },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
