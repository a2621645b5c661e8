import { Pressable, Text } from '../../components';
import { type SeatOption } from '../../domain';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

interface SeatOptionTileProps {
  option: SeatOption;
  /** `null` for a free seat with no recent holder or later booking. */
  caption: string | null;
  isSelected: boolean;
  onPress: (option: SeatOption) => void;
}

export const SEAT_TILE_GAP = spacing.sm;

const LONG_LABEL_LENGTH = 5;

/** Starts with the visible text, which voice control matches. */
function getAriaLabel({ seat, conflict }: SeatOption, caption: string | null): string {
  const description = caption ? `${seat.label}, ${caption}` : seat.label;
  return t(conflict ? 'seats:picker.taken' : 'seats:picker.notTaken', { description });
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

export function SeatOptionTile(props: SeatOptionTileProps) {
  const { option, caption, isSelected, onPress } = props;
  const styles = useStyles();
  const appearance = getAppearance(props);
  const tone = textTones[appearance];
  const { label } = option.seat;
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
        {caption ?? t('seats:free')}
      </Text>
    </Pressable>
  );
}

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
