import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BarRow, Columns, Figure, Panel, useIsNarrowWindow } from '../../components';
import {
  formatInteger,
  formatRupees,
  getHomeFigures,
  getMonthPeriod,
  STUDENT_STATUSES,
  type AccessRequirement,
  type StudentStatus,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatMonthName, getShiftName, t } from '../../i18n';
import { spacing, type Tone } from '../../theme';
import { BillsToComeLine } from '../monthlyBills/BillsToComeLine';

/** Returns a press handler for each link, or `undefined` when the member cannot open the screen. */
function useLinkHandler(requirement: AccessRequirement) {
  const isPermitted = useAccess(requirement);
  return (href: string) => (isPermitted ? () => router.navigate(href) : undefined);
}

/** The longest name that fits one line beside its bar. */
const SHORT_SHIFT_NAME_LENGTH = 11;

export function SeatsCard() {
  const { view } = useLibrary();
  const { shiftCounts, activeSeatCount, freeAllDayCount } = useLibraryQuery(getHomeFigures).seatMap;
  const getLinkHandler = useLinkHandler('seats');
  const hasUnreserved = shiftCounts.some(({ unreservedCount }) => unreservedCount > 0);
  const hasLongName = shiftCounts.some(
    ({ shiftId }) => getShiftName(view, shiftId).length > SHORT_SHIFT_NAME_LENGTH,
  );
  const isNarrow = useIsNarrowWindow();
  const isCompact = useAccess('seats') && !hasLongName && !isNarrow;
  return (
    <Panel
      label={t('home:seats.title')}
      style={isCompact && styles.seats}
      trailing={t('home:seats.freeAllDay', {
        freeCount: freeAllDayCount,
        seatCount: activeSeatCount,
      })}
    >
      {shiftCounts.map(({ shiftId, takenCount, freeCount, unreservedCount }) => (
        <BarRow
          key={shiftId ?? 'fullDay'}
          label={getShiftName(view, shiftId)}
          value={
            unreservedCount > 0
              ? t('home:seats.shiftCountsUnreserved', { freeCount, unreservedCount })
              : t('home:seats.shiftCounts', { takenCount, freeCount })
          }
          valueWidth={hasUnreserved ? 156 : 124}
          isLong={hasLongName}
          fraction={takenCount / activeSeatCount}
          onPress={getLinkHandler(shiftId ? `/seats?shiftId=${shiftId}` : '/seats')}
        />
      ))}
    </Panel>
  );
}

const STATUS_TONES: Record<StudentStatus, Tone> = {
  active: 'default',
  expiring: 'warning',
  expired: 'error',
  left: 'secondary',
};

export function StudentsCard() {
  const { countsByStatus } = useLibraryQuery(getHomeFigures).roster;
  const getLinkHandler = useLinkHandler('students');
  return (
    <Panel label={t('home:card.students.title')}>
      <View style={styles.statusFigures}>
        {STUDENT_STATUSES.map((status) => {
          const studentCount = countsByStatus[status];
          return (
            <Figure
              key={status}
              value={formatInteger(studentCount)}
              label={t(`common:studentStatus.${status}`)}
              tone={studentCount > 0 ? STATUS_TONES[status] : 'secondary'}
              onPress={getLinkHandler(`/students?status=${status}`)}
            />
          );
        })}
      </View>
    </Panel>
  );
}

export function FeesCard() {
  const { roster, month } = useLibraryQuery(getHomeFigures);
  const today = useToday();
  const canSeeCollections = useAccess('finance_view');
  const canSeeDues = useAccess('fees');
  const collectionsHref = canSeeDues ? '/fees?period=thisMonth' : '/profit';
  const debtorCount = roster.debtors.length;
  return (
    <Panel label={t('home:card.fees.title')}>
      <Columns>
        {canSeeCollections && (
          <Figure
            value={formatRupees(month.collections.totalPaise)}
            label={t('home:fees.collectedIn', { month: formatMonthName(today) })}
            onPress={() => router.navigate(collectionsHref)}
          />
        )}
        {canSeeDues && (
          <Figure
            value={formatRupees(roster.totalDuePaise)}
            label={
              debtorCount > 0 ? t('home:fees.dueFrom', { count: debtorCount }) : t('home:fees.due')
            }
            tone={debtorCount > 0 ? 'error' : 'default'}
            onPress={() => router.navigate('/fees?status=open')}
          />
        )}
      </Columns>
    </Panel>
  );
}

export function ProfitCard() {
  const { expenses, netProfitPaise } = useLibraryQuery(getHomeFigures).month;
  const today = useToday();
  const expensesHref = useAccess('expenses') ? '/expenses' : '/profit';
  const isLoss = netProfitPaise < 0;
  return (
    <Panel label={t('home:profit.monthSoFar', { month: formatMonthName(today) })}>
      <Columns>
        <Figure
          value={formatRupees(expenses.totalPaise)}
          label={t('home:profit.expenses')}
          onPress={() => router.navigate(expensesHref)}
        />
        <Figure
          value={formatRupees(Math.abs(netProfitPaise))}
          label={isLoss ? t('home:profit.loss') : t('home:profit.netProfit')}
          tone={isLoss ? 'error' : 'success'}
          onPress={() => router.navigate('/profit')}
        />
      </Columns>
      <BillsToComeLine period={getMonthPeriod(today)} tone="warning" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // A one-line row that is a touch target has its own padding.
  seats: { gap: 0, paddingBottom: spacing.sm },
  statusFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
