import type { SeatRejection } from '../../domain';
import { formatPeriod } from '../dateFormat';
import { getOtherStudentName, getSeatLabel, getShiftName } from '../names';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const SEAT_DESCRIBERS: RejectionDescribers<SeatRejection> = {
  seatConflict: (conflict, { view, today }) => {
    const values = {
      seat: getSeatLabel(view, conflict.seatId),
      name: getOtherStudentName(view, conflict.studentId),
      period: formatPeriod(conflict, today),
    };
    if (!view) return t('seats:rejection.seatTaken', values);
    return t('seats:rejection.seatConflict', {
      ...values,
      shift: getShiftName(view, conflict.shiftId),
    });
  },
  seatInactive: ({ seatId }, { view }) =>
    t('seats:rejection.seatInactive', { seat: getSeatLabel(view, seatId) }),
  seatOccupied: ({ seatId, studentId }, { view }) =>
    t('seats:rejection.seatOccupied', {
      seat: getSeatLabel(view, seatId),
      name: getOtherStudentName(view, studentId),
    }),
  duplicateSeatLabel: ({ label }) => t('seats:rejection.duplicateSeatLabel', { label }),
  studentMoved: ({ studentId }, { view }) =>
    t('seats:rejection.studentMoved', { name: getOtherStudentName(view, studentId) }),
};
