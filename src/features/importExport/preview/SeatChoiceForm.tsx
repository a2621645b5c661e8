import { useState } from 'react';

import {
  Button,
  Columns,
  Divider,
  MenuRow,
  ScreenList,
  SheetContent,
  TextField,
} from '../../../components';
import { useLibrary } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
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
    else setError(t('importExport:seat.unknown'));
  }

  return (
    <SheetContent
      title={t('importExport:seat.title', { label: group.text })}
      subtitle={t('importExport:seat.subtitle')}
      footer={
        <Columns>
          <Button
            variant="outline"
            label={t('importExport:seat.create')}
            onPress={() => onChoose(null)}
          />
          <Button variant="accent" label={t('importExport:seat.save')} onPress={handleSave} />
        </Columns>
      }
    >
      <TextField
        label={t('importExport:seat.field')}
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
      title={t('importExport:seats.title')}
      subtitle={t('importExport:seats.subtitle')}
      scrollable={false}
    >
      <ScreenList
        data={groups}
        keyExtractor={(group) => group.key}
        renderItem={({ item }) => (
          <MenuRow
            label={item.text}
            description={describeSeatTarget(item)}
            value={t('registers:rowCount', { count: item.rowCount })}
            onPress={() => setOpenGroup(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
      />
    </SheetContent>
  );
}
