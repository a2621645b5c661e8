import { normalizeSearchText, type Member } from '../../domain';

const ID_SUFFIX_LENGTH = 4;

interface ListedLibrary {
  member: Pick<Member, 'libraryId' | 'libraryName'>;
  /** Absent when the phone holds no copy of the library. */
  address?: string;
}

/** What tells `library` from another of the same name: its address, or else the end of its id. */
export function findNameQualifier(
  { member, address }: ListedLibrary,
  libraries: readonly ListedLibrary[],
): string | null {
  const name = normalizeSearchText(member.libraryName);
  const namesakes = libraries.filter(
    (other) =>
      other.member.libraryId !== member.libraryId &&
      normalizeSearchText(other.member.libraryName) === name,
  );
  if (namesakes.length === 0) return null;
  if (address && namesakes.every((other) => other.address !== address)) return address;
  return `#${member.libraryId.slice(-ID_SUFFIX_LENGTH).toUpperCase()}`;
}
