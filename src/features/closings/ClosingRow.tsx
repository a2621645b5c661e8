import { router } from 'expo-router';

import { Avatar, ListRow } from '../../components';
import { formatRupees, joinDetails } from '../../domain';
import type { ClosingDetail } from '../../domain/closings';
import { useLibrary } from '../../hooks/useLibrary';
import { formatInstant, getStaffName, t } from '../../i18n';
import { ClosingBadges } from './ClosingBadges';

export function ClosingRow({ detail }: { detail: ClosingDetail }) {
  const { library, today } = useLibrary();
  const { id, closedBy, closedAtMs, handedOverPaise } = detail.closing;
  const name = getStaffName(library, closedBy);
  return (
    <ListRow
      testID="closing-row"
      title={name}
      titleVariant="rowTitle"
      leading={<Avatar id={closedBy} name={name} />}
      subtitle={joinDetails([
        formatInstant(closedAtMs, today),
        handedOverPaise > 0 && t('closings:list.handed', { amount: formatRupees(handedOverPaise) }),
      ])}
      onPress={() => router.push(`/closing/${id}`)}
    >
      <ClosingBadges detail={detail} />
    </ListRow>
  );
}
