import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, textVariants, type Tone } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { Panel } from './Panel';

interface FigureProps {
  value: string | number;
  label?: string;
  /** Use `onHeader` or `onHeaderAccent` inside a header; the label follows. */
  tone?: Tone;
  size?: 'regular' | 'large';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** `characterCount` fits at full size on a 320 dp screen: in half a row, or in a whole one. */
const sizes = {
  regular: { variant: 'heading', characterCount: 7.2 },
  large: { variant: 'mainFigure', characterCount: 10 },
} as const;

export function Figure({
  value,
  label,
  tone = 'default',
  size = 'regular',
  onPress,
  style,
}: FigureProps) {
  const { variant, characterCount } = sizes[size];
  const fontSize =
    textVariants[variant].fontSize * Math.min(1, characterCount / String(value).length);
  const labelTone = tone.startsWith('onHeader') ? 'onHeaderSecondary' : 'secondary';
  const content = (
    <>
      <Text
        variant={variant}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize }}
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
      <View accessible role="group" aria-label={ariaLabel} style={[styles.figure, style]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable onPress={() => onPress()} style={[styles.figure, styles.target, style]}>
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
  figure: { flexShrink: 1 },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  tile: { flexGrow: 1 },
});
