import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import {
  Banner,
  BottomSheet,
  Button,
  ChipGroup,
  CorrectionBanner,
  SheetContent,
  StudentAvatar,
  useSnackbar,
} from '../../../components';
import {
  calculateInvoiceOverpayment,
  createRefund,
  distributeAmount,
  formatRupees,
  getInvoiceSummary,
  getLaterDate,
  getRefundMode,
  joinDetails,
  listRefundablePayments,
  parseAmountPaise,
  type InvoiceSummary,
  type RefundablePayment,
} from '../../../domain';
import { useDateRollover } from '../../../hooks/useDateRollover';
import { useFormSave } from '../../../hooks/useFormSave';
import { useQuerySnapshot } from '../../../hooks/useQuerySnapshot';
import { useRecordId } from '../../../hooks/useRecordId';
import { useToday } from '../../../hooks/useToday';
import {
  formatPaymentPhrase,
  formatReceiptNumber,
  getStudentName,
  listRefundModeOptions,
  t,
} from '../../../i18n';
import type { RejectedEntry } from '../../../sync';
import {
  createPaymentFormSchema,
  formatPaymentFormValues,
  type PaymentFormOutput,
} from '../feeFormSchemas';
import { openReceipt } from '../invoiceNavigation';
import { PaymentFormFields } from '../PaymentFormFields';
import { RefundedPaymentChips } from './RefundedPaymentChips';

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

function moveToFront(refundablePayments: RefundablePayment[], paymentId: string | undefined) {
  return [
    ...refundablePayments.filter(({ payment }) => payment.id === paymentId),
    ...refundablePayments.filter(({ payment }) => payment.id !== paymentId),
  ];
}

interface RefundFormProps {
  summary: InvoiceSummary;
  correctedEntry?: RejectedEntry;
  onSaved: () => void;
}

function RefundForm({ summary, correctedEntry, onSaved }: RefundFormProps) {
  const { snapshot, refreshSnapshot } = useQuerySnapshot(getInvoiceSummary, summary.invoice.id);
  const { invoice, student, payments } = snapshot ?? summary;
  const today = useToday();
  const showSnackbar = useSnackbar();
  const entry = correctedEntry?.entry;
  const rejectedRefund = entry?.type === 'refundPayment' ? entry.input : undefined;
  // A correction keeps the id, so that the server can never hold both refunds.
  const refundId = useRecordId(rejectedRefund?.id);
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const overpaidPaise = calculateInvoiceOverpayment(invoice);

  const refundablePayments = listRefundablePayments(payments, invoice.id);
  const [firstPayment, setFirstPayment] = useState(refundablePayments[0]?.payment);
  const orderedPayments = moveToFront(refundablePayments, firstPayment?.id);
  const [mode, setMode] = useState(rejectedRefund?.mode ?? getRefundMode(firstPayment));

  const form = useForm({
    resolver: zodResolver(createPaymentFormSchema(invoice.paidPaise, 'paid')),
    mode: 'onChange',
    defaultValues: formatPaymentFormValues(
      rejectedRefund ?? {
        amountPaise: overpaidPaise,
        paidOn: today,
        note: '',
      },
      today,
    ),
  });
  const { control, handleSubmit } = form;
  useDateRollover(form, 'paidOn', !rejectedRefund);
  const { dirtyFields } = useFormState({ control });
  const amountText = useWatch({ control, name: 'amountPaise' });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const isAmountValid = amountPaise > 0 && amountPaise <= invoice.paidPaise;
  const unrecordedPaise = (rejectedRefund?.amountPaise ?? 0) - amountPaise;
  const latestPaidOn = distributeAmount(orderedPayments, amountPaise)
    .map(({ payment }) => payment.paidOn)
    .reduce(getLaterDate, firstPayment?.paidOn ?? today);
  const name = getStudentName(student);
  const amount = formatRupees(amountPaise);
  const refundPhrase = formatPaymentPhrase({ amountPaise, mode });
  const submitLabel =
    mode === 'advance'
      ? t('fees:refund.submitAdvance', { amount })
      : t('fees:refund.submit', { payment: refundPhrase });

  async function saveRefund(refund: PaymentFormOutput) {
    const isSaved = await saveForm(
      createRefund(invoice, orderedPayments, { ...refund, mode, id: refundId }),
    );
    if (!isSaved) return refreshSnapshot();
    onSaved();
    showSnackbar({
      message:
        mode === 'advance'
          ? t('fees:refund.savedAdvance', { amount, name })
          : t('fees:refund.saved', { payment: refundPhrase, name }),
      actions: [{ label: t('common:receipt'), onPress: () => openReceipt(invoice.id) }],
    });
  }

  return (
    <SheetContent
      title={t('fees:refund.title', { name })}
      subtitle={joinDetails([
        formatReceiptNumber(invoice),
        t('fees:amountPaid', { amount: formatRupees(invoice.paidPaise) }),
        overpaidPaise > 0 ? t('fees:amountOverpaid', { amount: formatRupees(overpaidPaise) }) : '',
      ])}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={isAmountValid ? submitLabel : t('fees:refund')}
          onPress={handleSubmit(saveRefund)}
        />
      }
    >
      <CorrectionBanner correctedEntry={correctedEntry} />
      {refundablePayments.length > 1 && (
        <RefundedPaymentChips
          refundablePayments={refundablePayments}
          paymentId={firstPayment?.id}
          onChange={(payment) => {
            setFirstPayment(payment);
            setMode(getRefundMode(payment));
          }}
        />
      )}
      <PaymentFormFields
        control={control}
        dateLabel={t('fees:refund.date')}
        minimumDate={latestPaidOn}
        amountHint={
          isAmountValid && amountPaise > overpaidPaise
            ? t('fees:refund.feeFalls', { amount: formatRupees(amountPaise - overpaidPaise) })
            : undefined
        }
      >
        <ChipGroup
          label={t('fees:paymentMode')}
          options={listRefundModeOptions()}
          value={mode}
          onChange={setMode}
        />
        {isAmountValid && unrecordedPaise > 0 && (
          <Banner
            tone="warning"
            message={t('fees:refund.unrecorded', { amount: formatRupees(unrecordedPaise) })}
          />
        )}
      </PaymentFormFields>
    </SheetContent>
  );
}
