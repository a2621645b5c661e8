import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, IconButton, Text } from '../../components';
import { joinDetails } from '../../domain';
import type { Round } from '../../domain/attendance';
import { listFloors } from '../../domain/rooms';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { formatRelativeDate, getShiftName, t } from '../../i18n';
import { getFloorName } from '../../shared/floorPlan/floorNames';
import { spacing } from '../../theme';

interface RoundHeaderProps {
  round: Round;
  counts: { presentCount: number; studentCount: number };
  /** Beside the count. */
  button: ReactNode;
  onChangeRound: () => void;
}

export function RoundHeader({ round, counts, button, onChangeRound }: RoundHeaderProps) {
  const { view, today } = useLibrary();
  const hasRooms = useLibraryQuery(listFloors).some(({ room }) => room);
  return (
    <Header
      title={t('attendance:title')}
      hasBackButton
      actions={
        <IconButton
          variant="header"
          icon={CalendarClock}
          label={t('attendance:change')}
          onPress={onChangeRound}
        />
      }
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="heading" tone="onHeader" aria-live="polite">
            {t('attendance:progress', counts)}
          </Text>
          <Text variant="secondary" tone="onHeaderSecondary" numberOfLines={2}>
            {joinDetails([
              hasRooms && getFloorName(round.floor),
              round.shiftId && getShiftName(view, round.shiftId),
              formatRelativeDate(round.date, today),
            ])}
          </Text>
        </View>
        {button}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
  texts: { flex: 1 },
});
