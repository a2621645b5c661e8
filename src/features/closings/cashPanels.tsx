import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Figure, Panel, RowGroup, Text } from '../../components';
import { formatRupees } from '../../domain';
import {
  calculateExpectedCash,
  type DrawerContents,
  type DrawerEntry,
} from '../../domain/closings';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { listCashlessLines, listCashLines, type AmountLine, type CashFigures } from './closingText';
import { EntryRow } from './EntryRow';

export function AmountLines({ lines }: { lines: readonly AmountLine[] }) {
  return lines.map(({ label, value }) => (
    <View key={label} accessible style={styles.line}>
      <Text style={styles.lineLabel}>{label}</Text>
      <Text variant="amount">{value}</Text>
    </View>
  ));
}

export function CashPanel({ figures }: { figures: CashFigures }) {
  return (
    <Panel
      testID="cash-panel"
      label={t('closings:cash')}
      trailing={t('closings:entryCount', { count: figures.entries.length })}
    >
      <AmountLines lines={listCashLines(figures)} />
      <Divider dashed />
      <View accessible style={styles.line}>
        <Text variant="bodyStrong" style={styles.lineLabel}>
          {t('closings:expected')}
        </Text>
        <Figure value={formatRupees(calculateExpectedCash(figures))} />
      </View>
    </Panel>
  );
}

export function CashlessPanel({ contents }: { contents: DrawerContents }) {
  if (contents.cashlessTotals.length === 0) return null;
  return (
    <Panel label={t('closings:cashless')} trailing={t('closings:checkBank')}>
      <AmountLines lines={listCashlessLines(contents)} />
    </Panel>
  );
}

const ENTRY_PAGE_SIZE = 50;

/** Starts collapsed, and shows the newest entries first, a page at a time. */
export function EntryList({ entries }: { entries: readonly DrawerEntry[] }) {
  const [visibleCount, setVisibleCount] = useState(0);
  const visibleEntries = [...entries].reverse().slice(0, visibleCount);
  return (
    <>
      {visibleEntries.length > 0 && (
        <Panel label={t('closings:entries')} style={styles.entries}>
          <RowGroup>
            {visibleEntries.map((entry) => (
              <EntryRow key={entry.key} entry={entry} />
            ))}
          </RowGroup>
        </Panel>
      )}
      {visibleCount < entries.length && (
        <Button
          compact
          variant="text"
          icon={ChevronDown}
          label={visibleCount === 0 ? t('closings:showEntries') : t('closings:showMoreEntries')}
          onPress={() => setVisibleCount(visibleCount + ENTRY_PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineLabel: { flex: 1 },
  entries: { gap: 0, paddingBottom: spacing.xs },
});
