import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSnackbar } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useNoticeCache } from './useNotices';

/** Receives notices while a user is signed in. A refused registration leaves the pull to refresh. */
export function NoticeListener() {
  const { push, reportError } = useServices();
  const noticeCache = useNoticeCache();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    const stopListening = push.onMessage((notice) => {
      noticeCache.addNotice(notice);
      showSnackbar({
        message: notice.title,
        actions: [{ label: 'Read', onPress: () => router.navigate('/notices') }],
      });
    });
    push.register().catch((error) => reportError('register push', error));
    noticeCache.fetchNewNotices().catch((error) => reportError('fetch notices', error));
    return () => {
      stopListening();
      push.unregister().catch((error) => reportError('unregister push', error));
    };
  }, [noticeCache, push, reportError, showSnackbar]);

  return null;
}
