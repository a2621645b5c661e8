import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  ChipGroup,
  DetailRow,
  EmptyState,
  Header,
  Panel,
  RecordNotFoundScreen,
  Screen,
  SectionLabel,
  useSnackbar,
} from '../../components';
import {
  countPeriodDays,
  findResumeOffer,
  formatCount,
  getRepeatChoices,
  type MembershipChoices,
  type MembershipDraft,
  type ResumeOffer,
  type StudentSummary,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate, formatPeriod, getShiftName } from '../../i18n';
import { EnrolmentFormScreen, EnrolmentSections } from './EnrolmentFormScreen';
import { buildFormHref, type FormParameters } from './formRoutes';
import { getStudentEntries } from './formSchemas';
import { SeatField } from './SeatField';
import { ArchivedPlanBanner, StudentPanel } from './StudentPanel';
import { MobileField } from './StudentSection';
import {
  getCorrectedEnrolment,
  getEnrolmentValues,
  useEnrolmentForm,
  type EnrolmentForm,
} from './useEnrolmentForm';
import { useEnrolmentSnackbar } from './useEnrolmentSnackbar';
import { useOpeningSummary } from './useOpeningSummary';

const TITLE = 'Rejoin';

function getResumeChoices(
  { period, membership }: ResumeOffer,
  seatId: string | null,
): MembershipChoices {
  return { planId: membership.planId, shiftId: membership.shiftId, seatId, ...period };
}

function ResumeSection({ form, draft }: { form: EnrolmentForm; draft: MembershipDraft }) {
  const { view, today } = useLibrary();
  return (
    <>
      <SectionLabel trailing="No new invoice">Membership</SectionLabel>
      <Panel>
        <DetailRow label="Plan" value={draft.plan?.name ?? ''} />
        <DetailRow label="Shift" value={getShiftName(view, draft.shiftId)} />
        <DetailRow label="Dates" value={formatPeriod(draft, today)} />
      </Panel>
      <SeatField form={form} draft={draft} />
    </>
  );
}

function RejoinForm({
  summary,
  parameters,
}: {
  summary: StudentSummary;
  parameters: FormParameters;
}) {
  const { view, today } = useLibrary();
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
  const [resumeOffer] = useState(() =>
    correctedEnrolment?.payment ? null : findResumeOffer(view, today, student.id),
  );
  const [activeOffer, setActiveOffer] = useState(correctedEnrolment ? null : resumeOffer);

  function getChoices(offer: ResumeOffer | null, seatId?: string | null): MembershipChoices {
    const choices = getRepeatChoices(view, today, latestMembership, parameters);
    return offer
      ? getResumeChoices(offer, seatId ?? choices.seatId)
      : { ...choices, seatId: seatId ?? choices.seatId };
  }

  const state = useEnrolmentForm({
    studentId: student.id,
    correctedEntry,
    previous: activeOffer?.membership,
    hasBilling: !activeOffer,
    getInitialValues: () => ({
      ...getEnrolmentValues(
        view,
        correctedEntry,
        getChoices(activeOffer, correctedResume?.membership.seatId),
      ),
      student: getStudentEntries({ ...student, mobile: correctedMobile ?? student.mobile }),
    }),
  });
  const { trigger, setValue } = state.form;

  // Another student may have taken the number since this one left.
  useEffect(() => {
    trigger('student.mobile');
  }, [trigger]);

  function selectKind(kind: 'resume' | 'new') {
    const offer = kind === 'resume' ? resumeOffer : null;
    if (offer === activeOffer) return;
    setActiveOffer(offer);
    setValue('membership', getChoices(offer, state.membership.seatId));
  }

  function handleSave() {
    return state.submitForm(async (fields, values) => {
      const enrolment = state.buildEnrolment(fields);
      const returning = { studentId: student.id, mobile: (values.student ?? student).mobile };
      const isSaved = await state.saveForm(
        activeOffer
          ? { type: 'resumeMembership', input: { ...returning, membership: enrolment.membership } }
          : { type: 'rejoinStudent', input: { ...returning, ...enrolment } },
      );
      if (!isSaved) return;
      const message = `${student.name} rejoined until ${formatDate(fields.endDate, today)}`;
      if (activeOffer) showSnackbar(message);
      else showEnrolmentSnackbar(message, student.id, enrolment);
      state.leaveScreen();
    });
  }

  return (
    <EnrolmentFormScreen
      title={TITLE}
      saveLabel={activeOffer ? 'Resume membership' : 'Save rejoin'}
      state={state}
      correctedEntry={correctedEntry}
      issuesInvoice={!activeOffer}
      onSave={handleSave}
    >
      <StudentPanel summary={summary} />
      <MobileField returnKeyType="done" />
      {resumeOffer && (
        <ChipGroup
          label="How to rejoin"
          options={[
            {
              value: 'resume',
              label: `Resume ${formatCount(countPeriodDays(resumeOffer.period), 'unused day')}`,
            },
            { value: 'new', label: 'New membership' },
          ]}
          value={activeOffer ? 'resume' : 'new'}
          onChange={selectKind}
        />
      )}
      {!activeOffer && <ArchivedPlanBanner summary={summary} />}
      {activeOffer ? (
        <ResumeSection form={state.form} draft={state.membership} />
      ) : (
        <EnrolmentSections state={state} />
      )}
    </EnrolmentFormScreen>
  );
}

export function RejoinScreen({ studentId, ...parameters }: FormParameters & { studentId: string }) {
  const summary = useOpeningSummary(studentId);
  if (!summary || summary.student.isErased)
    return <RecordNotFoundScreen title={TITLE} recordName="Student" />;
  if (summary.status === 'left') return <RejoinForm summary={summary} parameters={parameters} />;

  const renewHref = buildFormHref(`/student/${studentId}/renew`, parameters);
  return (
    <Screen header={<Header title={TITLE} hasBackButton />}>
      <EmptyState
        illustration="people"
        title="This student has not left"
        message={`To give ${summary.student.name} more days, renew the membership.`}
        action={{ label: 'Renew', onPress: () => router.replace(renewHref) }}
      />
    </Screen>
  );
}
