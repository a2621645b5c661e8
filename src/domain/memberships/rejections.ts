import type { Period } from '../common/dates';

export type MembershipRejection =
  | { code: 'invalidPeriod' }
  | ({ code: 'membershipOverlap'; membershipId: string } & Period)
  | { code: 'membershipReleased' }
  | { code: 'noPaidDays' }
  | { code: 'planShiftMismatch' }
  | { code: 'priceMismatch' };
