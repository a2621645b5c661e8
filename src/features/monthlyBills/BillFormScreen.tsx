import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import {
  FormAmountField,
  FormChipGroup,
  FormTextField,
  Header,
  NotFoundState,
  Screen,
  SectionLabel,
  useConfirm,
  useSnackbar,
} from '../../components';
import { getMonthPeriod, type Mutation } from '../../domain';
import { getMonthlyBill, type MonthlyBill } from '../../domain/monthlyBills';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useRecordId } from '../../hooks/useRecordId';
import { useToday } from '../../hooks/useToday';
import { formatMonthName, t } from '../../i18n';
import { RecordFormScreen } from '../../shared/forms/RecordFormScreen';
import { CategoryAndModeFields } from '../expenses/CategoryAndModeFields';
import {
  billFormSchema,
  createBillEdit,
  getBillFormDefaults,
  type BillFormOutput,
  type BillFormValues,
} from './billForm';

export function BillFormScreen({ billId }: { billId?: string }) {
  const { snapshot: bill } = useQuerySnapshot(getMonthlyBill, billId);
  if (bill || !billId) return <BillForm bill={bill} />;
  return (
    <Screen header={<Header title={t('monthlyBills:form.editTitle')} hasBackButton />}>
      <NotFoundState title={t('monthlyBills:notFound')} />
    </Screen>
  );
}

function BillForm({ bill }: { bill?: MonthlyBill }) {
  const today = useToday();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const newId = useRecordId();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit } = useForm<BillFormValues, unknown, BillFormOutput>({
    resolver: zodResolver(billFormSchema),
    defaultValues: getBillFormDefaults(today, bill),
  });
  const leaveScreen = useDiscardGuard(useFormState({ control }).isDirty);
  const monthOptions = [0, 1].map((monthOffset) => {
    const { startDate } = getMonthPeriod(today, monthOffset);
    return { value: startDate, label: formatMonthName(startDate) };
  });

  async function saveBill({ firstMonth, ...fields }: BillFormOutput) {
    const mutation: Mutation | null = bill
      ? createBillEdit(bill, fields)
      : { type: 'addMonthlyBill', input: { id: newId, firstMonth, ...fields } };
    if (!mutation) return leaveScreen();
    if (!(await saveForm(mutation))) return;
    showSnackbar(t('monthlyBills:saved', { name: fields.name }));
    leaveScreen();
  }

  async function deleteBill({ id, name, amountPaise }: MonthlyBill) {
    const isConfirmed = await requestConfirmation({
      title: t('monthlyBills:delete.title', { name }),
      message: t('monthlyBills:delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const input = { billId: id, expectedFields: { amountPaise } };
    if (!(await saveForm({ type: 'deleteMonthlyBill', input }))) return;
    showSnackbar(t('monthlyBills:deleted', { name }));
    leaveScreen();
  }

  return (
    <RecordFormScreen
      title={bill ? t('monthlyBills:form.editTitle') : t('monthlyBills:form.addTitle')}
      saveAction={{ label: t('monthlyBills:form.submit'), onPress: handleSubmit(saveBill) }}
      deleteAction={
        bill && { label: t('monthlyBills:delete.action'), onPress: () => deleteBill(bill) }
      }
      error={saveError}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('monthlyBills:form.name')}
        placeholder={t('monthlyBills:form.namePlaceholder')}
        autoFocus={!bill}
      />
      <FormAmountField control={control} name="amountPaise" label={t('fees:amount')} />
      <FormTextField
        control={control}
        name="dueDay"
        label={t('monthlyBills:form.dueDay')}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="done"
      />
      <CategoryAndModeFields control={control} categoryField="category" modeField="mode" />
      {!bill && (
        <>
          <SectionLabel>{t('monthlyBills:form.firstMonth')}</SectionLabel>
          <FormChipGroup
            control={control}
            name="firstMonth"
            label={t('monthlyBills:form.firstMonth')}
            options={monthOptions}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
