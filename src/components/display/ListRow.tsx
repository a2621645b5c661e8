import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../../theme';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { statusColors, type StatusTone } from './statusColors';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconComponent; tone?: StatusTone }) {
  const colors = useColors();
  const { background, text } = statusColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} tone={tone === 'neutral' ? 'default' : text} />
    </View>
  );
}

export interface ListRowProps {
  title: string;
  /** `rowTitle` is for the name of a person or a library. */
  titleVariant?: 'bodyStrong' | 'rowTitle';
  subtitle?: string;
  /** Shown on an `IconTile`. */
  icon?: IconComponent;
  /** Shown in place of `icon`, such as an `Avatar`. */
  leading?: ReactNode;
  /** A wrapping third line for badges and short text. */
  children?: ReactNode;
  /** An amount as text, or elements that are not controls. */
  trailing?: ReactNode;
  /** Buttons, rendered beside the pressable area and not inside it. */
  actions?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** The longest amount that leaves enough width for a title beside it in a narrow window. */
const SHORT_AMOUNT_LENGTH = 7;

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  icon,
  leading,
  children,
  trailing,
  actions,
  onPress,
  testID,
}: ListRowProps) {
  const isAmount = typeof trailing === 'string';
  const isTrailingStacked =
    useIsNarrowWindow() && isAmount && trailing.length > SHORT_AMOUNT_LENGTH;
  const trailingElement = isAmount ? <Text variant="amount">{trailing}</Text> : trailing;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} />)}
      <View style={styles.texts}>
        <Text variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {isTrailingStacked && trailingElement}
        {children ? <View style={styles.thirdLine}>{children}</View> : null}
      </View>
      {trailing && !isTrailingStacked ? (
        <View style={styles.trailing}>{trailingElement}</View>
      ) : null}
    </>
  );
  const mainStyle = [styles.main, actions ? styles.besideActions : null];
  const main = onPress ? (
    <Pressable onPress={() => onPress()} style={mainStyle}>
      {content}
    </Pressable>
  ) : (
    <View style={mainStyle}>{content}</View>
  );
  if (!actions && !testID) return main;
  return (
    <View testID={testID} style={actions ? styles.row : null}>
      {main}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  besideActions: { flex: 1, marginRight: spacing.xs },
  main: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  thirdLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  trailing: { alignItems: 'flex-end', gap: 2 },
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
});
