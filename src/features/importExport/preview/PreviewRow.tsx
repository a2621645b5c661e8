import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, IconTile, ListRow, Text } from '../../../components';
import { formatMobile, formatRupees, joinDetails, type LocalDate } from '../../../domain';
import { formatDate, formatPeriod, getStudentName, t } from '../../../i18n';
import { calculateEnrolmentAmounts } from '../../../registers/planning/importSummary';
import type { ExistingRow, PlannedRow } from '../../../registers/planning/planImport';
import { isLeftRow } from '../../../registers/planning/rowMutation';
import type { ReadyRow } from '../../../registers/planning/RowPlanner';
import { describeProblems, formatRowReference } from '../../../registers/problemText';
import { DueBadge } from '../../students/DueBadge';

interface PreviewRowProps<Row = PlannedRow> {
  row: Row;
  today: LocalDate;
  onPress: (row: PlannedRow) => void;
}

function ReadyRowItem({ row, today, onPress }: PreviewRowProps<ReadyRow>) {
  const { entry, mutation, seatLabel, shiftNames, planName } = row;
  const { name, mobile, seat, locker } = entry.row;
  const { membership, agreedPrice } = mutation.input;
  const { paidPaise, duePaise, heldPaise } = calculateEnrolmentAmounts(mutation.input);
  const isLeft = isLeftRow(entry.row);
  const isRenewal = mutation.type === 'importRenewal';
  const notes = [
    heldPaise > 0 && t('importExport:row.held', { amount: formatRupees(heldPaise) }),
    agreedPrice &&
      t('importExport:row.agreedPrice', { amount: formatRupees(agreedPrice.pricePaise ?? 0) }),
    locker && !isLeft && !isRenewal && t('importExport:row.locker', { label: locker }),
    paidPaise + duePaise === 0 && t('importExport:row.noFee'),
    isLeft && t('common:studentStatus.left'),
    isRenewal && t('registers:status.renewal'),
    seatLabel && seat === '' && !isRenewal && t('importExport:row.freeSeat'),
  ];
  return (
    <ListRow
      leading={<Avatar id={mobile} name={name} />}
      title={name}
      titleVariant="rowTitle"
      subtitle={joinDetails([
        formatRowReference(entry),
        formatMobile(mobile) || t('importExport:row.noMobile'),
        seatLabel ?? t('common:unreserved'),
        shiftNames.join(' + ') || t('common:fullDay'),
      ])}
      onPress={() => onPress(row)}
    >
      <Text variant="secondary" style={styles.fullLine}>
        {joinDetails([formatPeriod(membership, today), planName])}
      </Text>
      {paidPaise > 0 && (
        <Badge
          tone="success"
          label={t('importExport:row.paid', { amount: formatRupees(paidPaise) })}
        />
      )}
      <DueBadge duePaise={duePaise} />
      {!isLeft && membership.endDate < today && (
        <Badge tone="warning" label={t('common:studentStatus.expired')} />
      )}
      {notes.map((note) => (note ? <Badge key={note} label={note} /> : null))}
    </ListRow>
  );
}

function describeExistingRow({ entry, student, heldUntil }: ExistingRow, today: LocalDate): string {
  const name = getStudentName(student);
  return joinDetails([
    formatRowReference(entry),
    name === entry.row.name
      ? t('importExport:row.existing')
      : t('importExport:row.existingAs', { name }),
    student.leftAt && t('common:studentStatus.left'),
    heldUntil && t('importExport:row.newerPeriod', { date: formatDate(heldUntil, today) }),
  ]);
}

export function PreviewRow({ row, today, onPress }: PreviewRowProps) {
  if (row.state === 'ready') return <ReadyRowItem row={row} today={today} onPress={onPress} />;

  const reference = formatRowReference(row.entry);
  const sharedProps = {
    title: row.entry.cells.name || t('importExport:row.noName'),
    titleVariant: 'rowTitle' as const,
  };
  if (row.state === 'existing')
    return <ListRow {...sharedProps} icon={UserCheck} subtitle={describeExistingRow(row, today)} />;
  if (row.state === 'skipped') {
    const subtitle = joinDetails([reference, t('importExport:row.skipped')]);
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
      subtitle={reference}
      leading={<IconTile icon={CircleAlert} tone="error" />}
      onPress={() => onPress(row)}
    >
      <Text variant="secondary" tone="error" style={styles.fullLine}>
        {describeProblems(row.problems)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ fullLine: { width: '100%' } });
