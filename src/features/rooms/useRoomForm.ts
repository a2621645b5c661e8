import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import type { LibraryView } from '../../domain';
import {
  createRoomDraft,
  listRooms,
  resizeDraft,
  type Room,
  type RoomDraft,
} from '../../domain/rooms';
import { t } from '../../i18n';
import { roomFormSchema } from './roomFormSchema';

/** The typed fields, and the draft that follows them. A field that is invalid changes nothing. */
export function useRoomForm(view: LibraryView, room: Room | undefined) {
  const [initialDraft] = useState(() => createRoomDraft(view, room?.id));
  // `labelText` is the value of the Seats field that `draft.labels` came from.
  const [edited, setEdited] = useState({ draft: initialDraft, labelText: '' });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: {
      name: room?.name ?? (listRooms(view).length === 0 ? t('rooms:defaultName') : ''),
      rowCount: String(initialDraft.rowCount),
      columnCount: String(initialDraft.columnCount),
      labels: '',
    },
  });
  const { isDirty } = useFormState({ control });
  const [rowText, columnText, labelText] = useWatch({
    control,
    name: ['rowCount', 'columnCount', 'labels'],
  });

  const { shape } = roomFormSchema;
  const resizedDraft = resizeDraft(
    edited.draft,
    shape.rowCount.safeParse(rowText).data ?? edited.draft.rowCount,
    shape.columnCount.safeParse(columnText).data ?? edited.draft.columnCount,
  );
  const labels =
    labelText === edited.labelText
      ? edited.draft.labels
      : (shape.labels.safeParse(labelText).data ?? initialDraft.labels);

  return {
    control,
    handleSubmit,
    draft: { ...resizedDraft, labels },
    setDraft: (draft: RoomDraft) => setEdited({ draft, labelText }),
    addRow: () => setValue('rowCount', String(resizedDraft.rowCount + 1), { shouldDirty: true }),
    isDirty: isDirty || edited.draft !== initialDraft,
  };
}
