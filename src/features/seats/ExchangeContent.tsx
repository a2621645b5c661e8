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
  getExchangeTarget,
  toSeatOccupant,
  type Membership,
  type SeatHolder,
  type SeatPosition,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { getShiftName } from '../../i18n';
import { spacing } from '../../theme';
import { getHolderName } from '../enrolment/seatText';
import { describePosition, getSeatLabel } from './seatText';

interface HolderChoiceContentProps {
  seatId: string;
  holders: readonly SeatHolder[];
  onChoose: (membership: Membership) => void;
}

export function HolderChoiceContent({ seatId, holders, onChoose }: HolderChoiceContentProps) {
  const { view } = useLibrary();
  return (
    <SheetContent title={`Which student on ${getSeatLabel(view, seatId)}?`}>
      <RowGroup>
        {holders.map(({ membership, studentSummary: { student } }) => (
          <StudentListRow
            key={membership.id}
            student={student}
            subtitle={getShiftName(view, membership.shiftId)}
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
      <Text variant="secondary">{getShiftName(view, position.shiftId)}</Text>
    </View>
  );
}

function ExchangePreview({ membership, other }: { membership: Membership; other: Membership }) {
  const { view } = useLibrary();
  const student = view.getRecord('students', membership.studentId);
  const name = getHolderName(view, membership);
  const target = getExchangeTarget(membership, other);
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
        aria-label={`${name} moves from ${describePosition(view, membership)} to ${describePosition(view, target)}`}
        style={styles.row}
      >
        <PositionColumn label="Before" position={membership} />
        <Icon icon={MoveRight} tone="secondary" />
        <PositionColumn label="After" position={target} />
      </View>
    </Panel>
  );
}

interface ExchangeContentProps {
  first: Membership;
  second: Membership;
  onExchanged: () => void;
}

export function ExchangeContent({ first, second, onExchanged }: ExchangeContentProps) {
  const { view } = useLibrary();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();

  async function saveExchange() {
    const isSaved = await saveForm({
      type: 'exchangeSeats',
      input: { first: toSeatOccupant(first), second: toSeatOccupant(second) },
    });
    if (!isSaved) return;
    onExchanged();
    showSnackbar(
      `${getHolderName(view, first)} and ${getHolderName(view, second)} exchanged seats`,
    );
  }

  return (
    <SheetContent
      title="Exchange seats?"
      subtitle="From today, renewals included. Dates and fees stay the same."
      error={saveError}
      footer={<Button variant="accent" label="Confirm exchange" onPress={saveExchange} />}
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
