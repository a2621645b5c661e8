import { expect, openLibrary, pressButton, startTapCounter, test } from '../support/browser';

const DEFAULT_CARD_LABELS = [
  'Today',
  'Follow up today',
  'Seats today',
  'Students',
  'Fees',
  /so far$/,
];

function getCardLabels(page) {
  return page.getByRole('heading', {
    name: /^(Today|Seats today|Students|Fees|.* so far|Follow up today)$/,
  });
}

test('acceptance 9: a manager without the students permission sees no Add Student button', async ({
  page,
  library,
}) => {
  await openLibrary(page, library, await library.addManager(['fees', 'seats']));

  await expect(page.getByRole('button', { name: 'Collect Fee' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add Student' })).toHaveCount(0);
});

test('acceptance 11: hiding the fees card and resetting returns the default layout', async ({
  page,
  library,
}) => {
  await library.admitStudent();
  await openLibrary(page, library);
  await page.getByRole('button', { name: 'Customise' }).click();
  await page.getByRole('switch', { name: 'Fees' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getCardLabels(page)).toHaveText(
    DEFAULT_CARD_LABELS.filter((label) => label !== 'Fees'),
  );

  await page.getByRole('button', { name: 'Customise' }).click();
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getCardLabels(page)).toHaveText(DEFAULT_CARD_LABELS);
});

test('dragging a card by its handle reorders Home', async ({ page, library }) => {
  await library.admitStudent();
  await openLibrary(page, library);
  await page.getByRole('button', { name: 'Customise' }).click();
  const handleBox = await page.getByTestId('drag-today').boundingBox();
  const [x, y] = [handleBox.x + handleBox.width / 2, handleBox.y + handleBox.height / 2];

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x, y + handleBox.height * 1.2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Move Follow up today up' })).toBeDisabled();
});

test('switching library from the header shows only the other library', async ({
  page,
  library,
  seedLibrary,
}) => {
  await library.admitStudent();
  await seedLibrary({ owner: library.owner, name: 'South Hall', seatCount: 8 });
  await openLibrary(page, library);

  await page.getByRole('button', { name: 'North Hall, switch library' }).click();
  await page.getByRole('button', { name: 'South Hall' }).click();

  await expect(page.getByRole('button', { name: 'Full day: 0 taken · 8 free' })).toBeVisible();
  await expect(page.getByRole('button', { name: '0 Active' })).toBeVisible();
});

for (const [action, paidPaise, amountText] of [
  ['Renew', 800_00, '₹800'],
  ['Collect', 500_00, '₹300'],
] as const) {
  test(`${action} takes three taps from the search`, async ({ page, library }) => {
    await library.admitStudent({ name: 'Ravi Kumar', paidPaise });
    await library.admitStudent({ name: 'Sana Ansari', seatLabel: 'S2' });
    await openLibrary(page, library);
    const getTapCount = await startTapCounter(page);

    await page.getByRole('searchbox', { name: 'Find a student' }).click();
    await page.keyboard.type('ravi');
    await pressButton(page, `${action} ${amountText}, Ravi Kumar`);
    await pressButton(page, `Record ${amountText} in cash`);

    await expect.poll(() => library.listRecords('payments')).toHaveLength(2);
    expect(await getTapCount()).toBe(3);
  });
}

test('a renewal of three months takes four taps from the search', async ({ page, library }) => {
  await library.admitStudent({ name: 'Ravi Kumar', paidPaise: 800_00 });
  await openLibrary(page, library);
  const getTapCount = await startTapCounter(page);

  await page.getByRole('searchbox', { name: 'Find a student' }).click();
  await page.keyboard.type('ravi');
  await pressButton(page, 'Renew ₹800, Ravi Kumar');
  await page.getByRole('radio', { name: '90 days' }).click();
  await pressButton(page, 'Record ₹2,400 in cash');

  await expect
    .poll(() => library.listRecords('payments'))
    .toContainEqual(expect.objectContaining({ amountPaise: 2_400_00 }));
  expect(await getTapCount()).toBe(4);
});
