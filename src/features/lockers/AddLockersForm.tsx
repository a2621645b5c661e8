import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  FormAmountField,
  FormTextField,
  Panel,
  SheetContent,
  Text,
  useSnackbar,
} from '../../components';
import { amountTextSchema, formatOptionalAmountText, suggestNextSeatLabel } from '../../domain';
import { getLockerList } from '../../domain/lockers';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { abbreviateLabels } from '../seats/newSeatsSchema';
import { createNewLockersSchema } from './newLockersSchema';

export function AddLockersForm({ onSaved }: { onSaved: () => void }) {
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const lockers = useLibraryQuery(getLockerList).rows.map(({ locker }) => locker);
  const lastLocker = lockers.at(-1);
  const labelsSchema = createNewLockersSchema(lockers);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ labels: labelsSchema, price: amountTextSchema })),
    defaultValues: {
      labels: suggestNextSeatLabel(lastLocker?.label ?? ''),
      price: formatOptionalAmountText(lastLocker?.pricePaise ?? 0),
    },
  });
  const { isDirty } = useFormState({ control });
  const newLabels = labelsSchema.safeParse(useWatch({ control, name: 'labels' })).data;

  const handleSave = handleSubmit(async ({ labels, price }) => {
    const input = {
      lockers: labels.map((label) => ({ id: generateId(), label })),
      pricePaise: price,
    };
    if (!(await saveForm({ type: 'addLockers', input }))) return;
    onSaved();
    showSnackbar(t('lockers:add.saved', { count: labels.length }));
  });

  return (
    <SheetContent
      title={t('lockers:add.title')}
      isDirty={isDirty}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            newLabels ? t('lockers:add.confirm', { count: newLabels.length }) : t('common:save')
          }
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        control={control}
        name="labels"
        label={t('lockers:add.labels')}
        hint={t('lockers:add.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormAmountField
        control={control}
        name="price"
        label={t('lockers:price')}
        returnKeyType="done"
      />
      {newLabels && (
        <Panel label={t('lockers:add.preview')}>
          <Text variant="bodyStrong">{abbreviateLabels(newLabels)}</Text>
        </Panel>
      )}
    </SheetContent>
  );
}
