import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import {
  Button,
  FormAmountField,
  FormTextField,
  SheetContent,
  useSnackbar,
} from '../../components';
import { amountTextSchema, formatAmountText, pickChangedFields } from '../../domain';
import { lockerFieldsSchema, type Locker } from '../../domain/lockers';
import { useFormSave } from '../../hooks/useFormSave';
import { t } from '../../i18n';

const lockerFormSchema = lockerFieldsSchema.extend({ pricePaise: amountTextSchema });

export function EditLockerForm({ locker, onSaved }: { locker: Locker; onSaved: () => void }) {
  const { id: lockerId, label, pricePaise } = locker;
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(lockerFormSchema),
    defaultValues: { label, pricePaise: formatAmountText(pricePaise) },
  });
  const { isDirty } = useFormState({ control });

  const handleSave = handleSubmit(async (fields) => {
    const expectedFields = { label, pricePaise };
    const changes = pickChangedFields(expectedFields, fields);
    if (Object.keys(changes).length === 0) return onSaved();
    if (!(await saveForm({ type: 'editLocker', input: { lockerId, changes, expectedFields } })))
      return;
    onSaved();
    showSnackbar(t('lockers:edit.saved', { label: fields.label }));
  });

  return (
    <SheetContent
      title={t('lockers:named', { label })}
      isDirty={isDirty}
      error={saveError}
      footer={<Button variant="accent" label={t('common:save')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('lockers:edit.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormAmountField
        control={control}
        name="pricePaise"
        label={t('lockers:price')}
        hint={t('lockers:edit.priceHint')}
        returnKeyType="done"
      />
    </SheetContent>
  );
}
