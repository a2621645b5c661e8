import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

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
  RecordNotFoundScreen,
  SyncBanner,
  useSnackbar,
} from '../../../components';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  formatRupees,
  getExpectedInvoice,
  getInvoiceState,
  getInvoiceSummary,
  isInvoiceCancelled,
  type InvoiceSummary,
} from '../../../domain';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSave } from '../../../hooks/useFormSave';
import { useLibraryQuery } from '../../../hooks/useLibrary';
import { useCorrectedEntry } from '../../../hooks/useSyncStatus';
import { t } from '../../../i18n';
import type { RejectedEntry } from '../../../sync';
import { RefundSheet } from '../corrections/RefundSheet';
import { formatInvoiceFormValues, invoiceFormSchema, pickInvoiceChanges } from '../feeFormSchemas';
import { InvoiceStudentRow } from '../history/InvoiceStudentRow';
import { openReceipt } from '../invoiceNavigation';
import { InvoiceStatusBadge } from '../InvoiceStatusBadge';
import { CancelledInvoiceScreen } from './CancelledInvoiceScreen';
import { InvoiceChargeFields } from './InvoiceChargeFields';
import { InvoiceFigures } from './InvoiceFigures';
import { InvoicePayments } from './InvoicePayments';

interface EditInvoiceScreenProps {
  invoiceId: string;
  correctedMutationId?: string;
}

export function EditInvoiceScreen({ invoiceId, correctedMutationId }: EditInvoiceScreenProps) {
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const summary = useLibraryQuery(getInvoiceSummary, invoiceId);
  if (!summary) return <RecordNotFoundScreen title={t('fees:edit.title')} recordName="Invoice" />;
  if (isInvoiceCancelled(summary.invoice)) return <CancelledInvoiceScreen summary={summary} />;
  return <EditInvoiceForm summary={summary} rejectedEntry={rejectedEntry} />;
}

interface EditInvoiceFormProps {
  summary: InvoiceSummary;
  rejectedEntry?: RejectedEntry;
}

function EditInvoiceForm({ summary, rejectedEntry }: EditInvoiceFormProps) {
  const { invoice } = summary;
  const showSnackbar = useSnackbar();
  // Cleared by the save that replaces it, after which the screen can stay open.
  const [correctedEntry, setCorrectedEntry] = useState(rejectedEntry);
  const entry = correctedEntry?.entry;
  const rejectedChanges = entry?.type === 'editInvoice' ? entry.input.changes : undefined;
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const [refundedSummary, setRefundedSummary] = useState<InvoiceSummary | null>(null);

  const values = formatInvoiceFormValues({ ...invoice, ...rejectedChanges });
  // A refund, a void or another phone can change the fee. Fields that are not edited follow it.
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(invoiceFormSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = useFormState({ control });
  const hasChangedCharges =
    JSON.stringify(useWatch({ control, name: 'charges' })) !== JSON.stringify(values.charges);
  const isDirty = hasChangedCharges || Object.values(dirtyFields).includes(true);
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
      input: { invoiceId: invoice.id, changes, expectedInvoice: getExpectedInvoice(invoice) },
    });
    if (!isSaved) return;
    setCorrectedEntry(undefined);

    const saved = { ...invoice, ...amounts };
    if (calculateInvoiceOverpayment(saved) > 0) {
      // The screen stays open, because its banner offers the refund.
      reset(formatInvoiceFormValues(saved), { keepDirtyValues: false });
      return showSnackbar(t('fees:edit.saved'));
    }
    leaveScreen();
    showSnackbar({
      message: t('fees:edit.savedWithDue', { amount: formatRupees(calculateInvoiceDue(saved)) }),
      actions: [{ label: t('common:receipt'), onPress: () => openReceipt(invoice.id) }],
    });
  });

  function openRefundSheet() {
    setRefundedSummary(summary);
  }

  return (
    <FormScreen
      header={<Header title={t('fees:edit.title')} hasBackButton />}
      footer={
        <Footer error={saveError}>
          <Button variant="accent" label={t('fees:edit.submit')} onPress={handleSave} />
        </Footer>
      }
    >
      <SyncBanner />
      <CorrectionBanner correctedEntry={correctedEntry} />
      <InvoiceStudentRow summary={summary} />
      <Columns>
        <FormAmountField control={control} name="feePaise" label={t('fees:fee')} />
        <FormAmountField
          control={control}
          name="registrationFeePaise"
          label={t('fees:edit.registration')}
        />
      </Columns>
      <Columns>
        {Boolean(invoice.earlierDuePaise) && (
          <FormAmountField control={control} name="earlierDuePaise" label={t('fees:earlierDues')} />
        )}
        <FormAmountField
          control={control}
          name="discountPaise"
          label={t('fees:discount')}
          returnKeyType="done"
        />
      </Columns>
      <InvoiceChargeFields control={control} />
      {editedAmounts ? (
        <Panel
          testID="invoice-preview"
          label={hasUnsavedEdit ? t('fees:edit.afterSaving') : t('fees:status')}
          trailing={<InvoiceStatusBadge status={getInvoiceState(preview, summary.payments)} />}
        >
          <InvoiceFigures amounts={preview} />
        </Panel>
      ) : (
        <Banner message={t('fees:edit.noPreview')} />
      )}
      {overpaidPaise > 0 && (
        <Banner
          tone="warning"
          message={t(hasUnsavedEdit ? 'fees:edit.overpaidAfterSaving' : 'fees:amountOverpaid', {
            amount: formatRupees(overpaidPaise),
          })}
          action={
            hasUnsavedEdit
              ? undefined
              : {
                  label: t('fees:refund.submit', { payment: formatRupees(overpaidPaise) }),
                  onPress: openRefundSheet,
                }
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
