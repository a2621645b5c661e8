import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { BottomSheet, Button, SheetContent, Text, useSnackbar } from '../../../components';
import {
  allocateCorrection,
  createCorrection,
  getCorrectionTarget,
  parseAmountPaise,
  pickChangedFields,
  resolveTender,
  restoreTenderChoice,
  type CorrectionTarget,
} from '../../../domain';
import { useFormSave } from '../../../hooks/useFormSave';
import { useLibrary } from '../../../hooks/useLibrary';
import { useQuerySnapshot } from '../../../hooks/useQuerySnapshot';
import { useServices } from '../../../hooks/useServices';
import { formatDate, formatPaymentPhrase, getStaffName, t } from '../../../i18n';
import { TenderFields } from '../../../shared/payments/TenderFields';
import { AllocationPreview } from '../AllocationPreview';
import {
  createPaymentFormSchema,
  formatPaymentFormValues,
  type PaymentFormOutput,
} from '../feeFormSchemas';
import { openPaymentProof } from '../invoiceNavigation';
import { PaymentFormFields } from '../PaymentFormFields';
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
  const original = { ...group.payment, ...target.tender };
  const [tenderChoice, setTenderChoice] = useState(restoreTenderChoice(target.tender));
  const { library, today } = useLibrary();
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaymentFormSchema(maximumPaise, 'due')),
    mode: 'onChange',
    defaultValues: formatPaymentFormValues(original, today),
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const amountText = useWatch({ control, name: 'amountPaise' });
  const amountPaise = parseAmountPaise(amountText) ?? 0;
  const isAmountValid = amountPaise > 0 && amountPaise <= maximumPaise;
  const tender = resolveTender(tenderChoice, amountPaise);
  const previewAllocations = isAmountValid ? allocateCorrection(target, amountPaise).dues : [];
  const previewInvoices = target.invoices.slice(
    0,
    Math.max(group.parts.length, previewAllocations.length),
  );

  async function saveCorrection(fields: PaymentFormOutput) {
    if (!tender) return;
    const payment = { ...fields, ...tender };
    const changes = pickChangedFields<typeof payment>(original, {
      ...payment,
      upiPaise: tender.upiPaise,
    });
    if (Object.keys(changes).length === 0) return onClose();
    const correction = createCorrection(target, { ...payment, id: generateId() });
    if (!(await saveForm(correction))) return onRejected();
    onClose();
    showSnackbar({
      message: t('fees:correct.saved', { payment: formatPaymentPhrase(payment) }),
      actions: [{ label: t('common:receipt'), onPress: () => openPaymentProof(correction.input) }],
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
            isAmountValid && tender
              ? t('fees:correct.submit', {
                  payment: formatPaymentPhrase({ ...tender, amountPaise }),
                })
              : t('common:save')
          }
          onPress={handleSubmit(saveCorrection)}
        />
      }
    >
      <PaymentFormFields control={control} dateLabel={t('fees:collect.date')}>
        <TenderFields
          amountPaise={amountPaise}
          value={tenderChoice}
          onChange={setTenderChoice}
          isSubmitted={isSubmitted}
        />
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
