import { router } from 'expo-router';

import type { SeatPosition, SeatPreset } from '../../domain';
import { openRenewSheet } from '../../hooks/studentSheets';
import { buildFormHref } from '../enrolment/formRoutes';

function toSeatPreset({ seatId, shiftIds }: SeatPosition): SeatPreset {
  return { seatId, shiftId: shiftIds[0] ?? null };
}

export function openAdmissionForm(position: SeatPosition): void {
  router.push(buildFormHref('/student/new', toSeatPreset(position)));
}

export function openMembershipForm(
  action: 'renew' | 'rejoin',
  studentId: string,
  position: SeatPosition,
): void {
  const preset = toSeatPreset(position);
  if (action === 'renew') openRenewSheet({ studentId, ...preset });
  else router.push(buildFormHref(`/student/${studentId}/rejoin`, preset));
}
