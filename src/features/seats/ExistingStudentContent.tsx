import { useState } from 'react';

import { ListRow, StudentAvatar, Text } from '../../components';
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
import { StudentPickerContent } from '../../shared/students/StudentPickerContent';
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

  function renderStudent(summary: StudentSummary) {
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
    <StudentPickerContent
      title={t('seats:assign.whoGets', { position: describePosition(view, position) })}
      search={{
        label: t('seats:assign.search'),
        placeholder: t('seats:assign.searchPlaceholder'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      summaries={summaries}
      renderStudent={renderStudent}
      emptyText={{ title: t('seats:assign.emptyTitle'), message: t('seats:assign.emptyMessage') }}
    />
  );
}
