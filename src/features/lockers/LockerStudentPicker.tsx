import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  EmptyState,
  NoMatchesState,
  screenListProps,
  SearchField,
  SheetContent,
  StudentListRow,
} from '../../components';
import { joinDetails, listLockerCandidates, type Locker, type Student } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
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
    <SheetContent
      title={t('lockers:give.whoGets', { label: locker.label })}
      subtitle={describeLockerPrice(locker)}
      scrollable={false}
    >
      <View style={styles.search}>
        <SearchField
          variant="surface"
          placeholder={t('students:list.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        {...screenListProps}
        data={summaries}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item: { student, seatLabel, shiftName } }) => (
          <StudentListRow
            student={student}
            subtitle={joinDetails([seatLabel, shiftName])}
            onPress={() => chooseStudent(student)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          searchText.trim() === '' ? (
            <EmptyState
              illustration="people"
              title={t('lockers:give.nobody')}
              message={t('lockers:give.nobodyMessage')}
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
