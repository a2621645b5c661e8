import MoveRight from 'lucide-react-native/icons/move-right';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Icon,
  Panel,
  RowGroup,
  SheetContent,
  StudentAvatar,
  StudentListRow,
  Text,
  useSnackbar,
} from '../../components';
import {
  getMoveTarget,
  getMembershipStudent,
  getSeatOccupant,
  type SeatedMembership,
  type SeatHolder,
  type SeatPosition,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { getSeatLabel, getShiftNames, t } from '../../i18n';
import { spacing } from '../../theme';
import { getHolderName } from '../enrolment/seatText';
import { describePosition } from './seatText';

interface HolderChoiceContentProps {
  seatId: string;
  holders: readonly SeatHolder[];
  onChoose: (membership: SeatedMembership) => void;
}

export function HolderChoiceContent({ seatId, holders, onChoose }: HolderChoiceContentProps) {
  const { view } = useLibrary();
  return (
    <SheetContent title={t('seats:exchange.whichStudent', { seat: getSeatLabel(view, seatId) })}>
      <RowGroup>
        {holders.map(({ membership, studentSummary: { student } }) => (
          <StudentListRow
            key={membership.id}
            student={student}
            subtitle={getShiftNames(view, membership.shiftIds)}
            onPress={() => onChoose(membership)}
          />
        ))}
      </RowGroup>
    </SheetContent>
  );
}

function PositionColumn({ label, position }: { label: string; position: SeatPosition }) {
  const { view } = useLibrary();
  return (
    <View style={styles.position}>
      <Text variant="label">{label}</Text>
      <Text variant="heading">{getSeatLabel(view, position.seatId)}</Text>
      <Text variant="secondary">{getShiftNames(view, position.shiftIds)}</Text>
    </View>
  );
}

function ExchangePreview({
  membership,
  other,
}: {
  membership: SeatedMembership;
  other: SeatedMembership;
}) {
  const { view } = useLibrary();
  const student = useLibraryQuery(getMembershipStudent, membership);
  const name = getHolderName(view, membership);
  const target = getMoveTarget(membership, other);
  return (
    <Panel>
      <View style={styles.row}>
        {student && <StudentAvatar student={student} size={32} />}
        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('seats:exchange.preview', {
          name,
          from: describePosition(view, membership),
          to: describePosition(view, target),
        })}
        style={styles.row}
      >
        <PositionColumn label={t('seats:exchange.before')} position={membership} />
        <Icon icon={MoveRight} tone="secondary" />
        <PositionColumn label={t('seats:exchange.after')} position={target} />
      </View>
    </Panel>
  );
}

interface ExchangeContentProps {
  first: SeatedMembership;
  second: SeatedMembership;
  onExchanged: () => void;
}

export function ExchangeContent({ first, second, onExchanged }: ExchangeContentProps) {
  const { view, today } = useLibrary();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();

  async function saveExchange() {
    const isSaved = await saveForm({
      type: 'exchangeSeats',
      input: {
        first: getSeatOccupant(view, today, first),
        second: getSeatOccupant(view, today, second),
      },
    });
    if (!isSaved) return;
    onExchanged();
    showSnackbar(
      t('seats:exchange.saved', {
        firstName: getHolderName(view, first),
        secondName: getHolderName(view, second),
      }),
    );
  }

  return (
    <SheetContent
      title={t('seats:exchange.confirmTitle')}
      subtitle={t('seats:exchange.note')}
      error={saveError}
      footer={
        <Button variant="accent" label={t('seats:exchange.confirm')} onPress={saveExchange} />
      }
    >
      <ExchangePreview membership={first} other={second} />
      <ExchangePreview membership={second} other={first} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  position: { flex: 1, alignItems: 'center', alignSelf: 'flex-start' },
});
