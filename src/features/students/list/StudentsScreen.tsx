import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue, useState } from 'react';

import { Header, IconButton, Screen, SearchField } from '../../../components';
import { hasAnyStudent, type StudentStatus } from '../../../domain';
import { useAccess, useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { StudentListMenu } from './StudentListMenu';
import { StudentResults } from './StudentResults';
import { StudentSortSheet } from './StudentSortSheet';
import { useStudentSearch } from './useStudentSearch';

interface StudentsScreenProps {
  /** The tab and the filter that a link, such as a figure on Home, asks for. */
  linkedStatus?: StudentStatus;
  isDuesFilterLinked: boolean;
}

export function StudentsScreen({ linkedStatus, isDuesFilterLinked }: StudentsScreenProps) {
  const hasStudents = useLibraryQuery(hasAnyStudent);
  const canSeeDues = useAccess('fees');
  const { search, updateSearch } = useStudentSearch(linkedStatus, isDuesFilterLinked);
  const { searchText, sort, hasDuesOnly, facets = {} } = search;
  // A keystroke shows at once, and the list follows in a render that the next one can interrupt.
  const listSearch = useDeferredValue(search);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const headerActions = (
    <>
      {hasStudents && (
        <IconButton
          variant="header"
          icon={ArrowDownUp}
          label={t('students:list.sortAndFilter')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      )}
      <IconButton
        variant="header"
        icon={UserPlus}
        label={t('students:list.addStudent')}
        onPress={() => router.push('/student/new')}
      />
      <IconButton
        variant="header"
        icon={EllipsisVertical}
        label={t('studentDetails:menu.open')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <Header title={t('students:list.title')} actions={headerActions}>
          <SearchField
            value={searchText}
            onChangeText={(text) => updateSearch({ searchText: text })}
            placeholder={t('students:list.searchPlaceholder')}
          />
        </Header>
      }
    >
      <StudentResults search={listSearch} hasStudents={hasStudents} onChange={updateSearch} />
      <StudentSortSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        canSeeDues={canSeeDues}
        sort={sort}
        onSortChange={(selectedSort) => updateSearch({ sort: selectedSort })}
        hasDuesOnly={hasDuesOnly}
        onHasDuesOnlyChange={(isOn) => updateSearch({ hasDuesOnly: isOn })}
        facets={facets}
        onFacetsChange={(chosenFacets) => updateSearch({ facets: chosenFacets })}
      />
      <StudentListMenu
        search={listSearch}
        hasStudents={hasStudents}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
