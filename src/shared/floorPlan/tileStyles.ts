import { createThemedStyles, type Tone } from '../../theme';

export const TILE_TONES = {
  paid: 'default',
  partial: 'default',
  expiring: 'onAccent',
  owing: 'error',
  late: 'onPrimary',
  paused: 'secondary',
  free: 'secondary',
  held: 'warning',
  inactive: 'secondary',
  present: 'onPrimary',
  selected: 'onPrimary',
} as const satisfies Record<string, Tone>;

export type TileAppearance = keyof typeof TILE_TONES;

/** The fill and border of each `TileAppearance`, shared by tiles, list rows and the legend. */
export const useTileStyles = createThemedStyles((colors) => {
  const createStyle = (backgroundColor: string, borderColor = backgroundColor) =>
    ({ borderWidth: 1, borderStyle: 'solid', borderColor, backgroundColor }) as const;
  const createDashedStyle = (backgroundColor: string, borderColor = colors.outlineStrong) =>
    ({ ...createStyle(backgroundColor, borderColor), borderStyle: 'dashed' }) as const;
  return {
    paid: createStyle(colors.surfaceVariant),
    partial: createDashedStyle(colors.surfaceVariant),
    expiring: createStyle(colors.accent),
    owing: createStyle(colors.errorContainer),
    late: createStyle(colors.error),
    paused: createStyle(colors.background, colors.outlineStrong),
    free: createDashedStyle(colors.surface),
    held: createDashedStyle(colors.warningContainer, colors.warning),
    inactive: createStyle(colors.background, colors.outline),
    present: createStyle(colors.success),
    selected: createStyle(colors.primary),
  };
});
