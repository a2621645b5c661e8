import { useState } from 'react';

import {
  Banner,
  DetailRow,
  Header,
  NotFoundState,
  Panel,
  RecordNotFoundScreen,
  Screen,
  SectionLabel,
  useSnackbar,
} from '../../components';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  DEFAULT_BILLING_ENTRIES,
  formatAmountText,
  formatRupees,
  isUnreleased,
  pickChangedFields,
  splitInvoiceAmount,
  type Invoice,
  type Membership,
  type StudentSummary,
} from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { describeRejection } from '../../i18n';
import { BillingAmountField } from './BillingAmountField';
import { EnrolmentFormScreen } from './EnrolmentFormScreen';
import { MembershipSection } from './MembershipSection';
import { StudentPanel } from './StudentPanel';
import { useEnrolmentForm, type EnrolmentFormState } from './useEnrolmentForm';
import { useOpeningSummary } from './useOpeningSummary';

const TITLE = 'Edit membership';

interface InvoiceSectionProps {
  state: EnrolmentFormState;
  membership: Membership;
  invoice: Invoice;
  amountPaise: number;
}

function describeNewPrice(pricePaise: number, extraPaise: number): string {
  const priceText = `The plan’s price is ${formatRupees(pricePaise)}`;
  if (extraPaise === 0) return `${priceText}.`;
  return `${priceText}, or ${formatRupees(pricePaise + extraPaise)} with this invoice’s ${formatRupees(extraPaise)} of other charges.`;
}

function InvoiceSection({ state, membership, invoice, amountPaise }: InvoiceSectionProps) {
  const { plan, shiftId, pricePaise } = state.membership;
  const isNewOffer = plan?.id !== membership.planId || shiftId !== membership.shiftId;
  // A registration fee or imported dues are part of `invoice.amountPaise`, and are still owed.
  const extraPaise = invoice.amountPaise - splitInvoiceAmount(invoice).feePaise;
  const edited = { ...invoice, amountPaise };
  const overpaidPaise = calculateInvoiceOverpayment(edited);

  return (
    <>
      <SectionLabel>Invoice</SectionLabel>
      <BillingAmountField
        form={state.form}
        name="feeText"
        label="Amount"
        billing={state.billing}
        defaultText={formatAmountText(invoice.amountPaise)}
        hint={`${extraPaise > 0 ? `Includes ${formatRupees(extraPaise)} of other charges. ` : ''}The amount changes only if you change it.`}
        returnKeyType="done"
      />
      {isNewOffer && pricePaise !== null && pricePaise + extraPaise !== amountPaise && (
        <Banner
          message={describeNewPrice(pricePaise, extraPaise)}
          action={{
            label: 'Use this price',
            onPress: () =>
              state.form.setValue('billing.feeText', formatAmountText(pricePaise + extraPaise), {
                shouldDirty: true,
              }),
          }}
        />
      )}
      {state.billing.isValid && (
        <Panel>
          {invoice.discountPaise > 0 && (
            <DetailRow label="Discount" value={formatRupees(invoice.discountPaise)} />
          )}
          <DetailRow label="Paid" value={formatRupees(invoice.paidPaise)} />
          <DetailRow
            isTotal
            label={overpaidPaise > 0 ? 'Overpaid' : 'Due'}
            value={formatRupees(overpaidPaise || calculateInvoiceDue(edited))}
          />
        </Panel>
      )}
    </>
  );
}

interface EditMembershipFormProps {
  membership: Membership;
  summary: StudentSummary;
  correct?: string;
}

function EditMembershipForm({ membership, summary, correct }: EditMembershipFormProps) {
  const { view } = useLibrary();
  const showSnackbar = useSnackbar();
  const hasFeeAccess = useAccess('fees');
  const { id: membershipId, studentId } = membership;
  const invoice = view
    .listStudentRecords('invoices', studentId)
    .find((other) => other.membershipId === membershipId);

  const rejectedEntry = useCorrectedEntry(correct);
  const correctedEdit =
    rejectedEntry?.entry.type === 'editMembership' ? rejectedEntry.entry.input : undefined;
  const correctedEntry = correctedEdit && rejectedEntry;

  const state = useEnrolmentForm({
    studentId,
    correctedEntry,
    isEdit: true,
    previous: membership,
    seatAssignedOn: membership.seatAssignedOn,
    getInitialValues() {
      const { planId, shiftId, seatId, startDate, endDate } = {
        ...membership,
        ...correctedEdit?.changes,
      };
      const amountPaise = correctedEdit?.invoiceAmountPaise;
      return {
        membership: { planId, shiftId, seatId, startDate, endDate: correctedEdit ? endDate : null },
        billing: {
          ...DEFAULT_BILLING_ENTRIES,
          feeText: amountPaise === undefined ? null : formatAmountText(amountPaise),
        },
      };
    },
  });
  const typedAmountPaise =
    hasFeeAccess && state.form.getValues('billing.feeText') !== null
      ? state.billing.feePaise
      : undefined;

  function handleSave() {
    return state.submitForm(async (fields) => {
      const changes = pickChangedFields(membership, fields);
      const isAmountChanged =
        invoice && typedAmountPaise !== undefined && typedAmountPaise !== invoice.amountPaise;
      if (Object.keys(changes).length > 0 || isAmountChanged || correctedEntry) {
        const input = {
          membershipId,
          changes,
          ...(isAmountChanged && { invoiceAmountPaise: typedAmountPaise }),
        };
        if (!(await state.saveForm({ type: 'editMembership', input }))) return;
        showSnackbar(`Membership of ${summary.student.name} saved`);
      }
      state.leaveScreen();
    });
  }

  return (
    <EnrolmentFormScreen
      title={TITLE}
      saveLabel="Save changes"
      state={state}
      correctedEntry={correctedEntry}
      issuesInvoice={false}
      onSave={handleSave}
    >
      <StudentPanel summary={summary} />
      <MembershipSection form={state.form} draft={state.membership} />
      {hasFeeAccess && invoice && (
        <InvoiceSection
          state={state}
          membership={membership}
          invoice={invoice}
          amountPaise={typedAmountPaise ?? invoice.amountPaise}
        />
      )}
    </EnrolmentFormScreen>
  );
}

export function EditMembershipScreen({
  membershipId,
  correct,
}: {
  membershipId: string;
  correct?: string;
}) {
  const { view, today } = useLibrary();
  const [membership] = useState(() => view.getRecord('memberships', membershipId));
  const summary = useOpeningSummary(membership?.studentId ?? '');
  if (!membership) return <RecordNotFoundScreen title={TITLE} recordName="Membership" />;
  if (summary && isUnreleased(membership)) {
    return <EditMembershipForm membership={membership} summary={summary} correct={correct} />;
  }
  return (
    <Screen header={<Header title={TITLE} hasBackButton />}>
      <NotFoundState
        title="This membership is closed"
        message={describeRejection({ code: 'membershipReleased' }, view, today)}
      />
    </Screen>
  );
}
