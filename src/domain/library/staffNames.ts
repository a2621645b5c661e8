import { normalizeSearchText } from '../common/text';
import type { Invite, Library } from './library';

/** Former staff keep their names, so that each record's name identifies one person. */
export function isStaffNameTaken(
  { staffNames }: Pick<Library, 'staffNames'>,
  invites: readonly Invite[],
  person: { userId?: string; email: string; displayName: string },
): boolean {
  const otherNames = [
    ...Object.entries(staffNames).flatMap(([userId, name]) =>
      userId === person.userId ? [] : name,
    ),
    ...invites.flatMap(({ email, displayName }) =>
      email !== person.email && displayName ? displayName : [],
    ),
  ];
  return otherNames.map(normalizeSearchText).includes(normalizeSearchText(person.displayName));
}
