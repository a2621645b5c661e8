import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { BottomSheet, Button, SheetContent, StudentAvatar, useSnackbar } from '../../components';
import {
  calculateInvoiceOverpayment,
  formatAmountText,
  formatPaymentPhrase,
  formatReceiptNumber,
  formatRupees,
  parseAmountPaise,
  type InvoiceSummary,
  type PaymentFields,
} from '../../domain';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useFormSave } from '../../hooks/useFormSave';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { createPaymentFormSchema, type PaymentFormValues } from './feeFormSchemas';
import { openReceipt } from './invoiceNavigation';
import { PaymentFormFields } from './PaymentFormFields';

interface RefundSheetProps {
  /** `null` closes the sheet. */
  summary: InvoiceSummary | null;
  onClose: () => void;
}

export function RefundSheet({ summary, onClose }: RefundSheetProps) {
  return (
    <BottomSheet isOpen={summary !== null} onClose={onClose}>
      {summary && <RefundForm summary={summary} onSaved={onClose} />}
    </BottomSheet>
  );
}

function RefundForm({ summary, onSaved }: { summary: InvoiceSummary; onSaved: () => void }) {
  const { invoice, student } = summary;
  const { generateId } = useServices();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const [refundId] = useState(() => generateId());
  const { saveForm, saveError } = useFormSave();
  const overpaidPaise = calculateInvoiceOverpayment(invoice);

  const form = useForm<PaymentFormValues, unknown, PaymentFields>({
    resolver: zodResolver(createPaymentFormSchema(invoice.paidPaise, 'paid')),
    mode: 'onChange',
    defaultValues: {
      amountPaise: overpaidPaise > 0 ? formatAmountText(overpaidPaise) : '',
      mode: 'cash',
      paidOn: today,
      note: '',
    },
  });
  const { control, handleSubmit, formState } = form;
  useDateRollover(form, 'paidOn');
  const [amountText, mode] = useWatch({ control, name: ['amountPaise', 'mode'] });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const isAmountValid = amountPaise > 0 && amountPaise <= invoice.paidPaise;
  const { dirtyFields } = formState;

  async function saveRefund(refund: PaymentFields) {
    const isSaved = await saveForm({
      type: 'refundPayment',
      input: { ...refund, id: refundId, invoiceId: invoice.id },
    });
    if (!isSaved) return;
    onSaved();
    showSnackbar({
      message: `${formatPaymentPhrase(refund)} refunded to ${student.name}`,
      actions: [{ label: 'Receipt', onPress: () => openReceipt(invoice.id) }],
    });
  }

  const overpaidText = overpaidPaise > 0 ? ` · ${formatRupees(overpaidPaise)} overpaid` : '';
  return (
    <SheetContent
      title={`Refund ${student.name}`}
      subtitle={`${formatReceiptNumber(invoice)} · ${formatRupees(invoice.paidPaise)} paid${overpaidText}`}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={isAmountValid ? `Refund ${formatPaymentPhrase({ amountPaise, mode })}` : 'Refund'}
          onPress={handleSubmit(saveRefund)}
        />
      }
    >
      <PaymentFormFields
        control={control}
        dateLabel="Refunded on"
        amountHint={
          isAmountValid && amountPaise > overpaidPaise
            ? `The fee falls by ${formatRupees(amountPaise - overpaidPaise)}, so the due stays the same.`
            : undefined
        }
      />
    </SheetContent>
  );
}
