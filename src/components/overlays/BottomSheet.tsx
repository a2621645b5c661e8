import { createContext, memo, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getDiscardConfirmation, useConfirm, useFeedback } from '../../hooks/useFeedback';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { useIsOverlayHidden } from './overlayStack';
import { Scrim } from './Scrim';
import { SheetHandle } from './SheetHandle';
import { useAndroidBack } from './useAndroidBack';
import { useOverlayProgress } from './useOverlayProgress';

interface BottomSheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, after confirming if its content is dirty. */
  onClose: () => void;
  /**
   * A component that renders `SheetContent`; it is mounted afresh on each opening. It must own any
   * typed state, because a portal receives new props one render late, which moves the caret.
   */
  children: ReactNode;
}

/** How `SheetContent` describes itself to the sheet around it. */
export const SheetContext = createContext<
  ((content: { title: string; isDirty: boolean }) => void) | null
>(null);

export function BottomSheet({ isOpen, onClose, children }: BottomSheetProps) {
  const { dismissSnackbar } = useFeedback();
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [isMounted, setIsMounted] = useState(isOpen);
  const [openCount, setOpenCount] = useState(0);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  // The keyboard belongs to the field behind an opening sheet, or inside a closing one.
  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  // An earlier snackbar would cover the fields, and its action would navigate behind the sheet.
  useLayoutEffect(() => {
    if (isOpen) dismissSnackbar();
  }, [isOpen, dismissSnackbar]);

  if (!isMounted && !isOpen) return null;
  return (
    <Portal key={openCount}>
      <SheetFrame isOpen={isOpen} onClose={onClose} onClosed={() => setIsMounted(false)}>
        {children}
      </SheetFrame>
    </Portal>
  );
}

/** Keeps the last open content during the slide out, when the caller has cleared its data. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isOpen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

function SheetFrame({
  isOpen,
  onClose,
  onClosed,
  children,
}: BottomSheetProps & { onClosed: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const requestConfirmation = useConfirm();
  const progress = useOverlayProgress(isOpen, onClosed);
  const isHidden = useIsOverlayHidden(isOpen);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [{ title, isDirty }, setContent] = useState({ title: '', isDirty: false });
  const slideOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] });

  async function requestClose() {
    if (isDirty && !(await requestConfirmation(getDiscardConfirmation()))) return false;
    onClose();
    return true;
  }

  useAndroidBack(isOpen, requestClose);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isHidden}
      aria-hidden={isHidden}
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Scrim opacity={progress} label={t('components:closeSheet')} onPress={requestClose} />
        <Animated.View
          style={[
            styles.sheet,
            {
              paddingBottom: insets.bottom,
              transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
            },
          ]}
        >
          <SheetHandle dragOffset={dragOffset} onDismiss={requestClose} />
          <SheetContext value={setContent}>
            <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
          </SheetContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopWidth: 2,
    borderColor: colors.accent,
  },
  closing: { pointerEvents: 'none' },
}));
