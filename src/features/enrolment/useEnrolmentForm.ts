import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  calculateBillingDraft,
  DEFAULT_BILLING_ENTRIES,
  getEarlierDate,
  getMembershipDraft,
  restoreBillingEntries,
  restoreMembershipChoices,
  type Enrolment,
  type LibraryView,
  type MembershipChoices,
  type MembershipDraftRequest,
  type MembershipFields,
} from '../../domain';
import { useDateRollover } from '../../hooks/useDateRollover';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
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
  /** `false` when the form bills nothing, so that its amounts cannot block the save. */
  hasBilling?: boolean;
  /** The initial values hold input that is stored nowhere else. */
  hasUnsavedValues?: boolean;
  /** The form edits a stored membership. */
  isEdit?: boolean;
}

const MEMBERSHIP_FIELD_NAMES = ['planId', 'shiftIds', 'seatId', 'endDate'] as const;
const BILLING_FIELD_NAMES = ['feeText', 'discountText', 'paidText'] as const;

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

/** The state that admission, renewal, rejoin and the membership editor share. */
export function useEnrolmentForm(options: EnrolmentFormOptions) {
  const { studentId, previous, seatAssignedOn, isReleased, correctedEntry } = options;
  const { isFirstAdmission = false, hasBilling = true, hasUnsavedValues = false } = options;
  const { view, today } = useLibrary();
  const hasFeeAccess = useAccess('fees');
  const recordIds = useRecordIds(correctedEntry);
  const [defaultValues] = useState(options.getInitialValues);

  const student = createStudentSchema(view, today, { studentId, isLeft: isReleased }).optional();
  const resolver = zodResolver(enrolmentValuesSchema.extend({ student }));
  const form = useForm<EnrolmentValues>({ resolver, defaultValues });
  const { control } = form;
  useDateRollover(form, 'membership.startDate', !options.isEdit && !correctedEntry);
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty || hasUnsavedValues);
  const { saveForm, saveError } = useFormSave(correctedEntry);

  const confirmSeat = useSeatConfirmation();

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
  const billing = calculateBillingDraft(hasFeeAccess ? entries : DEFAULT_BILLING_ENTRIES, {
    feePaise: membership.quote?.feePaise ?? 0,
    registrationFeePaise: isFirstAdmission ? (membership.plan?.registrationFeePaise ?? 0) : 0,
  });

  const correctedEnrolment = getCorrectedEnrolment(correctedEntry);
  const correctedPayment = correctedEnrolment?.payment ?? null;
  // Only a phone whose clock was ahead has a date after today.
  const paidOn = getEarlierDate(entries.paidOn ?? today, today);

  function buildPayment(amountPaise: number): Enrolment['payment'] {
    // A member who has lost `fees` gets a refusal, and the entry keeps its money.
    if (!hasFeeAccess) return correctedPayment;
    if (amountPaise === 0) return null;
    return {
      id: recordIds.paymentId,
      amountPaise,
      mode: billing.mode,
      paidOn,
      note: correctedPayment?.note ?? '',
    };
  }

  function buildEnrolment(fields: MembershipFields, paidPaise?: number): Enrolment {
    const { feePaise, registrationFeePaise, discountPaise } = billing;
    const earlierDuePaise = Math.min(correctedEnrolment?.invoice.earlierDuePaise ?? 0, feePaise);
    return {
      membership: { id: recordIds.membershipId, ...fields },
      invoice: {
        id: recordIds.invoiceId,
        feePaise,
        registrationFeePaise,
        discountPaise,
        ...(earlierDuePaise > 0 && { earlierDuePaise }),
      },
      payment: buildPayment(paidPaise ?? billing.paidPaise),
    };
  }

  async function confirmFields(fields: MembershipFields) {
    return isReleased || confirmSeat({ studentId, ...fields });
  }

  /** Calls `onValid`, or scrolls to the first field with an error. */
  function submitForm(
    onValid: (fields: MembershipFields, values: EnrolmentValues) => Promise<void>,
  ) {
    return form.handleSubmit(async (values) => {
      const membershipFieldName = MEMBERSHIP_FIELD_NAMES.find((name) => membership.errors[name]);
      const billingFieldName = BILLING_FIELD_NAMES.find((name) => billing.errors[name]);
      if (membershipFieldName) form.setFocus(`membership.${membershipFieldName}`);
      else if (billingFieldName && hasBilling) form.setFocus(`billing.${billingFieldName}`);
      else if (membership.fields && (await confirmFields(membership.fields)))
        await onValid(membership.fields, values);
    })();
  }

  return {
    form,
    membership,
    billing,
    paidOn,
    correctedPayment,
    saveError,
    buildEnrolment,
    submitForm,
    saveForm,
    leaveScreen,
  };
}

/**
 * Sections take the form as a prop. This object is stable, while the value of
 * `useFormContext` changes with every change of `formState`.
 */
export type EnrolmentForm = UseFormReturn<EnrolmentValues>;

export type EnrolmentFormState = ReturnType<typeof useEnrolmentForm>;
