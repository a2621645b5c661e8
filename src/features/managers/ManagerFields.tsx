import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { FormTextField } from '../../components';
import { t } from '../../i18n';
import { PermissionSwitches } from './PermissionSwitches';

interface ManagerFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  nameField: FieldPath<Values>;
  permissionsField: FieldPath<Values>;
}

/** What the owner sets for a manager, whether invited or joined. */
export function ManagerFields<Values extends FieldValues, Output>({
  control,
  nameField,
  permissionsField,
}: ManagerFieldsProps<Values, Output>) {
  return (
    <>
      <FormTextField
        control={control}
        name={nameField}
        label={t('managers:name')}
        hint={t('managers:nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name={permissionsField}
        render={({ field }) => <PermissionSwitches value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
