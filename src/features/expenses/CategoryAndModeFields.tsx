import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormChipGroup, SectionLabel } from '../../components';
import { listPaymentModeOptions, t } from '../../i18n';
import { listCategoryOptions } from './ExpenseRow';

interface CategoryAndModeFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  categoryField: FieldPath<Values>;
  modeField: FieldPath<Values>;
}

/** What an expense or a monthly bill is for, and how it is paid. */
export function CategoryAndModeFields<Values extends FieldValues, Output>({
  control,
  categoryField,
  modeField,
}: CategoryAndModeFieldsProps<Values, Output>) {
  return (
    <>
      <SectionLabel>{t('expenses:form.category')}</SectionLabel>
      <FormChipGroup
        control={control}
        name={categoryField}
        label={t('expenses:form.category')}
        options={listCategoryOptions()}
      />
      <SectionLabel>{t('expenses:form.paidBy')}</SectionLabel>
      <FormChipGroup
        control={control}
        name={modeField}
        label={t('fees:paymentMode')}
        options={listPaymentModeOptions()}
      />
    </>
  );
}
