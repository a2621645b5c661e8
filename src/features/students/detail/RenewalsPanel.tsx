import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Panel, RowGroup } from '../../../components';
import {
  findSuccessor,
  joinDetails,
  type StudentDetail,
  type StudentPeriod,
} from '../../../domain';
import { useAccess } from '../../../hooks/useLibrary';
import { useToday } from '../../../hooks/useToday';
import { formatPeriod, t } from '../../../i18n';
import { describeBooking } from '../periodText';

interface RenewalsPanelProps {
  detail: StudentDetail;
  onCancel: (membershipId: string) => void;
}

/** The periods after the current one, each with its own seat, shift and plan. */
export function RenewalsPanel({ detail, onCancel }: RenewalsPanelProps) {
  const renewals = detail.futurePeriods.filter((period) => period !== detail.currentPeriod);
  if (renewals.length === 0) return null;
  return (
    <Panel label={t('students:membership.renewals')} style={styles.panel}>
      <RowGroup>
        {renewals.map((period) => (
          <RenewalRow
            key={period.membership.id}
            period={period}
            onCancel={onCancel}
            canCancel={!findSuccessor(detail.records.memberships, period.membership)}
          />
        ))}
      </RowGroup>
    </Panel>
  );
}

interface RenewalRowProps extends Pick<RenewalsPanelProps, 'onCancel'> {
  period: StudentPeriod;
  canCancel: boolean;
}

function RenewalRow({ period, canCancel, onCancel }: RenewalRowProps) {
  const today = useToday();
  const canEdit = useAccess('students');
  const { id, changedFromId } = period.membership;
  const dates = formatPeriod(period.membership, today);
  const actions = canEdit && (
    <>
      <IconButton
        variant="tinted"
        icon={Pencil}
        label={t('students:membership.editRenewal', { period: dates })}
        onPress={() => router.push(`/membership/${id}`)}
      />
      {canCancel && (
        <IconButton
          variant="tinted"
          tone="error"
          icon={CalendarX}
          label={t('students:membership.cancelRenewal', { period: dates })}
          onPress={() => onCancel(id)}
        />
      )}
    </>
  );
  return (
    <ListRow
      title={dates}
      subtitle={joinDetails([
        describeBooking(period),
        changedFromId && t('students:history.planChanged'),
      ])}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingBottom: 0 } });
