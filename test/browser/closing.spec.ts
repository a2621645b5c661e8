import type { Page } from '@playwright/test';

import { addDaysToDate } from '../../src/domain';
import {
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  readDeviceState,
  startTapCounter,
  test,
} from '../support/browser';
import { buildPayment, buildVoid } from '../support/mutationBuilders';
import { buildMonthlyBill } from '../support/mutations/cashMutations';

async function closeDay(page: Page, countedText: string) {
  await pressButton(page, 'Close the day');
  await expect(page.getByRole('textbox', { name: 'Counted' })).toBeFocused();
  await page.keyboard.type(countedText);
  await pressButton(page, 'Close and share');
  await expect(page.getByTestId('count-panel')).toBeVisible();
}

test("a void, a back-dated payment and a short drawer of two cashiers' day all reach the absent owner", async ({
  page: deepakPage,
  library,
  openSecondPhone,
}) => {
  const deepak = await library.addManager(['students', 'fees'], { displayName: 'Deepak' });
  const farah = await library.addManager(['students', 'fees'], { displayName: 'Farah' });
  const threeDaysAgo = addDaysToDate(library.today, -3);
  const chand = await library.admitStudent(
    { name: 'Chand', seatLabel: 'S3', startDate: threeDaysAgo },
    { localDate: threeDaysAgo },
  );
  await library.admitStudent({ name: 'Asha', paidPaise: 800_00 }, { user: deepak });
  const bela = await library.admitStudent(
    { name: 'Bela', seatLabel: 'S2', paidPaise: 500_00 },
    { user: deepak },
  );
  await library.runMutations([buildVoid(bela.paymentId)], { user: deepak });
  const backdatedPayment = buildPayment({ ...chand, amountPaise: 600_00, paidOn: threeDaysAgo });
  await library.runMutations([backdatedPayment], { user: farah });
  const [farahPage, ownerPage] = await Promise.all([openSecondPhone(), openSecondPhone()]);
  await Promise.all([
    openLibrary(deepakPage, library, deepak),
    openLibrary(farahPage, library, farah),
  ]);

  await goOffline(deepakPage);
  await closeDay(deepakPage, '770');
  await closeDay(farahPage, '600');
  await goOnline(deepakPage);
  await expect.poll(() => library.listRecords('closings')).toHaveLength(2);
  await openLibrary(ownerPage, library);

  await pressButton(ownerPage, '3 to review');
  await expect(ownerPage.getByText('Payment voided')).toBeVisible();
  await expect(ownerPage.getByText('Back-dated money')).toBeVisible();
  await expect(ownerPage.getByText('₹800 expected, ₹770 counted')).toBeVisible();
  await pressButton(ownerPage, 'Back');
  await pressButton(ownerPage, '2 handovers to confirm');
  await expect(
    ownerPage.getByRole('button', { name: /Farah.*₹600 handed over Matches/ }),
  ).toBeVisible();
  await pressButton(ownerPage, /Deepak.*₹30 short/);
  await pressButton(ownerPage, 'Confirm ₹770 received');
  await expect(deepakPage.getByText('Received by the owner')).toBeVisible();
});

test('closing takes one typed figure and two taps, and opens WhatsApp with the summary', async ({
  page,
  library,
}) => {
  const user = await library.addManager(['students', 'fees']);
  await library.admitStudent({ paidPaise: 800_00 }, { user });
  await openLibrary(page, library, user);
  const getTapCount = await startTapCounter(page);

  await closeDay(page, '800');

  expect(await getTapCount()).toBe(2);
  const { openedUrls } = await readDeviceState(page);
  expect(decodeURIComponent(openedUrls.join())).toMatch(
    /^whatsapp:\/\/send\?text=.*Counted: ₹800/s,
  );
});

test('a bill that two phones record is one expense', async ({ page, library, openSecondPhone }) => {
  await library.runMutations([buildMonthlyBill({ firstMonth: `${library.today.slice(0, 8)}01` })]);
  const managerPage = await openSecondPhone();
  const manager = await library.addManager(['expenses'], { displayName: 'Ravi' });
  await Promise.all([openLibrary(page, library), openLibrary(managerPage, library, manager)]);
  await Promise.all([page.goto('/expenses'), managerPage.goto('/expenses')]);
  await expect(page.getByText('₹32,000 still to come')).toBeVisible();
  await goOffline(page);

  await pressButton(page, /^Record .*, Hall rent$/);
  await pressButton(managerPage, /^Record .*, Hall rent$/);
  await expect.poll(() => library.listRecords('expenses')).toHaveLength(1);
  await goOnline(page);

  await pressButton(page, 'Review');
  await expect(page.getByText(/^Ravi already recorded this bill/)).toBeVisible();
  expect(await library.listRecords('expenses')).toHaveLength(1);
});
