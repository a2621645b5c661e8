import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  EmptyState,
  NoMatchesState,
  ScreenList,
  SearchField,
  SheetContent,
} from '../../components';
import type { StudentSummary } from '../../domain';
import { spacing } from '../../theme';

interface StudentPickerContentProps {
  title: string;
  subtitle?: string;
  search: Omit<ComponentProps<typeof SearchField>, 'variant'>;
  /** The students that match `search.value`. */
  summaries: readonly StudentSummary[];
  renderStudent: (summary: StudentSummary) => ReactElement;
  /** Shown when there is no student to choose, whatever the search. */
  emptyText: { title: string; message: string };
}

/** The content of a sheet that searches a list of students. */
export function StudentPickerContent({
  title,
  subtitle,
  search,
  summaries,
  renderStudent,
  emptyText,
}: StudentPickerContentProps) {
  return (
    <SheetContent title={title} subtitle={subtitle} scrollable={false}>
      <View style={styles.search}>
        <SearchField variant="surface" {...search} />
      </View>
      <ScreenList
        data={summaries}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => renderStudent(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          search.value.trim() === '' ? (
            <EmptyState illustration="people" {...emptyText} />
          ) : (
            <NoMatchesState query={search.value} onClear={() => search.onChangeText('')} />
          )
        }
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
