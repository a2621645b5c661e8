import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormAmountField, SheetContent } from '../../components';
import { amountTextSchema, formatAmountText, formatRupees } from '../../domain';
import type { Closing } from '../../domain/closings';
import { t } from '../../i18n';

const handoverFormSchema = z.object({ receivedPaise: amountTextSchema });

interface HandoverFormProps {
  closing: Closing;
  error: string | null;
  onSave: (receivedPaise: number | null) => Promise<void>;
}

export function HandoverForm({ closing, error, onSave }: HandoverFormProps) {
  const { confirmation, handedOverPaise } = closing;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(handoverFormSchema),
    defaultValues: {
      receivedPaise: formatAmountText(confirmation?.receivedPaise ?? handedOverPaise),
    },
  });
  const { isDirty } = useFormState({ control });
  return (
    <SheetContent
      title={t('closings:confirmHandover.entry')}
      subtitle={t('closings:list.handed', { amount: formatRupees(handedOverPaise) })}
      isDirty={isDirty}
      error={error}
      footer={
        <Button
          variant="accent"
          label={t('closings:handover.save')}
          onPress={handleSubmit(({ receivedPaise }) => onSave(receivedPaise))}
        />
      }
    >
      <FormAmountField
        control={control}
        name="receivedPaise"
        label={t('closings:handover.received')}
        size="large"
        autoFocus
        returnKeyType="done"
      />
      {confirmation && (
        <Button
          variant="outline"
          label={t('closings:handover.withdraw')}
          onPress={() => onSave(null)}
        />
      )}
    </SheetContent>
  );
}
