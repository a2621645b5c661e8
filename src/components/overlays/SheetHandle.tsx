import { useRef } from 'react';
import { Animated, View, type GestureResponderEvent } from 'react-native';

import { createThemedStyles } from '../../theme';

const DISMISS_DISTANCE = 64;

interface SheetHandleProps {
  dragOffset: Animated.Value;
  /** Resolves with whether the sheet is closing. */
  onDismiss: () => Promise<boolean>;
}

export function SheetHandle({ dragOffset, onDismiss }: SheetHandleProps) {
  const styles = useStyles();
  const startYRef = useRef(0);

  function getDragDistance(event: GestureResponderEvent) {
    return Math.max(0, event.nativeEvent.pageY - startYRef.current);
  }

  function resetOffset() {
    Animated.spring(dragOffset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
  }

  async function handleRelease(event: GestureResponderEvent) {
    const isClosing = getDragDistance(event) > DISMISS_DISTANCE && (await onDismiss());
    if (!isClosing) resetOffset();
  }

  return (
    <View
      testID="sheet-handle"
      hitSlop={{ bottom: 20 }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        startYRef.current = event.nativeEvent.pageY;
      }}
      onResponderMove={(event) => dragOffset.setValue(getDragDistance(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={resetOffset}
      style={styles.area}
    >
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    zIndex: 1,
    height: 28,
    userSelect: 'none',
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 36, height: 4, backgroundColor: colors.outlineStrong },
}));
