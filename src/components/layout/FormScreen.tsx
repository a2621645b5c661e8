import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { ScrollToFieldContext, useScrollToField } from '../forms/scrollToField';
import { FooterHeightContext } from './Footer';
import { bodyContentStyle, Screen, type ScreenProps } from './Screen';

// Leaves the error under the focused field visible.
const FIELD_CLEARANCE = spacing.xxl + spacing.sm;

export function FormScreen({
  header,
  footer,
  children,
}: Pick<ScreenProps, 'header' | 'footer' | 'children'>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useScrollToField(scrollRef, contentRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = footer && (
    <FooterHeightContext value={setFooterHeight}>{footer}</FooterHeightContext>
  );

  return (
    <Screen header={header} footer={measuredFooter} scrollable={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View ref={contentRef} collapsable={false} style={bodyContentStyle}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
