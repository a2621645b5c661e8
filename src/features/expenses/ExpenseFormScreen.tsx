import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import {
  CorrectionBanner,
  FormAmountField,
  FormDateField,
  FormTextField,
  RecordNotFoundScreen,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import {
  getExpectedExpense,
  getExpense,
  pickChangedFields,
  type Expense,
  type ExpenseFields,
  type LocalDate,
  type Mutation,
} from '../../domain';
import { getMonthlyBill, proposeBillExpense, type OpenBill } from '../../domain/monthlyBills';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useRecordId } from '../../hooks/useRecordId';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate, formatInstant, formatMonth, getStaffName, t } from '../../i18n';
import { RecordFormScreen } from '../../shared/forms/RecordFormScreen';
import type { RejectedEntry } from '../../sync';
import { CategoryAndModeFields } from './CategoryAndModeFields';
import {
  expenseFormSchema,
  findAddedExpense,
  formatExpenseValues,
  getExpenseFormDefaults,
  type ExpenseFormValues,
} from './expenseForm';
import { revealExpenseDate } from './useExpensePeriod';

interface ExpenseFormScreenProps {
  expenseId?: string;
  correctedMutationId?: string;
  /** With `month`, the monthly bill that the new expense pays. */
  billId?: string;
  month?: LocalDate;
}

export function ExpenseFormScreen({
  expenseId,
  correctedMutationId,
  billId,
  month,
}: ExpenseFormScreenProps) {
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const entry = rejectedEntry?.entry;
  const editedId = entry?.type === 'editExpense' ? entry.input.expenseId : expenseId;
  // A snapshot, so that a deletion on another phone does not discard what was typed.
  const { snapshot: expense, refreshSnapshot } = useQuerySnapshot(getExpense, editedId);
  const { snapshot: bill } = useQuerySnapshot(getMonthlyBill, billId);

  if ((editedId || correctedMutationId || billId) && !expense && !rejectedEntry && !bill) {
    return <RecordNotFoundScreen title={t('expenses:form.editTitle')} recordName="Expense" />;
  }
  return (
    <ExpenseForm
      expense={expense}
      rejectedEntry={rejectedEntry}
      openBill={bill && month ? { bill, month } : undefined}
      onRejected={refreshSnapshot}
    />
  );
}

interface ExpenseFormProps {
  expense?: Expense;
  rejectedEntry?: RejectedEntry;
  openBill?: Pick<OpenBill, 'bill' | 'month'>;
  /** Called when a save fails, which can mean that `expense` is out of date. */
  onRejected: () => void;
}

function ExpenseForm({ expense, rejectedEntry, openBill, onRejected }: ExpenseFormProps) {
  const { library, today } = useLibrary();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const entry = rejectedEntry?.entry;
  const newId = useRecordId(findAddedExpense(entry)?.id);
  // Only what the user changed since the form opened is sent.
  const [openedExpense] = useState(expense);
  const { saveForm, saveError } = useFormSave(rejectedEntry);
  const form = useForm<ExpenseFormValues, unknown, ExpenseFields>({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: getExpenseFormDefaults(
      today,
      expense ?? (openBill && proposeBillExpense(openBill.bill, today)),
      entry,
    ),
  });
  const { control, handleSubmit } = form;
  useDateRollover(form, 'date', !expense && !entry);
  const leaveScreen = useDiscardGuard(useFormState({ control }).isDirty);

  function createAddition(fields: ExpenseFields): Mutation {
    const input = { id: newId, ...fields };
    if (!openBill) return { type: 'addExpense', input };
    const { bill, month } = openBill;
    return { type: 'recordMonthlyBill', input: { ...input, billId: bill.id, month } };
  }

  async function saveExpense(fields: ExpenseFields) {
    const changes = openedExpense ? pickChangedFields(openedExpense, fields) : fields;
    if (!entry && Object.keys(changes).length === 0) return leaveScreen();
    const mutation: Mutation = expense
      ? {
          type: 'editExpense',
          input: { expenseId: expense.id, changes, expectedExpense: getExpectedExpense(expense) },
        }
      : createAddition(fields);
    if (!(await saveForm(mutation))) return onRejected();
    revealExpenseDate(fields.date);
    showSnackbar({
      message: t('expenses:saved', formatExpenseValues(fields)),
      actions:
        expense || entry || openBill
          ? []
          : [{ label: t('expenses:addAnother'), onPress: () => router.push('/expense') }],
    });
    leaveScreen();
  }

  async function deleteExpense(stored: Expense) {
    const isConfirmed = await requestConfirmation({
      title: t('expenses:delete.title'),
      message: t('expenses:delete.message', {
        ...formatExpenseValues(stored),
        date: formatDate(stored.date, today),
      }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const input = { expenseId: stored.id, expectedExpense: getExpectedExpense(stored) };
    if (!(await saveForm({ type: 'deleteExpense', input }))) return onRejected();
    showSnackbar(t('expenses:deleted', formatExpenseValues(stored)));
    leaveScreen();
  }

  return (
    <RecordFormScreen
      title={expense ? t('expenses:form.editTitle') : t('expenses:form.addTitle')}
      subtitle={
        openBill &&
        t('monthlyBills:recordingFor', {
          name: openBill.bill.name,
          month: formatMonth(openBill.month),
        })
      }
      saveAction={{ label: t('expenses:form.submit'), onPress: handleSubmit(saveExpense) }}
      deleteAction={
        expense && { label: t('expenses:delete.action'), onPress: () => deleteExpense(expense) }
      }
      error={saveError}
    >
      <CorrectionBanner correctedEntry={rejectedEntry} />
      <FormAmountField
        control={control}
        name="amountPaise"
        label={t('fees:amount')}
        size="large"
        autoFocus={!expense && !entry}
        returnKeyType="done"
      />
      <CategoryAndModeFields control={control} categoryField="category" modeField="mode" />
      <FormDateField
        control={control}
        name="date"
        label={t('expenses:form.date')}
        maximumDate={today}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('fees:note')}
        placeholder={t('expenses:form.notePlaceholder')}
        returnKeyType="done"
      />
      {expense && (
        <Text variant="secondary">
          {t('expenses:recordedBy', {
            name: getStaffName(library, expense.recordedBy),
            time: formatInstant(expense.recordedAtMs, today),
          })}
        </Text>
      )}
    </RecordFormScreen>
  );
}
