import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import {
  Banner,
  BottomSheet,
  Button,
  ChipGroup,
  FormTextField,
  SheetContent,
  Text,
  useSnackbar,
} from '../../../components';
import { createVoid, formatRupees, getPaymentGroup, listGroupSources } from '../../../domain';
import { useFormSave } from '../../../hooks/useFormSave';
import { useQuerySnapshot } from '../../../hooks/useQuerySnapshot';
import { useToday } from '../../../hooks/useToday';
import { formatDate, formatPaymentPhrase, t } from '../../../i18n';
import { voidFormSchema } from '../feeFormSchemas';
import { PaymentNotFoundContent } from './PaymentNotFoundContent';

const COMMON_REASONS = ['enteredTwice', 'notReceived', 'wrongStudent'] as const;

interface VoidSheetProps {
  /** `null` closes the sheet. */
  paymentId: string | null;
  onClose: () => void;
}

export function VoidSheet({ paymentId, onClose }: VoidSheetProps) {
  return (
    <BottomSheet isOpen={paymentId !== null} onClose={onClose}>
      {paymentId && <VoidForm paymentId={paymentId} onClose={onClose} />}
    </BottomSheet>
  );
}

function VoidForm({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const { snapshot: group, refreshSnapshot } = useQuerySnapshot(getPaymentGroup, paymentId);
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(voidFormSchema),
    defaultValues: { reason: '' },
  });
  const { isDirty } = useFormState({ control });
  const reason = useWatch({ control, name: 'reason' });
  if (!group) return <PaymentNotFoundContent onClose={onClose} />;

  const { kind, paidOn, heldAs } = group.payment;
  const amount = formatRupees(group.amountPaise);
  const reasonOptions = COMMON_REASONS.map((key) => {
    const label = t(`fees:void.reason.${key}`);
    return { value: label, label };
  });

  const handleVoid = handleSubmit(async (values) => {
    if (!(await saveForm(createVoid(group, values.reason)))) return refreshSnapshot();
    onClose();
    showSnackbar(t(`fees:void.saved.${kind}`, { amount }));
  });

  return (
    <SheetContent
      title={t(`fees:void.title.${kind}`)}
      subtitle={t('fees:paymentOnDate', {
        payment: listGroupSources(group).map(formatPaymentPhrase).join(' + '),
        date: formatDate(paidOn, today),
      })}
      isDirty={isDirty}
      error={saveError}
      footer={
        <Button
          variant="danger"
          label={t(`fees:void.submit.${kind}`, { amount })}
          onPress={handleVoid}
        />
      }
    >
      {group.parts.length > 1 && (
        <Banner
          tone="warning"
          message={t('fees:void.allParts', { amount, invoiceCount: group.parts.length })}
        />
      )}
      {group.parts.length <= 1 && group.entries.length > 1 && (
        <Banner tone="warning" message={t('fees:void.wholePayment', { amount })} />
      )}
      <Text tone="secondary">{t(`fees:void.explanation.${heldAs ? 'held' : kind}`)}</Text>
      <ChipGroup
        label={t('fees:void.commonReasons')}
        options={reasonOptions}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('fees:void.reason')}
        returnKeyType="done"
      />
    </SheetContent>
  );
}
