import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, Text } from '../../components';
import {
  findActivityRecords,
  isTeamActivityType,
  joinDetails,
  toLocalDate,
  type ActivityEntry,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { formatDate, formatInstant, getStaffName, t } from '../../i18n';
import { spacing } from '../../theme';
import { describeOthersRejection } from '../rejectedPayments/describeOthersRejection';
import { getMutationIcon } from '../syncStatus/entryIcons';
import { describeActivity, describeActivityChanges } from './describeActivity';
import { getRejectionStatus, type RejectionStatus } from './rejectionStatus';

function RejectionBadge({ status }: { status: RejectionStatus }) {
  if (status === 'notSaved') return <Badge tone="error" label={t('syncStatus:notSaved')} />;
  if (status === 'savedLater' || status === 'sentAgain')
    return <Badge label={t(`activity:status.${status}`)} />;
  return <Badge label={t(`rejectedPayments:outcome.${status}`)} />;
}

interface ActivityRowProps {
  entry: ActivityEntry;
  /** All loaded entries. */
  entries: readonly ActivityEntry[];
}

export function ActivityRow({ entry, entries }: ActivityRowProps) {
  const { view, library, today } = useLibrary();
  const { title, details } = describeActivity(entry, view);
  const { rejection, localDate, serverTimeMs } = entry;
  const { student } = findActivityRecords(view, entry.details);
  const explanation = rejection
    ? describeOthersRejection(rejection, view, today)
    : describeActivityChanges(entry, view, today);
  // A change of the team has no device date.
  const isLate = !isTeamActivityType(entry.type) && localDate !== toLocalDate(serverTimeMs);

  return (
    <ListRow
      icon={getMutationIcon(entry.type)}
      title={title}
      subtitle={details}
      onPress={student && (() => router.push(`/student/${student.id}`))}
    >
      <View style={styles.lines}>
        {explanation !== '' && <Text variant="secondary">{explanation}</Text>}
        <Text variant="caption" tone="secondary">
          {joinDetails([
            getStaffName(library, entry.userId),
            formatInstant(serverTimeMs, today),
            isLate && t('activity:enteredOn', { date: formatDate(localDate, today) }),
          ])}
        </Text>
        {rejection && <RejectionBadge status={getRejectionStatus(entry, entries, view)} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: spacing.xs } });
