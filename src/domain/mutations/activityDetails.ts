import type { EntryMode } from '../billing/records';
import type { ExpenseCategory } from '../finance/records';
import type { Permission } from '../library/library';
import type { RejectedPaymentOutcome } from '../rejectedPayments/records';

/** The changes of the team, which callable functions log beside the mutations. */
const TEAM_ACTIVITY_TYPES = [
  'inviteManager',
  'cancelInvite',
  'acceptInvite',
  'declineInvite',
  'updateManagerPermissions',
  'renameManager',
  'revokeManager',
  'leaveLibrary',
] as const;

export type TeamActivityType = (typeof TEAM_ACTIVITY_TYPES)[number];

export function isTeamActivityType(type: string): type is TeamActivityType {
  return TEAM_ACTIVITY_TYPES.some((teamType) => teamType === type);
}

/** What the activity log keeps of a mutation: ids and amounts, and no personal data. */
export interface ActivityDetails {
  studentId?: string;
  otherStudentId?: string;
  invoiceId?: string;
  /** The shift, seat, plan, template or expense that changed. */
  recordId?: string;
  recordCount?: number;
  /** By how many days an end date moved. */
  dayCount?: number;
  amountPaise?: number;
  previousAmountPaise?: number;
  discountPaise?: number;
  paidPaise?: number;
  mode?: EntryMode;
  upiPaise?: number;
  advanceUsedPaise?: number;
  depositPaise?: number;
  advancePaise?: number;
  keptPaise?: number;
  returnedPaise?: number;
  category?: ExpenseCategory;
  rejectedPaymentId?: string;
  outcome?: RejectedPaymentOutcome;
  managerId?: string;
  /** The owner's name for an invitee, or a renamed manager's previous name. Never an address. */
  managerName?: string;
  permissions?: Permission[];
  previousPermissions?: Permission[];
}
