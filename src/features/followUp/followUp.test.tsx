import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

/** Asha's membership ends today and Bala's in three days. */
async function seedExpiringStudents() {
  const library = await seedTestLibrary();
  const admission = { startDate: '2026-12-12', paidPaise: 800_00, paidOn: '2026-12-12' };
  const asha = await library.admitStudent({ ...admission, name: 'Asha', mobile: '9123400001' });
  const bala = await library.admitStudent({
    ...admission,
    name: 'Bala',
    mobile: '9123400002',
    seatLabel: 'S2',
    endDate: '2027-01-13',
  });
  return { library, ashaId: asha.studentId, balaId: bala.studentId };
}

const appStateListeners = new Set<(appState: 'active') => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function returnToApp() {
  return act(async () => [...appStateListeners].forEach((listener) => listener('active')));
}

test('a renewal with full payment takes three taps from Home, through the whole list', async () => {
  const { library, ashaId } = await seedExpiringStudents();
  await renderApp('/', { library });

  const tappedLabels = [/^See all and remind/, 'Renew Asha', 'Record ₹800 in cash'];
  for (const label of tappedLabels) await pressControl(label);

  await waitFor(async () =>
    expect(await library.listRecords('invoices')).toContainEqual(
      expect.objectContaining({
        studentId: ashaId,
        startDate: '2027-01-11',
        amountPaise: 800_00,
        paidPaise: 800_00,
      }),
    ),
  );
});

test('a search narrows the list to its matches', async () => {
  const { library } = await seedExpiringStudents();
  await renderApp('/follow-up', { library });

  await fillField('Search', 's2');

  expect(screen.getByText('Bala')).toBeOnTheScreen();
  expect(screen.queryByText('Asha')).not.toBeOnTheScreen();
});

test('Remind all moves to the next student on return, in the chosen language', async () => {
  const { library } = await seedExpiringStudents();
  const { services } = await renderApp('/follow-up', { library });
  await pressControl('Remind all (2)');
  await pressControl('Start with 2');
  await pressControl('हिन्दी', 'radio');
  await pressControl('Open WhatsApp');
  expect(screen.getByText('1 of 2 · Ending today')).toBeOnTheScreen();

  await returnToApp();
  await pressControl('Open WhatsApp');
  await returnToApp();

  expect(services.links.openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringContaining('whatsapp://send?phone=919123400001&text=नमस्ते Asha'),
    expect.stringContaining('whatsapp://send?phone=919123400002&text=नमस्ते Bala'),
  ]);
  expect(screen.getByText(/^WhatsApp was opened for 2 students/)).toBeOnTheScreen();
});

test('Remind all sends the template that is chosen', async () => {
  const { library } = await seedExpiringStudents();
  const template = { title: 'Holiday', body: 'Closed on Friday, {name}', purpose: 'other' };
  await library.runMutations([{ type: 'addTemplate', input: { id: randomUUID(), ...template } }]);
  const { services } = await renderApp('/follow-up', { library });
  await pressControl('Remind all (2)');
  await pressControl('Start with 2');

  await pressControl('Holiday', 'radio');
  await pressControl('Open WhatsApp');

  expect(services.links.openedUrls.map(decodeURIComponent)).toEqual([
    'whatsapp://send?phone=919123400001&text=Closed on Friday, Asha',
  ]);
});

test('Remind all keeps the chosen language for another group in the next round', async () => {
  const { library } = await seedExpiringStudents();
  await library.admitStudent({ name: 'Chand', mobile: '9123400003', seatLabel: 'S3' });
  await renderApp('/follow-up', { library });
  await pressControl('Remind all (3)');
  await pressControl('Start with 3');
  await pressControl('हिन्दी', 'radio');
  for (const label of [
    'Skip',
    'Skip',
    'Skip',
    'Done',
    'Remind all (3)',
    'Start with 3',
    'Skip',
    'Skip',
  ])
    await pressControl(label);

  expect(
    await screen.findByText(/^नमस्ते Chand, North Hall में आपकी ₹800 फ़ीस बाकी है/),
  ).toBeOnTheScreen();
});

test('a call is remembered as contact', async () => {
  const { library } = await seedExpiringStudents();
  await renderApp('/follow-up', { library });
  await pressControl('Call Asha');

  expect(await screen.findByText(/^Called by .* · Today, 10:00 am/)).toBeOnTheScreen();
});

test('an opened reminder is recorded with its date and member, and a skipped one is not', async () => {
  const { library } = await seedExpiringStudents();
  await renderApp('/follow-up', { library });
  await pressControl('Remind all (2)');
  await pressControl('Start with 2');
  await pressControl('Skip');
  await pressControl('Open WhatsApp');

  await waitFor(async () => {
    const students = await library.listRecords('students');
    expect(
      Object.fromEntries(students.map(({ name, lastReminder }) => [name, lastReminder])),
    ).toMatchObject({
      Asha: null,
      Bala: { openedOn: '2027-01-10', openedBy: library.owner.userId },
    });
  });
});

test('a student whom another member reminded today shows who did and is left out', async () => {
  const { library, ashaId } = await seedExpiringStudents();
  const user = await library.addManager(['students'], { displayName: 'Desk' });
  await library.runMutations([{ type: 'recordReminder', input: { studentId: ashaId } }], { user });
  await renderApp('/follow-up', { library });
  expect(await screen.findByText('Reminder opened by Desk · Today, 10:00 am')).toBeOnTheScreen();
  await pressControl('Remind all (1)');
  await pressControl('Start with 1');
  expect(await screen.findByText(/^Hello Bala/)).toBeOnTheScreen();
});

test('a student who is reminded from another phone during the run drops out', async () => {
  const { library, balaId } = await seedExpiringStudents();
  await renderApp('/follow-up', { library });
  await pressControl('Remind all (2)');
  await pressControl('Start with 2');
  await library.runMutations([{ type: 'recordReminder', input: { studentId: balaId } }]);
  await pressControl('Skip');
  expect(await screen.findByText('WhatsApp was not opened for anyone.')).toBeOnTheScreen();
});

test('nothing is recorded when WhatsApp is not installed', async () => {
  const { library } = await seedExpiringStudents();
  const { services } = await renderApp('/follow-up', { library });
  services.links.unhandledSchemes = ['whatsapp'];
  await pressControl('Remind all (2)');
  await pressControl('Start with 2');
  await pressControl('Open WhatsApp');
  await pressControl('Cancel');
  await pressControl('Skip');
  await pressControl('Skip');
  await pressControl('Done');
  expect(await screen.findByRole('button', { name: 'Remind all (2)' })).toBeOnTheScreen();
});
