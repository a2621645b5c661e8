import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';

import { getLibraryFigures, toLocalDate, type LibraryFigures, type Member } from '../../domain';
import { useAccount, useIsOnline, useSyncState } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

const STORED_QUERY_NAME = 'storedFigures';

export interface FiguresState {
  /** Absent while loading, and when the phone holds no copy of the library. */
  figures?: LibraryFigures;
  /** `null` for the open library while it is following the server. */
  asOfMs: number | null;
  isLoading: boolean;
}

function useOpenLibraryState(member: Member | undefined): FiguresState {
  const today = useToday();
  const { isOnline, openLibrary } = useSyncState((state) => state);
  if (!member || !openLibrary?.view) return { asOfMs: null, isLoading: isOnline };
  const { view, isFetchFailing, fetchBlock, lastSyncedAtMs } = openLibrary;
  const asOfMs = isOnline && !isFetchFailing && !fetchBlock ? null : lastSyncedAtMs;
  const syncedOn = asOfMs === null ? today : toLocalDate(asOfMs);
  const figures = getLibraryFigures(view, today, { member, syncedOn });
  return { figures, asOfMs, isLoading: false };
}

/**
 * The figures of each of `members`, from the phone's copy of its library. The copies are brought up
 * to date when the screen opens, and an owned library without one is downloaded. Any other is
 * downloaded only by `refreshFigures`.
 */
export function useLibraryFigures(members: readonly Member[]) {
  const { sync, userId } = useAccount();
  const queryClient = useQueryClient();
  const today = useToday();
  const isOnline = useIsOnline();
  const openLibraryId = useSyncState((state) => state.openLibrary?.libraryId);
  const openState = useOpenLibraryState(
    members.find(({ libraryId }) => libraryId === openLibraryId),
  );
  const libraryIds = members.map(({ libraryId }) => libraryId);
  const ownedIds = members.filter(({ role }) => role === 'owner').map(({ libraryId }) => libraryId);

  const storedQueries = useQueries({
    queries: members.map((member) => ({
      queryKey: [STORED_QUERY_NAME, member.libraryId, member, today],
      enabled: member.libraryId !== openLibraryId,
      async queryFn() {
        const stored = await sync.readStoredLibrary(member.libraryId);
        if (!stored) return null;
        const asOfMs = stored.lastSyncedAtMs;
        const syncedOn = toLocalDate(asOfMs);
        return { figures: getLibraryFigures(stored.view, today, { member, syncedOn }), asOfMs };
      },
    })),
  });

  /** One library at a time bounds the memory. Resolves with whether all were updated. */
  async function updateLibraries(
    ids: readonly string[],
    downloadableIds: readonly string[],
  ): Promise<boolean> {
    let areAllUpdated = true;
    for (const libraryId of ids) {
      const canDownload = downloadableIds.includes(libraryId);
      if (!(await sync.updateStoredLibrary(libraryId, { canDownload }))) areAllUpdated = false;
      await queryClient.invalidateQueries({ queryKey: [STORED_QUERY_NAME, libraryId] });
    }
    return areAllUpdated;
  }

  const updateQuery = useQuery({
    queryKey: ['storedLibraryUpdate', userId, libraryIds],
    queryFn: () => updateLibraries(libraryIds, ownedIds),
    enabled: isOnline && libraryIds.length > 0,
  });

  const states = members.map(({ libraryId }, index): FiguresState => {
    if (libraryId === openLibraryId) return openState;
    const query = storedQueries[index];
    const isDownloading = updateQuery.isFetching && ownedIds.includes(libraryId) && !query?.data;
    return { asOfMs: null, ...query?.data, isLoading: isDownloading || Boolean(query?.isPending) };
  });

  return { states, refreshFigures: (ids = libraryIds) => updateLibraries(ids, ids) };
}
