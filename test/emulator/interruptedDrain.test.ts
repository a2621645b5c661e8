import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

import { connectFunctionsEmulator } from 'firebase/functions';

import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { getConfiguredPorts, LOOPBACK_HOST } from '../../dev/localServers';
import { createSyncClient, type QueueState } from '../../src/sync';
import { buildPayment } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { connectPhone, server } from './support/emulators';

/** Forwards to the functions, and stops after they have run `syncMutations` call `lastCallNumber`, unanswered. */
async function startFunctionsProxy(lastCallNumber: number) {
  let callCount = 0;
  const proxy = createServer((request, response) => {
    const { url: path, method, headers } = request;
    const callNumber = path.endsWith('/syncMutations') ? ++callCount : null;
    const target = {
      host: LOOPBACK_HOST,
      port: getConfiguredPorts().functions,
      path,
      method,
      headers,
    };
    const forwarded = sendRequest(target, (answer) => {
      if (callNumber === lastCallNumber) {
        answer.resume();
        stopProxy();
      } else {
        answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      }
    });
    request.pipe(forwarded.on('error', () => response.destroy()));
  });

  function stopProxy() {
    proxy.close();
    proxy.closeAllConnections();
  }

  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = proxy.address() as AddressInfo;
  return { port, stopProxy, restartProxy: () => proxy.listen(port, LOOPBACK_HOST) };
}

test('every mutation lands once when the functions become unreachable in the middle of a drain', async () => {
  const library = await seedLibrary(server);
  const { libraryId, owner, today } = library;
  const student = await library.admitStudent();
  const { backend, clients } = await connectPhone(owner);
  const proxy = await startFunctionsProxy(2);
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, proxy.port);
  const client = createSyncClient({
    userId: owner.userId,
    backend,
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    clock: server,
    generateId: randomUUID,
    reportError: jest.fn(),
  });

  function getQueue() {
    return client.store.getState().queues[libraryId];
  }

  function waitForQueue(isExpected: (queue: QueueState) => boolean) {
    return new Promise((resolve) =>
      client.store.subscribe(() => isExpected(getQueue()) && resolve(null)),
    );
  }

  try {
    client.openLibrary(libraryId);
    await client.enqueueMutations(
      Array.from({ length: 105 }, () =>
        buildPayment({ ...student, amountPaise: 5_00, paidOn: today }),
      ),
    );
    await waitForQueue(({ sendStatus }) => sendStatus === 'failing');
    expect(await library.listRecords('payments')).toHaveLength(100);
    expect(getQueue().pendingEntries).toHaveLength(55);

    proxy.restartProxy();
    await waitForQueue(({ pendingEntries }) => pendingEntries.length === 0);

    expect(getQueue().rejectedEntries).toEqual([]);
    expect(await library.listRecords('payments')).toHaveLength(105);
    const invoices = await library.listRecords('invoices');
    expect(invoices).toMatchObject([{ paidPaise: 525_00 }]);
    expect(client.store.getState().openLibrary?.view?.listRecords('invoices')).toEqual(invoices);
  } finally {
    await client.stopSync();
    proxy.stopProxy();
  }
});
