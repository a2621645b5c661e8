import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';

import {
  Button,
  Columns,
  Header,
  IconButton,
  SearchField,
  useIsNarrowWindow,
} from '../../components';
import { useAccess, useMember } from '../../hooks/useLibrary';
import { useSyncState } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { useUnreadNoticeCount } from '../notices/useNotices';
import { describeSyncStatus } from '../syncStatus/describeSyncStatus';

interface HomeHeaderProps {
  searchText: string;
  /** Hides the buttons, which leaves room for results above the keyboard. */
  isSearching: boolean;
  onSearch: (searchText: string) => void;
}

export function HomeHeader({ searchText, isSearching, onSearch }: HomeHeaderProps) {
  const member = useMember();
  const libraryName =
    useSyncState((state) => state.openLibrary?.view?.library.name) ?? member.libraryName;
  const syncStatus = useSyncStatus();
  const { isOnline, isFailing, pendingCount, otherPendingCount } = syncStatus;
  // While the server is out of reach, `SyncBanner` has the count.
  const isSyncing = isOnline && !isFailing && pendingCount + otherPendingCount > 0;
  const unreadCount = useUnreadNoticeCount();
  const isNarrow = useIsNarrowWindow();
  const canAdmit = useAccess('students');
  const canCollect = useAccess('fees');
  const canOpenStudents = useAccess(['students', 'fees', 'seats']);

  return (
    <Header
      title={libraryName}
      titlePressLabel={t('home:switchLibrary', { library: libraryName })}
      onTitlePress={() => router.push('/libraries')}
      subtitle={isSyncing ? describeSyncStatus(syncStatus) : undefined}
      actions={
        <>
          <IconButton
            variant="header"
            icon={Bell}
            label={
              unreadCount > 0 ? t('home:unreadNotices', { count: unreadCount }) : t('home:notices')
            }
            hasUnreadDot={unreadCount > 0}
            onPress={() => router.push('/notices')}
          />
          <IconButton
            variant="header"
            icon={SlidersHorizontal}
            label={t('home:customise')}
            onPress={() => router.push('/customise-home')}
          />
        </>
      }
    >
      {canOpenStudents && (
        <SearchField
          value={searchText}
          onChangeText={onSearch}
          label={t('home:search.placeholder')}
          placeholder={t('home:search.placeholder')}
        />
      )}
      {(canAdmit || canCollect) && !isSearching && (
        <Columns>
          {canAdmit && (
            <Button
              variant="accent"
              icon={isNarrow ? undefined : UserPlus}
              label={t('home:addStudent')}
              style={styles.button}
              onPress={() => router.push('/student/new')}
            />
          )}
          {canCollect && (
            <Button
              variant={canAdmit ? 'onHeader' : 'accent'}
              icon={isNarrow ? undefined : IndianRupee}
              label={t('home:collectFee')}
              style={styles.button}
              onPress={() => router.navigate('/fees?status=all')}
            />
          )}
        </Columns>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
