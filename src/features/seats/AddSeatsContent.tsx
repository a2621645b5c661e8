import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Panel, SheetContent, Text, useSnackbar } from '../../components';
import { getSeatMap, suggestNextSeatLabel } from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { abbreviateLabels, createNewSeatsSchema, describeExistingSeats } from './newSeatsSchema';

export function AddSeatsContent({ onClose }: { onClose: () => void }) {
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { summaries } = useLibraryQuery(getSeatMap);
  const { saveForm, saveError } = useFormSave();
  const newSeatsSchema = createNewSeatsSchema(summaries.map(({ seat }) => seat));
  const [suggestedLabel] = useState(() => suggestNextSeatLabel(summaries.at(-1)?.seat.label ?? ''));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ labels: newSeatsSchema })),
    defaultValues: { labels: suggestedLabel },
  });
  const { isDirty } = useFormState({ control });
  const preview = newSeatsSchema.safeParse(useWatch({ control, name: 'labels' })).data;

  const handleSave = handleSubmit(async ({ labels: { newLabels } }) => {
    const seats = newLabels.map((label) => ({ id: generateId(), label }));
    const isSaved = await saveForm({ type: 'addSeats', input: { seats } });
    if (!isSaved) return;
    onClose();
    showSnackbar(
      t('seats:add.added', { count: seats.length, labels: abbreviateLabels(newLabels) }),
    );
  });

  return (
    <SheetContent
      title={t('seats:add.title')}
      isDirty={isDirty}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            preview
              ? t('seats:add.save', { count: preview.newLabels.length })
              : t('seats:add.title')
          }
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        control={control}
        name="labels"
        label={t('seats:add.field')}
        hint={t('seats:add.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
      />
      {preview && (
        <Panel label={t('seats:add.preview')}>
          <Text variant="rowTitle">{abbreviateLabels(preview.newLabels)}</Text>
          {preview.existingRecords.length > 0 && (
            <Text variant="secondary">{describeExistingSeats(preview.existingRecords)}</Text>
          )}
        </Panel>
      )}
    </SheetContent>
  );
}
