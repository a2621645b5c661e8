import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Banner,
  Button,
  Columns,
  CorrectionBanner,
  Footer,
  FormAmountField,
  FormScreen,
  Header,
  Panel,
  PendingSyncBadge,
  RecordNotFoundScreen,
  StudentListRow,
  SyncBanner,
  useSnackbar,
} from '../../components';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  formatRupees,
  getInvoiceStatus,
  getInvoiceSummary,
  isPendingSync,
  type InvoiceSummary,
} from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, formatReceiptNumber } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { formatInvoiceFormValues, invoiceFormSchema, pickInvoiceChanges } from './feeFormSchemas';
import { InvoiceFigures } from './InvoiceFigures';
import { openReceipt } from './invoiceNavigation';
import { InvoicePayments } from './InvoicePayments';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { RefundSheet } from './RefundSheet';

interface EditInvoiceScreenProps {
  invoiceId: string;
  correctedMutationId?: string;
}

export function EditInvoiceScreen({ invoiceId, correctedMutationId }: EditInvoiceScreenProps) {
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const summary = useLibraryQuery(getInvoiceSummary, invoiceId);
  if (!summary) return <RecordNotFoundScreen title="Edit invoice" recordName="Invoice" />;
  return <EditInvoiceForm summary={summary} rejectedEntry={rejectedEntry} />;
}

interface EditInvoiceFormProps {
  summary: InvoiceSummary;
  rejectedEntry?: RejectedEntry;
}

function EditInvoiceForm({ summary, rejectedEntry }: EditInvoiceFormProps) {
  const { invoice, student } = summary;
  const today = useToday();
  const showSnackbar = useSnackbar();
  // Cleared by the save that replaces it, after which the screen can stay open.
  const [correctedEntry, setCorrectedEntry] = useState(rejectedEntry);
  const entry = correctedEntry?.entry;
  const rejectedChanges = entry?.type === 'editInvoice' ? entry.input.changes : undefined;
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const [refundedSummary, setRefundedSummary] = useState<InvoiceSummary | null>(null);

  // A refund, a void or another phone can change the fee. Fields that are not edited follow it.
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(invoiceFormSchema),
    values: formatInvoiceFormValues({ ...invoice, ...rejectedChanges }),
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.values(formState.dirtyFields).some(Boolean);
  const hasUnsavedEdit = isDirty || rejectedChanges !== undefined;
  const leaveScreen = useDiscardGuard(isDirty);
  const editedAmounts = invoiceFormSchema.safeParse(useWatch({ control })).data;
  const preview = { ...invoice, ...editedAmounts };
  const overpaidPaise = calculateInvoiceOverpayment(preview);

  const handleSave = handleSubmit(async (amounts) => {
    const changes = pickInvoiceChanges(invoice, amounts);
    if (!entry && Object.keys(changes).length === 0) return leaveScreen();
    const isSaved = await saveForm({
      type: 'editInvoice',
      input: { invoiceId: invoice.id, changes },
    });
    if (!isSaved) return;
    setCorrectedEntry(undefined);

    const saved = { ...invoice, ...amounts };
    if (calculateInvoiceOverpayment(saved) > 0) {
      // The screen stays open, because its banner offers the refund.
      reset(formatInvoiceFormValues(saved), { keepDirtyValues: false });
      return showSnackbar('Invoice saved');
    }
    leaveScreen();
    showSnackbar({
      message: `Invoice saved · ${formatRupees(calculateInvoiceDue(saved))} due`,
      actions: [{ label: 'Receipt', onPress: () => openReceipt(invoice.id) }],
    });
  });

  function openRefundSheet() {
    setRefundedSummary(summary);
  }

  return (
    <FormScreen
      header={<Header title="Edit invoice" hasBackButton />}
      footer={
        <Footer error={saveError}>
          <Button variant="accent" label="Save invoice" onPress={handleSave} />
        </Footer>
      }
    >
      <SyncBanner />
      <CorrectionBanner correctedEntry={correctedEntry} />
      <StudentListRow
        student={student}
        subtitle={`${formatReceiptNumber(invoice)} · ${formatPeriod(invoice, today)}\n${invoice.planName} · ${invoice.seatLabel}`}
      >
        {isPendingSync(invoice) && <PendingSyncBadge />}
      </StudentListRow>
      <Columns>
        <FormAmountField control={control} name="feePaise" label="Fee" />
        <FormAmountField control={control} name="registrationFeePaise" label="Registration" />
      </Columns>
      <Columns>
        {Boolean(invoice.earlierDuePaise) && (
          <FormAmountField control={control} name="earlierDuePaise" label="Earlier dues" />
        )}
        <FormAmountField
          control={control}
          name="discountPaise"
          label="Discount"
          returnKeyType="done"
        />
      </Columns>
      {editedAmounts ? (
        <Panel
          testID="invoice-preview"
          label={hasUnsavedEdit ? 'After saving' : 'Status'}
          trailing={<InvoiceStatusBadge status={getInvoiceStatus(preview)} />}
        >
          <InvoiceFigures amounts={preview} />
        </Panel>
      ) : (
        <Banner message="Enter the fee, and a discount no larger than it, to see the status." />
      )}
      {overpaidPaise > 0 && (
        <Banner
          tone="warning"
          message={`${formatRupees(overpaidPaise)} overpaid${hasUnsavedEdit ? '. The payments stay, and you can refund it after saving.' : ''}`}
          action={
            hasUnsavedEdit
              ? undefined
              : { label: `Refund ${formatRupees(overpaidPaise)}`, onPress: openRefundSheet }
          }
        />
      )}
      <InvoicePayments
        summary={summary}
        hasUnsavedEdit={hasUnsavedEdit}
        onRefund={openRefundSheet}
      />
      <RefundSheet summary={refundedSummary} onClose={() => setRefundedSummary(null)} />
    </FormScreen>
  );
}
