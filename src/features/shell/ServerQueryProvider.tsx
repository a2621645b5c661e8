import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Caches the data that screens read straight from the server, until the user changes. */
export function ServerQueryProvider({ children }: { children: ReactNode }) {
  const { reportError } = useServices();
  const account = useStore(useSession().store, (state) => state.account);
  const [queryClient] = useState(
    () =>
      new QueryClient({
        queryCache: new QueryCache({
          onError: (error, query) => reportError(`query ${String(query.queryKey[0])}`, error),
        }),
        // A failure shows at once, with Retry, and not after a silent wait for the network.
        defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
      }),
  );

  useEffect(() => (account ? () => queryClient.clear() : undefined), [account, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
