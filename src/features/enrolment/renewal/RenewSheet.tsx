import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  BottomSheet,
  Button,
  SheetContent,
  StudentAvatar,
  Text,
} from '../../../components';
import {
  DEFAULT_BILLING_ENTRIES,
  formatRupees,
  getRepeatChoices,
  joinDetails,
  type BillingDraft,
  type LibraryView,
  type MembershipDraft,
  type StudentSummary,
} from '../../../domain';
import {
  closeStudentSheets,
  useStudentSheets,
  type RenewRequest,
} from '../../../hooks/studentSheets';
import { useAccess, useLibrary } from '../../../hooks/useLibrary';
import {
  formatShortShiftHours,
  getSeatLabel,
  getShiftNames,
  getStudentName,
  t,
} from '../../../i18n';
import { spacing } from '../../../theme';
import { describeTender } from '../billText';
import { useChoiceErrorText } from '../draftErrors';
import { BillingAmountField } from '../fields/BillingAmountField';
import { LengthChips } from '../fields/LengthChoice';
import { AdvanceSwitch, TenderField } from '../fields/PaidFields';
import { buildFormHref } from '../formRoutes';
import { ArchivedPlanBanner } from '../StudentPanel';
import { useEnrolment } from '../useEnrolmentForm';
import { useOpeningSummary } from '../useOpeningSummary';
import { RenewalBill } from './RenewalBill';
import { RenewalStart } from './RenewalStart';
import { useRenewalSave } from './useRenewalSave';

/** Mounted once the library has loaded, and opened with `openRenewSheet`. */
export function RenewSheet() {
  const request = useStudentSheets((state) => state.renewRequest);
  const isPermitted = useAccess('students');
  return (
    <BottomSheet isOpen={request !== null && isPermitted} onClose={closeStudentSheets}>
      {request && <RenewContent key={request.studentId} request={request} />}
    </BottomSheet>
  );
}

function openForm(href: string) {
  closeStudentSheets();
  router.push(href);
}

function RenewContent({ request }: { request: RenewRequest }) {
  const summary = useOpeningSummary(request.studentId);
  if (summary && summary.status !== 'left')
    return <RenewForm summary={summary} request={request} />;

  const rejoinHref = buildFormHref(`/student/${request.studentId}/rejoin`, request);
  const canRejoin = summary?.student.isErased === false;
  return (
    <SheetContent
      title={canRejoin ? t('enrolment:renew.leftTitle') : t('components:notFound.Student')}
      footer={
        canRejoin ? (
          <Button
            variant="accent"
            label={t('enrolment:rejoin.title')}
            onPress={() => openForm(rejoinHref)}
          />
        ) : (
          <Button variant="outline" label={t('common:close')} onPress={closeStudentSheets} />
        )
      }
    >
      <Text tone="secondary">
        {canRejoin
          ? t('enrolment:renew.leftMessage', { name: summary.student.name })
          : t('students:rejection.notFound')}
      </Text>
    </SheetContent>
  );
}

/** A23 · Evening, 5 pm–10 pm */
function describeBooking(view: LibraryView, draft: MembershipDraft): string {
  const { seatId, isUnreserved, shiftIds, shifts } = draft;
  const onlyShift = shiftIds.length === 1 ? shifts.find(({ id }) => id === shiftIds[0]) : undefined;
  return joinDetails([
    (seatId !== null || isUnreserved) && getSeatLabel(view, seatId),
    onlyShift
      ? `${onlyShift.name}, ${formatShortShiftHours(onlyShift)}`
      : getShiftNames(view, shiftIds),
  ]);
}

function getSaveLabel(billing: BillingDraft, paidPaise: number): string {
  if (!billing.isValid || billing.toCollectPaise + paidPaise === 0)
    return t('enrolment:renew.save');
  if (paidPaise === 0) return t('enrolment:footer.saveUnpaid');
  return t('enrolment:footer.record', { payment: describeTender(billing, paidPaise) });
}

function RenewForm({ summary, request }: { summary: StudentSummary; request: RenewRequest }) {
  const { student, latestMembership, lateDays } = summary;
  const { view, today } = useLibrary();
  const hasFeeAccess = useAccess('fees');
  const [isPayingLess, setIsPayingLess] = useState(false);
  const state = useEnrolment({
    studentId: student.id,
    correctedEntry: undefined,
    isRenewal: true,
    getInitialValues: () => ({
      membership: getRepeatChoices(view, today, latestMembership, request),
      billing: DEFAULT_BILLING_ENTRIES,
    }),
  });
  const { form, membership, billing } = state;
  const { plan, quote, startDate } = membership;
  const saveRenewal = useRenewalSave(state, student, closeStudentSheets);
  const obstacleText = useChoiceErrorText(Object.values(membership.errors)[0]);
  const canCollect = hasFeeAccess && !obstacleText && billing.toCollectPaise > 0;
  const fullPaise = hasFeeAccess ? billing.toCollectPaise : 0;
  const paidPaise = isPayingLess ? billing.paidPaise : fullPaise;

  function openFullForm() {
    const periodCount = String(quote?.periodCount ?? 1);
    openForm(buildFormHref(`/student/${student.id}/renew`, { ...request, periodCount, startDate }));
  }

  const footer = obstacleText ? (
    <Button variant="accent" label={t('enrolment:renew.resolve')} onPress={openFullForm} />
  ) : (
    <View style={styles.footer}>
      {canCollect && !isPayingLess && (
        <Button
          variant="outline"
          label={t('enrolment:renew.payLess')}
          onPress={() => setIsPayingLess(true)}
        />
      )}
      <Button
        variant="accent"
        label={hasFeeAccess ? getSaveLabel(billing, paidPaise) : t('enrolment:renew.save')}
        onPress={() => saveRenewal(paidPaise)}
        style={styles.fill}
      />
    </View>
  );

  return (
    <SheetContent
      title={getStudentName(student)}
      subtitle={describeBooking(view, membership)}
      leading={<StudentAvatar student={student} />}
      trailing={
        <Button
          variant="text"
          compact
          icon={Pencil}
          label={t('enrolment:renew.change')}
          onPress={openFullForm}
        />
      }
      isDirty={billing.isPaidAmountTyped}
      error={state.saveError}
      footer={footer}
    >
      {obstacleText && <Banner tone="warning" message={obstacleText} />}
      <ArchivedPlanBanner summary={summary} />
      {plan && (
        <>
          <LengthChips
            plan={plan}
            draft={membership}
            onChange={(periodCount) => form.setValue('membership.periodCount', periodCount)}
          />
          <RenewalStart state={state} latestMembership={lateDays > 0 ? null : latestMembership} />
          <RenewalBill state={state} plan={plan} latestMembership={latestMembership} />
        </>
      )}
      {isPayingLess && (
        <>
          <BillingAmountField
            form={form}
            name="paidText"
            label={t('enrolment:payment.paidNow')}
            billing={billing}
            hint={t('enrolment:footer.willBeDue', { amount: formatRupees(billing.duePaise) })}
            returnKeyType="done"
            autoFocus
          />
          <AdvanceSwitch state={state} />
        </>
      )}
      {(canCollect || isPayingLess) && (
        <TenderField state={state} amountPaise={paidPaise} studentName={student.name} />
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
