import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles, spacing } from '../../theme';
import { TapDelayContext } from '../controls/Button';
import { Banner } from '../display/Banner';
import { Columns } from '../primitives/Columns';
import { useBottomInset } from './useBottomInset';

interface FooterProps {
  /** Each direct child gets an equal column. */
  children: ReactNode;
  /** Why the save failed, shown above the buttons. */
  error?: string | null;
}

/** Tells a form how much of the space above the keyboard its footer takes. */
export const FooterHeightContext = createContext<((height: number) => void) | null>(null);

export function Footer({ children, error }: FooterProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const setFooterHeight = useContext(FooterHeightContext);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight?.(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      >
        {error ? <Banner tone="error" message={error} /> : null}
        <TapDelayContext value>
          <Columns align="center">{children}</Columns>
        </TapDelayContext>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
