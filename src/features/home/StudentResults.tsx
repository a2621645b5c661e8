import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Columns,
  NoMatchesState,
  Panel,
  ScreenList,
  StudentListRow,
  Text,
} from '../../components';
import {
  findStudents,
  formatRupees,
  getRenewalQuote,
  joinDetails,
  type Student,
  type StudentSummary,
} from '../../domain';
import { openCollectSheet, openRenewSheet } from '../../hooks/studentSheets';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { getStudentName, t } from '../../i18n';
import { spacing } from '../../theme';
import { describeEndDate, STATUS_TEXT_TONES } from '../students/studentStatusText';

function RenewalButton({ student, isMain }: { student: Student; isMain: boolean }) {
  const quote = useLibraryQuery(getRenewalQuote, student.id);
  const label = quote
    ? t('home:search.renew', { amount: formatRupees(quote.totalPaise) })
    : t('common:renew');
  return (
    <Button
      compact
      variant={isMain ? 'primary' : 'outline'}
      label={label}
      aria-label={`${label}, ${getStudentName(student)}`}
      onPress={() => openRenewSheet({ studentId: student.id })}
    />
  );
}

function StudentResult({ summary }: { summary: StudentSummary }) {
  const { student, status, seatLabel, shiftName, duePaise } = summary;
  const today = useToday();
  const canRenew = useAccess('students') && status !== 'left';
  const canCollect = useAccess('fees') && duePaise > 0;
  const seatText = joinDetails([seatLabel, shiftName]);
  const collectLabel = t('home:search.collect', { amount: formatRupees(duePaise) });
  return (
    <Panel testID="student-result" style={styles.result}>
      <StudentListRow student={student} onPress={() => router.push(`/student/${student.id}`)}>
        {seatText !== '' && <Text variant="secondary">{`${seatText} ·`}</Text>}
        <Text variant="secondaryStrong" tone={STATUS_TEXT_TONES[status]}>
          {describeEndDate(summary, today)}
        </Text>
      </StudentListRow>
      {(canRenew || canCollect) && (
        <View style={styles.buttons}>
          <Columns>
            {canCollect && (
              <Button
                compact
                label={collectLabel}
                aria-label={`${collectLabel}, ${getStudentName(student)}`}
                onPress={() => openCollectSheet({ studentId: student.id })}
              />
            )}
            {canRenew && <RenewalButton student={student} isMain={status !== 'active'} />}
          </Columns>
        </View>
      )}
    </Panel>
  );
}

function renderResult({ item }: { item: StudentSummary }) {
  return <StudentResult summary={item} />;
}

interface StudentResultsProps {
  searchText: string;
  onClear: () => void;
}

export function StudentResults({ searchText, onClear }: StudentResultsProps) {
  const summaries = useLibraryQuery(findStudents, searchText);
  return (
    <ScreenList
      data={summaries}
      keyExtractor={({ student }) => student.id}
      renderItem={renderResult}
      ListHeaderComponentStyle={styles.listHeader}
      ListHeaderComponent={View}
      ListEmptyComponent={<NoMatchesState query={searchText} onClear={onClear} />}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { height: spacing.md },
  result: { gap: 0, marginTop: spacing.sm, paddingVertical: 0 },
  buttons: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
