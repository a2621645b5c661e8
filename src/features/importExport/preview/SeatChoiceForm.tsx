import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import {
  Button,
  Columns,
  Divider,
  MenuRow,
  screenListProps,
  SheetContent,
  TextField,
} from '../../../components';
import { formatCount } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { createSeatFinder, type SeatGroup } from '../../../registers/planning/seatGroups';
import { describeSeatTarget } from './groupText';

/** A `null` id creates the seat. */
function SeatMappingForm({
  group,
  onChoose,
}: {
  group: SeatGroup;
  onChoose: (seatId: string | null) => void;
}) {
  const { view } = useLibrary();
  const [label, setLabel] = useState(group.isNew ? '' : group.seat.label);
  const [error, setError] = useState<string>();

  function handleSave() {
    const seat = createSeatFinder(view)(label);
    if (seat) onChoose(seat.id);
    else setError('Type the label of a seat that your library has.');
  }

  return (
    <SheetContent
      title={`Seat ${group.text}`}
      subtitle="Create it, or say which of your seats it is."
      footer={
        <Columns>
          <Button variant="outline" label="Create it" onPress={() => onChoose(null)} />
          <Button variant="accent" label="Use my seat" onPress={handleSave} />
        </Columns>
      }
    >
      <TextField
        label="My seat"
        autoCapitalize="characters"
        value={label}
        error={error}
        onChangeText={setLabel}
        onSubmitEditing={handleSave}
      />
    </SheetContent>
  );
}

interface SeatChoiceFormProps {
  groups: readonly SeatGroup[];
  onChoose: (key: string, seatId: string | null) => void;
}

export function SeatChoiceForm({ groups, onChoose }: SeatChoiceFormProps) {
  const [openGroup, setOpenGroup] = useState<SeatGroup | null>(null);

  if (openGroup) {
    return (
      <SeatMappingForm
        group={openGroup}
        onChoose={(seatId) => {
          setOpenGroup(null);
          onChoose(openGroup.key, seatId);
        }}
      />
    );
  }
  return (
    <SheetContent
      title="Seats not in your library"
      subtitle="Each is created, unless you match it to one of your seats."
      scrollable={false}
    >
      <FlashList
        {...screenListProps}
        data={groups}
        keyExtractor={(group) => group.key}
        renderItem={({ item }) => (
          <MenuRow
            label={item.text}
            description={describeSeatTarget(item)}
            value={formatCount(item.rowCount, 'row')}
            onPress={() => setOpenGroup(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
      />
    </SheetContent>
  );
}
