import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, textVariants, type Tone } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { getFigureScale } from './getFigureScale';
import { Panel } from './Panel';

interface FigureProps {
  value: string | number;
  label?: string;
  /** Use `onHeader` or `onHeaderAccent` inside a header; the label follows. */
  tone?: Tone;
  /** `wide` is `regular` for a figure that can take its whole row. */
  size?: keyof typeof sizes;
  onPress?: () => void;
}

/** A figure is sized to fit one of `columnCount` columns of the screen. */
const sizes = {
  regular: { variant: 'heading', columnCount: 2 },
  wide: { variant: 'heading', columnCount: 1 },
  large: { variant: 'mainFigure', columnCount: 1 },
} as const;

/** In Fraunces a smaller 3 reads as 5. */
const MIN_SERIF_FIGURE_SIZE = 20;

function getColumnWidth(windowWidth: number, columnCount: number): number {
  const rowWidth = windowWidth - 2 * spacing.gutter - (columnCount - 1) * spacing.md;
  return rowWidth / columnCount;
}

export function Figure({ value, label, tone = 'default', size = 'regular', onPress }: FigureProps) {
  const { variant, columnCount } = sizes[size];
  const { fontSize } = textVariants[variant];
  const isOnHeader = tone.startsWith('onHeader');
  const panelPadding = isOnHeader ? 0 : 2 * spacing.lg;
  const availableWidth = getColumnWidth(useWindowDimensions().width, columnCount) - panelPadding;
  const fittingScale = getFigureScale(String(value), fontSize, availableWidth);
  const fittedFontSize = fontSize * Math.min(1, fittingScale);
  const smallFont = fittedFontSize < MIN_SERIF_FIGURE_SIZE && styles.smallValue;
  const labelTone = isOnHeader ? 'onHeaderSecondary' : 'secondary';
  const content = (
    <>
      <Text
        testID="figure-value"
        variant={variant}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.max(1, Math.min(MAX_FONT_SCALE, fittingScale))}
        style={[{ fontSize: fittedFontSize }, smallFont]}
      >
        {value}
      </Text>
      {label ? (
        <Text variant="secondary" tone={labelTone}>
          {label}
        </Text>
      ) : null}
    </>
  );
  const ariaLabel = label ? `${label}: ${value}` : String(value);
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={ariaLabel} style={styles.figure}>
        {content}
      </View>
    );
  }
  return (
    <Pressable onPress={() => onPress()} style={[styles.figure, styles.target]}>
      {content}
    </Pressable>
  );
}

/** A figure on its own panel, for use inside `Columns`. */
export function StatTile(figureProps: FigureProps) {
  return (
    <Panel style={styles.tile}>
      <Figure {...figureProps} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  smallValue: { fontFamily: textVariants.amount.fontFamily },
  figure: { flexShrink: 1 },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  tile: { flexGrow: 1 },
});
