import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Button, Columns, Header, IconButton } from '../../components';
import { useAccess, useMember } from '../../hooks/useLibrary';
import { useSyncState } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { formatWeekdayDate, t } from '../../i18n';
import { useUnreadNoticeCount } from '../notices/useNotices';
import { describeSyncStatus } from '../syncStatus/describeSyncStatus';

export function HomeHeader() {
  const member = useMember();
  const libraryName =
    useSyncState((state) => state.openLibrary?.view?.library.name) ?? member.libraryName;
  const today = useToday();
  const syncStatus = useSyncStatus();
  const unreadCount = useUnreadNoticeCount();
  const canAdmit = useAccess('students');
  const canCollect = useAccess('fees');

  return (
    <Header
      title={libraryName}
      titlePressLabel={t('home:switchLibrary', { library: libraryName })}
      onTitlePress={() => router.push('/libraries')}
      subtitle={`${formatWeekdayDate(today)} · ${describeSyncStatus(syncStatus)}`}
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
      {(canAdmit || canCollect) && (
        <Columns>
          {canAdmit && (
            <Button
              variant="accent"
              icon={UserPlus}
              label={t('home:addStudent')}
              onPress={() => router.push('/student/new')}
            />
          )}
          {canCollect && (
            <Button
              variant={canAdmit ? 'onHeader' : 'accent'}
              icon={IndianRupee}
              label={t('home:collectFee')}
              onPress={() => router.navigate('/fees?status=all')}
            />
          )}
        </Columns>
      )}
    </Header>
  );
}
