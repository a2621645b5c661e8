import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import {
  Button,
  Footer,
  FormScreen,
  Header,
  IconButton,
  NotFoundState,
  Screen,
  useAndroidBack,
  useConfirm,
  useSnackbar,
} from '../../components';
import { buildRoomInput, getSeatsByLabelKey, listRooms, type Room } from '../../domain/rooms';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useRecordId } from '../../hooks/useRecordId';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { RoomArranger } from './RoomArranger';
import { RoomFields } from './RoomFields';
import { describeDraft, listPlacedLabels } from './roomText';
import { useRoomForm } from './useRoomForm';

function RoomEditor({ room }: { room: Room | undefined }) {
  const { view } = useLibrary();
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirm();
  const { control, handleSubmit, draft, setDraft, addRow, isDirty } = useRoomForm(view, room);
  const roomId = useRecordId(room?.id);
  const [isArranging, setIsArranging] = useState(false);
  const leaveScreen = useDiscardGuard(isDirty);
  const { saveForm, saveError } = useFormSave();
  const seatsByLabelKey = useLibraryQuery(getSeatsByLabelKey);
  const hasSeats = listPlacedLabels(draft).length > 0;
  const summary = hasSeats ? describeDraft(draft, seatsByLabelKey) : t('rooms:noSeats');
  const title = t(room ? 'rooms:edit' : 'rooms:add');

  useAndroidBack(isArranging, () => setIsArranging(false));

  const handleSave = handleSubmit(async ({ name }) => {
    const input = {
      roomId,
      revisionId: generateId(),
      expectedRevisionId: room?.revisionId ?? null,
      ...buildRoomInput(view, name, draft, generateId),
    };
    if (!(await saveForm({ type: 'saveRoom', input }))) return;
    leaveScreen(() => router.dismissTo(`/seats?floorId=${roomId}`));
    showSnackbar(t('rooms:saved', { room: name }));
  });

  async function deleteRoom({ name, revisionId }: Room) {
    const isConfirmed = await requestConfirmation({
      title: t('rooms:delete.title', { room: name }),
      message: t('rooms:delete.message'),
      confirmLabel: t('rooms:delete.confirm'),
      destructive: true,
    });
    const input = { roomId, expectedRevisionId: revisionId };
    if (!isConfirmed || !(await saveForm({ type: 'deleteRoom', input }))) return;
    leaveScreen();
    showSnackbar(t('rooms:delete.saved', { room: name }));
  }

  const saveButton = (
    <Button variant="accent" label={t('rooms:save')} disabled={!hasSeats} onPress={handleSave} />
  );

  if (isArranging) {
    return (
      <Screen
        scrollable={false}
        header={<Header title={title} subtitle={summary} onBack={() => setIsArranging(false)} />}
        footer={<Footer error={saveError}>{saveButton}</Footer>}
      >
        <RoomArranger draft={draft} onChange={setDraft} onAddRow={addRow} />
      </Screen>
    );
  }
  const deleteButton = room && (
    <IconButton
      variant="header"
      icon={Trash2}
      label={t('rooms:delete.confirm')}
      onPress={() => deleteRoom(room)}
    />
  );
  return (
    <FormScreen
      header={<Header title={title} hasBackButton actions={deleteButton} />}
      footer={
        <Footer error={saveError}>
          <Button
            variant="outline"
            label={t('rooms:arrange')}
            disabled={!hasSeats}
            onPress={handleSubmit(() => setIsArranging(true))}
          />
          {saveButton}
        </Footer>
      }
    >
      <RoomFields
        control={control}
        draft={draft}
        summary={summary}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
    </FormScreen>
  );
}

/** Without `roomId` it adds a room. An edit applies to the room as it was on opening. */
export function RoomScreen({ roomId }: { roomId: string | undefined }) {
  const rooms = useLibraryQuery(listRooms);
  const [room] = useState(() => rooms.find(({ id }) => id === roomId));
  if (roomId === undefined || room) return <RoomEditor room={room} />;
  return (
    <Screen header={<Header title={t('rooms:edit')} hasBackButton />}>
      <NotFoundState title={t('rooms:notFound')} />
    </Screen>
  );
}
