import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  ChipGroup,
  EmptyState,
  Header,
  RecordNotFoundScreen,
  Screen,
  useSnackbar,
} from '../../components';
import {
  countPeriodDays,
  formatRupees,
  getRepeatChoices,
  getResumablePeriods,
  getResumedBookings,
  sumBy,
  type MembershipChoices,
  type ResumablePeriod,
  type StudentSummary,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate, t } from '../../i18n';
import { EnrolmentFormScreen, EnrolmentSections } from './EnrolmentFormScreen';
import { buildFormHref, parseSeatPreset, type FormParameters } from './formRoutes';
import { getStudentEntries } from './formSchemas';
import { ResumeSection } from './ResumeSection';
import { ArchivedPlanBanner, StudentPanel } from './StudentPanel';
import { MobileField } from './StudentSection';
import { getCorrectedEnrolment, getEnrolmentValues, useEnrolmentForm } from './useEnrolmentForm';
import { useEnrolmentSnackbar } from './useEnrolmentSnackbar';
import { useOpeningSummary } from './useOpeningSummary';

function getResumeChoices(period: ResumablePeriod, seatId: string | null): MembershipChoices {
  const { source, startDate, endDate } = period;
  return {
    planId: source.planId,
    shiftIds: source.shiftIds,
    seatId,
    startDate,
    periodCount: 1,
    endDate,
  };
}

interface RejoinFormProps {
  summary: StudentSummary;
  parameters: FormParameters;
}

function RejoinForm({ summary, parameters }: RejoinFormProps) {
  const { view, today } = useLibrary();
  const { generateId } = useServices();
  const hasFeeAccess = useAccess('fees');
  const showSnackbar = useSnackbar();
  const showEnrolmentSnackbar = useEnrolmentSnackbar();
  const { student, latestMembership } = summary;

  const rejectedEntry = useCorrectedEntry(parameters.correct);
  const entry = rejectedEntry?.entry;
  const correctedEnrolment = getCorrectedEnrolment(rejectedEntry);
  const correctedResume = entry?.type === 'resumeMembership' ? entry.input : undefined;
  const correctedEntry = (correctedEnrolment ?? correctedResume) && rejectedEntry;
  const correctedMobile =
    entry?.type === 'rejoinStudent' ? entry.input.mobile : correctedResume?.mobile;

  // A resumed membership has no invoice, so it could not take the payment of a corrected entry.
  const [periods] = useState(() =>
    correctedEnrolment?.payment ? [] : getResumablePeriods(view, today, student.id),
  );
  const offeredPeriod = periods.at(0);
  const [resumedPeriod, setResumedPeriod] = useState(
    correctedEnrolment ? undefined : offeredPeriod,
  );

  function getChoices(period: ResumablePeriod | undefined, chosenSeatId?: string | null) {
    const preset = parseSeatPreset(parameters);
    const choices = getRepeatChoices(view, today, period?.source ?? latestMembership, preset);
    const seatId = chosenSeatId ?? choices.seatId;
    return period ? getResumeChoices(period, seatId) : { ...choices, seatId };
  }

  const state = useEnrolmentForm({
    studentId: student.id,
    correctedEntry,
    previous: resumedPeriod?.source,
    hasBilling: !resumedPeriod,
    getInitialValues: () => ({
      ...getEnrolmentValues(
        view,
        student.id,
        correctedEntry,
        getChoices(resumedPeriod, correctedResume?.membership.seatId),
      ),
      student: getStudentEntries({ ...student, mobile: correctedMobile ?? student.mobile }),
    }),
  });
  const { trigger, setValue } = state.form;
  const bookings = useLibraryQuery(getResumedBookings, {
    periods,
    seatId: state.membership.seatId,
  });
  const restoredDuePaise = sumBy(periods, (period) => period.restoredDuePaise);
  const dayCount = sumBy(periods, countPeriodDays);

  // Another student may have taken the number since this one left.
  useEffect(() => {
    trigger('student.mobile');
  }, [trigger]);

  function selectKind(kind: 'resume' | 'new') {
    const period = kind === 'resume' ? offeredPeriod : undefined;
    if (period === resumedPeriod) return;
    setResumedPeriod(period);
    setValue('membership', getChoices(period, state.membership.seatId));
  }

  function handleSave() {
    return state.submitForm(async (fields, values) => {
      const enrolment = state.buildEnrolment(fields);
      const returning = {
        studentId: student.id,
        mobile: (values.student ?? student).mobile,
        expectedStudent: { mobile: student.mobile, leftAt: student.leftAt },
      };
      const [first, ...renewals] = bookings.map(({ period, fields: bookedFields }) => ({
        id: generateId(),
        ...bookedFields,
        ...(hasFeeAccess && { restoredDuePaise: period.restoredDuePaise }),
      }));
      const membership = { ...first, ...enrolment.membership };
      const isSaved = await state.saveForm(
        resumedPeriod
          ? { type: 'resumeMembership', input: { ...returning, membership, renewals } }
          : { type: 'rejoinStudent', input: { ...returning, ...enrolment } },
      );
      if (!isSaved) return;
      const { endDate } = resumedPeriod ? (renewals.at(-1) ?? fields) : fields;
      const date = formatDate(endDate, today);
      const message = t('enrolment:rejoin.saved', { name: student.name, date });
      if (resumedPeriod) showSnackbar(message);
      else showEnrolmentSnackbar(message, student.id, enrolment);
      state.leaveScreen();
    });
  }

  function getSaveLabel() {
    if (!resumedPeriod) return t('enrolment:rejoin.save');
    if (!hasFeeAccess || restoredDuePaise === 0) return t('enrolment:rejoin.resume');
    return t('enrolment:rejoin.resumeWithDue', { amount: formatRupees(restoredDuePaise) });
  }

  return (
    <EnrolmentFormScreen
      title={t('enrolment:rejoin.title')}
      saveLabel={getSaveLabel()}
      state={state}
      correctedEntry={correctedEntry}
      issuesInvoice={!resumedPeriod}
      onSave={handleSave}
    >
      <StudentPanel summary={summary} />
      <MobileField returnKeyType="done" />
      {offeredPeriod && (
        <ChipGroup
          label={t('enrolment:rejoin.how')}
          options={[
            { value: 'resume', label: t('enrolment:rejoin.resumeDays', { count: dayCount }) },
            { value: 'new', label: t('enrolment:rejoin.newMembership') },
          ]}
          value={resumedPeriod ? 'resume' : 'new'}
          onChange={selectKind}
        />
      )}
      {!resumedPeriod && <ArchivedPlanBanner summary={summary} />}
      {resumedPeriod ? (
        <ResumeSection state={state} bookings={bookings} restoredDuePaise={restoredDuePaise} />
      ) : (
        <EnrolmentSections state={state} studentName={student.name} />
      )}
    </EnrolmentFormScreen>
  );
}

export function RejoinScreen({ studentId, ...parameters }: FormParameters & { studentId: string }) {
  const summary = useOpeningSummary(studentId);
  if (!summary || summary.student.isErased)
    return <RecordNotFoundScreen title={t('enrolment:rejoin.title')} recordName="Student" />;
  if (summary.status === 'left') return <RejoinForm summary={summary} parameters={parameters} />;

  const renewHref = buildFormHref(`/student/${studentId}/renew`, parameters);
  return (
    <Screen header={<Header title={t('enrolment:rejoin.title')} hasBackButton />}>
      <EmptyState
        illustration="people"
        title={t('enrolment:rejoin.notLeftTitle')}
        message={t('enrolment:rejoin.notLeftMessage', { name: summary.student.name })}
        action={{ label: t('common:renew'), onPress: () => router.replace(renewHref) }}
      />
    </Screen>
  );
}
