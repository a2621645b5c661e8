import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { DEMO_PROJECT_ID } from '../../dev/localServers';
import { OPERATOR_COMMANDS } from '../../scripts/operatorCommands';
import { seedLibrary } from '../support/seedLibrary';
import { connectPhone, server } from './support/emulators';
import { waitUntil } from './support/waitUntil';

const app = initializeApp({ projectId: DEMO_PROJECT_ID }, 'operator');
const planId = randomUUID();
const planOptions = { plan: planId, name: 'Yearly', price: '₹1,990.50', months: '12' };
// Notices and plans are shared by all users, so each one is removed again.
const publishedPaths = [];
let account;
let phone;

async function runCommand(name, options) {
  const message = await OPERATOR_COMMANDS.get(name)(app, options);
  if (message.startsWith('Published')) publishedPaths.push(message.split(' ')[1]);
}

beforeEach(async () => {
  account = await server.createAccount({});
  phone = await connectPhone(account);
});

afterEach(() => Promise.all(publishedPaths.splice(0).map(server.database.deleteRecursively)));

afterAll(() => deleteApp(app));

describe('notices', () => {
  test('are listed newest first', async () => {
    await runCommand('publish-notice', { title: 'First', body: 'Text' });
    await runCommand('publish-notice', { title: 'Second', body: 'Text', kind: 'update' });

    expect((await phone.backend.fetchNotices()).slice(0, 2)).toMatchObject([
      { title: 'Second', kind: 'update' },
      { title: 'First', kind: 'notice' },
    ]);
  });

  test('can be fetched from a given time on', async () => {
    await runCommand('publish-notice', { title: 'Seen', body: 'Text' });
    const [seenNotice] = await phone.backend.fetchNotices();
    await runCommand('publish-notice', { title: 'New', body: 'Text' });

    expect(await phone.backend.fetchNotices(seenNotice.publishedAtMs)).toMatchObject([
      { title: 'New' },
    ]);
  });

  test('are pushed only when they are published after the registration', async () => {
    const titles = [];
    await runCommand('publish-notice', { title: 'Before', body: 'Text' });
    phone.push.onMessage((notice) => titles.push(notice.title));
    expect(await phone.push.register()).toBe('registered');

    await runCommand('publish-notice', { title: 'After', body: 'Text' });

    await waitUntil(() => titles.length > 0);
    await phone.push.unregister();
    expect(titles).toEqual(['After']);
  });

  test('are not pushed to a signed-out phone', async () => {
    await phone.auth.signOut();

    expect(await phone.push.register()).toBe('refused');
  });
});

describe('subscriptions', () => {
  test('lists a plan that the script publishes', async () => {
    const args = [
      'publish-plan',
      '--project',
      DEMO_PROJECT_ID,
      '--benefit',
      'Help',
      '--benefit',
      'More',
    ];
    for (const [name, value] of Object.entries(planOptions)) args.push(`--${name}`, value);
    publishedPaths.push(`subscriptionPlans/${planId}`);

    await promisify(execFile)('npm', ['run', 'operator', '--', ...args], { env: process.env });

    expect(await phone.subscriptions.listPlans()).toContainEqual({
      id: planId,
      name: 'Yearly',
      pricePaise: 1_990_50,
      durationMonths: 12,
      benefits: ['Help', 'More'],
    });
  });

  test('reports the entitlement that the operator sets', async () => {
    await runCommand('publish-plan', planOptions);

    await runCommand('set-entitlement', {
      email: account.email,
      plan: planId,
      until: '2028-01-09',
    });

    expect(await phone.subscriptions.status()).toEqual({
      planId,
      planName: 'Yearly',
      endDate: '2028-01-09',
    });
  });

  test('grants nothing for a purchase or a restore', async () => {
    expect(await phone.subscriptions.purchase(planId)).toEqual({ outcome: 'unavailable' });
    expect(await phone.subscriptions.restore()).toEqual({ outcome: 'unavailable' });
    expect(await phone.subscriptions.status()).toBeNull();
  });
});

test('mark-restored gives a library an epoch, and skips receipt numbers', async () => {
  const library = await seedLibrary(server);

  await runCommand('mark-restored', { library: library.libraryId, 'skip-receipts': '500' });

  expect(await library.fetchLibrary()).toMatchObject({
    restoreEpoch: expect.any(Number),
    restoredSequenceNumber: 2,
    nextReceiptNo: 501,
  });
});

test.each([
  ['mark-restored', {}, '--skip-receipts is required.'],
  ['publish-notice', { title: 'Title' }, '--body is required.'],
  ['publish-notice', { title: 'Title', body: 'Text', kind: 'offer' }, '--kind: '],
  ['publish-plan', { ...planOptions, price: '-5' }, '--price: Enter an amount'],
  ['publish-plan', { ...planOptions, months: '37' }, '--months: Enter a number from 1 to 36.'],
  ['publish-plan', { ...planOptions, plan: 'a/b' }, '--plan: Use lower-case letters'],
  [
    'set-entitlement',
    { email: 'a@example.com', plan: 'x', until: '9/1/28' },
    '--until: Use YYYY-MM-DD.',
  ],
  [
    'set-entitlement',
    { email: 'a@example.com', plan: 'x', until: '2028-01-09' },
    '--plan: No subscription plan',
  ],
])('%s refuses bad options (case %#)', async (name, options, expectedMessage) => {
  await expect(runCommand(name, options)).rejects.toThrow(expectedMessage);
});
