import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { TapDelayContext } from '../controls/Button';
import { Banner } from '../display/Banner';
import { ScrollToFieldContext, useScrollToField } from '../forms/scrollToField';
import { Text } from '../primitives/Text';
import { SheetContext } from './BottomSheet';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an `Avatar`. */
  leading?: ReactNode;
  /** Shown after the title, such as a text button. */
  trailing?: ReactNode;
  /** Buttons, stacked and fixed under the scrolling body. */
  footer?: ReactNode;
  /** Why the save failed, shown above the footer. */
  error?: string | null;
  /** While true, dismissing the sheet asks before discarding. */
  isDirty?: boolean;
  /** Pass `false` for a body that holds its own list; the body is then tall and has no padding. */
  scrollable?: boolean;
  children?: ReactNode;
}

const LIST_HEIGHT_FRACTION = 0.65;

export function SheetContent({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  error,
  isDirty = false,
  scrollable = true,
  children,
}: SheetContentProps) {
  const setSheetContent = useContext(SheetContext);
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useScrollToField(scrollRef, contentRef);

  useEffect(() => {
    setSheetContent?.({ title, isDirty });
  }, [setSheetContent, title, isDirty]);

  // The sheet shrinks above the keyboard, which can push the focused field out of view.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToField(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToField]);

  return (
    <>
      <View style={styles.titleRow}>
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant={leading ? 'rowTitle' : 'subheading'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {scrollable ? (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.body}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          </View>
        </ScrollView>
      ) : (
        <View style={[styles.body, { height: windowHeight * LIST_HEIGHT_FRACTION }]}>
          {children}
        </View>
      )}
      {footer || error ? (
        <View style={styles.footer}>
          {error ? <Banner tone="error" message={error} /> : null}
          <TapDelayContext value>{footer}</TapDelayContext>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: 2 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
