import { useState } from 'react';

import { StudentListRow } from '../../components';
import { joinDetails, type Student } from '../../domain';
import { listLockerCandidates, type Locker } from '../../domain/lockers';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { StudentPickerContent } from '../../shared/students/StudentPickerContent';
import { GiveLockerForm } from './GiveLockerForm';
import { describeLockerPrice } from './lockerText';

export function LockerStudentPicker({ locker, onSaved }: { locker: Locker; onSaved: () => void }) {
  const [searchText, setSearchText] = useState('');
  const summaries = useLibraryQuery(listLockerCandidates, searchText);
  const [chosenStudent, setChosenStudent] = useState<Student | null>(null);

  if (chosenStudent) {
    return <GiveLockerForm student={chosenStudent} chosenLocker={locker} onSaved={onSaved} />;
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
          onPress={() => setChosenStudent(student)}
        />
      )}
      emptyText={{ title: t('lockers:give.nobody'), message: t('lockers:give.nobodyMessage') }}
    />
  );
}
