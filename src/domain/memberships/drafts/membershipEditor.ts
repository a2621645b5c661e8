import type { Invoice } from '../../billing/records';
import type { LocalDate } from '../../common/dates';
import type { LibraryView } from '../../view/LibraryView';
import { findMembershipInvoice, listRenewalsOnSeat } from '../memberships';
import type { Membership } from '../records';
import { getStudentRecords } from '../studentRecords';

export interface EditedMembership {
  membership: Membership;
  seatLabel: string;
  invoice: Invoice | undefined;
  renewalsOnSeat: Membership[];
}

/** What Edit membership changes. Returns `null` when there is no such membership. */
export function getEditedMembership(
  view: LibraryView,
  today: LocalDate,
  membershipId: string,
): EditedMembership | null {
  const membership = view.getRecord('memberships', membershipId);
  if (!membership) return null;
  const records = getStudentRecords(view, membership.studentId);
  return {
    membership,
    seatLabel: view.getRecord('seats', membership.seatId)?.label ?? '',
    invoice: findMembershipInvoice(records, membership),
    renewalsOnSeat: listRenewalsOnSeat(records.memberships, membership, today),
  };
}
