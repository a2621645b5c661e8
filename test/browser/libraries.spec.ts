import { addLibraryManager } from '../../dev/serverCalls';
import { expect, pressButton, signIn, test } from '../support/browser';

test("Your libraries adds up today's collections of two branches", async ({
  page,
  library,
  seedLibrary,
}) => {
  const branch = await seedLibrary({ owner: library.owner, name: 'South Hall' });
  await library.admitStudent({ paidPaise: 500_00 });
  await branch.admitStudent({ paidPaise: 700_00 });

  await signIn(page, library.owner);

  await expect(page.getByRole('group', { name: 'Collected today: ₹1,200' })).toBeVisible();
});

test('a library that the user only manages is downloaded on request', async ({
  page,
  library,
  seedLibrary,
}) => {
  const managed = await seedLibrary({ name: 'South Hall' });
  const manager = { ...library.owner, displayName: 'Sunita Verma' };
  await addLibraryManager(managed.server, managed.owner, managed.libraryId, manager, [
    'finance_view',
  ]);
  await managed.admitStudent({ paidPaise: 700_00 });
  await signIn(page, library.owner);
  await expect(page.getByText('Collected today (1 of 2)')).toBeVisible();

  await pressButton(page, 'Show figures');

  await expect(page.getByRole('group', { name: 'Collected today: ₹700' })).toBeVisible();
});
