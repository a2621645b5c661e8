import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { createEnvelope } from '../../../dev/serverCalls';
import { DAY_MS, PERMISSIONS } from '../../../src/domain';
import { buildReviewMutations } from '../../../src/domain/review';
import { listEveryMutation } from '../../../test/support/everyMutation';
import { sendEnvelopes, sendMutation } from '../../../test/support/functionCalls';
import { buildPayment, buildVoid } from '../../../test/support/mutationBuilders';
import { seedLibrary } from '../../../test/support/seedLibrary';

let library;
let manager;

beforeEach(async () => {
  const server = createFakeServer({ clock: createFakeClock(Date.parse('2027-01-10T06:00:00Z')) });
  library = await seedLibrary(server);
  manager = await library.addManager([...PERMISSIONS]);
});

async function listKinds() {
  const items = await library.listRecords('reviewItems');
  return items.flatMap(({ findings }) => findings.map(({ kind }) => kind));
}

describe("a manager's void", () => {
  let envelope;
  let itemIds;

  beforeEach(async () => {
    const { paymentId } = await library.admitStudent({ paidPaise: 500_00 });
    envelope = createEnvelope(library.server, buildVoid(paymentId));
    await sendEnvelopes(library, [envelope], manager);
    itemIds = (await library.listRecords('reviewItems')).map(({ id }) => id);
  });

  test('is listed once when it is sent twice', async () => {
    await sendEnvelopes(library, [envelope], manager);

    expect(await library.listRecords('reviewItems')).toMatchObject([
      { userId: manager.userId, reviewedOn: null },
    ]);
  });

  test('cannot be ticked off by the manager', async () => {
    const [tick] = buildReviewMutations(itemIds, true);

    expect(await sendMutation(library, tick, manager)).toBe('permissionDenied');
  });

  test('is open again once the owner unticks it', async () => {
    await library.runMutations(buildReviewMutations(itemIds, true));

    await library.runMutations(buildReviewMutations(itemIds, false));

    expect(await library.listRecords('reviewItems')).toMatchObject([{ reviewedOn: null }]);
  });
});

test('a payment from a clock that was set back is listed as a late arrival', async () => {
  const ids = await library.admitStudent();
  const mutation = buildPayment({ ...ids, amountPaise: 300_00, paidOn: '2027-01-07' });
  const envelope = createEnvelope(library.server, mutation);
  const clockFields = { localDate: '2027-01-07', createdAtMs: envelope.createdAtMs - 3 * DAY_MS };

  await sendEnvelopes(library, [{ ...envelope, ...clockFields }], manager);

  expect(await listKinds()).toEqual(['lateArrival']);
});

test('a manager who declares their rejected money returned is listed', async () => {
  const ids = await library.admitStudent();
  const id = randomUUID();
  await sendMutation(library, buildPayment({ ...ids, id, amountPaise: 900_00 }), manager);
  const input = { rejectedPaymentId: id, unrecordedPaise: 900_00, outcome: 'returned' };

  await sendMutation(library, { type: 'resolveRejectedPayment', input }, manager);

  expect(await listKinds()).toEqual(['rejectedPaymentResolution']);
});

test("no mutation leaves a student's name, number or note in the list", async () => {
  for (const mutation of listEveryMutation(library)) {
    const outcome = await sendMutation(library, mutation, manager);
    if (outcome === 'permissionDenied') await sendMutation(library, mutation);
    expect(outcome).not.toBe('serverError');
  }

  expect(await listKinds()).toEqual(expect.arrayContaining(['void', 'correction', 'waiver']));
  expect(JSON.stringify(await library.listRecords('reviewItems'))).not.toMatch(
    /Asha|Bela|Chand|Dhruv|91234000|Private/,
  );
});
