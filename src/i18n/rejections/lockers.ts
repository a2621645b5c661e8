import type { Attribution } from '../../domain';
import type { LockerRejection } from '../../domain/lockers';
import { getOtherStudentName } from '../names';
import { t } from '../translate';
import { formatAttribution, type RejectionContext, type RejectionDescribers } from './describers';

function appendChange(message: string, change: Attribution | undefined, context: RejectionContext) {
  if (!change) return message;
  return `${message} ${t('lockers:rejection.lastChange', formatAttribution(change, context))}`;
}

export const LOCKER_DESCRIBERS: RejectionDescribers<LockerRejection> = {
  duplicateLockerLabel: ({ label }) => t('lockers:rejection.duplicateLabel', { label }),
  studentHasLocker: ({ label }) => t('lockers:rejection.studentHasLocker', { label }),
  lockerTaken: ({ label, studentId, lastChange }, context) => {
    const name = getOtherStudentName(context.view, studentId);
    return appendChange(t('lockers:rejection.taken', { label, name }), lastChange, context);
  },
  lockerChanged: ({ label, lastChange }, context) =>
    appendChange(t('lockers:rejection.changed', { label }), lastChange, context),
};
