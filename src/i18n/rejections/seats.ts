import type { SeatRejection } from '../../domain';
import { formatPeriod } from '../dateFormat';
import { getOtherStudentName, getSeatLabel, getShiftNames } from '../names';
import { t } from '../translate';
import { formatAttribution, type RejectionDescribers } from './describers';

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
      shift: getShiftNames(view, conflict.shiftIds),
    });
  },
  seatInactive: ({ seatId }, { view }) =>
    t('seats:rejection.seatInactive', { seat: getSeatLabel(view, seatId) }),
  seatInUse: ({ seatId }, { view }) =>
    t('seats:rejection.seatInUse', { seat: getSeatLabel(view, seatId) }),
  seatOccupied: ({ seatId, studentId }, { view }) =>
    t('seats:rejection.seatOccupied', {
      seat: getSeatLabel(view, seatId),
      name: getOtherStudentName(view, studentId),
    }),
  duplicateSeatLabel: ({ label }) => t('seats:rejection.duplicateSeatLabel', { label }),
  higherPricedShiftMove: ({ studentId, shiftIds }, { view }) =>
    t('seats:rejection.higherPricedShiftMove', {
      name: getOtherStudentName(view, studentId),
      shift: view ? getShiftNames(view, shiftIds) : t('common:unknownShift'),
    }),
  studentMoved: ({ studentId, lastChange }, context) => {
    const message = t('seats:rejection.studentMoved', {
      name: getOtherStudentName(context.view, studentId),
    });
    return lastChange
      ? `${message} ${t('seats:rejection.lastChange', formatAttribution(lastChange, context))}`
      : message;
  },
};
