import { StyleSheet, View } from 'react-native';

import { Divider, EmptyState, Panel, RowGroup, ScreenList, SectionLabel } from '../../components';
import type { RoundAction } from '../../domain/attendance';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { RoundActionRow } from './RoundActionRow';

/** The panel renders again on each tap, so the whole list waits for the end of the round. */
const PANEL_ROW_COUNT = 3;

/** The first few, under the plan. */
export function RoundActionPanel({ actions }: { actions: readonly RoundAction[] }) {
  if (actions.length === 0) return null;
  const shownActions = actions.slice(0, PANEL_ROW_COUNT);
  const counts = { shownCount: shownActions.length, actionCount: actions.length };
  return (
    <Panel
      label={t('attendance:actions.title')}
      trailing={actions.length > PANEL_ROW_COUNT && t('attendance:actions.shown', counts)}
      style={styles.panel}
    >
      <RowGroup>
        {shownActions.map((action) => (
          <RoundActionRow key={action.summary.student.id} action={action} />
        ))}
      </RowGroup>
    </Panel>
  );
}

export function RoundActionList({ actions }: { actions: readonly RoundAction[] }) {
  const title = actions.length > 0 && (
    <View style={styles.title}>
      <SectionLabel trailing={String(actions.length)}>{t('attendance:actions.title')}</SectionLabel>
    </View>
  );
  return (
    <ScreenList
      data={actions}
      keyExtractor={({ summary }) => summary.student.id}
      renderItem={({ item }) => <RoundActionRow action={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={title || null}
      ListEmptyComponent={
        <EmptyState
          illustration="check"
          title={t('attendance:actions.emptyTitle')}
          message={t('attendance:actions.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.sm },
  title: { paddingTop: spacing.lg },
});
