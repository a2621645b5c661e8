import { expect, openLibrary, test } from '../support/browser';

test('acceptance 7: exchanging A on S1 and B on S2 puts A on S2 and B on S1', async ({
  page,
  library,
}) => {
  const studentA = await library.admitStudent({ name: 'Asha', seatLabel: 'S1', paidPaise: 800_00 });
  const studentB = await library.admitStudent({
    name: 'Bhanu',
    seatLabel: 'S2',
    paidPaise: 800_00,
  });
  await openLibrary(page, library);

  await page.getByRole('tab', { name: 'Seats' }).click();
  await page.getByRole('button', { name: 'Exchange seats' }).click();
  await page.getByRole('button', { name: 'S1, Asha' }).click();
  await page.getByRole('button', { name: 'S2, Bhanu' }).click();
  await expect(page.getByLabel('Asha moves from S1 to S2')).toBeVisible();
  const exchangeResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/exchangeSeats') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Confirm exchange' }).click();

  expect((await exchangeResponse).ok()).toBe(true);
  await expect(page.getByRole('button', { name: 'S2, Asha', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'S1, Bhanu', exact: true })).toBeVisible();
  const memberships = await library.listRecords('memberships');
  expect(
    Object.fromEntries(memberships.map(({ studentId, seatId }) => [studentId, seatId])),
  ).toEqual({
    [studentA.studentId]: library.getSeatId('S2'),
    [studentB.studentId]: library.getSeatId('S1'),
  });

  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(page.getByRole('button', { name: /^Asha.*S2/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bhanu.*S1/ })).toBeVisible();
});
