import { useState } from 'react';

import { StudentListRow } from '../../components';
import { joinDetails, type Student } from '../../domain';
import { listLockerCandidates, type Locker } from '../../domain/lockers';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { StudentPickerContent } from '../../shared/students/StudentPickerContent';
import { describeLockerPrice } from './lockerText';
import { useLockerActions } from './useLockerActions';

export function LockerStudentPicker({ locker, onSaved }: { locker: Locker; onSaved: () => void }) {
  const [searchText, setSearchText] = useState('');
  const summaries = useLibraryQuery(listLockerCandidates, searchText);
  const { giveLocker } = useLockerActions();

  function chooseStudent(student: Student) {
    onSaved();
    void giveLocker(locker, student);
  }

  return (
    <StudentPickerContent
      title={t('lockers:give.whoGets', { label: locker.label })}
      subtitle={describeLockerPrice(locker)}
      search={{
        placeholder: t('students:list.searchPlaceholder'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      summaries={summaries}
      renderStudent={({ student, seatLabel, shiftName }) => (
        <StudentListRow
          student={student}
          subtitle={joinDetails([seatLabel, shiftName])}
          onPress={() => chooseStudent(student)}
        />
      )}
      emptyText={{ title: t('lockers:give.nobody'), message: t('lockers:give.nobodyMessage') }}
    />
  );
}
