import { zodResolver } from '@hookform/resolvers/zod';
import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  ChipGroup,
  DateField,
  FormTextField,
  MenuRow,
  Panel,
  SectionLabel,
  SheetContent,
  Text,
} from '../../../components';
import { createCountTextSchema, receiptNoSchema } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { listPaymentModeOptions, t } from '../../../i18n';
import type { ImportChoices } from '../../../registers/planning/importChoices';
import type { ImportPreview } from '../../../registers/previewImport';

const receiptFormSchema = z.object({ receiptNo: createCountTextSchema(receiptNoSchema) });

function ReceiptNumberForm({
  receiptNo,
  onSave,
}: {
  receiptNo: number;
  onSave: (receiptNo: number) => void;
}) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(receiptFormSchema),
    defaultValues: { receiptNo: String(receiptNo) },
  });
  const { isDirty } = useFormState({ control });
  const handleSave = handleSubmit((values) => onSave(values.receiptNo));
  return (
    <SheetContent
      title={t('importExport:receipts.first')}
      isDirty={isDirty}
      footer={
        <Button variant="accent" label={t('importExport:receipts.save')} onPress={handleSave} />
      }
    >
      <FormTextField
        control={control}
        name="receiptNo"
        label={t('importExport:receipts.field')}
        hint={t('importExport:receipts.hint')}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="done"
      />
    </SheetContent>
  );
}

interface DefaultsSectionProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

/** The values that stand in for what the register does not say. */
export function DefaultsSection({ preview, choices, onChange }: DefaultsSectionProps) {
  const { library } = useLibrary();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const counts = preview.summary.defaultedCounts;
  const receiptNo = choices.firstReceiptNo ?? library.nextReceiptNo;

  return (
    <>
      {Object.values(counts).some((count) => count > 0) && (
        <Panel label={t('importExport:defaults.label')}>
          {counts.dates > 0 && (
            <DateField
              label={t('registers:field.startDate')}
              hint={t('importExport:defaults.dates', { count: counts.dates })}
              value={choices.defaultStartDate}
              onChange={(defaultStartDate) => onChange({ ...choices, defaultStartDate })}
            />
          )}
          {counts.mode > 0 && (
            <>
              <Text tone="secondary">
                {t('importExport:defaults.mode', { count: counts.mode })}
              </Text>
              <ChipGroup
                label={t('registers:field.mode')}
                options={listPaymentModeOptions()}
                value={choices.defaultMode}
                onChange={(defaultMode) => onChange({ ...choices, defaultMode })}
              />
            </>
          )}
        </Panel>
      )}
      {preview.plan.canSetReceiptNo && (
        <View>
          <SectionLabel>{t('importExport:receipts.label')}</SectionLabel>
          <MenuRow
            icon={Hash}
            label={t('importExport:receipts.first')}
            description={t('importExport:receipts.description')}
            value={receiptNo}
            onPress={() => setIsReceiptOpen(true)}
          />
        </View>
      )}
      <BottomSheet isOpen={isReceiptOpen} onClose={() => setIsReceiptOpen(false)}>
        <ReceiptNumberForm
          receiptNo={receiptNo}
          onSave={(firstReceiptNo) => {
            setIsReceiptOpen(false);
            onChange({ ...choices, firstReceiptNo });
          }}
        />
      </BottomSheet>
    </>
  );
}
