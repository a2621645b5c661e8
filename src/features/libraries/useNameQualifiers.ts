import { useQueries } from '@tanstack/react-query';

import type { Member } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useSession';
import { findNameQualifier } from './libraryNames';
import type { FiguresState } from './useLibraryFigures';

/** It fetches the address only of a library that shares its name and has no copy on the phone. */
export function useNameQualifiers(members: readonly Member[], states: readonly FiguresState[]) {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const storedLibraries = members.map((member, index) => ({
    member,
    address: states[index]?.figures?.address,
  }));
  const addressQueries = useQueries({
    queries: storedLibraries.map((library, index) => ({
      queryKey: ['libraryAddress', library.member.libraryId],
      queryFn: async () => (await backend.fetchLibrary(library.member.libraryId))?.address ?? '',
      enabled:
        isOnline &&
        !states[index]?.isLoading &&
        library.address === undefined &&
        findNameQualifier(library, storedLibraries) !== null,
    })),
  });
  const libraries = storedLibraries.map(({ member, address }, index) => ({
    member,
    address: address ?? addressQueries[index]?.data,
  }));
  return libraries.map((library) => findNameQualifier(library, libraries));
}
