import type { FollowUpReason } from '../../domain';

export const FOLLOW_UP_REASON_LABELS: Record<FollowUpReason, string> = {
  endsToday: 'Ending today',
  justExpired: 'Expired in the last week',
  expiring: 'Expiring soon',
  feeDue: 'Fee due',
  expiredEarlier: 'Expired earlier',
};
