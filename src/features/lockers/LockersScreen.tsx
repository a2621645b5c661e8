import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Divider,
  EmptyState,
  Figure,
  Header,
  IconButton,
  NoMatchesState,
  Screen,
  ScreenList,
  SearchField,
  SyncBanner,
} from '../../components';
import { formatRupees } from '../../domain';
import { getLockerList, searchLockers, type LockerRow } from '../../domain/lockers';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AddLockersForm } from './AddLockersForm';
import { LockerListRow } from './LockerListRow';
import { LockerMenu } from './LockerMenu';

export function LockersScreen() {
  const { rows, freeLockers, givenCount, monthlyPaise } = useLibraryQuery(getLockerList);
  const canSetUp = useAccess('seats');
  const [searchText, setSearchText] = useState('');
  const [isAddOpen, setIsAddOpen] = useState(false);
  const [menu, setMenu] = useState<{ row: LockerRow; isOpen: boolean } | null>(null);
  const addAction = {
    label: t('lockers:add.title'),
    icon: Plus,
    onPress: () => setIsAddOpen(true),
  };
  const hasLockers = rows.length > 0;

  const header = (
    <Header
      title={t('lockers:title')}
      hasBackButton
      actions={canSetUp && hasLockers && <IconButton variant="header" {...addAction} />}
    >
      {hasLockers && (
        <>
          <View style={styles.figures}>
            <Figure tone="onHeader" value={givenCount} label={t('lockers:given')} />
            <Figure tone="onHeader" value={freeLockers.length} label={t('lockers:free')} />
            <Figure
              tone="onHeaderAccent"
              value={formatRupees(monthlyPaise)}
              label={t('lockers:monthlyTotal')}
            />
          </View>
          <SearchField
            placeholder={t('lockers:searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      )}
    </Header>
  );

  return (
    <Screen header={header} scrollable={false}>
      <ScreenList
        data={searchLockers(rows, searchText)}
        keyExtractor={({ locker }) => locker.id}
        renderItem={({ item: row }) => (
          <LockerListRow row={row} onPress={() => setMenu({ row, isOpen: true })} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<SyncBanner />}
        ListEmptyComponent={
          hasLockers ? (
            <NoMatchesState query={searchText} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              illustration="lock"
              title={t('lockers:empty.title')}
              message={t(canSetUp ? 'lockers:empty.message' : 'lockers:empty.askOwner')}
              action={canSetUp ? addAction : undefined}
            />
          )
        }
      />
      {menu && <LockerMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
      <BottomSheet isOpen={isAddOpen} onClose={() => setIsAddOpen(false)}>
        <AddLockersForm onSaved={() => setIsAddOpen(false)} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
});
