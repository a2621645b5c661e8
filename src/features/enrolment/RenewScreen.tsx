import { router } from 'expo-router';

import {
  Banner,
  EmptyState,
  FormChipGroup,
  Header,
  RecordNotFoundScreen,
  Screen,
} from '../../components';
import { addDaysToDate, getRepeatChoices, type StudentSummary } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate, t } from '../../i18n';
import { EnrolmentFormScreen, EnrolmentSections } from './EnrolmentFormScreen';
import { buildFormHref, parseSeatPreset, type FormParameters } from './formRoutes';
import { ArchivedPlanBanner, StudentPanel } from './StudentPanel';
import { getCorrectedEnrolment, getEnrolmentValues, useEnrolmentForm } from './useEnrolmentForm';
import { useEnrolmentSnackbar } from './useEnrolmentSnackbar';
import { useOpeningSummary } from './useOpeningSummary';

function RenewForm({
  summary,
  parameters,
}: {
  summary: StudentSummary;
  parameters: FormParameters;
}) {
  const { view, today } = useLibrary();
  const showEnrolmentSnackbar = useEnrolmentSnackbar();
  const rejectedEntry = useCorrectedEntry(parameters.correct);
  const correctedEntry = getCorrectedEnrolment(rejectedEntry) && rejectedEntry;
  const { student, latestMembership } = summary;

  const state = useEnrolmentForm({
    studentId: student.id,
    correctedEntry,
    getInitialValues: () =>
      getEnrolmentValues(
        view,
        student.id,
        correctedEntry,
        getRepeatChoices(view, today, latestMembership, parseSeatPreset(parameters)),
      ),
  });

  function saveRenewal(paidPaise: number) {
    return state.submitForm(async (fields) => {
      const input = { studentId: student.id, ...state.buildEnrolment(fields, paidPaise) };
      if (!(await state.saveForm({ type: 'renewMembership', input }))) return;
      showEnrolmentSnackbar(
        t('enrolment:renew.saved', { name: student.name, date: formatDate(fields.endDate, today) }),
        student.id,
        input,
      );
      state.leaveScreen();
    });
  }

  const { endDate } = state.membership;
  const continuationDate = latestMembership ? addDaysToDate(latestMembership.endDate, 1) : today;
  return (
    <EnrolmentFormScreen
      title={t('enrolment:renew.title')}
      saveLabel={t('enrolment:renew.save')}
      state={state}
      correctedEntry={correctedEntry}
      onSave={() => saveRenewal(state.billing.paidPaise)}
      onSavePaidInFull={correctedEntry ? undefined : () => saveRenewal(state.billing.totalPaise)}
    >
      <StudentPanel summary={summary} />
      <ArchivedPlanBanner summary={summary} />
      <EnrolmentSections
        state={state}
        studentName={student.name}
        isPaidInFullByDefault={!correctedEntry}
      >
        {continuationDate < today && (
          <FormChipGroup
            control={state.form.control}
            name="membership.startDate"
            label={t('enrolment:renew.start')}
            options={[
              { value: today, label: t('enrolment:renew.startToday') },
              {
                value: continuationDate,
                label: t('enrolment:renew.continueFrom', {
                  date: formatDate(continuationDate, today),
                }),
              },
            ]}
          />
        )}
        {endDate < today && (
          <Banner
            tone="warning"
            message={t('enrolment:membership.alreadyEnded', { date: formatDate(endDate, today) })}
          />
        )}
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
