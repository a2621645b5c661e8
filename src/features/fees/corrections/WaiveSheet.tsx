import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import {
  BottomSheet,
  Button,
  FormAmountField,
  SheetContent,
  StudentAvatar,
  Text,
  useSnackbar,
} from '../../../components';
import {
  allocatePayment,
  createWaiver,
  formatAmountText,
  formatRupees,
  getCollectTarget,
  LIMITS,
  parseAmountPaise,
  type CollectTarget,
} from '../../../domain';
import {
  closeStudentSheets,
  useStudentSheets,
  type WaiveRequest,
} from '../../../hooks/studentSheets';
import { useFormSave } from '../../../hooks/useFormSave';
import { useAccess } from '../../../hooks/useLibrary';
import { useQuerySnapshot } from '../../../hooks/useQuerySnapshot';
import { getStudentName, t } from '../../../i18n';
import { AllocationPreview } from '../AllocationPreview';
import { describeDue } from '../describeDue';
import { createPaymentFormSchema } from '../feeFormSchemas';

/** Mounted once the library has loaded, and opened with `openWaiveSheet`. */
export function WaiveSheet() {
  const request = useStudentSheets((state) => state.waiveRequest);
  const isPermitted = useAccess('fees');
  return (
    <BottomSheet isOpen={request !== null && isPermitted} onClose={closeStudentSheets}>
      {request && <WaiveContent key={request.invoiceId ?? request.studentId} request={request} />}
    </BottomSheet>
  );
}

function WaiveContent({ request }: { request: WaiveRequest }) {
  const { snapshot: target, refreshSnapshot } = useQuerySnapshot(
    (view) => getCollectTarget(view, request),
    request,
  );
  if (target && target.duePaise > 0)
    return <WaiveForm target={target} onRejected={refreshSnapshot} />;
  return (
    <SheetContent
      title={t('fees:waive.nothingTitle')}
      footer={<Button variant="outline" label={t('common:close')} onPress={closeStudentSheets} />}
    >
      <Text tone="secondary">{t('fees:waive.nothingMessage')}</Text>
    </SheetContent>
  );
}

function WaiveForm({ target, onRejected }: { target: CollectTarget; onRejected: () => void }) {
  const { student, invoices, duePaise } = target;
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaymentFormSchema(duePaise, 'due').pick({ amountPaise: true })),
    mode: 'onChange',
    defaultValues: { amountPaise: formatAmountText(Math.min(duePaise, LIMITS.amountPaise)) },
  });
  const { isDirty } = useFormState({ control });
  const amountPaise = parseAmountPaise(useWatch({ control, name: 'amountPaise' })) ?? 0;
  const allocations = allocatePayment(invoices, amountPaise) ?? [];
  const isAmountValid = allocations.length > 0;
  const name = getStudentName(student);

  const handleWaive = handleSubmit(async (waiver) => {
    if (!(await saveForm(createWaiver(student.id, invoices, waiver.amountPaise))))
      return onRejected();
    closeStudentSheets();
    showSnackbar(t('fees:waive.saved', { amount: formatRupees(waiver.amountPaise), name }));
  });

  return (
    <SheetContent
      title={t('fees:waive.title', { name })}
      subtitle={describeDue(target)}
      leading={<StudentAvatar student={student} />}
      isDirty={isDirty}
      error={saveError}
      footer={
        <Button
          variant="danger"
          label={
            isAmountValid
              ? t('fees:waive.submit', { amount: formatRupees(amountPaise) })
              : t('fees:waive')
          }
          onPress={handleWaive}
        />
      }
    >
      <FormAmountField
        control={control}
        name="amountPaise"
        label={t('fees:amount')}
        size="large"
        hint={
          isAmountValid && amountPaise < duePaise
            ? t('fees:willStillBeDue', { amount: formatRupees(duePaise - amountPaise) })
            : undefined
        }
        returnKeyType="done"
      />
      {invoices.length > 1 && (
        <AllocationPreview
          label={t('fees:waive.oldestFirst')}
          settledLabel={t('fees:nothingDue')}
          invoices={invoices}
          allocations={allocations}
        />
      )}
      <Text tone="secondary">{t('fees:waive.explanation')}</Text>
    </SheetContent>
  );
}
