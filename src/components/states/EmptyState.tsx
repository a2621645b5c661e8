import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonAction, type ButtonVariant } from '../controls/Button';
import { Text } from '../primitives/Text';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** An accent button unless `variant` says otherwise. */
  action?: ButtonAction & { variant?: ButtonVariant };
  secondaryAction?: ButtonAction;
  children?: ReactNode;
}

/** Does not scroll by itself: render it in a scrolling `Screen` or as `ListEmptyComponent`. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button variant="accent" {...action} />}
        {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 40,
    paddingBottom: spacing.xl,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.md },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
});
