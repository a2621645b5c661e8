import type { Mutation } from '../../src/domain';
import { expect, openLibrary, pressButton, test } from '../support/browser';
import { buildDeparture } from '../support/mutationBuilders';

test('a full library with nothing due', async ({ page, seedLibrary, captureScreen }) => {
  const library = await seedLibrary({ seatCount: 1 });
  await library.admitStudent({ name: 'Priya Sharma', paidPaise: 800_00 });
  await openLibrary(page, library);

  await page.goto('/fees?status=open');
  await expect(page.getByText('Nothing to collect')).toBeVisible();
  await captureScreen(page, 'fees-nothing-open');

  await page.getByRole('tab', { name: 'Seats' }).click();
  await page.getByRole('radio', { name: /^Available/ }).click();
  await expect(page.getByText('Every seat is taken')).toBeVisible();
  await captureScreen(page, 'seats-none-available');

  await page.goto('/student/new');
  await pressButton(page, /^Seat · /);
  await page.getByRole('radio', { name: 'Free 0' }).click();
  await expect(page.getByText('No free seats')).toBeVisible();
  await captureScreen(page, 'enrolment-no-free-seats');
});

test('a library with everything removed', async ({ page, seedLibrary, captureScreen }) => {
  const library = await seedLibrary({ seatCount: 1 });
  const templates = await library.listRecords('templates');
  await library.runMutations([
    ...templates.map(({ id }): Mutation => ({ type: 'deleteTemplate', input: { templateId: id } })),
    { type: 'editSeat', input: { seatId: library.getSeatId('S1'), changes: { isActive: false } } },
  ]);
  await openLibrary(page, library);

  await page.getByRole('tab', { name: 'Seats' }).click();
  await expect(page.getByText('No seats in use')).toBeVisible();
  await captureScreen(page, 'seats-empty');

  await page.goto('/templates');
  await expect(page.getByText('No templates yet')).toBeVisible();
  await captureScreen(page, 'templates-empty');
});

test('no activity and no offers', async ({ page, seedLibrary, captureScreen }) => {
  await openLibrary(page, await seedLibrary({ plan: null }));
  await page.goto('/activity');
  await expect(page.getByText('No activity yet')).toBeVisible();
  await captureScreen(page, 'activity-empty');

  await page.goto('/notices');
  await page.evaluate('fakeSubscriptions.plans = []');
  await page.getByRole('tab', { name: 'Offers' }).click();
  await expect(page.getByText('No offers right now')).toBeVisible();
  await captureScreen(page, 'offers-empty');
});

test('Home with every card hidden', async ({ page, library, captureScreen }) => {
  await library.admitStudent();
  await openLibrary(page, library);
  await pressButton(page, 'Customise');
  await expect(page.getByRole('switch')).toHaveCount(6);
  for (const cardSwitch of await page.getByRole('switch').all()) await cardSwitch.click();
  await pressButton(page, 'Done');
  await expect(page.getByText('Every card is hidden')).toBeVisible();
  await captureScreen(page, 'home-all-hidden');
});

test('links to forms that no longer apply', async ({ page, library, captureScreen }) => {
  const present = await library.admitStudent({ name: 'Priya Sharma' });
  const left = await library.admitStudent({ name: 'Sana Ansari', seatLabel: 'S2' });
  await library.runMutations([buildDeparture(left.studentId)]);
  await openLibrary(page, library);

  await page.goto(`/membership/${left.membershipId}`);
  await expect(page.getByText('This membership is closed')).toBeVisible();
  await captureScreen(page, 'enrolment-membership-closed');

  await page.goto(`/student/${present.studentId}/rejoin`);
  await expect(page.getByText('This student has not left')).toBeVisible();
  await captureScreen(page, 'enrolment-rejoin-present');

  await page.goto('/follow-up');
  await page.getByRole('searchbox').fill('Zzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'follow-up-no-matches');
});

test('a staff member without activity', async ({ page, library, captureScreen }) => {
  await library.addManager(['students'], { displayName: 'Deepak Yadav' });
  await openLibrary(page, library);
  await page.goto('/activity');
  await pressButton(page, /^Staff member/);
  // Joining is itself an entry, so only a manager from release 1.0 has none.
  await page.route('**:runQuery*', (route) =>
    route.request().postData()?.includes('"mutations"')
      ? route.fulfill({ json: [] })
      : route.fallback(),
  );
  await page.getByRole('radio', { name: 'Deepak Yadav' }).click();
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'activity-no-matches');
});

test('notices that fail to load, and no notices', async ({ page, library, captureScreen }) => {
  let response: object = { status: 400 };
  await page.route('**/documents:runQuery*', (route) =>
    route.request().postData()?.includes('"notices"') ? route.fulfill(response) : route.fallback(),
  );
  await openLibrary(page, library);
  await pressButton(page, /^Notices/);
  await expect(page.getByText('Could not load notices')).toBeVisible();
  await captureScreen(page, 'notices-error');

  response = { json: [] };
  await pressButton(page, 'Retry');
  await expect(page.getByText('No notices yet')).toBeVisible();
  await captureScreen(page, 'notices-empty');
});
