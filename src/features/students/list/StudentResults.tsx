import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  Divider,
  NoMatchesState,
  ScreenList,
  SyncBanner,
  TabStrip,
} from '../../../components';
import {
  findMatchedDetail,
  hasFacetValues,
  isSearchFiltered,
  STUDENT_STATUSES,
  type StudentSearch,
  type StudentStatus,
  type StudentSummary,
} from '../../../domain';
import { useAccess } from '../../../hooks/useLibrary';
import { useListPaging } from '../../../hooks/useListPaging';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { ChosenFacetChips } from './FacetChoices';
import { EmptyTabState, NoStudentsState, OtherTabMatches } from './studentListStates';
import { StudentRow } from './StudentRow';
import { useStudentMatches } from './useStudentMatches';

interface SearchProps {
  search: StudentSearch;
  onChange: (changes: Partial<StudentSearch>) => void;
}

interface StudentResultsProps extends SearchProps {
  hasStudents: boolean;
}

/** The status tabs and the list of the students that match `search`. */
export function StudentResults({ search, hasStudents, onChange }: StudentResultsProps) {
  const today = useToday();
  const canSeeDues = useAccess('fees');
  const { searchText, hasDuesOnly } = search;
  const { summaries, matchCounts, status, pinTab } = useStudentMatches(search);
  const { rowLimit, pagingProps } = useListPaging(summaries.length, search);

  const isFiltered = isSearchFiltered(search);
  const hasFilters = hasDuesOnly || hasFacetValues(search.facets);

  function renderRow({ item }: { item: StudentSummary }) {
    const matchedDetail = findMatchedDetail(item.student, searchText);
    return (
      <StudentRow
        summary={item}
        matchedDetail={matchedDetail}
        today={today}
        canSeeDues={canSeeDues}
      />
    );
  }

  function selectTab(selectedStatus: StudentStatus) {
    pinTab();
    onChange({ status: selectedStatus });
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
        clearLabel={hasFilters ? t('students:list.clearFilters') : t('students:list.clearSearch')}
        onClear={() => onChange({ searchText: '', hasDuesOnly: false, facets: {} })}
      />
    );
  }

  return (
    <>
      <TabStrip
        tabs={STUDENT_STATUSES.map((value) => ({
          value,
          label: t(`common:studentStatus.${value}`),
          count: matchCounts[value],
        }))}
        value={status}
        onChange={selectTab}
      />
      <SyncBanner />
      <FilterChips search={search} onChange={onChange} />
      <ScreenList
        {...pagingProps}
        resetKey={search}
        data={summaries.slice(0, rowLimit)}
        keyExtractor={getStudentKey}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={isFiltered && summaries.length > 0 ? otherTabMatches : null}
      />
    </>
  );
}

function getStudentKey({ student }: StudentSummary): string {
  return student.id;
}

/** Shows each setting that differs from its default, and removes it on a tap. */
function FilterChips({ search: { sort, hasDuesOnly, facets = {} }, onChange }: SearchProps) {
  const hasFacets = hasFacetValues(facets);
  if (sort === 'endDate' && !hasDuesOnly && !hasFacets) return null;
  const sortLabel = t(`students:sort.${sort}.chip`);
  const duesLabel = t('students:list.hasDues');
  return (
    <View style={styles.chips}>
      <ChipRow>
        {hasFacets && (
          <ChosenFacetChips
            facets={facets}
            onChange={(keptFacets) => onChange({ facets: keptFacets })}
          />
        )}
        {hasDuesOnly && (
          <Chip
            isSelected
            label={duesLabel}
            aria-label={t('students:list.removeChip', { label: duesLabel })}
            trailingIcon={X}
            onPress={() => onChange({ hasDuesOnly: false })}
          />
        )}
        {sort !== 'endDate' && (
          <Chip
            label={sortLabel}
            aria-label={t('students:list.removeChip', { label: sortLabel })}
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
