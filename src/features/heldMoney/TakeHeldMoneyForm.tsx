import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Button, ChipGroup, SheetContent, StudentAvatar } from '../../components';
import {
  buildCollection,
  DEFAULT_TENDER_CHOICE,
  HELD_KINDS,
  parseAmountPaise,
  resolveTender,
  type HeldKind,
  type Student,
} from '../../domain';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useFormSave } from '../../hooks/useFormSave';
import { useRecordId } from '../../hooks/useRecordId';
import { useToday } from '../../hooks/useToday';
import { formatPaymentPhrase, getStudentName, t } from '../../i18n';
import { TenderFields } from '../../shared/payments/TenderFields';
import { useCollectedSnackbar } from '../fees/collect/useCollectedSnackbar';
import { positivePaymentFormSchema, type PaymentFormOutput } from '../fees/feeFormSchemas';
import { PaymentFormFields } from '../fees/PaymentFormFields';

export function TakeHeldMoneyForm({ student, onSaved }: { student: Student; onSaved: () => void }) {
  const today = useToday();
  const { saveForm, saveError } = useFormSave();
  const showCollected = useCollectedSnackbar();
  // Every submission of this form uses this id, so a second one is rejected as a duplicate.
  const id = useRecordId();
  const [kind, setKind] = useState<HeldKind>('deposit');
  const [tenderChoice, setTenderChoice] = useState(DEFAULT_TENDER_CHOICE);
  const form = useForm({
    resolver: zodResolver(positivePaymentFormSchema),
    defaultValues: { amountPaise: '', paidOn: today, note: '' },
  });
  const { control, handleSubmit } = form;
  useDateRollover(form, 'paidOn', true);
  const { dirtyFields, isSubmitted } = useFormState({ control });
  const amountPaise = parseAmountPaise(useWatch({ control, name: 'amountPaise' })) ?? 0;
  const tender = resolveTender(tenderChoice, amountPaise);

  async function saveMoney(fields: PaymentFormOutput) {
    if (!tender) return;
    const heldAmount =
      kind === 'deposit' ? { depositPaise: amountPaise } : { advancePaise: amountPaise };
    const act = { ...fields, ...tender, ...heldAmount, id };
    const input = buildCollection(student.id, act);
    if (!(await saveForm({ type: 'collectPayment', input }))) return;
    onSaved();
    showCollected(student, act);
  }

  return (
    <SheetContent
      title={t('heldMoney:take.title', { name: getStudentName(student) })}
      subtitle={t(`heldMoney:take.hint.${kind}`)}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            tender && amountPaise > 0
              ? t('fees:collect.submit', {
                  payment: formatPaymentPhrase({ ...tender, amountPaise }),
                })
              : t('fees:collect.submitEmpty')
          }
          onPress={handleSubmit(saveMoney)}
        />
      }
    >
      <ChipGroup
        label={t('heldMoney:kind')}
        options={HELD_KINDS.map((value) => ({ value, label: t(`fees:held.payment.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <PaymentFormFields control={control} dateLabel={t('fees:collect.date')}>
        <TenderFields
          amountPaise={amountPaise}
          value={tenderChoice}
          onChange={setTenderChoice}
          studentName={student.name}
          isSubmitted={isSubmitted}
        />
      </PaymentFormFields>
    </SheetContent>
  );
}
