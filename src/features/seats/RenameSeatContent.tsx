import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import { seatLabelSchema, type Seat } from '../../domain';
import { useSaveMutation } from '../../hooks/useSave';
import { t } from '../../i18n';

const renameFormSchema = z.object({ label: seatLabelSchema });

export function RenameSeatContent({ seat, onClose }: { seat: Seat; onClose: () => void }) {
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const [previousLabel] = useState(seat.label);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { label: previousLabel },
  });
  const { isDirty } = useFormState({ control });

  const handleSave = handleSubmit(async ({ label }) => {
    if (label === previousLabel) return onClose();
    const result = await saveMutation({
      type: 'editSeat',
      input: { seatId: seat.id, changes: { label }, expectedFields: { label: previousLabel } },
    });
    if (!result.isAccepted) return setError('label', { message: result.message });
    onClose();
    showSnackbar(t('seats:rename.saved', { previousLabel, label }));
  });

  return (
    <SheetContent
      title={t('seats:rename.title', { seat: previousLabel })}
      isDirty={isDirty}
      footer={<Button variant="accent" label={t('seats:rename.save')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('seats:label')}
        hint={t('seats:rename.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
    </SheetContent>
  );
}
