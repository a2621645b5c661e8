import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  CorrectionBanner,
  Footer,
  FormAmountField,
  FormChipGroup,
  FormDateField,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  RecordNotFoundScreen,
  SectionLabel,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import {
  EXPENSE_CATEGORIES,
  EXPENSE_CATEGORY_LABELS,
  PAYMENT_MODE_OPTIONS,
  pickChangedFields,
  type Expense,
  type ExpenseFields,
  type Mutation,
} from '../../domain';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate, formatInstant, getStaffName } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import {
  describeExpense,
  expenseFormSchema,
  getExpenseFormDefaults,
  type ExpenseFormValues,
} from './expenseForm';
import { CATEGORY_ICONS } from './ExpenseRow';
import { revealExpenseDate } from './useExpensePeriod';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: EXPENSE_CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

const addAnotherAction = { label: 'Add another', onPress: () => router.push('/expense') };

interface ExpenseFormScreenProps {
  expenseId?: string;
  correctedMutationId?: string;
}

export function ExpenseFormScreen({ expenseId, correctedMutationId }: ExpenseFormScreenProps) {
  const { view } = useLibrary();
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const entry = rejectedEntry?.entry;
  const editedId = entry?.type === 'editExpense' ? entry.input.expenseId : expenseId;
  // Kept from the opening, so that a deletion on another phone does not discard what was typed.
  const [expense] = useState(() => view.getRecord('expenses', editedId));

  if ((editedId || correctedMutationId) && !expense && !rejectedEntry) {
    return <RecordNotFoundScreen title="Edit expense" recordName="Expense" />;
  }
  return <ExpenseForm expense={expense} rejectedEntry={rejectedEntry} />;
}

interface ExpenseFormProps {
  expense?: Expense;
  rejectedEntry?: RejectedEntry;
}

function ExpenseForm({ expense, rejectedEntry }: ExpenseFormProps) {
  const { library, today } = useLibrary();
  const { generateId } = useServices();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const entry = rejectedEntry?.entry;
  const [newId] = useState(() => (entry?.type === 'addExpense' ? entry.input.id : generateId()));
  const { saveForm, saveError } = useFormSave(rejectedEntry);
  const form = useForm<ExpenseFormValues, unknown, ExpenseFields>({
    resolver: zodResolver(expenseFormSchema),
    defaultValues: getExpenseFormDefaults(today, expense, entry),
  });
  const { control, handleSubmit, formState } = form;
  useDateRollover(form, 'date', !expense && !entry);
  const leaveScreen = useDiscardGuard(formState.isDirty);

  async function saveExpense(fields: ExpenseFields) {
    const changes = expense ? pickChangedFields(expense, fields) : fields;
    if (!entry && Object.keys(changes).length === 0) return leaveScreen();
    const mutation: Mutation = expense
      ? { type: 'editExpense', input: { expenseId: expense.id, changes } }
      : { type: 'addExpense', input: { id: newId, ...fields } };
    if (!(await saveForm(mutation))) return;
    revealExpenseDate(fields.date);
    showSnackbar({
      message: `${describeExpense(fields)} saved`,
      actions: expense || entry ? [] : [addAnotherAction],
    });
    leaveScreen();
  }

  async function deleteExpense(stored: Expense) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this expense?',
      message: `${describeExpense(stored)} on ${formatDate(stored.date, today)} is removed from your totals and reports. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    if (!(await saveForm({ type: 'deleteExpense', input: { expenseId: stored.id } }))) return;
    showSnackbar(`${describeExpense(stored)} deleted`);
    leaveScreen();
  }

  return (
    <FormScreen
      header={
        <Header
          title={expense ? 'Edit expense' : 'Add expense'}
          hasBackButton
          actions={
            expense && (
              <IconButton
                variant="header"
                icon={Trash2}
                label="Delete expense"
                onPress={() => deleteExpense(expense)}
              />
            )
          }
        />
      }
      footer={
        <Footer error={saveError}>
          <Button variant="accent" label="Save expense" onPress={handleSubmit(saveExpense)} />
        </Footer>
      }
    >
      <CorrectionBanner correctedEntry={rejectedEntry} />
      <FormAmountField
        control={control}
        name="amountPaise"
        label="Amount"
        size="large"
        autoFocus={!expense && !entry}
        returnKeyType="done"
      />
      <SectionLabel>Category</SectionLabel>
      <FormChipGroup
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <SectionLabel>Paid by</SectionLabel>
      <FormChipGroup
        control={control}
        name="mode"
        label="Payment mode"
        options={PAYMENT_MODE_OPTIONS}
      />
      <FormDateField control={control} name="date" label="Date" maximumDate={today} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional, such as December bill"
        returnKeyType="done"
      />
      {expense && (
        <Text variant="secondary">
          {`Recorded by ${getStaffName(library, expense.recordedBy)} · ${formatInstant(expense.recordedAtMs, today)}`}
        </Text>
      )}
    </FormScreen>
  );
}
