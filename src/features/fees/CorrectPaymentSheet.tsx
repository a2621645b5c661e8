import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { BottomSheet, Button, SheetContent, Text, useSnackbar } from '../../components';
import {
  allocateCorrection,
  createCorrection,
  getCorrectionTarget,
  parseAmountPaise,
  pickChangedFields,
  type CorrectionTarget,
  type PaymentFields,
} from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatPaymentPhrase, getStaffName, t } from '../../i18n';
import { AllocationPreview } from './AllocationPreview';
import { createPaymentFormSchema, formatPaymentFormValues } from './feeFormSchemas';
import { openPaymentProof } from './invoiceNavigation';
import { PaymentFormFields } from './PaymentFormFields';
import { PaymentNotFoundContent } from './PaymentNotFoundContent';

interface CorrectPaymentSheetProps {
  /** `null` closes the sheet. */
  paymentId: string | null;
  onClose: () => void;
}

export function CorrectPaymentSheet({ paymentId, onClose }: CorrectPaymentSheetProps) {
  return (
    <BottomSheet isOpen={paymentId !== null} onClose={onClose}>
      {paymentId && <CorrectPaymentContent paymentId={paymentId} onClose={onClose} />}
    </BottomSheet>
  );
}

function CorrectPaymentContent({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const { snapshot: target, refreshSnapshot } = useQuerySnapshot(getCorrectionTarget, paymentId);
  if (!target) return <PaymentNotFoundContent onClose={onClose} />;
  return <CorrectPaymentForm target={target} onRejected={refreshSnapshot} onClose={onClose} />;
}

interface CorrectPaymentFormProps {
  target: CorrectionTarget;
  onRejected: () => void;
  onClose: () => void;
}

function CorrectPaymentForm({ target, onRejected, onClose }: CorrectPaymentFormProps) {
  const { group, maximumPaise } = target;
  const original = { ...group.payment, amountPaise: group.amountPaise };
  const { library, today } = useLibrary();
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaymentFormSchema(maximumPaise, 'due')),
    mode: 'onChange',
    defaultValues: formatPaymentFormValues(original, today),
  });
  const { isDirty } = useFormState({ control });
  const [amountText, mode] = useWatch({ control, name: ['amountPaise', 'mode'] });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const isAmountValid = amountPaise > 0 && amountPaise <= maximumPaise;
  const previewAllocations = isAmountValid ? allocateCorrection(target, amountPaise) : [];
  const previewInvoices = target.invoices.slice(
    0,
    Math.max(group.parts.length, previewAllocations.length),
  );

  async function saveCorrection(payment: PaymentFields) {
    if (Object.keys(pickChangedFields(original, payment)).length === 0) return onClose();
    const allocations = allocateCorrection(target, payment.amountPaise).map((allocation) => ({
      ...allocation,
      paymentId: generateId(),
    }));
    if (!(await saveForm(createCorrection(group, payment, allocations)))) return onRejected();
    onClose();
    showSnackbar({
      message: t('fees:correct.saved', { payment: formatPaymentPhrase(payment) }),
      actions: [{ label: t('common:receipt'), onPress: () => openPaymentProof(allocations) }],
    });
  }

  return (
    <SheetContent
      title={t('fees:correct.title')}
      subtitle={t('fees:paymentOnDate', {
        payment: formatPaymentPhrase(original),
        date: formatDate(original.paidOn, today),
      })}
      isDirty={isDirty}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            isAmountValid
              ? t('fees:correct.submit', { payment: formatPaymentPhrase({ amountPaise, mode }) })
              : t('common:save')
          }
          onPress={handleSubmit(saveCorrection)}
        />
      }
    >
      <PaymentFormFields control={control} dateLabel={t('fees:collect.date')}>
        {previewInvoices.length > 1 && (
          <AllocationPreview
            label={t('fees:correct.split')}
            invoices={previewInvoices}
            allocations={previewAllocations}
          />
        )}
      </PaymentFormFields>
      <Text variant="secondary">
        {t('fees:correct.explanation', { name: getStaffName(library, original.recordedBy) })}
      </Text>
    </SheetContent>
  );
}
