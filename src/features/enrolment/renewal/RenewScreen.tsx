import { router } from 'expo-router';

import { EmptyState, Header, RecordNotFoundScreen, Screen } from '../../../components';
import { getRepeatChoices, type StudentSummary } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { useCorrectedEntry } from '../../../hooks/useSyncStatus';
import { t } from '../../../i18n';
import { EnrolmentFormScreen, EnrolmentSections } from '../EnrolmentFormScreen';
import {
  buildFormHref,
  parsePeriodPreset,
  parseSeatPreset,
  type FormParameters,
} from '../formRoutes';
import { ArchivedPlanBanner, StudentPanel } from '../StudentPanel';
import { getCorrectedEnrolment, getEnrolmentValues, useEnrolmentForm } from '../useEnrolmentForm';
import { useOpeningSummary } from '../useOpeningSummary';
import { RenewalStart } from './RenewalStart';
import { useRenewalSave } from './useRenewalSave';

function RenewForm({
  summary,
  parameters,
}: {
  summary: StudentSummary;
  parameters: FormParameters;
}) {
  const { view, today } = useLibrary();
  const rejectedEntry = useCorrectedEntry(parameters.correct);
  const correctedEntry = getCorrectedEnrolment(rejectedEntry) && rejectedEntry;
  const { student, latestMembership } = summary;

  const state = useEnrolmentForm({
    studentId: student.id,
    correctedEntry,
    isRenewal: true,
    getInitialValues: () =>
      getEnrolmentValues(view, student.id, correctedEntry, {
        ...getRepeatChoices(view, today, latestMembership, parseSeatPreset(parameters)),
        ...parsePeriodPreset(parameters),
      }),
  });

  const saveRenewal = useRenewalSave(state, student, () => state.leaveScreen());

  return (
    <EnrolmentFormScreen
      title={t('enrolment:renew.title')}
      saveLabel={t('enrolment:renew.save')}
      state={state}
      correctedEntry={correctedEntry}
      onSave={() => saveRenewal(state.billing.paidPaise)}
      onSavePaidInFull={
        correctedEntry ? undefined : () => saveRenewal(state.billing.toCollectPaise)
      }
    >
      <StudentPanel summary={summary} />
      <ArchivedPlanBanner summary={summary} />
      <EnrolmentSections
        state={state}
        studentName={student.name}
        isPaidInFullByDefault={!correctedEntry}
      >
        <RenewalStart state={state} latestMembership={latestMembership} />
      </EnrolmentSections>
    </EnrolmentFormScreen>
  );
}

export function RenewScreen({ studentId, ...parameters }: FormParameters & { studentId: string }) {
  const summary = useOpeningSummary(studentId);
  if (!summary || summary.student.isErased)
    return <RecordNotFoundScreen title={t('enrolment:renew.title')} recordName="Student" />;
  if (summary.status !== 'left') return <RenewForm summary={summary} parameters={parameters} />;

  const rejoinHref = buildFormHref(`/student/${studentId}/rejoin`, parameters);
  return (
    <Screen header={<Header title={t('enrolment:renew.title')} hasBackButton />}>
      <EmptyState
        illustration="people"
        title={t('enrolment:renew.leftTitle')}
        message={t('enrolment:renew.leftMessage', { name: summary.student.name })}
        action={{ label: t('enrolment:rejoin.title'), onPress: () => router.replace(rejoinHref) }}
      />
    </Screen>
  );
}
