import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Banner, Button, SheetContent, StudentAvatar, useSnackbar } from '../../components';
import {
  allocatePayment,
  formatRupees,
  LIMITS,
  parseAmountPaise,
  type CollectTarget,
  type PaymentFields,
  type ReceivedPayment,
} from '../../domain';
import { closeStudentSheets, openContactSheet } from '../../hooks/studentSheets';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useSaveMutation } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatPaymentPhrase, getStudentName, t } from '../../i18n';
import { AllocationPreview } from './AllocationPreview';
import { describeDue } from './describeDue';
import { createPaymentFormSchema, formatPaymentFormValues } from './feeFormSchemas';
import { openPaymentProof } from './invoiceNavigation';
import { PaymentFormFields } from './PaymentFormFields';
import { UnrecordedAmountBanner } from './UnrecordedAmountBanner';
import { UpiQrPanel } from './UpiQrPanel';

/** The payment of a "Not saved" entry, which the new payment replaces. */
export interface PaymentCorrection {
  mutationId: string;
  payment: ReceivedPayment;
  message: string;
}

interface CollectFormProps {
  target: CollectTarget;
  correction: PaymentCorrection | null;
  /** Called when the save is rejected, which means that `target` is out of date. */
  onRejected: () => void;
  onWaive: () => void;
}

export function CollectForm({ target, correction, onRejected, onWaive }: CollectFormProps) {
  const { student, invoices, duePaise } = target;
  const { generateId } = useServices();
  const today = useToday();
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const [saveError, setSaveError] = useState<string | null>(null);
  // Every submission of this form uses this id first, so a second one is rejected as a duplicate.
  const [firstPaymentId] = useState(() => correction?.payment.paymentIds[0] ?? generateId());

  const defaultPayment: PaymentFields = {
    amountPaise: LIMITS.amountPaise,
    mode: 'cash',
    paidOn: today,
    note: '',
  };
  const initialPayment = correction?.payment ?? defaultPayment;
  const form = useForm({
    resolver: zodResolver(createPaymentFormSchema(duePaise, 'due')),
    mode: 'onChange',
    defaultValues: formatPaymentFormValues(
      { ...initialPayment, amountPaise: Math.min(initialPayment.amountPaise, duePaise) },
      today,
    ),
  });
  const { control, handleSubmit } = form;
  useDateRollover(form, 'paidOn', !correction);
  const [amountText, mode] = useWatch({ control, name: ['amountPaise', 'mode'] });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const previewAllocations = allocatePayment(invoices, amountPaise) ?? [];
  const isAmountValid = previewAllocations.length > 0;
  const { dirtyFields } = useFormState({ control });
  const name = getStudentName(student);

  async function savePayment(payment: PaymentFields) {
    const { amountPaise: paidPaise, ...fields } = payment;
    const allocations = (allocatePayment(invoices, paidPaise) ?? []).map((allocation, index) => ({
      ...allocation,
      paymentId: index === 0 ? firstPaymentId : generateId(),
    }));
    const result = await saveMutation(
      { type: 'collectPayment', input: { ...fields, studentId: student.id, allocations } },
      { replacedMutationId: correction?.mutationId },
    );
    if (!result.isAccepted) {
      setSaveError(result.message);
      if (result.rejection) onRejected();
      return;
    }
    closeStudentSheets();
    showSnackbar({
      message: t('fees:collect.saved', { payment: formatPaymentPhrase(payment), name }),
      actions: [
        { label: t('common:receipt'), onPress: () => openPaymentProof(allocations) },
        {
          label: t('common:whatsApp'),
          onPress: () =>
            openContactSheet({
              studentId: student.id,
              channel: 'whatsapp',
              purpose: 'paymentReceived',
            }),
        },
      ],
    });
  }

  return (
    <SheetContent
      title={t('fees:collect.title', { name })}
      subtitle={describeDue(target)}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            isAmountValid
              ? t('fees:collect.submit', { payment: formatPaymentPhrase({ amountPaise, mode }) })
              : t('fees:collect.submitEmpty')
          }
          onPress={handleSubmit(savePayment)}
        />
      }
    >
      {correction && <Banner tone="warning" message={correction.message} />}
      <PaymentFormFields
        control={control}
        dateLabel={t('fees:collect.date')}
        amountHint={
          isAmountValid && amountPaise < duePaise
            ? t('fees:willStillBeDue', { amount: formatRupees(duePaise - amountPaise) })
            : undefined
        }
      >
        {correction && isAmountValid && (
          <UnrecordedAmountBanner
            receivedPaise={correction.payment.amountPaise}
            recordedPaise={amountPaise}
          />
        )}
        {mode === 'upi' && isAmountValid && !correction && (
          <UpiQrPanel amountPaise={amountPaise} studentName={student.name} />
        )}
        {invoices.length > 1 && (
          <AllocationPreview
            label={t('fees:collect.oldestFirst')}
            invoices={invoices}
            allocations={previewAllocations}
          />
        )}
      </PaymentFormFields>
      {!correction && (
        <Button compact variant="text" label={t('fees:collect.waiveInstead')} onPress={onWaive} />
      )}
    </SheetContent>
  );
}
