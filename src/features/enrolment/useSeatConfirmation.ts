import { useConfirm } from '../../components';
import {
  listSeatWarnings,
  type LibraryView,
  type SeatBooking,
  type SeatWarning,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { getOtherStudentName, getSeatLabel, getShiftName, t } from '../../i18n';

function describeWarning(view: LibraryView, warning: SeatWarning) {
  if (warning.kind === 'lateHolder') {
    const seat = getSeatLabel(view, warning.seatId);
    const name = getOtherStudentName(view, warning.studentId);
    return {
      title: t('enrolment:lateHolder.title', { seat }),
      message: t('enrolment:lateHolder.message', { name, count: warning.lateDays }),
      confirmLabel: t('enrolment:lateHolder.confirm'),
    };
  }
  const { shiftId, freeCount, unreservedCount } = warning;
  const shift = getShiftName(view, shiftId);
  return {
    title: t('enrolment:overbooked.title'),
    message: t('enrolment:overbooked.message', { shift, freeCount, unreservedCount }),
    confirmLabel: t('enrolment:overbooked.confirm'),
  };
}

/** The returned function asks about each warning of a booking, and resolves with whether to save. */
export function useSeatConfirmation() {
  const { view, today } = useLibrary();
  const requestConfirmation = useConfirm();

  return async function confirmSeat(booking: SeatBooking): Promise<boolean> {
    for (const warning of listSeatWarnings(view, today, booking)) {
      if (!(await requestConfirmation(describeWarning(view, warning)))) return false;
    }
    return true;
  };
}
