import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Banner,
  BottomSheet,
  Button,
  CorrectionBanner,
  SheetContent,
  StudentAvatar,
  useSnackbar,
} from '../../components';
import {
  calculateInvoiceOverpayment,
  formatOptionalAmountText,
  formatRupees,
  getEarlierDate,
  parseAmountPaise,
  type InvoiceSummary,
  type PaymentFields,
} from '../../domain';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useFormSave } from '../../hooks/useFormSave';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatPaymentPhrase, formatReceiptNumber } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { createPaymentFormSchema, type PaymentFormValues } from './feeFormSchemas';
import { openReceipt } from './invoiceNavigation';
import { PaymentFormFields } from './PaymentFormFields';

interface RefundSheetProps {
  /** `null` closes the sheet. */
  summary: InvoiceSummary | null;
  /** A "Not saved" refund that prefills the form, and which the new refund replaces. */
  correctedEntry?: RejectedEntry;
  onClose: () => void;
}

export function RefundSheet({ summary, correctedEntry, onClose }: RefundSheetProps) {
  return (
    <BottomSheet isOpen={summary !== null} onClose={onClose}>
      {summary && (
        <RefundForm summary={summary} correctedEntry={correctedEntry} onSaved={onClose} />
      )}
    </BottomSheet>
  );
}

interface RefundFormProps {
  summary: InvoiceSummary;
  correctedEntry?: RejectedEntry;
  onSaved: () => void;
}

function RefundForm({ summary, correctedEntry, onSaved }: RefundFormProps) {
  const { invoice, student } = summary;
  const { generateId } = useServices();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const entry = correctedEntry?.entry;
  const rejectedRefund = entry?.type === 'refundPayment' ? entry.input : undefined;
  // A correction keeps the id, so that the server can never hold both refunds.
  const [refundId] = useState(() => rejectedRefund?.id ?? generateId());
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const overpaidPaise = calculateInvoiceOverpayment(invoice);
  const initialRefund: PaymentFields = rejectedRefund ?? {
    amountPaise: overpaidPaise,
    mode: 'cash',
    paidOn: today,
    note: '',
  };

  const form = useForm<PaymentFormValues, unknown, PaymentFields>({
    resolver: zodResolver(createPaymentFormSchema(invoice.paidPaise, 'paid')),
    mode: 'onChange',
    defaultValues: {
      amountPaise: formatOptionalAmountText(initialRefund.amountPaise),
      mode: initialRefund.mode,
      // Only a phone whose clock was ahead has a date after today.
      paidOn: getEarlierDate(initialRefund.paidOn, today),
      note: initialRefund.note,
    },
  });
  const { control, handleSubmit, formState } = form;
  useDateRollover(form, 'paidOn', !rejectedRefund);
  const [amountText, mode] = useWatch({ control, name: ['amountPaise', 'mode'] });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const isAmountValid = amountPaise > 0 && amountPaise <= invoice.paidPaise;
  const unrecordedPaise = (rejectedRefund?.amountPaise ?? 0) - amountPaise;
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
      <CorrectionBanner correctedEntry={correctedEntry} />
      <PaymentFormFields
        control={control}
        dateLabel="Refunded on"
        amountHint={
          isAmountValid && amountPaise > overpaidPaise
            ? `The fee falls by ${formatRupees(amountPaise - overpaidPaise)}, so the due stays the same.`
            : undefined
        }
      >
        {isAmountValid && unrecordedPaise > 0 && (
          <Banner
            tone="warning"
            message={`The other ${formatRupees(unrecordedPaise)} will not be recorded. If you gave it, take it back.`}
          />
        )}
      </PaymentFormFields>
    </SheetContent>
  );
}
