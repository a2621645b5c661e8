import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Button, ChipGroup, SheetContent, StudentAvatar, useSnackbar } from '../../components';
import {
  formatAmountText,
  formatRupees,
  HELD_KINDS,
  joinDetails,
  parseAmountPaise,
  type PaymentMode,
} from '../../domain';
import {
  buildHeldAction,
  findLastTakenDate,
  getHeldAccount,
  getHeldActionLimit,
  listHeldActions,
  type HeldAccount,
  type HeldChoice,
} from '../../domain/heldMoney';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useFormSave } from '../../hooks/useFormSave';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useRecordId } from '../../hooks/useRecordId';
import { useToday } from '../../hooks/useToday';
import { formatPaymentPhrase, getStudentName, listPaymentModeOptions, t } from '../../i18n';
import { createPaymentFormSchema, type PaymentFormOutput } from '../fees/feeFormSchemas';
import { PaymentFormFields } from '../fees/PaymentFormFields';
import { describeHeldSettlement } from './presenters';

interface SettleHeldMoneyFormProps {
  openedAccount: HeldAccount;
  onSaved: () => void;
}

export function SettleHeldMoneyForm({ openedAccount, onSaved }: SettleHeldMoneyFormProps) {
  const { snapshot, refreshSnapshot } = useQuerySnapshot(getHeldAccount, openedAccount.student.id);
  const account = snapshot ?? openedAccount;
  const { student, heldBalances, duePaise } = account;
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const id = useRecordId();
  const kinds = HELD_KINDS.filter((kind) => heldBalances[kind] > 0);
  const actions = listHeldActions(account);
  const [choice, setChoice] = useState<HeldChoice>({
    kind: kinds[0] ?? 'deposit',
    action: actions[0],
  });
  const [mode, setMode] = useState<PaymentMode>('cash');
  const { kind, action } = choice;
  const limitPaise = getHeldActionLimit(account, choice);

  const form = useForm({
    resolver: zodResolver(
      createPaymentFormSchema(limitPaise, limitPaise < heldBalances[kind] ? 'due' : 'held'),
    ),
    mode: 'onChange',
    defaultValues: { amountPaise: formatAmountText(limitPaise), paidOn: today, note: '' },
  });
  const { control, handleSubmit, setValue, clearErrors } = form;
  useDateRollover(form, 'paidOn', true);
  const { dirtyFields } = useFormState({ control });
  const amountPaise = parseAmountPaise(useWatch({ control, name: 'amountPaise' })) ?? 0;
  const isAmountValid = amountPaise > 0 && amountPaise <= limitPaise;
  const amount =
    action === 'return' ? formatPaymentPhrase({ amountPaise, mode }) : formatRupees(amountPaise);

  function changeChoice(changes: Partial<HeldChoice>) {
    const newChoice = { ...choice, ...changes };
    setChoice(newChoice);
    setValue('amountPaise', formatAmountText(getHeldActionLimit(account, newChoice)));
    clearErrors('amountPaise');
  }

  async function saveSettlement({ paidOn, note }: PaymentFormOutput) {
    const settlement = { id, mode, paidOn, note, ...buildHeldAction(account, choice, amountPaise) };
    const input = { ...settlement, studentId: student.id };
    if (!(await saveForm({ type: 'settleHeldMoney', input }))) return refreshSnapshot();
    onSaved();
    showSnackbar(joinDetails(describeHeldSettlement(settlement)));
  }

  return (
    <SheetContent
      title={getStudentName(student)}
      subtitle={joinDetails([
        t(`heldMoney:balance.${kind}`, { amount: formatRupees(heldBalances[kind]) }),
        duePaise > 0 && t('fees:history.amountDue', { amount: formatRupees(duePaise) }),
      ])}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            isAmountValid
              ? t(`heldMoney:settle.submit.${action}`, { amount })
              : t(`heldMoney:settle.action.${action}`)
          }
          onPress={handleSubmit(saveSettlement)}
        />
      }
    >
      {kinds.length > 1 && (
        <ChipGroup
          label={t('heldMoney:kind')}
          options={kinds.map((value) => ({ value, label: t(`fees:held.payment.${value}`) }))}
          value={kind}
          onChange={(value) => changeChoice({ kind: value })}
        />
      )}
      <ChipGroup
        label={t('heldMoney:settle.action')}
        options={actions.map((value) => ({ value, label: t(`heldMoney:settle.action.${value}`) }))}
        value={action}
        onChange={(value) => changeChoice({ action: value })}
      />
      <PaymentFormFields
        control={control}
        dateLabel={t('fees:receipt.date')}
        minimumDate={findLastTakenDate(account.entries, [kind])}
        amountHint={t(`heldMoney:settle.hint.${action}`)}
      >
        {action === 'return' && (
          <ChipGroup
            label={t('fees:paymentMode')}
            options={listPaymentModeOptions()}
            value={mode}
            onChange={setMode}
          />
        )}
      </PaymentFormFields>
    </SheetContent>
  );
}
