import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { BarRow, Button, Icon, Panel, Skeleton, Text } from '../../components';
import {
  addDaysToDate,
  formatRupees,
  toLocalDate,
  type LibraryFigures,
  type LocalDate,
  type Member,
} from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatClockTime, formatInstant, formatMonthName, t } from '../../i18n';
import { spacing } from '../../theme';
import { LibraryRow } from './LibraryRow';
import type { FiguresState } from './useLibraryFigures';

function Amount({ label, amountPaise }: { label: string; amountPaise: number | null }) {
  if (amountPaise === null) return null;
  const amount = formatRupees(amountPaise);
  return (
    <View accessible role="group" aria-label={`${label}: ${amount}`} style={styles.amount}>
      <Text variant="amount">{amount}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

function AlertLine({ text }: { text: string }) {
  return (
    <View style={styles.alert}>
      <Icon icon={Flag} tone="warning" size={16} />
      <Text variant="secondaryStrong" tone="warning" style={styles.alertText}>
        {text}
      </Text>
    </View>
  );
}

function describeUnclosedCash(sinceDate: LocalDate, today: LocalDate): string {
  return sinceDate === addDaysToDate(today, -1)
    ? t('libraries:figures.yesterdayNotClosed')
    : t('libraries:figures.notClosedSince', { date: formatDate(sinceDate, today) });
}

function describeAge(asOfMs: number | null, today: LocalDate): string {
  if (asOfMs === null) return t('libraries:figures.asOfNow');
  const isToday = toLocalDate(asOfMs) === today;
  const time = isToday ? formatClockTime(asOfMs) : formatInstant(asOfMs, today);
  return t('libraries:figures.asOf', { time });
}

function FigureLines({ figures }: { figures: LibraryFigures }) {
  const today = useToday();
  const { todayPaise, monthPaise, duePaise, occupancy, reviewCount, unclosedSince } = figures;
  return (
    <>
      {(monthPaise !== null || duePaise !== null) && (
        <View style={styles.amounts}>
          <Amount label={t('libraries:figures.today')} amountPaise={todayPaise} />
          <Amount label={formatMonthName(today)} amountPaise={monthPaise} />
          <Amount label={t('libraries:figures.due')} amountPaise={duePaise} />
        </View>
      )}
      {occupancy !== null && (
        <BarRow
          label={t('libraries:figures.seats')}
          value={t('libraries:figures.percentFull', { percent: Math.round(100 * occupancy) })}
          fraction={occupancy}
        />
      )}
      {reviewCount > 0 && <AlertLine text={t('review:count', { count: reviewCount })} />}
      {unclosedSince && <AlertLine text={describeUnclosedCash(unclosedSince, today)} />}
    </>
  );
}

interface LibraryCardProps {
  member: Member;
  state: FiguresState;
  nameQualifier: string | null;
  onDownload: () => Promise<void>;
}

export function LibraryCard({ member, state, nameQualifier, onDownload }: LibraryCardProps) {
  const today = useToday();
  const { figures, asOfMs, isLoading } = state;
  return (
    <Panel testID="library-card" style={styles.panel}>
      <LibraryRow
        member={member}
        details={[nameQualifier, figures ? describeAge(asOfMs, today) : null]}
      />
      {figures && <FigureLines figures={figures} />}
      {isLoading && <Skeleton count={1} />}
      {!figures && !isLoading && (
        <Button
          compact
          variant="outline"
          label={t('libraries:figures.show')}
          onPress={onDownload}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 2 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.xs },
  amount: { flexGrow: 1, minWidth: '28%' },
  alert: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  alertText: { flex: 1 },
});
