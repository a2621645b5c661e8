import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Banner, Button, SheetContent, StudentAvatar, SwitchRow } from '../../../components';
import {
  buildCollection,
  buildPaymentAct,
  calculateBill,
  calculateExcess,
  DEFAULT_TENDER_CHOICE,
  formatOptionalAmountText,
  formatRupees,
  getCollectBill,
  parseAmountPaise,
  resolveTender,
  restoreTenderChoice,
  type CollectTarget,
  type PaymentAct,
} from '../../../domain';
import { closeStudentSheets } from '../../../hooks/studentSheets';
import { useDateRollover } from '../../../hooks/useDateRollover';
import { useRecordId } from '../../../hooks/useRecordId';
import { useSaveMutation } from '../../../hooks/useSave';
import { useToday } from '../../../hooks/useToday';
import { formatPaymentPhrase, getStudentName, listHeldPhrases, t } from '../../../i18n';
import { TenderFields } from '../../../shared/payments/TenderFields';
import { AllocationPreview } from '../AllocationPreview';
import { describeDue } from '../describeDue';
import {
  createCollectFormSchema,
  formatPaymentFormValues,
  type PaymentFormOutput,
} from '../feeFormSchemas';
import { PaymentFormFields } from '../PaymentFormFields';
import { UnrecordedAmountBanner } from './UnrecordedAmountBanner';
import { useCollectedSnackbar } from './useCollectedSnackbar';

/** The payment of a "Not saved" entry, which the new payment replaces. */
export interface PaymentCorrection {
  mutationId: string;
  payment: PaymentAct;
  isExcessKept: boolean;
  message: string;
}

interface CollectFormProps {
  target: CollectTarget;
  correction: PaymentCorrection | null;
  /** Called when the save is rejected, which means that `target` is out of date. */
  onRejected: () => void;
  onWaive: () => void;
}

function getInitialAmount(correction: PaymentCorrection | null, toCollectPaise: number): number {
  if (!correction) return toCollectPaise;
  const { amountPaise } = correction.payment;
  return correction.isExcessKept ? amountPaise : Math.min(amountPaise, toCollectPaise);
}

function getSubmitLabel(act: PaymentAct | null): string {
  if (!act) return t('fees:collect.submitEmpty');
  if (act.amountPaise > 0) return t('fees:collect.submit', { payment: formatPaymentPhrase(act) });
  return t('fees:collect.submitAdvance', { amount: formatRupees(act.advanceUsedPaise ?? 0) });
}

export function CollectForm({ target, correction, onRejected, onWaive }: CollectFormProps) {
  const { student, invoices, duePaise, heldBalances } = target;
  const receivedPayment = correction?.payment;
  const today = useToday();
  const saveMutation = useSaveMutation();
  const showCollected = useCollectedSnackbar();
  const [saveError, setSaveError] = useState<string | null>(null);
  // Every submission of this form uses this id, so a second one is rejected as a duplicate.
  const id = useRecordId(receivedPayment?.id);
  const [tenderChoice, setTenderChoice] = useState(
    receivedPayment ? restoreTenderChoice(receivedPayment) : DEFAULT_TENDER_CHOICE,
  );
  const [isAdvanceUsed, setIsAdvanceUsed] = useState(true);
  const [isExcessKept, setIsExcessKept] = useState(correction?.isExcessKept ?? false);
  const bill = getCollectBill(target, { isAdvanceUsed, receivedPayment });
  const { toCollectPaise, advanceUsedPaise } = calculateBill(bill);

  const form = useForm({
    resolver: zodResolver(
      createCollectFormSchema({ toCollectPaise, advanceUsedPaise, isExcessKept }),
    ),
    mode: 'onChange',
    defaultValues: formatPaymentFormValues(
      {
        paidOn: today,
        note: '',
        ...receivedPayment,
        amountPaise: getInitialAmount(correction, toCollectPaise),
      },
      today,
    ),
  });
  const { control, handleSubmit, setValue, clearErrors } = form;
  useDateRollover(form, 'paidOn', !correction);
  const { dirtyFields, isSubmitted } = useFormState({ control });
  const amountPaise = parseAmountPaise(useWatch({ control, name: 'amountPaise' })) ?? 0;
  const excessPaise = calculateExcess(bill, amountPaise);
  const tender = resolveTender(tenderChoice, amountPaise);
  const isSavable = tender !== null && (excessPaise === 0 || isExcessKept);
  const previewFields = { id, amountPaise, paidOn: today, note: '' };
  const preview = buildPaymentAct(bill, { ...previewFields, mode: 'cash', ...tender });
  const remainingPaise = toCollectPaise - amountPaise;

  function changeAdvanceUse(isUsed: boolean) {
    setIsAdvanceUsed(isUsed);
    const newBill = calculateBill(getCollectBill(target, { isAdvanceUsed: isUsed }));
    setValue('amountPaise', formatOptionalAmountText(newBill.toCollectPaise));
    clearErrors('amountPaise');
  }

  function changeExcessUse(isKept: boolean) {
    setIsExcessKept(isKept);
    clearErrors('amountPaise');
  }

  async function savePayment(fields: PaymentFormOutput) {
    const act = tender && buildPaymentAct(bill, { ...fields, ...tender, id });
    if (!act) return;
    const input = buildCollection(student.id, act);
    const result = await saveMutation(
      { type: 'collectPayment', input },
      { replacedMutationId: correction?.mutationId },
    );
    if (!result.isAccepted) {
      setSaveError(result.message);
      if (result.rejection) onRejected();
      return;
    }
    closeStudentSheets();
    showCollected(student, act);
  }

  return (
    <SheetContent
      title={t('fees:collect.title', { name: getStudentName(student) })}
      subtitle={describeDue(target)}
      leading={<StudentAvatar student={student} />}
      isDirty={Boolean(dirtyFields.amountPaise || dirtyFields.note)}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={getSubmitLabel(isSavable ? preview : null)}
          onPress={handleSubmit(savePayment)}
        />
      }
    >
      {correction && <Banner tone="warning" message={correction.message} />}
      {!correction && heldBalances.advance > 0 && (
        <SwitchRow
          label={t('fees:collect.useAdvance', {
            amount: formatRupees(Math.min(heldBalances.advance, duePaise)),
          })}
          value={isAdvanceUsed}
          onChange={changeAdvanceUse}
        />
      )}
      <PaymentFormFields
        control={control}
        dateLabel={t('fees:collect.date')}
        amountHint={
          preview && remainingPaise > 0 && !preview.depositPaise
            ? t('fees:willStillBeDue', { amount: formatRupees(remainingPaise) })
            : listHeldPhrases({ depositPaise: preview?.depositPaise })[0]
        }
      >
        {excessPaise > 0 && (
          <SwitchRow
            label={t('fees:collect.keepExcess', { amount: formatRupees(excessPaise) })}
            description={t('fees:collect.keepExcessHint')}
            value={isExcessKept}
            onChange={changeExcessUse}
          />
        )}
        {receivedPayment && amountPaise > 0 && (
          <UnrecordedAmountBanner
            receivedPaise={receivedPayment.amountPaise}
            recordedPaise={amountPaise}
          />
        )}
        <TenderFields
          amountPaise={amountPaise}
          value={tenderChoice}
          onChange={setTenderChoice}
          studentName={correction || (excessPaise > 0 && !isExcessKept) ? undefined : student.name}
          isSubmitted={isSubmitted}
        />
        {invoices.length > 1 && (
          <AllocationPreview
            label={t('fees:collect.oldestFirst')}
            invoices={invoices}
            allocations={preview?.dues ?? []}
          />
        )}
      </PaymentFormFields>
      {!correction && (
        <Button compact variant="text" label={t('fees:collect.waiveInstead')} onPress={onWaive} />
      )}
    </SheetContent>
  );
}
