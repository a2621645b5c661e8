import { zodResolver } from '@hookform/resolvers/zod';
import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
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
import {
  createCountTextSchema,
  formatCount,
  PAYMENT_MODE_OPTIONS,
  receiptNoSchema,
} from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import type { ImportChoices } from '../../../registers/planning/importChoices';
import type { ImportPreview } from './useImportPreview';

const receiptFormSchema = z.object({ receiptNo: createCountTextSchema(receiptNoSchema) });

const PAID_OPTIONS = [
  { value: 'due', label: 'Fee is due' },
  { value: 'paid', label: 'Paid in full' },
];

function ReceiptNumberForm({
  receiptNo,
  onSave,
}: {
  receiptNo: number;
  onSave: (receiptNo: number) => void;
}) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(receiptFormSchema),
    defaultValues: { receiptNo: String(receiptNo) },
  });
  const handleSave = handleSubmit((values) => onSave(values.receiptNo));
  return (
    <SheetContent
      title="First receipt number"
      isDirty={formState.isDirty}
      footer={<Button variant="accent" label="Use this number" onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="receiptNo"
        label="Receipt number"
        hint="Each imported student takes one number. It cannot change after the first receipt."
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

function describeRows(rowCount: number): string {
  return formatCount(rowCount, 'row has', 'rows have');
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
        <Panel label="Not in the register">
          {counts.dates > 0 && (
            <DateField
              label="Start date"
              hint={`${describeRows(counts.dates)} no dates. The plan sets the end date.`}
              value={choices.defaultStartDate}
              onChange={(defaultStartDate) => onChange({ ...choices, defaultStartDate })}
            />
          )}
          {counts.paid > 0 && (
            <>
              <Text tone="secondary">{describeRows(counts.paid)} no paid amount.</Text>
              <ChipGroup
                label="Rows without a paid amount"
                options={PAID_OPTIONS}
                value={choices.isPaidByDefault ? 'paid' : 'due'}
                onChange={(value) => onChange({ ...choices, isPaidByDefault: value === 'paid' })}
              />
            </>
          )}
          {counts.mode > 0 && (
            <>
              <Text tone="secondary">Record {formatCount(counts.mode, 'payment')} as</Text>
              <ChipGroup
                label="Payment mode"
                options={PAYMENT_MODE_OPTIONS}
                value={choices.defaultMode}
                onChange={(defaultMode) => onChange({ ...choices, defaultMode })}
              />
            </>
          )}
          {counts.fee > 0 && (
            <Banner message={`${describeRows(counts.fee)} no fee, so the plan’s price is used.`} />
          )}
          {counts.seat > 0 && (
            <Banner
              message={`${describeRows(counts.seat)} no seat, so the first free seat is used.`}
            />
          )}
        </Panel>
      )}
      {preview.plan.canSetReceiptNo && (
        <View>
          <SectionLabel>Receipts</SectionLabel>
          <MenuRow
            icon={Hash}
            label="First receipt number"
            description="Change it to continue your paper book"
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
