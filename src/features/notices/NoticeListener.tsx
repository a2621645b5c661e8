import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSnackbar } from '../../components';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createNoticeCache } from './useNotices';

/** Receives notices while a user is signed in. A refused registration leaves the pull to refresh. */
export function NoticeListener() {
  const services = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    const { push, reportError } = services;
    const noticeCache = createNoticeCache(services, queryClient);
    const stopListening = push.onMessage((notice) => {
      noticeCache.addNotice(notice);
      showSnackbar({
        message: notice.title,
        actions: [{ label: t('notices:read'), onPress: () => router.navigate('/notices') }],
      });
    });
    push.register().catch((error) => reportError('register push', error));
    noticeCache.fetchNewNotices().catch((error) => reportError('fetch notices', error));
    return () => {
      stopListening();
      push.unregister().catch((error) => reportError('unregister push', error));
    };
  }, [services, queryClient, showSnackbar]);

  return null;
}
