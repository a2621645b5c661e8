import { router } from 'expo-router';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import {
  Badge,
  Banner,
  Button,
  Columns,
  ListRow,
  OptionSheet,
  Panel,
  StudentAvatar,
  Text,
} from '../../components';
import { formatMobile, formatRupees, joinDetails } from '../../domain';
import {
  buildPayoutRecording,
  calculateRecordablePaise,
  calculateUnrecordedPaise,
  REJECTED_PAYMENT_OUTCOMES,
  type RejectedPayment,
  type RejectedPaymentRow,
  type Resolution,
} from '../../domain/rejectedPayments';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import {
  formatDate,
  formatPaymentPhrase,
  getStaffName,
  getStudentName,
  listHeldPhrases,
  t,
} from '../../i18n';
import { buildFormHref } from '../enrolment/formRoutes';
import { describeOthersRejection } from './describeOthersRejection';
import { PayerSheet } from './PayerSheet';
import { useRejectedPaymentActions } from './useRejectedPaymentActions';

export function getMoneyTitle({
  rejectedPayment: { expense, payer },
  target,
}: RejectedPaymentRow): string {
  if (expense) return t(`common:expenseCategory.${expense.category}`);
  if (target) return getStudentName(target.student);
  return payer?.name ?? t('rejectedPayments:unknownPayer');
}

function MoneySummary({ row }: { row: RejectedPaymentRow }) {
  const { rejectedPayment, target } = row;
  const { library, today } = useLibrary();
  const { kind, expense, payer, recordedBy, paidOn, resolution } = rejectedPayment;
  const student = target?.student;
  const unrecordedPaise = calculateUnrecordedPaise(rejectedPayment);
  const handledText = t(`rejectedPayments:handled.${kind}`, {
    staffName: getStaffName(library, recordedBy),
    payment: formatPaymentPhrase(rejectedPayment),
    date: formatDate(paidOn, today),
  });
  return (
    <ListRow
      title={getMoneyTitle(row)}
      titleVariant="rowTitle"
      subtitle={joinDetails([
        !student && payer && formatMobile(payer.mobile),
        handledText,
        expense?.note,
        ...listHeldPhrases(rejectedPayment),
      ])}
      icon={expense ? Wallet : IndianRupee}
      leading={student && <StudentAvatar student={student} />}
      onPress={student && (() => router.push(`/student/${student.id}`))}
    >
      {rejectedPayment.recordedPaise > 0 && unrecordedPaise > 0 && (
        <Text variant="secondary">
          {t('rejectedPayments:partRecorded', {
            amount: formatRupees(rejectedPayment.recordedPaise),
          })}
        </Text>
      )}
      {resolution && <ResolutionLine resolution={resolution} />}
    </ListRow>
  );
}

function ResolutionLine({
  resolution: { outcome, resolvedBy, resolvedOn },
}: {
  resolution: Resolution;
}) {
  const { library, today } = useLibrary();
  return (
    <>
      <Badge
        tone={outcome === 'recorded' ? 'success' : 'neutral'}
        label={t(`rejectedPayments:outcome.${outcome}`)}
      />
      <Text variant="caption" tone="secondary">
        {joinDetails([getStaffName(library, resolvedBy), formatDate(resolvedOn, today)])}
      </Text>
    </>
  );
}

function RecordingActions({ row: { rejectedPayment, target } }: { row: RejectedPaymentRow }) {
  const { recordPayment } = useRejectedPaymentActions();
  const [isPayerSheetOpen, setIsPayerSheetOpen] = useState(false);

  if (target) {
    const { student } = target;
    const recordablePaise = calculateRecordablePaise(rejectedPayment, target);
    const excessPaise = calculateUnrecordedPaise(rejectedPayment) - recordablePaise;
    return (
      <>
        {recordablePaise > 0 ? (
          <Button
            variant="primary"
            label={t('rejectedPayments:record', { amount: formatRupees(recordablePaise) })}
            onPress={() => recordPayment(rejectedPayment, student.id)}
          />
        ) : (
          <Text variant="secondary">
            {t('rejectedPayments:hint.nothingDue', { name: getStudentName(student) })}
          </Text>
        )}
        {excessPaise > 0 && (
          <Button
            variant="outline"
            label={t('fees:refund.submitAdvance', { amount: formatRupees(excessPaise) })}
            onPress={() => recordPayment(rejectedPayment, student.id, { isExcessKept: true })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Text variant="secondary">{t('rejectedPayments:hint.noStudent')}</Text>
      <Columns>
        <Button
          variant="primary"
          label={t('rejectedPayments:addStudent')}
          onPress={() => router.push(buildFormHref('/student/new', rejectedPayment.payer ?? {}))}
        />
        <Button
          variant="outline"
          label={t('rejectedPayments:chooseStudent')}
          onPress={() => setIsPayerSheetOpen(true)}
        />
      </Columns>
      <PayerSheet
        isOpen={isPayerSheetOpen}
        onClose={() => setIsPayerSheetOpen(false)}
        onSelect={(studentId) => recordPayment(rejectedPayment, studentId)}
      />
    </>
  );
}

function PayoutAction({ rejectedPayment }: { rejectedPayment: RejectedPayment }) {
  const { recordPayout } = useRejectedPaymentActions();
  const recording = useLibraryQuery(buildPayoutRecording, rejectedPayment);

  if (!recording) {
    return <Text variant="secondary">{t('rejectedPayments:hint.nothingToRefund')}</Text>;
  }
  const amount = formatRupees(recording.input.unrecordedPaise);
  return (
    <Button
      variant="primary"
      label={t('rejectedPayments:record', { amount })}
      onPress={() => recordPayout(rejectedPayment, recording)}
    />
  );
}

/** One rejected payment, refund or expense, with the owner's ways to resolve it. */
export function RejectedPaymentCard({ row }: { row: RejectedPaymentRow }) {
  const { view, today } = useLibrary();
  const { saveOutcome } = useRejectedPaymentActions();
  const [isOutcomeSheetOpen, setIsOutcomeSheetOpen] = useState(false);
  const { rejectedPayment } = row;
  const outcome = rejectedPayment.resolution?.outcome;

  if (outcome) {
    return (
      <Panel label={t('rejectedPayments:title')}>
        <MoneySummary row={row} />
        {outcome !== 'recorded' && (
          <Button
            compact
            variant="text"
            label={t('rejectedPayments:reopen')}
            onPress={() => saveOutcome('reopenRejectedPayment', rejectedPayment, outcome)}
          />
        )}
      </Panel>
    );
  }
  const amount = formatRupees(calculateUnrecordedPaise(rejectedPayment));
  return (
    <Panel label={t('rejectedPayments:title')} trailing={<Text variant="amount">{amount}</Text>}>
      <MoneySummary row={row} />
      <Banner
        tone="warning"
        message={describeOthersRejection(rejectedPayment.rejection, view, today)}
      />
      {rejectedPayment.kind === 'payment' ? (
        <RecordingActions row={row} />
      ) : (
        <PayoutAction rejectedPayment={rejectedPayment} />
      )}
      <Button
        variant="outline"
        label={t('rejectedPayments:otherOutcome')}
        onPress={() => setIsOutcomeSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isOutcomeSheetOpen}
        onClose={() => setIsOutcomeSheetOpen(false)}
        title={t('rejectedPayments:otherOutcome')}
        subtitle={
          rejectedPayment.payer
            ? t('rejectedPayments:payerRemoval', { name: rejectedPayment.payer.name })
            : t('rejectedPayments:unresolvedAmount', { amount })
        }
        options={REJECTED_PAYMENT_OUTCOMES.map((value) => ({
          value,
          label: t(`rejectedPayments:action.${value}`),
        }))}
        value={null}
        onChange={(value) => saveOutcome('resolveRejectedPayment', rejectedPayment, value)}
      />
    </Panel>
  );
}
