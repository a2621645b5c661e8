import type { StudentChange, StudentRejection } from '../../domain';
import { getOtherStudentName } from '../names';
import { t } from '../translate';
import { formatAttribution, type RejectionContext, type RejectionDescribers } from './describers';

interface ChangeRejection {
  code: 'studentChanged' | 'studentLeft' | 'studentNotLeft';
  change?: StudentChange;
}

function describeChange({ code, change }: ChangeRejection, context: RejectionContext): string {
  const message = t(`students:rejection.${code}`);
  if (!change) return message;
  return `${message} ${t(`students:change.${change.action}`, formatAttribution(change, context))}`;
}

export const STUDENT_DESCRIBERS: RejectionDescribers<StudentRejection> = {
  studentChanged: describeChange,
  studentLeft: describeChange,
  studentNotLeft: describeChange,
  studentErased: () => t('students:rejection.studentErased'),
  studentHasPayments: () => t('students:rejection.studentHasPayments'),
  duplicateMobile: ({ studentId }, { view }) =>
    t('students:rejection.duplicateMobile', { name: getOtherStudentName(view, studentId) }),
};
