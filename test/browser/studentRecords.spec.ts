import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pickFile,
  pressButton,
  readDeviceState,
  startAdmission,
  test,
  waitForSharedFile,
} from '../support/browser';

function listStoredPhotos(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => key.startsWith('photos/')),
  );
}

async function admitWithPhoto(page: Page) {
  await startAdmission(page, 'Priya Sharma', '9123400001');
  await pressButton(page, /photo/i);
  await pickFile(page.getByRole('button', { name: /gallery/i }), 'assets/icon.png');
  await expect.poll(() => listStoredPhotos(page)).toHaveLength(1);
  await pressButton(page, /^Save student/);
  await expect(page.getByRole('heading', { name: 'Priya Sharma' })).toBeVisible();
}

test('a typed Aadhaar number is saved only as its last four digits', async ({
  ownerPage: page,
  library,
}) => {
  await goOffline(page);
  await startAdmission(page, 'Priya Sharma', '9123400001');
  await pressButton(page, 'Address, guardian, exam, ID, notes');
  await page.getByRole('textbox', { name: 'Last 4 characters of the ID' }).fill('2345 6789 0123');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Father: 3456 7890 1234');

  await pressButton(page, /^Save student/);
  await expect(page.getByText('Father: XXXX XXXX 1234')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => library.listRecords('students'))
    .toMatchObject([{ idLastFour: '0123', notes: 'Father: XXXX XXXX 1234' }]);
});

test('nine ID cards take two pages', async ({ page, seedLibrary }, testInfo) => {
  const library = await seedLibrary({
    seatCount: 9,
    mutations: [{ type: 'editLibrary', input: { changes: { studentLanguage: 'hi' } } }],
  });
  const names = ['मीरा जोशी', 'Venkata Satya Narayana Subrahmanyam Chakravarthy Ramanujam'];
  await library.runMutations(
    Array.from({ length: 8 }, (_, index) =>
      library.buildAdmission({
        name: names[index] ?? `Student ${index}`,
        seatLabel: `S${index + 1}`,
      }),
    ),
  );
  await openLibrary(page, library);
  await admitWithPhoto(page);
  await page.goto('/students');

  await pressButton(page, 'More for students');
  await pressButton(page, /^ID cards/);
  await pressButton(page, 'Share PDF');

  const { bytes } = await waitForSharedFile(page);
  await writeFile(testInfo.outputPath('id-cards.pdf'), bytes);
  expect(bytes.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('a notice is shared with the library’s name', async ({ library, page }) => {
  await library.admitStudent();
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Students' }).click();
  await pressButton(page, 'More for students');
  await pressButton(page, /^Send a notice/);
  await page.getByRole('textbox', { name: 'Notice' }).fill('Closed on Sunday.');

  await pressButton(page, 'Share to a group');

  await expect
    .poll(() => readDeviceState(page))
    .toMatchObject({ sharedTexts: ['Closed on Sunday.\n– North Hall'] });
});

test('a backup moves the photos to another phone', async ({
  ownerPage: page,
  library,
  openSecondPhone,
}) => {
  await admitWithPhoto(page);
  await expect.poll(() => library.listRecords('students')).toHaveLength(1);
  await page.goto('/photos');
  await pressButton(page, 'Back up photos');
  const { fileName, bytes } = await waitForSharedFile(page);
  const newPhone = await openSecondPhone();
  await openLibrary(newPhone, library);
  await newPhone.goto('/photos');

  await pickFile(newPhone.getByRole('button', { name: 'Restore photos' }), {
    name: fileName,
    mimeType: 'application/x-tar',
    buffer: bytes,
  });

  await expect(newPhone.getByText('1 photo restored.')).toBeVisible();
  expect(await listStoredPhotos(newPhone)).toEqual(await listStoredPhotos(page));
});

test('a revoked manager’s phone drops the photos', async ({ page, library }) => {
  const manager = await library.addManager(['students']);
  await openLibrary(page, library, manager);
  await admitWithPhoto(page);

  await library.revokeManager(manager);

  await expect.poll(() => listStoredPhotos(page)).toEqual([]);
});
