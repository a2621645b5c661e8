import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import { seatLabelSchema, type Seat } from '../../domain';
import { useSaveMutation } from '../../hooks/useSave';

const renameFormSchema = z.object({ label: seatLabelSchema });

export function RenameSeatContent({ seat, onClose }: { seat: Seat; onClose: () => void }) {
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const [previousLabel] = useState(seat.label);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { label: previousLabel },
  });

  const handleSave = handleSubmit(async ({ label }) => {
    if (label === previousLabel) return onClose();
    const result = await saveMutation({
      type: 'editSeat',
      input: { seatId: seat.id, changes: { label } },
    });
    if (!result.isAccepted) return setError('label', { message: result.message });
    onClose();
    showSnackbar(`${previousLabel} is now ${label}`);
  });

  return (
    <SheetContent
      title={`Rename ${previousLabel}`}
      isDirty={formState.isDirty}
      footer={<Button variant="accent" label="Save label" onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="label"
        label="Seat label"
        hint="Receipts that were already issued keep the old label."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
    </SheetContent>
  );
}
