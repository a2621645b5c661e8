import { router } from 'expo-router';

import { EmptyState, FormChipGroup, Header, RecordNotFoundScreen, Screen } from '../../components';
import { addDaysToDate, getRepeatChoices, type StudentSummary } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate } from '../../i18n';
import { EnrolmentFormScreen, EnrolmentSections } from './EnrolmentFormScreen';
import { buildFormHref, type FormParameters } from './formRoutes';
import { ArchivedPlanBanner, StudentPanel } from './StudentPanel';
import { getCorrectedEnrolment, getEnrolmentValues, useEnrolmentForm } from './useEnrolmentForm';
import { useEnrolmentSnackbar } from './useEnrolmentSnackbar';
import { useOpeningSummary } from './useOpeningSummary';

const TITLE = 'Renew';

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
        correctedEntry,
        getRepeatChoices(view, today, latestMembership, parameters),
      ),
  });

  function saveRenewal(paidPaise: number) {
    return state.submitForm(async (fields) => {
      const input = { studentId: student.id, ...state.buildEnrolment(fields, paidPaise) };
      if (!(await state.saveForm({ type: 'renewMembership', input }))) return;
      showEnrolmentSnackbar(
        `${student.name} renewed until ${formatDate(fields.endDate, today)}`,
        student.id,
        input,
      );
      state.leaveScreen();
    });
  }

  const continuationDate = latestMembership ? addDaysToDate(latestMembership.endDate, 1) : today;
  return (
    <EnrolmentFormScreen
      title={TITLE}
      saveLabel="Save renewal"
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
            label="Start"
            options={[
              { value: today, label: 'Start today' },
              {
                value: continuationDate,
                label: `Continue from ${formatDate(continuationDate, today)}`,
              },
            ]}
          />
        )}
      </EnrolmentSections>
    </EnrolmentFormScreen>
  );
}

export function RenewScreen({ studentId, ...parameters }: FormParameters & { studentId: string }) {
  const summary = useOpeningSummary(studentId);
  if (!summary || summary.student.isErased)
    return <RecordNotFoundScreen title={TITLE} recordName="Student" />;
  if (summary.status !== 'left') return <RenewForm summary={summary} parameters={parameters} />;

  const rejoinHref = buildFormHref(`/student/${studentId}/rejoin`, parameters);
  return (
    <Screen header={<Header title={TITLE} hasBackButton />}>
      <EmptyState
        illustration="people"
        title="This student has left"
        message={`Rejoin gives ${summary.student.name} a seat and a new membership.`}
        action={{ label: 'Rejoin', onPress: () => router.replace(rejoinHref) }}
      />
    </Screen>
  );
}
