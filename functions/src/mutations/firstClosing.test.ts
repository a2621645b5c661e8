import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { toDate } from '../../../src/domain';
import { getDrawer } from '../../../src/domain/closings';
import { buildPayment, TEST_DATE } from '../../../test/support/mutationBuilders';
import { prepareClosing } from '../../../test/support/mutations/cashMutations';
import { seedLibrary } from '../../../test/support/seedLibrary';
import { advanceTime, startOfflinePhone, startPhone } from '../../../test/support/SyncPhone';

const CLOSING_DATE = '2027-01-13';
const CLOSING_TIME_MS = toDate(CLOSING_DATE).getTime();

/** A cashier takes ₹800 offline on 10 Jan, and the server's date is three days later. */
async function seedUnsyncedPayment() {
  const serverClock = createFakeClock(toDate(TEST_DATE).getTime());
  const library = await seedLibrary(createFakeServer({ clock: serverClock }));
  const cashier = await library.addManager(['fees']);
  const admission = await library.admitStudent();
  const phone = await startOfflinePhone(library, cashier);
  const otherPhone = await startPhone(library, cashier);
  await phone.client.enqueueMutation(buildPayment({ ...admission, amountPaise: 800_00 }));
  for (const clock of [serverClock, phone.clock, otherPhone.clock]) clock.setNowMs(CLOSING_TIME_MS);
  return { serverClock, phone, otherPhone };
}

async function closeDay({ client, view, user }, openingPaise: number) {
  const state = { view, today: CLOSING_DATE };
  await client.enqueueMutation(prepareClosing(state, user.userId, { openingPaise }));
}

function getNextDrawer({ view, user }) {
  return getDrawer(view, CLOSING_DATE, { userId: user.userId });
}

test('cash that a first closing stated as its opening is not expected again when both sync', async () => {
  const { phone } = await seedUnsyncedPayment();
  await closeDay(phone, 800_00);

  await phone.setOnline(true);

  expect(getNextDrawer(phone)).toMatchObject({ openingPaise: 800_00, entries: [] });
});

test('earlier cash that syncs after the first closing falls in the next one', async () => {
  const { serverClock, phone, otherPhone } = await seedUnsyncedPayment();
  await closeDay(otherPhone, 0);
  await advanceTime();
  serverClock.advanceTime(60_000);

  await phone.setOnline(true);

  expect(getNextDrawer(phone).contents.cashByKind.payment).toBe(800_00);
});
