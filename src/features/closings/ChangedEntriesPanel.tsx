import { StyleSheet } from 'react-native';

import { Badge, ListRow, Panel, RowGroup, Text } from '../../components';
import { formatRupees } from '../../domain';
import type { ChangedEntry } from '../../domain/closings';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { EntryRow } from './EntryRow';

function ChangedEntryRow({ changedEntry }: { changedEntry: ChangedEntry }) {
  const { entry, deletedExpense, closedCashPaise, currentCashPaise } = changedEntry;
  const subtitle = t('closings:changed.amounts', {
    closed: formatRupees(closedCashPaise),
    current: formatRupees(currentCashPaise),
  });
  if (entry) return <EntryRow entry={entry} subtitle={subtitle} />;
  if (!deletedExpense) return <ListRow title={t('closings:entry.unsaved')} subtitle={subtitle} />;
  return (
    <ListRow title={t(`common:expenseCategory.${deletedExpense.category}`)} subtitle={subtitle}>
      <Badge tone="error" label={t('closings:entry.deleted')} />
    </ListRow>
  );
}

export function ChangedEntriesPanel({ entries }: { entries: readonly ChangedEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <Panel testID="changed-entries" label={t('closings:changed.title')} style={styles.panel}>
      <Text variant="secondary">{t('closings:changed.explanation')}</Text>
      <RowGroup>
        {entries.map((changedEntry) => (
          <ChangedEntryRow key={changedEntry.key} changedEntry={changedEntry} />
        ))}
      </RowGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.xs, paddingBottom: spacing.xs } });
