import type { StudentRejection } from '../../domain';
import { getOtherStudentName } from '../names';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const STUDENT_DESCRIBERS: RejectionDescribers<StudentRejection> = {
  studentLeft: () => t('students:rejection.studentLeft'),
  studentNotLeft: () => t('students:rejection.studentNotLeft'),
  studentErased: () => t('students:rejection.studentErased'),
  studentHasPayments: () => t('students:rejection.studentHasPayments'),
  duplicateMobile: ({ studentId }, { view }) =>
    t('students:rejection.duplicateMobile', { name: getOtherStudentName(view, studentId) }),
};
