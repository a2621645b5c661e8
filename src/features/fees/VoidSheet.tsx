import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  BottomSheet,
  Button,
  ChipGroup,
  FormTextField,
  SheetContent,
  Text,
  useSnackbar,
} from '../../components';
import { formatRupees, type Payment } from '../../domain';
import { useFormSave } from '../../hooks/useFormSave';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatPaymentPhrase } from '../../i18n';
import { voidFormSchema } from './feeFormSchemas';

const REASON_OPTIONS = ['Entered twice', 'Wrong amount', 'Wrong mode', 'Wrong student'].map(
  (reason) => ({ value: reason, label: reason }),
);

interface VoidSheetProps {
  /** `null` closes the sheet. */
  payment: Payment | null;
  onClose: () => void;
}

export function VoidSheet({ payment, onClose }: VoidSheetProps) {
  return (
    <BottomSheet isOpen={payment !== null} onClose={onClose}>
      {payment && <VoidForm payment={payment} onSaved={onClose} />}
    </BottomSheet>
  );
}

function VoidForm({ payment, onSaved }: { payment: Payment; onSaved: () => void }) {
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(voidFormSchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const entryText = `${formatRupees(payment.amountPaise)} ${payment.kind}`;

  const handleVoid = handleSubmit(async (values) => {
    const isSaved = await saveForm({
      type: 'voidPayment',
      input: { paymentId: payment.id, reason: values.reason },
    });
    if (!isSaved) return;
    onSaved();
    showSnackbar(`${entryText} voided`);
  });

  return (
    <SheetContent
      title={`Void this ${payment.kind}?`}
      subtitle={`${formatPaymentPhrase(payment)} on ${formatDate(payment.paidOn, today)}`}
      isDirty={formState.isDirty}
      error={saveError}
      footer={<Button variant="danger" label={`Void ${entryText}`} onPress={handleVoid} />}
    >
      <Text tone="secondary">
        It stays on the invoice, struck through, and leaves every total. This cannot be undone.
        {payment.kind === 'payment' && ' If you gave the money back, record a refund instead.'}
      </Text>
      <ChipGroup
        label="Common reasons"
        options={REASON_OPTIONS}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: true })}
      />
      <FormTextField control={control} name="reason" label="Reason" returnKeyType="done" />
    </SheetContent>
  );
}
