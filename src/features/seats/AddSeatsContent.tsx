import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Panel, SheetContent, Text, useSnackbar } from '../../components';
import { formatCount, getSeatMap, suggestNextSeatLabel } from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { abbreviateLabels, createNewSeatsSchema, describeExistingSeats } from './newSeatsSchema';

export function AddSeatsContent({ onClose }: { onClose: () => void }) {
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { summaries } = useLibraryQuery(getSeatMap);
  const { saveForm, saveError } = useFormSave();
  const newSeatsSchema = useMemo(
    () => createNewSeatsSchema(summaries.map(({ seat }) => seat)),
    [summaries],
  );
  const [suggestedLabel] = useState(() => suggestNextSeatLabel(summaries.at(-1)?.seat.label ?? ''));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ labels: newSeatsSchema })),
    defaultValues: { labels: suggestedLabel },
  });
  const preview = newSeatsSchema.safeParse(useWatch({ control, name: 'labels' })).data;

  const handleSave = handleSubmit(async ({ labels: { newLabels } }) => {
    const seats = newLabels.map((label) => ({ id: generateId(), label }));
    const isSaved = await saveForm({ type: 'addSeats', input: { seats } });
    if (!isSaved) return;
    onClose();
    showSnackbar(`${formatCount(seats.length, 'seat')} added: ${abbreviateLabels(newLabels)}`);
  });

  return (
    <SheetContent
      title="Add seats"
      isDirty={formState.isDirty}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={preview ? `Add ${formatCount(preview.newLabels.length, 'seat')}` : 'Add seats'}
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        control={control}
        name="labels"
        label="Label or range"
        hint="One seat, a range such as A1–A20, or several with commas."
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
      />
      {preview && (
        <Panel label="Will be added">
          <Text variant="rowTitle">{abbreviateLabels(preview.newLabels)}</Text>
          {preview.existingSeats.length > 0 && (
            <Text variant="secondary">{describeExistingSeats(preview.existingSeats)}</Text>
          )}
        </Panel>
      )}
    </SheetContent>
  );
}
