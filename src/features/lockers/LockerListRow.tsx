import { View } from 'react-native';

import { Badge, ListRow, PendingSyncBadge, Text } from '../../components';
import { isPendingSync, joinDetails } from '../../domain';
import type { LockerRow } from '../../domain/lockers';
import { useToday } from '../../hooks/useToday';
import { formatDate, getStudentName, t } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { describeLockerPrice } from './lockerText';

export function LockerListRow({ row, onPress }: { row: LockerRow; onPress: () => void }) {
  const styles = useStyles();
  const today = useToday();
  const { locker, student } = row;
  const hasLeft = student !== null && student.leftAt !== null;
  return (
    <ListRow
      title={student ? getStudentName(student) : t('lockers:free')}
      titleVariant={student ? 'rowTitle' : 'bodyStrong'}
      subtitle={joinDetails([
        describeLockerPrice(locker),
        locker.givenOn && t('lockers:since', { date: formatDate(locker.givenOn, today) }),
      ])}
      leading={
        <View style={[styles.tile, student && styles.givenTile]}>
          <Text variant="bodyStrong" tone={student ? 'onHeader' : 'default'}>
            {locker.label}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      {hasLeft && <Badge tone="warning" label={t('lockers:notReturned')} />}
      {isPendingSync(locker) && <PendingSyncBadge />}
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  givenTile: { backgroundColor: colors.seatOccupied },
}));
