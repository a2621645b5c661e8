import { router } from 'expo-router';

import type { SeatPosition } from '../../domain';
import { buildFormHref } from '../enrolment/formRoutes';

export function openAdmissionForm(position: SeatPosition): void {
  router.push(buildFormHref('/student/new', position));
}

export function openMembershipForm(
  action: 'renew' | 'rejoin',
  studentId: string,
  position: SeatPosition,
): void {
  router.push(buildFormHref(`/student/${studentId}/${action}`, position));
}
