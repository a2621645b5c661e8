import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  EmptyState,
  ListRow,
  NoMatchesState,
  screenListProps,
  SearchField,
  SheetContent,
  StudentAvatar,
  Text,
} from '../../components';
import {
  ASSIGNMENT_ACTIONS,
  getMoveTarget,
  isSeated,
  joinDetails,
  listAssignableStudents,
  type SeatPosition,
  type StudentSummary,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeEndDate } from '../students/studentStatusText';
import { openMembershipForm } from './seatNavigation';
import { describePosition } from './seatText';
import { useMoveStudent } from './useMoveStudent';

interface ExistingStudentContentProps {
  position: SeatPosition;
  onClose: () => void;
}

export function ExistingStudentContent({ position, onClose }: ExistingStudentContentProps) {
  const { view, today } = useLibrary();
  const canEnrol = useAccess('students');
  const moveStudent = useMoveStudent();
  const [searchText, setSearchText] = useState('');
  const summaries = useLibraryQuery(listAssignableStudents, { searchText, canEnrol });

  async function assignStudent({ student, status, currentMembership }: StudentSummary) {
    const action = ASSIGNMENT_ACTIONS[status];
    if (action !== 'move') {
      onClose();
      openMembershipForm(action, student.id, position);
    } else if (currentMembership && isSeated(currentMembership)) {
      const isMoved = await moveStudent(
        currentMembership,
        getMoveTarget(currentMembership, position),
      );
      if (isMoved) onClose();
    }
  }

  function renderStudent({ item: summary }: { item: StudentSummary }) {
    const action = ASSIGNMENT_ACTIONS[summary.status];
    const membership = action === 'move' ? summary.currentMembership : null;
    return (
      <ListRow
        title={summary.student.name}
        titleVariant="rowTitle"
        subtitle={joinDetails([
          membership && isSeated(membership) && describePosition(view, membership),
          describeEndDate(summary, today),
        ])}
        leading={<StudentAvatar student={summary.student} size={40} />}
        trailing={
          <Text variant="secondaryStrong" tone="accent">
            {t(`seats:assign.action.${action}`)}
          </Text>
        }
        onPress={() => assignStudent(summary)}
      />
    );
  }

  return (
    <SheetContent
      title={t('seats:assign.whoGets', { position: describePosition(view, position) })}
      scrollable={false}
    >
      <View style={styles.search}>
        <SearchField
          variant="surface"
          label={t('seats:assign.search')}
          placeholder={t('seats:assign.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        {...screenListProps}
        data={summaries}
        keyExtractor={({ student }) => student.id}
        renderItem={renderStudent}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          searchText.trim() === '' ? (
            <EmptyState
              illustration="people"
              title={t('seats:assign.emptyTitle')}
              message={t('seats:assign.emptyMessage')}
            />
          ) : (
            <NoMatchesState query={searchText} onClear={() => setSearchText('')} />
          )
        }
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
