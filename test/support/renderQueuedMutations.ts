import { waitFor } from '@testing-library/react-native';

import type { Mutation } from '../../src/domain';
import { createSyncClient } from '../../src/sync';
import { renderApp, type TestLibrary } from './renderApp';

/** Queues `mutations` offline, runs `changeServer`, reconnects and opens the Sync screen. */
export function renderQueuedMutations(
  library: TestLibrary,
  mutations: Mutation[],
  changeServer: () => Promise<unknown>,
) {
  return renderApp('/sync', {
    library,
    async prepareServices(services) {
      const sync = createSyncClient({ ...services, userId: library.owner.userId });
      sync.openLibrary(library.libraryId);
      await waitFor(() => expect(sync.store.getState().openLibrary?.status).toBe('ready'));
      services.network.setOnline(false);
      expect(await sync.enqueueMutations(mutations)).toEqual(
        mutations.map(() => ({ isAccepted: true })),
      );
      await sync.stopSync();
      await changeServer();
      services.network.setOnline(true);
    },
  });
}
