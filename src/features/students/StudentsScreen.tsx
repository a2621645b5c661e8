import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  Divider,
  getListKey,
  Header,
  IconButton,
  NoMatchesState,
  Screen,
  screenListProps,
  SearchField,
  SyncBanner,
  TabStrip,
} from '../../components';
import {
  STUDENT_STATUS_LABELS,
  STUDENT_STATUSES,
  type StudentSearch,
  type StudentStatus,
  type StudentSummary,
} from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { useScrollReset } from '../../hooks/useScrollReset';
import { spacing } from '../../theme';
import { EmptyTabState, NoStudentsState, OtherTabMatches } from './studentListStates';
import { StudentRow } from './StudentRow';
import { SORT_LABELS, StudentSortSheet } from './StudentSortSheet';
import { useStudentMatches } from './useStudentMatches';
import { useStudentSearch } from './useStudentSearch';

interface StudentsScreenProps {
  /** The tab and the filter that a link, such as a figure on Home, asks for. */
  linkedStatus?: StudentStatus;
  isDuesFilterLinked: boolean;
}

export function StudentsScreen({ linkedStatus, isDuesFilterLinked }: StudentsScreenProps) {
  const { view, today } = useLibrary();
  const canSeeDues = useAccess('fees');
  const { search, updateSearch } = useStudentSearch(linkedStatus, isDuesFilterLinked);
  const { searchText, sort, hasDuesOnly } = search;
  const { summaries, matchCounts, status, pinTab } = useStudentMatches(search);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const listRef = useScrollReset<StudentSummary>(search);
  const shifts = view.tables.shifts.listAll();
  const hasStudents = view.tables.students.recordCount > 0;
  const isFiltered = searchText.trim() !== '' || hasDuesOnly;

  const renderRow = useCallback(
    ({ item }: { item: StudentSummary }) => (
      <StudentRow
        summary={item}
        shiftName={shifts.find(({ id }) => id === item.currentMembership?.shiftId)?.name}
        today={today}
        canSeeDues={canSeeDues}
      />
    ),
    [shifts, today, canSeeDues],
  );

  function selectTab(selectedStatus: StudentStatus) {
    pinTab();
    updateSearch({ status: selectedStatus });
  }

  const otherTabMatches = (
    <OtherTabMatches currentStatus={status} matchCounts={matchCounts} onSelect={selectTab} />
  );

  function renderEmptyState() {
    if (!hasStudents) return <NoStudentsState />;
    if (!isFiltered) return <EmptyTabState status={status} />;
    if (STUDENT_STATUSES.some((otherStatus) => matchCounts[otherStatus] > 0))
      return otherTabMatches;
    return (
      <NoMatchesState
        query={searchText}
        clearLabel={hasDuesOnly ? 'Clear filters' : 'Clear search'}
        onClear={() => updateSearch({ searchText: '', hasDuesOnly: false })}
      />
    );
  }

  const headerActions = (
    <>
      {hasStudents && (
        <IconButton
          variant="header"
          icon={ArrowDownUp}
          label="Sort and filter"
          onPress={() => setIsSortSheetOpen(true)}
        />
      )}
      <IconButton
        variant="header"
        icon={UserPlus}
        label="Add Student"
        onPress={() => router.push('/student/new')}
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <Header title="Students" actions={headerActions}>
          <SearchField
            value={searchText}
            onChangeText={(text) => updateSearch({ searchText: text })}
            placeholder="Name, mobile or seat"
          />
        </Header>
      }
    >
      <TabStrip
        tabs={STUDENT_STATUSES.map((value) => ({
          value,
          label: STUDENT_STATUS_LABELS[value],
          count: matchCounts[value],
        }))}
        value={status}
        onChange={selectTab}
      />
      <SyncBanner />
      <FilterChips search={search} onChange={updateSearch} />
      <FlashList
        {...screenListProps}
        key={getListKey(summaries)}
        ref={listRef}
        data={summaries}
        keyExtractor={getStudentKey}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={isFiltered && summaries.length > 0 ? otherTabMatches : null}
      />
      <StudentSortSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        canSeeDues={canSeeDues}
        sort={sort}
        onSortChange={(selectedSort) => updateSearch({ sort: selectedSort })}
        hasDuesOnly={hasDuesOnly}
        onHasDuesOnlyChange={(isOn) => updateSearch({ hasDuesOnly: isOn })}
      />
    </Screen>
  );
}

function getStudentKey({ student }: StudentSummary): string {
  return student.id;
}

interface FilterChipsProps {
  search: StudentSearch;
  onChange: (changes: Partial<StudentSearch>) => void;
}

/** Shows each setting that differs from its default, and removes it on a tap. */
function FilterChips({ search: { sort, hasDuesOnly }, onChange }: FilterChipsProps) {
  if (sort === 'endDate' && !hasDuesOnly) return null;
  const sortLabel = `Sorted by ${SORT_LABELS[sort].toLowerCase()}`;
  return (
    <View style={styles.chips}>
      <ChipRow>
        {hasDuesOnly && (
          <Chip
            isSelected
            label="Has dues"
            aria-label="Has dues, remove"
            trailingIcon={X}
            onPress={() => onChange({ hasDuesOnly: false })}
          />
        )}
        {sort !== 'endDate' && (
          <Chip
            label={sortLabel}
            aria-label={`${sortLabel}, remove`}
            trailingIcon={X}
            onPress={() => onChange({ sort: 'endDate' })}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
