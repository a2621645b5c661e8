import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, Panel, PendingSyncBadge, RowGroup } from '../../components';
import { isPendingSync, joinDetails, type Shift } from '../../domain';
import { formatShiftHours, t } from '../../i18n';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { ShiftTimeline, TimelineAxis } from './ShiftTimeline';

interface ShiftListProps {
  shifts: readonly Shift[];
  studentCounts: ReadonlyMap<string, number>;
  onEdit: (shift: Shift) => void;
  onOpenMenu: (shift: Shift) => void;
}

export function ShiftList({ shifts, studentCounts, onEdit, onOpenMenu }: ShiftListProps) {
  return (
    <Panel style={styles.panel}>
      <RowGroup>
        {shifts.map((shift) => {
          const studentCount = studentCounts.get(shift.id) ?? 0;
          return (
            <ListRow
              key={shift.id}
              title={shift.name}
              titleVariant="rowTitle"
              subtitle={joinDetails([
                formatShiftHours(shift),
                studentCount > 0 && t('common:studentCount', { count: studentCount }),
              ])}
              actions={
                <IconButton
                  icon={EllipsisVertical}
                  label={t('plans:options', { name: shift.name })}
                  onPress={() => onOpenMenu(shift)}
                />
              }
              onPress={() => onEdit(shift)}
            >
              {isPendingSync(shift) && <PendingSyncBadge />}
              <ShiftTimeline hours={shift} />
            </ListRow>
          );
        })}
      </RowGroup>
      <View style={styles.axis}>
        <TimelineAxis />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 2, paddingRight: 0 },
  axis: { marginTop: -spacing.xs, marginRight: MIN_TOUCH_SIZE + spacing.xs },
});
