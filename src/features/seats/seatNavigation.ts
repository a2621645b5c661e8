import { router } from 'expo-router';

import type { SeatPosition } from '../../domain';

function formatPositionQuery({ seatId, shiftId }: SeatPosition): string {
  return shiftId === null ? `?seatId=${seatId}` : `?seatId=${seatId}&shiftId=${shiftId}`;
}

export function openAdmissionForm(position: SeatPosition): void {
  router.push(`/student/new${formatPositionQuery(position)}`);
}

export function openMembershipForm(
  action: 'renew' | 'rejoin',
  studentId: string,
  position: SeatPosition,
): void {
  router.push(`/student/${studentId}/${action}${formatPositionQuery(position)}`);
}
