import { StyleSheet } from 'react-native';

import { describeFieldError } from '../../i18n';
import { spacing } from '../../theme';
import { Text } from '../primitives/Text';

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="secondary" tone="error" style={styles.message}>
        {describeFieldError(error)}
      </Text>
    );
  }
  return hint ? (
    <Text variant="secondary" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ message: { marginTop: spacing.xs } });
