import { randomUUID } from 'node:crypto';

import { createEnvelope, runCallable } from '../../dev/serverCalls';
import { callFunction, getOutcome, sendEnvelopes, sendMutation } from '../support/functionCalls';
import { buildPayment } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { server } from './support/emulators';

// The emulator resolves contention with a lock timeout of 2 s, so these tests run concurrently.

function runAtOnce(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

function expectOneWinner(outcomes, rejectionCode) {
  expect([...outcomes].sort()).toEqual([
    'accepted',
    ...Array(outcomes.length - 1).fill(rejectionCode),
  ]);
}

test.concurrent('five admissions to one seat give one membership', async () => {
  const library = await seedLibrary(server);

  const outcomes = await runAtOnce(5, () => sendMutation(library, library.buildAdmission()));

  expectOneWinner(outcomes, 'seatConflict');
  expect(await library.listRecords('memberships')).toHaveLength(1);
});

test.concurrent('five payments of one due pay it once', async () => {
  const library = await seedLibrary(server);
  const payment = { ...(await library.admitStudent()), amountPaise: 800_00, paidOn: library.today };

  const outcomes = await runAtOnce(5, () => sendMutation(library, buildPayment(payment)));

  expectOneWinner(outcomes, 'paymentAboveDue');
  expect(await library.listRecords('invoices')).toMatchObject([{ paidPaise: 800_00 }]);
});

test.concurrent('five admissions with one mobile number give one student', async () => {
  const library = await seedLibrary(server);

  const outcomes = await runAtOnce(5, (index) =>
    sendMutation(
      library,
      library.buildAdmission({ seatLabel: `S${index + 1}`, mobile: '9123400001' }),
    ),
  );

  expectOneWinner(outcomes, 'duplicateMobile');
  expect(await library.listRecords('students')).toHaveLength(1);
});

test.concurrent('five admissions to five seats get receipt numbers 1 to 5', async () => {
  const library = await seedLibrary(server);

  await runAtOnce(5, (index) => library.admitStudent({ seatLabel: `S${index + 1}` }));

  const invoices = await library.listRecords('invoices');
  expect(invoices.map((invoice) => invoice.receiptNo).sort()).toEqual([1, 2, 3, 4, 5]);
});

test.concurrent('five copies of one request record one payment', async () => {
  const library = await seedLibrary(server);
  const payment = { ...(await library.admitStudent()), amountPaise: 100_00, paidOn: library.today };
  const envelope = createEnvelope(server, buildPayment(payment));

  const responses = await runAtOnce(5, () => sendEnvelopes(library, [envelope]));

  expect(responses.map(({ results }) => results[0].sequenceNumber)).toEqual([4, 4, 4, 4, 4]);
  expect(await library.listRecords('invoices')).toMatchObject([{ paidPaise: 100_00 }]);
});

test.concurrent('three invites for the last manager slot give one invite', async () => {
  const { libraryId, owner } = await seedLibrary(server);
  function buildInvite() {
    const displayName = randomUUID();
    return { libraryId, email: `${displayName}@example.com`, displayName, permissions: [] };
  }
  for (let count = 0; count < 19; count += 1) {
    await runCallable(server, owner, 'inviteManager', buildInvite());
  }

  const responses = await runAtOnce(3, () =>
    callFunction(server, owner, 'inviteManager', buildInvite()),
  );

  expectOneWinner(responses.map(getOutcome), 'limitReached');
});

test.concurrent('three invites to one address give one invite', async () => {
  const { libraryId, owner } = await seedLibrary(server);
  const request = {
    libraryId,
    email: `${randomUUID()}@example.com`,
    displayName: 'Asha',
    permissions: [],
  };

  await runAtOnce(3, () => runCallable(server, owner, 'inviteManager', request));

  expect((await server.firestore.collection(`libraries/${libraryId}/invites`).get()).size).toBe(1);
});

test.concurrent('three invites under one name give one invite', async () => {
  const { libraryId, owner } = await seedLibrary(server);

  const responses = await runAtOnce(3, (index) =>
    callFunction(server, owner, 'inviteManager', {
      libraryId,
      email: `${index}@example.com`,
      displayName: 'Asha',
      permissions: [],
    }),
  );

  expectOneWinner(responses.map(getOutcome), 'staffNameTaken');
});

test("three requests for an owner's last library create one", async () => {
  const owner = await server.createAccount({});
  function buildRequest() {
    return { libraryId: randomUUID(), name: 'Hall', address: '', seatCount: 1 };
  }
  for (let count = 0; count < 19; count += 1) {
    await runCallable(server, owner, 'createLibrary', buildRequest());
  }

  const responses = await runAtOnce(3, () =>
    callFunction(server, owner, 'createLibrary', buildRequest()),
  );

  expectOneWinner(responses.map(getOutcome), 'limitReached');
});

test('20 libraries written at once each number their own receipts', async () => {
  const libraries = [];
  while (libraries.length < 20) libraries.push(await seedLibrary(server));

  const receiptNumbers = await runAtOnce(20, async (index) => {
    const library = libraries[index];
    await library.runMutations(
      ['S1', 'S2', 'S3'].map((seatLabel) => library.buildAdmission({ seatLabel })),
    );
    return (await library.listRecords('invoices')).map((invoice) => invoice.receiptNo).sort();
  });

  expect(receiptNumbers).toEqual(Array(20).fill([1, 2, 3]));
});

test('20 owners each create a library and add a manager at once', async () => {
  const statuses = await runAtOnce(20, async () => {
    const library = await seedLibrary(server);
    return (await library.fetchMember(await library.addManager([]))).status;
  });

  expect(statuses).toEqual(Array(20).fill('active'));
});
