import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Header,
  NotFoundState,
  RecordNotFoundScreen,
  Screen,
  SwitchRow,
  useSnackbar,
} from '../../components';
import {
  DEFAULT_BILLING_ENTRIES,
  formatAmountText,
  getEditedMembership,
  getExpectedInvoice,
  getMembershipFields,
  isUnreleased,
  pickChangedFields,
  type EditedMembership,
  type StudentSummary,
} from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, t } from '../../i18n';
import { EnrolmentFormScreen } from './EnrolmentFormScreen';
import { InvoiceSection } from './InvoiceSection';
import { MembershipSection } from './MembershipSection';
import { StudentPanel } from './StudentPanel';
import { useEnrolmentForm } from './useEnrolmentForm';
import { useOpeningSummary } from './useOpeningSummary';

interface EditMembershipFormProps {
  edited: EditedMembership;
  summary: StudentSummary;
  correct?: string;
}

function EditMembershipForm({ edited, summary, correct }: EditMembershipFormProps) {
  const today = useToday();
  const showSnackbar = useSnackbar();
  const hasFeeAccess = useAccess('fees');
  const [areRenewalsMoved, setAreRenewalsMoved] = useState(true);
  const { membership, invoice, renewalsOnSeat } = edited;
  const { id: membershipId, studentId } = membership;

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
      const { planId, shiftIds, seatId, startDate, endDate } = {
        ...membership,
        ...correctedEdit?.changes,
      };
      const amountPaise = correctedEdit?.invoiceAmountPaise;
      return {
        membership: {
          planId,
          shiftIds,
          seatId,
          startDate,
          periodCount: 1,
          endDate: correctedEdit ? endDate : null,
        },
        billing: {
          ...DEFAULT_BILLING_ENTRIES,
          feeText: amountPaise === undefined ? null : formatAmountText(amountPaise),
        },
      };
    },
  });
  const feeText = useWatch({ control: state.form.control, name: 'billing.feeText' });
  const typedAmountPaise = hasFeeAccess && feeText !== null ? state.billing.feePaise : undefined;
  const canMoveRenewals =
    renewalsOnSeat.length > 0 && state.membership.seatId !== membership.seatId;

  function handleSave() {
    return state.submitForm(async (fields) => {
      const changes = pickChangedFields(membership, fields);
      const isAmountChanged =
        invoice && typedAmountPaise !== undefined && typedAmountPaise !== invoice.amountPaise;
      if (Object.keys(changes).length > 0 || isAmountChanged || correctedEntry) {
        const input = {
          membershipId,
          changes,
          expectedMembership: getMembershipFields(membership),
          movedRenewalIds:
            canMoveRenewals && areRenewalsMoved ? renewalsOnSeat.map(({ id }) => id) : [],
          ...(isAmountChanged && {
            invoiceAmountPaise: typedAmountPaise,
            expectedInvoice: getExpectedInvoice(invoice),
          }),
        };
        if (!(await state.saveForm({ type: 'editMembership', input }))) return;
        showSnackbar(t('enrolment:edit.saved', { name: summary.student.name }));
      }
      state.leaveScreen();
    });
  }

  return (
    <EnrolmentFormScreen
      title={t('enrolment:edit.title')}
      saveLabel={t('enrolment:saveChanges')}
      state={state}
      correctedEntry={correctedEntry}
      issuesInvoice={false}
      onSave={handleSave}
    >
      <StudentPanel summary={summary} />
      <MembershipSection form={state.form} draft={state.membership} />
      {canMoveRenewals && (
        <SwitchRow
          label={t('enrolment:edit.moveRenewals', {
            count: renewalsOnSeat.length,
            seat: state.membership.seatLabel,
          })}
          description={t('enrolment:edit.renewalsOnSeat', {
            seat: edited.seatLabel,
            periods: renewalsOnSeat.map((renewal) => formatPeriod(renewal, today)).join(', '),
          })}
          value={areRenewalsMoved}
          onChange={setAreRenewalsMoved}
        />
      )}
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
  // The save is checked against what the form opened with.
  const [edited] = useState(() => getEditedMembership(view, today, membershipId));
  const summary = useOpeningSummary(edited?.membership.studentId ?? '');
  if (!edited)
    return <RecordNotFoundScreen title={t('enrolment:edit.title')} recordName="Membership" />;
  if (summary && isUnreleased(edited.membership)) {
    return <EditMembershipForm edited={edited} summary={summary} correct={correct} />;
  }
  return (
    <Screen header={<Header title={t('enrolment:edit.title')} hasBackButton />}>
      <NotFoundState
        title={t('enrolment:edit.closedTitle')}
        message={
          edited.membership.cancelledOn
            ? t('enrolment:rejection.membershipCancelled')
            : t('enrolment:rejection.membershipReleased')
        }
      />
    </Screen>
  );
}
