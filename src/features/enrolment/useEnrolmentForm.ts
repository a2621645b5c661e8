import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  useFormState,
  useWatch,
  type FieldPath,
  type UseFormReturn,
} from 'react-hook-form';

import {
  buildPaymentAct,
  calculateBillingDraft,
  DEFAULT_BILLING_ENTRIES,
  getEarlierDate,
  getMembershipDraft,
  getPriceOffer,
  getSaleAccount,
  resolveTender,
  restoreBillingEntries,
  restoreMembershipChoices,
  type AmountFieldName,
  type BillingEntries,
  type Enrolment,
  type LibraryView,
  type MembershipChoices,
  type MembershipDraft,
  type MembershipDraftRequest,
  type MembershipFields,
  type Mutation,
} from '../../domain';
import { calculateUsableAdvance } from '../../domain/heldMoney';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useServices } from '../../hooks/useServices';
import type { RejectedEntry } from '../../sync';
import { createStudentSchema, enrolmentValuesSchema, type EnrolmentValues } from './formSchemas';
import { useSeatConfirmation } from './useSeatConfirmation';

interface EnrolmentFormOptions extends Omit<
  MembershipDraftRequest,
  'choices' | 'isLimitedToInvoice'
> {
  /** Called once, when the form opens. */
  getInitialValues: () => EnrolmentValues;
  correctedEntry: RejectedEntry | undefined;
  /** Only a first admission has a registration fee. */
  isFirstAdmission?: boolean;
  /** A renewal also collects the earlier dues. */
  isRenewal?: boolean;
  /** `false` when the form bills nothing, so that its amounts cannot block the save. */
  hasBilling?: boolean;
  /** The initial values hold input that is stored nowhere else. */
  hasUnsavedValues?: boolean;
  /** The form edits a stored membership. */
  isEdit?: boolean;
}

const MEMBERSHIP_FIELD_NAMES = ['planId', 'shiftIds', 'seatId', 'endDate'] as const;

export function getCorrectedEnrolment(correctedEntry?: RejectedEntry): Enrolment | undefined {
  const input = correctedEntry?.entry.input;
  return input && 'invoice' in input ? input : undefined;
}

/** The values of `correctedEntry`, or else `defaultChoices` at the plan's price. */
export function getEnrolmentValues(
  view: LibraryView,
  studentId: string,
  correctedEntry: RejectedEntry | undefined,
  defaultChoices: MembershipChoices,
): EnrolmentValues {
  const enrolment = getCorrectedEnrolment(correctedEntry);
  if (!enrolment) return { membership: defaultChoices, billing: DEFAULT_BILLING_ENTRIES };
  return {
    membership: restoreMembershipChoices(view, studentId, enrolment.membership),
    billing: restoreBillingEntries(view, studentId, enrolment),
  };
}

/** A correction keeps the ids of its entry, so that no record can be saved twice. */
function useRecordIds(correctedEntry: RejectedEntry | undefined) {
  const { generateId } = useServices();
  const [recordIds] = useState(() => {
    const input = correctedEntry?.entry.input;
    const enrolment = getCorrectedEnrolment(correctedEntry);
    return {
      membershipId: input && 'membership' in input ? input.membership.id : generateId(),
      invoiceId: enrolment?.invoice.id ?? generateId(),
      paymentId: enrolment?.payment?.id ?? generateId(),
    };
  });
  return recordIds;
}

function useBilling(
  entries: BillingEntries,
  { plan, quote }: MembershipDraft,
  { studentId, isFirstAdmission, isRenewal }: EnrolmentFormOptions,
) {
  const hasFeeAccess = useAccess('fees');
  const { today } = useLibrary();
  const { snapshot: account, refreshSnapshot } = useQuerySnapshot(getSaleAccount, studentId);
  const billing = calculateBillingDraft(hasFeeAccess ? entries : DEFAULT_BILLING_ENTRIES, {
    feePaise: quote?.feePaise ?? 0,
    registrationFeePaise: isFirstAdmission ? (plan?.registrationFeePaise ?? 0) : 0,
    lockerCharge: quote?.lockerCharge,
    // A deposit is proposed on joining. A renewal takes one only when it is typed.
    depositPaise: isRenewal ? 0 : Math.max(0, (plan?.depositPaise ?? 0) - account.held.deposit),
    openInvoices: isRenewal ? account.openInvoices : [],
    heldAdvancePaise: calculateUsableAdvance(account.payments, entries.paidOn ?? today),
  });
  const canKeepPrice = hasFeeAccess && quote !== null && !billing.errors.feeText;
  const priceOffer = canKeepPrice
    ? getPriceOffer(quote, billing.feePaise, entries.keepsPrice)
    : null;
  return { billing, priceOffer, lastFee: account.lastFee, refreshAccount: refreshSnapshot };
}

/** The state that the Renew sheet and the forms share. */
export function useEnrolment(options: EnrolmentFormOptions) {
  const { studentId, previous, seatAssignedOn, isReleased, correctedEntry } = options;
  const { hasBilling = true, isEdit = false } = options;
  const { view, today } = useLibrary();
  const hasFeeAccess = useAccess('fees');
  const recordIds = useRecordIds(correctedEntry);
  const confirmSeat = useSeatConfirmation();
  const [defaultValues] = useState(options.getInitialValues);

  const student = createStudentSchema(view, today, { studentId, isLeft: isReleased }).optional();
  const resolver = zodResolver(enrolmentValuesSchema.extend({ student }));
  const form = useForm<EnrolmentValues>({ resolver, defaultValues });
  const { control } = form;
  useDateRollover(form, 'membership.startDate', !isEdit && !correctedEntry);
  const { saveForm: saveMutation, saveError } = useFormSave(correctedEntry);

  const choices = useWatch({ control, name: 'membership' });
  const membership = useLibraryQuery(getMembershipDraft, {
    studentId,
    choices,
    previous,
    seatAssignedOn,
    isReleased,
    isLimitedToInvoice: !hasFeeAccess && hasBilling,
  });

  const entries = useWatch({ control, name: 'billing' });
  const { billing, priceOffer, lastFee, refreshAccount } = useBilling(entries, membership, options);

  const correctedEnrolment = getCorrectedEnrolment(correctedEntry);
  const correctedPayment = correctedEnrolment?.payment ?? null;
  // Only a phone whose clock was ahead has a date after today.
  const paidOn = getEarlierDate(entries.paidOn ?? today, today);

  function buildPayment(amountPaise: number): Enrolment['payment'] {
    // A member who has lost `fees` gets a refusal, and the entry keeps its money.
    if (!hasFeeAccess) return correctedPayment;
    const tender = resolveTender(billing.tender, amountPaise);
    const note = correctedPayment?.note ?? '';
    const id = recordIds.paymentId;
    return tender && buildPaymentAct(billing.bill, { id, amountPaise, paidOn, note, ...tender });
  }

  function buildEnrolment(fields: MembershipFields, paidPaise?: number): Enrolment {
    const { feePaise, registrationFeePaise, discountPaise, charges } = billing;
    const earlierDuePaise = Math.min(correctedEnrolment?.invoice.earlierDuePaise ?? 0, feePaise);
    return {
      membership: { id: recordIds.membershipId, ...fields },
      ...(priceOffer?.change && { agreedPrice: priceOffer.change }),
      invoice: {
        id: recordIds.invoiceId,
        feePaise,
        registrationFeePaise,
        discountPaise,
        ...(charges.length > 0 && { charges }),
        ...(earlierDuePaise > 0 && { earlierDuePaise }),
      },
      payment: buildPayment(paidPaise ?? billing.paidPaise),
    };
  }

  function findInvalidField(paidPaise: number): FieldPath<EnrolmentValues> | null {
    const choiceName = MEMBERSHIP_FIELD_NAMES.find((name) => membership.errors[name]);
    if (choiceName) return `membership.${choiceName}`;
    if (!hasBilling) return null;
    const [amountName] = Object.keys(billing.errors) as AmountFieldName[];
    if (amountName) return `billing.${amountName}`;
    return resolveTender(billing.tender, paidPaise) ? null : 'billing.tender';
  }

  /** Calls `onValid`, or scrolls to the first field with an error. */
  function submitForm(
    onValid: (fields: MembershipFields, values: EnrolmentValues) => Promise<void>,
    paidPaise?: number,
  ) {
    return form.handleSubmit(async (values) => {
      const { fields } = membership;
      const invalidField = findInvalidField(paidPaise ?? billing.paidPaise);
      if (invalidField) form.setFocus(invalidField);
      else if (fields && (isReleased || (await confirmSeat({ studentId, ...fields }))))
        await onValid(fields, values);
    })();
  }

  /** A refusal can mean that the dues or the advance have changed, so they are read again. */
  async function saveForm(mutation: Mutation): Promise<boolean> {
    const isSaved = await saveMutation(mutation);
    if (!isSaved) refreshAccount();
    return isSaved;
  }

  return {
    form,
    membership,
    billing,
    priceOffer,
    lastFee,
    paidOn,
    correctedPayment,
    saveError,
    buildEnrolment,
    submitForm,
    saveForm,
  };
}

/** `useEnrolment` for a route, which asks before typed input is discarded. */
export function useEnrolmentForm(options: EnrolmentFormOptions) {
  const state = useEnrolment(options);
  const { isDirty } = useFormState({ control: state.form.control });
  const leaveScreen = useDiscardGuard(isDirty || options.hasUnsavedValues === true);
  return { ...state, leaveScreen };
}

/**
 * Sections take the form as a prop. This object is stable, while the value of
 * `useFormContext` changes with every change of `formState`.
 */
export type EnrolmentForm = UseFormReturn<EnrolmentValues>;

export type EnrolmentFormState = ReturnType<typeof useEnrolment>;
