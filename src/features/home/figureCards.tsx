import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BarRow, Columns, Figure, Panel } from '../../components';
import {
  formatCount,
  formatInteger,
  formatRupees,
  getHomeFigures,
  STUDENT_STATUS_LABELS,
  STUDENT_STATUSES,
  type AccessRequirement,
  type StudentStatus,
} from '../../domain';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatMonthName } from '../../i18n';
import { spacing, type Tone } from '../../theme';

/** Returns a press handler for each link, or `undefined` when the member cannot open the screen. */
function useLinkHandler(requirement: AccessRequirement) {
  const isPermitted = useAccess(requirement);
  return (href: string) => (isPermitted ? () => router.navigate(href) : undefined);
}

export function SeatsCard() {
  const { shiftCounts, activeSeatCount, freeAllDayCount } = useLibraryQuery(getHomeFigures).seatMap;
  const getLinkHandler = useLinkHandler('seats');
  return (
    <Panel label="Seats today" trailing={`${freeAllDayCount} of ${activeSeatCount} free all day`}>
      {shiftCounts.map(({ shiftId, name, takenCount, freeCount }) => (
        <BarRow
          key={shiftId ?? name}
          label={name}
          value={`${takenCount} taken · ${freeCount} free`}
          valueWidth={124}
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
  const { summariesByStatus } = useLibraryQuery(getHomeFigures).roster;
  const getLinkHandler = useLinkHandler('students');
  return (
    <Panel label="Students">
      <View style={styles.statusFigures}>
        {STUDENT_STATUSES.map((status) => {
          const studentCount = summariesByStatus[status].length;
          return (
            <Figure
              key={status}
              value={formatInteger(studentCount)}
              label={STUDENT_STATUS_LABELS[status]}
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
    <Panel label="Fees">
      <Columns>
        {canSeeCollections && (
          <Figure
            value={formatRupees(month.collections.totalPaise)}
            label={`Collected in ${formatMonthName(today)}`}
            onPress={() => router.navigate(collectionsHref)}
          />
        )}
        {canSeeDues && (
          <Figure
            value={formatRupees(roster.totalDuePaise)}
            label={debtorCount > 0 ? `Due from ${formatCount(debtorCount, 'student')}` : 'Due'}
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
    <Panel label={`${formatMonthName(today)} so far`}>
      <Columns>
        <Figure
          value={formatRupees(expenses.totalPaise)}
          label="Expenses"
          onPress={() => router.navigate(expensesHref)}
        />
        <Figure
          value={formatRupees(Math.abs(netProfitPaise))}
          label={isLoss ? 'Loss' : 'Net profit'}
          tone={isLoss ? 'error' : 'success'}
          onPress={() => router.navigate('/profit')}
        />
      </Columns>
    </Panel>
  );
}

const styles = StyleSheet.create({
  statusFigures: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
