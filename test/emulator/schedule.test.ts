import { randomUUID } from 'node:crypto';

import { deleteApp, getApp } from 'firebase-admin/app';

import { server } from './support/emulators';

// The emulators run no schedule, so these tests call the export that Cloud Scheduler would.
let finishDeletions;

beforeAll(() => {
  // The module initialises the Admin SDK, which must see the emulators' variables first.
  ({ finishDeletions } = jest.requireActual('../../functions/src'));
});

afterAll(() => deleteApp(getApp()));

test('finishDeletions is declared as a daily schedule in the region of the data', () => {
  expect(finishDeletions.__endpoint).toMatchObject({
    region: ['asia-south1'],
    scheduleTrigger: { schedule: 'every 24 hours' },
  });
});

test('every function runs on at most 10 instances', () => {
  const functions = Object.values(jest.requireActual('../../functions/src'));

  expect(new Set(functions.map(({ __endpoint }) => __endpoint.maxInstances))).toEqual(
    new Set([10]),
  );
});

test('a scheduled run removes an old record of a deleted account', async () => {
  const userId = randomUUID();
  const reference = server.firestore.doc(`accountDeletions/${userId}`);
  await reference.set({ userId, deletedAtMs: 1 });

  await finishDeletions.run({ scheduleTime: new Date().toISOString() });

  expect((await reference.get()).exists).toBe(false);
});
