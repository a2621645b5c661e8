import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../components';
import {
  findMobileHolder,
  getAdmissionChoices,
  omitEmptyDetails,
  parseMobile,
  type Mutation,
} from '../../domain';
import { getEnquiry, getEnquiryChoices } from '../../domain/enquiries';
import { useLibrary } from '../../hooks/useLibrary';
import { useRecordId } from '../../hooks/useRecordId';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { formatDate, t } from '../../i18n';
import { usePhotoForm } from '../../shared/photos/photoForms';
import { SourceEnquiryBanner, WaitingListOffer } from '../enquiries/admissionParts';
import { EnrolmentFormScreen, EnrolmentSections } from './EnrolmentFormScreen';
import { buildFormHref, parseSeatPreset, type FormParameters } from './formRoutes';
import {
  enrolmentValuesSchema,
  getStudentEntries,
  type EnrolmentValues,
  type StudentValues,
} from './formSchemas';
import { StudentSection } from './StudentSection';
import { getEnrolmentValues, useEnrolmentForm } from './useEnrolmentForm';
import { useEnrolmentSnackbar } from './useEnrolmentSnackbar';

const EMPTY_STUDENT: StudentValues['student'] = {
  name: '',
  mobile: '',
  altMobile: '',
  address: '',
  photoPath: null,
};

function RejoinOffer({
  studentId,
  onRejoin,
}: {
  studentId: string;
  onRejoin: (id: string) => void;
}) {
  const { view, today } = useLibrary();
  const mobile = parseMobile(
    useWatch<EnrolmentValues, 'student.mobile'>({ name: 'student.mobile' }) ?? '',
  );
  const holder = mobile ? findMobileHolder(view, mobile, studentId) : null;
  if (!holder?.leftAt) return null;
  return (
    <Banner
      tone="warning"
      message={t('enrolment:add.rejoinOffer', {
        name: holder.name,
        date: formatDate(holder.leftAt, today),
      })}
      action={{ label: t('enrolment:rejoin.title'), onPress: () => onRejoin(holder.id) }}
    />
  );
}

export function AddStudentScreen(parameters: FormParameters) {
  const { view, today } = useLibrary();
  const showEnrolmentSnackbar = useEnrolmentSnackbar();
  const href = buildFormHref('/student/new', parameters);
  const recoveredValues = usePhotoForm(href, enrolmentValuesSchema);

  const rejectedEntry = useCorrectedEntry(parameters.correct);
  const entry = rejectedEntry?.entry;
  const importedRow = entry?.type === 'importStudent' ? entry.input : undefined;
  const correctedStudent = (entry?.type === 'admitStudent' ? entry.input : importedRow)?.student;
  const correctedEntry = correctedStudent && rejectedEntry;
  const studentId = useRecordId(correctedStudent?.id);
  const enquiryId = entry?.type === 'admitStudent' ? entry.input.enquiryId : parameters.enquiryId;
  const enquiry = getEnquiry(view, today, enquiryId);
  const { name = '', mobile = '' } = enquiry ?? parameters;
  const newStudent = { ...EMPTY_STUDENT, name, mobile };

  const state = useEnrolmentForm({
    studentId,
    correctedEntry,
    isFirstAdmission: true,
    seatAssignedOn: importedRow?.seatAssignedOn,
    isReleased: Boolean(importedRow?.leftAt),
    hasUnsavedValues: recoveredValues !== null,
    getInitialValues: () =>
      recoveredValues ?? {
        ...getEnrolmentValues(
          view,
          studentId,
          correctedEntry,
          enquiry
            ? getEnquiryChoices(view, today, enquiry, parameters.seatId)
            : getAdmissionChoices(view, today, parseSeatPreset(parameters)),
        ),
        student: getStudentEntries(correctedStudent ?? newStudent),
      },
  });

  function handleSave() {
    return state.submitForm(async (fields, { student = EMPTY_STUDENT }) => {
      const input = {
        student: { id: studentId, ...omitEmptyDetails(student) },
        ...state.buildEnrolment(fields),
      };
      const mutation: Mutation = importedRow
        ? { type: 'importStudent', input: { ...importedRow, ...input } }
        : { type: 'admitStudent', input: { ...input, enquiryId: enquiry?.id } };
      if (!(await state.saveForm(mutation))) return;
      const message = state.membership.isUnreserved
        ? t('enrolment:add.savedUnreserved', { name: student.name })
        : t('enrolment:add.saved', { name: student.name, seat: state.membership.seatLabel });
      showEnrolmentSnackbar(message, studentId, input, { isNewStudent: true });
      if (correctedEntry) state.leaveScreen();
      else state.leaveScreen(() => router.replace(`/student/${studentId}`));
    });
  }

  function openRejoin(leftStudentId: string) {
    const rejoinHref = buildFormHref(`/student/${leftStudentId}/rejoin`, parameters);
    state.leaveScreen(() => router.replace(rejoinHref));
  }

  return (
    <EnrolmentFormScreen
      title={t('enrolment:add.title')}
      saveLabel={t('enrolment:add.save')}
      state={state}
      correctedEntry={correctedEntry}
      onSave={handleSave}
    >
      <StudentSection href={href} isNewStudent>
        <RejoinOffer studentId={studentId} onRejoin={openRejoin} />
        <SourceEnquiryBanner />
      </StudentSection>
      <EnrolmentSections
        state={state}
        seatFooter={
          !correctedEntry &&
          !enquiry && (
            <WaitingListOffer draft={state.membership} onAdded={() => state.leaveScreen()} />
          )
        }
      />
    </EnrolmentFormScreen>
  );
}
