import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, IconTile, ListRow, Text } from '../../../components';
import { formatMobile, formatRupees, type LocalDate } from '../../../domain';
import { formatPeriod } from '../../../i18n';
import { DueBadge } from '../../students/DueBadge';
import { calculateEnrolmentDue } from '../../../registers/planning/importSummary';
import type { PlannedRow } from '../../../registers/planning/planImport';
import { isLeftRow } from '../../../registers/planning/rowMutation';
import type { ReadyRow } from '../../../registers/planning/RowPlanner';
import { describeProblems } from '../../../registers/reading/readRegister';

interface PreviewRowProps<Row = PlannedRow> {
  row: Row;
  today: LocalDate;
  onPress: (row: PlannedRow) => void;
}

function ReadyRowItem({ row, today, onPress }: PreviewRowProps<ReadyRow>) {
  const { entry, mutation, seatLabel, shiftName, planName } = row;
  const { membership, payment } = mutation.input;
  const duePaise = calculateEnrolmentDue(mutation.input);
  const mobileText = formatMobile(entry.row.mobile) || 'No mobile';
  const isLeft = isLeftRow(entry.row);
  return (
    <ListRow
      leading={<Avatar id={entry.row.mobile} name={entry.row.name} />}
      title={entry.row.name}
      titleVariant="rowTitle"
      subtitle={`Row ${entry.rowNumber} · ${mobileText} · ${seatLabel} · ${shiftName}`}
      onPress={() => onPress(row)}
    >
      <Text variant="secondary" style={styles.fullLine}>
        {formatPeriod(membership, today)} · {planName}
      </Text>
      {payment && <Badge tone="success" label={`${formatRupees(payment.amountPaise)} paid`} />}
      <DueBadge duePaise={duePaise} />
      {!payment && duePaise === 0 && <Badge label="No fee" />}
      {isLeft && <Badge label="Left" />}
      {!isLeft && membership.endDate < today && <Badge tone="warning" label="Expired" />}
      {mutation.type === 'renewMembership' && <Badge label="Renewal" />}
      {entry.row.seat === '' && <Badge label="Seat chosen for you" />}
    </ListRow>
  );
}

export const PreviewRow = memo(function PreviewRow({ row, today, onPress }: PreviewRowProps) {
  if (row.state === 'ready') return <ReadyRowItem row={row} today={today} onPress={onPress} />;

  const { rowNumber, cells } = row.entry;
  const sharedProps = {
    title: cells.name || 'No name',
    titleVariant: 'rowTitle' as const,
  };
  if (row.state === 'existing') {
    const { name, leftAt } = row.student;
    const nameText = name === row.entry.row.name ? '' : ` as ${name}`;
    const subtitle = `Row ${rowNumber} · Already in your library${nameText}${leftAt ? ', marked as left' : ''}`;
    return <ListRow {...sharedProps} icon={UserCheck} subtitle={subtitle} />;
  }
  if (row.state === 'skipped') {
    const subtitle = `Row ${rowNumber} · Skipped. Tap to include it.`;
    return (
      <ListRow
        {...sharedProps}
        icon={CircleSlash}
        subtitle={subtitle}
        onPress={() => onPress(row)}
      />
    );
  }
  return (
    <ListRow
      {...sharedProps}
      subtitle={`Row ${rowNumber}`}
      leading={<IconTile icon={CircleAlert} tone="error" />}
      onPress={() => onPress(row)}
    >
      <Text variant="secondary" tone="error" style={styles.fullLine}>
        {describeProblems(row.problems)}
      </Text>
    </ListRow>
  );
});

const styles = StyleSheet.create({ fullLine: { width: '100%' } });
