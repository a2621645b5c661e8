import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { Notice } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { usePreferences } from '../../hooks/useSession';
import type { Services } from '../../services/interfaces';
import { createStoredValue } from '../../session';

const noticesSchema = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    kind: z.enum(['notice', 'update']).catch('notice'),
    publishedAtMs: z.number(),
  }),
);

const NO_NOTICES: Notice[] = [];

/** Keeps the notices on the phone, newest first, so that the list and its unread mark work offline. */
export function createNoticeCache(services: Services, queryClient: QueryClient) {
  const storedNotices = createStoredValue(services, 'notices/v1', noticesSchema);
  const queryOptions = {
    queryKey: ['notices'],
    queryFn: async (): Promise<Notice[]> => (await storedNotices.readValue()) ?? [],
    staleTime: Infinity,
  };

  async function updateNotices(getNextNotices: (notices: Notice[]) => Notice[]): Promise<void> {
    const nextNotices = getNextNotices(await queryClient.ensureQueryData(queryOptions));
    const notices = [...new Map(nextNotices.map((notice) => [notice.id, notice])).values()];
    notices.sort((first, second) => second.publishedAtMs - first.publishedAtMs);
    queryClient.setQueryData(queryOptions.queryKey, notices);
    await storedNotices.writeValue(notices);
  }

  return {
    queryOptions,

    addNotice: (notice: Notice) => updateNotices((notices) => [...notices, notice]),

    /** Costs one document read when nothing is new. */
    async fetchNewNotices(): Promise<void> {
      const [newest] = await queryClient.ensureQueryData(queryOptions);
      const fetched = await services.backend.fetchNotices(newest?.publishedAtMs);
      if (fetched.length > 0) await updateNotices((notices) => [...notices, ...fetched]);
    },

    /** Replaces the list, except for notices that were pushed after the server's newest. */
    async fetchAllNotices(): Promise<Notice[]> {
      const fetched = await services.backend.fetchNotices();
      const newestAtMs = fetched[0]?.publishedAtMs ?? 0;
      await updateNotices((notices) => [
        ...notices.filter((notice) => notice.publishedAtMs > newestAtMs),
        ...fetched,
      ]);
      return fetched;
    },
  };
}

export function useNoticeCache() {
  return createNoticeCache(useServices(), useQueryClient());
}

export function useNotices(): Notice[] {
  return useQuery(useNoticeCache().queryOptions).data ?? NO_NOTICES;
}

export function useUnreadNoticeCount(): number {
  const readAtMs = usePreferences((state) => state.profile.noticesReadAtMs);
  return useNotices().filter((notice) => notice.publishedAtMs > readAtMs).length;
}
