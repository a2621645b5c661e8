import { FlashList, useFlashListContext, type FlashListProps } from '@shopify/flash-list';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useScrollReset } from '../../hooks/useScrollReset';
import { spacing } from '../../theme';

/** Rows that are mounted beyond the screen delay its first paint, so most wait for a scroll. */
const INITIAL_DRAW_DISTANCE = 40;
const SCROLLED_DRAW_DISTANCE = 200;
/** FlashList anchors the first visible row by default, which hides rows inserted above it. */
const NO_ANCHORING = { disabled: true };
/** The default of 2 mounts and measures the first screenful in four passes. */
const FIRST_SCREEN_BATCH = { initialDrawBatchSize: 10 };

/** FlashList throws on a layout event that arrives after shorter data has removed its row. */
function ListCell({
  index,
  onLayout,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }) {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll' | 'drawDistance'> {
  /** The list returns to its top when this changes. */
  resetKey?: unknown;
}

/** The list of a sheet, or of a `Screen` that is not `scrollable`. */
export function ScreenList<Item>({ resetKey, onEndReached, ...listProps }: ScreenListProps<Item>) {
  const listRef = useScrollReset<Item>(resetKey);
  const [hasScrolled, setHasScrolled] = useState(false);
  // FlashList measures the rows of a hidden screen as 0 high, and its height estimate can round
  // below 0, after which a list that was empty never renders a row. A remount discards the estimate.
  const listKey = listProps.data?.length ? 'filled' : 'empty';

  // A hidden list is always at its end, and would request one page after another.
  function handleEndReached() {
    if (listRef.current?.getWindowSize().height) onEndReached?.();
  }

  return (
    <FlashList
      key={listKey}
      ref={listRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHORING}
      CellRendererComponent={ListCell}
      overrideProps={FIRST_SCREEN_BATCH}
      drawDistance={hasScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      onEndReached={handleEndReached}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
