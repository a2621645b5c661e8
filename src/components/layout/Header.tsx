import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '../../hooks/navigateBack';
import { t } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { HeaderPattern } from './HeaderPattern';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Turns the title into a button with a chevron. */
  onTitlePress?: () => void;
  /** The screen reader label of that button; defaults to `title`. */
  titlePressLabel?: string;
  hasBackButton?: boolean;
  /** Shows the back button and replaces its navigation. */
  onBack?: () => void;
  /** `IconButton`s with `variant="header"`. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The longest titles that fit one line at full size: alone, and beside a chevron and actions. */
const FULL_SIZE_TITLE_LENGTH = 18;
const FULL_SIZE_BUTTON_TITLE_LENGTH = 13;

// Aligns the glyph of an icon button, not its touch target, with the gutter.
const ICON_BUTTON_INSET = 13;

export function Header({
  title = '',
  subtitle,
  onTitlePress,
  titlePressLabel,
  hasBackButton = false,
  onBack,
  actions,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBackVisible = hasBackButton || onBack !== undefined;
  const fullSizeLength = onTitlePress ? FULL_SIZE_BUTTON_TITLE_LENGTH : FULL_SIZE_TITLE_LENGTH;
  const isTitleCompact = useIsNarrowWindow() || title.length > fullSizeLength;
  const titleText = title !== '' && (
    <Text
      role="heading"
      variant="screenTitle"
      tone="onHeader"
      numberOfLines={2}
      style={[styles.title, isTitleCompact && styles.compactTitle]}
    >
      {title}
    </Text>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <StatusBar style="light" />
      <HeaderPattern />
      <View style={styles.titleRow}>
        {isBackVisible && (
          <View style={styles.back}>
            <IconButton
              icon={ChevronLeft}
              label={t('components:back')}
              variant="header"
              tone="onHeader"
              onPress={onBack ?? navigateBack}
            />
          </View>
        )}
        <View style={styles.titleArea}>
          {onTitlePress ? (
            <Pressable
              aria-label={titlePressLabel ?? title}
              onPress={() => onTitlePress()}
              style={styles.titleButton}
            >
              {titleText}
              <Icon icon={ChevronDown} tone="onHeader" />
            </Pressable>
          ) : (
            titleText
          )}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {subtitle ? (
        <Text
          variant="secondary"
          tone="onHeaderSecondary"
          numberOfLines={2}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      ) : null}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: -ICON_BUTTON_INSET },
  titleArea: { flex: 1, flexDirection: 'row' },
  titleButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1, minWidth: 0 },
  compactTitle: { fontSize: 22, lineHeight: 30 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -ICON_BUTTON_INSET },
  subtitle: { marginTop: -2, marginBottom: 6 },
  content: { gap: spacing.md, marginTop: 6, marginBottom: 6 },
}));
