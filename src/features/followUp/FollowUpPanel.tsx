import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../components';
import { spacing } from '../../theme';

interface FollowUpPanelProps {
  buttons: ReactNode;
  contactButtons: ReactNode;
  children: ReactNode;
}

/** One student or enquiry of Follow up, above its buttons. */
export function FollowUpPanel({ buttons, contactButtons, children }: FollowUpPanelProps) {
  return (
    <Panel style={styles.panel}>
      {children}
      <View style={styles.actions}>
        <View style={styles.buttons}>{buttons}</View>
        {contactButtons}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    marginTop: spacing.sm,
    paddingTop: 0,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginRight: -spacing.xs,
  },
  buttons: { flex: 1 },
});
