import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner, Button, SheetContent, StudentAvatar, useSnackbar } from '../../components';
import {
  allocatePayment,
  calculateInvoiceTotal,
  formatAmountText,
  formatCount,
  formatRupees,
  getEarlierDate,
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
import { formatPaymentPhrase, formatReceiptNumber } from '../../i18n';
import { AllocationPreview } from './AllocationPreview';
import { createPaymentFormSchema } from './feeFormSchemas';
import { openReceipt } from './invoiceNavigation';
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
}

function describeDue({ invoices, duePaise }: CollectTarget): string {
  const dueText = `${formatRupees(duePaise)} due`;
  const [invoice] = invoices;
  if (!invoice || invoices.length > 1) {
    return `${dueText} on ${formatCount(invoices.length, 'invoice')}`;
  }
  const totalText = formatRupees(calculateInvoiceTotal(invoice));
  return `${formatReceiptNumber(invoice)} · ${dueText} of ${totalText}`;
}

export function CollectForm({ target, correction, onRejected }: CollectFormProps) {
  const { student, invoices, duePaise } = target;
  const { generateId } = useServices();
  const today = useToday();
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const [saveError, setSaveError] = useState<string | null>(null);
  // Every submission of this form uses this id first, so a second one is rejected as a duplicate.
  const [firstPaymentId] = useState(() => correction?.payment.paymentIds[0] ?? generateId());

  const initialPayment: PaymentFields = correction?.payment ?? {
    amountPaise: Math.min(duePaise, LIMITS.amountPaise),
    mode: 'cash',
    paidOn: today,
    note: '',
  };
  const form = useForm({
    resolver: zodResolver(createPaymentFormSchema(duePaise, 'due')),
    mode: 'onChange',
    defaultValues: {
      amountPaise: formatAmountText(initialPayment.amountPaise),
      mode: initialPayment.mode,
      // Only a phone whose clock was ahead has a date after today.
      paidOn: getEarlierDate(initialPayment.paidOn, today),
      note: initialPayment.note,
    },
  });
  const { control, handleSubmit, formState } = form;
  useDateRollover(form, 'paidOn', !correction);
  const [amountText, mode] = useWatch({ control, name: ['amountPaise', 'mode'] });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const previewAllocations = allocatePayment(invoices, amountPaise) ?? [];
  const isAmountValid = previewAllocations.length > 0;
  const { dirtyFields } = formState;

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
    const receiptActions = allocations
      .slice(-1)
      .map(({ invoiceId }) => ({ label: 'Receipt', onPress: () => openReceipt(invoiceId) }));
    showSnackbar({
      message: `${formatPaymentPhrase(payment)} recorded for ${student.name}`,
      actions: [
        ...receiptActions,
        {
          label: 'WhatsApp',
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
      title={`Collect from ${student.name}`}
      subtitle={describeDue(target)}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={`Record ${isAmountValid ? formatPaymentPhrase({ amountPaise, mode }) : 'payment'}`}
          onPress={handleSubmit(savePayment)}
        />
      }
    >
      {correction && <Banner tone="warning" message={correction.message} />}
      <PaymentFormFields
        control={control}
        dateLabel="Paid on"
        amountHint={
          isAmountValid && amountPaise < duePaise
            ? `${formatRupees(duePaise - amountPaise)} will still be due.`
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
          <AllocationPreview invoices={invoices} allocations={previewAllocations} />
        )}
      </PaymentFormFields>
    </SheetContent>
  );
}
