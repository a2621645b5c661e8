import type { CollectionName } from '../collections';
import type { LocalDate } from '../common/dates';
import type { LibraryProfile } from './profile';

export interface Library extends LibraryProfile {
  id: string;
  ownerId: string;
  createdAtMs: number;
  /** Counts the library's accepted changes, and orders them. */
  sequenceNumber: number;
  /** The `sequenceNumber` of each collection's last change, or 0. */
  collectionSequenceNumbers: Record<CollectionName, number>;
  nextReceiptNo: number;
  /** The first day that a closing covered. Absent until someone closes. */
  closingStartDate?: LocalDate;
  /** Lets the limit be checked without reading the enquiries. Absent before the first enquiry. */
  openEnquiryCount?: number;
  /** The `PROTOCOL_VERSION` of the server that made the last change. Absent from release 1.0. */
  dataVersion?: number;
  /** Differs after each restore from a backup. Absent before the first. */
  restoreEpoch?: number;
  /** The `sequenceNumber` to which the last restore returned. */
  restoredSequenceNumber?: number;
  /** Names of past and present staff by user id, for members who cannot read `members`. */
  staffNames: Record<string, string>;
}

export const PERMISSIONS = [
  'students',
  'fees',
  'expenses',
  'finance_view',
  'seats',
  'plans',
  'reports',
  'templates',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** Removes duplicates and unknown values, and fixes the order. */
export function normalizePermissions(permissions: readonly Permission[]): Permission[] {
  return PERMISSIONS.filter((permission) => permissions.includes(permission));
}

export interface Member {
  libraryId: string;
  /** A copy, so that the Library Picker needs one query. */
  libraryName: string;
  userId: string;
  displayName: string;
  email: string;
  role: 'owner' | 'manager';
  permissions: Permission[];
  status: 'active' | 'revoked';
  /** How many entries with money the server has stored since the member's access ended. */
  lateEntryCount?: number;
  /** The manager ended their own access. */
  hasLeft?: boolean;
}

export interface Invite {
  id: string;
  libraryId: string;
  email: string;
  /** The name that the owner gave. An invite of release 1.0 has none. */
  displayName?: string;
  permissions: Permission[];
  invitedAtMs: number;
}

/** What an invitee sees before they answer. */
export interface ReceivedInvite {
  libraryId: string;
  libraryName: string;
  ownerName: string;
  permissions: Permission[];
}

/** One permission, a list of which any one suffices, the owner, or any active member. */
export type AccessRequirement = Permission | readonly Permission[] | 'owner' | 'member';

export function hasAccess(member: Member, requirement: AccessRequirement): boolean {
  if (member.status !== 'active') return false;
  if (member.role === 'owner' || requirement === 'member') return true;
  if (requirement === 'owner') return false;
  if (typeof requirement === 'string') return member.permissions.includes(requirement);
  return requirement.some((permission) => member.permissions.includes(permission));
}
