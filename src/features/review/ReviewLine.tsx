import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';

import { AlertLink } from '../../components';
import { countOpenReviews } from '../../domain/review';
import { useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';

/** Home's link to the list. It renders nothing while the list is empty, and for a manager. */
export function ReviewLine() {
  const count = useLibraryQuery(countOpenReviews, useMember());
  if (count === 0) return null;
  return (
    <AlertLink
      icon={Flag}
      label={t('review:count', { count })}
      onPress={() => router.push('/review')}
    />
  );
}
