import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildDeparture, buildPlan, buildShift } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';
import * as textModule from '../../components/primitives/Text';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Asha has S1 in the morning, Bala has S1 in the evening, and Chitra has S2 all day. */
async function seedShiftLibrary() {
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const [morningId, eveningId] = [morning.input.id, evening.input.id];
  const plan = buildPlan({
    name: 'Half day',
    type: 'shift',
    shiftPricesPaise: { [morningId]: 500_00, [eveningId]: 500_00 },
  });
  const library = await seedTestLibrary({ mutations: [morning, evening, plan] });
  const planId = plan.input.id;
  await library.admitStudent({ name: 'Asha', planId, shiftId: morningId });
  await library.admitStudent({ name: 'Bala', planId, shiftId: eveningId });
  const chitra = await library.admitStudent({ name: 'Chitra', seatLabel: 'S2', paidPaise: 500_00 });
  return { library, eveningId, chitra };
}

afterEach(() => jest.restoreAllMocks());

describe('the seat map', () => {
  test('a tile says in a word that its holder is expiring', async () => {
    const library = await seedTestLibrary();
    await library.admitStudent({ name: 'Asha Rao', endDate: '2027-01-13', paidPaise: 800_00 });
    await renderApp('/seats', { library });
    expect(await findButton(/^S1, .*Asha, Expiring$/)).toBeOnTheScreen();
  });

  test('the list layout is remembered after a restart', async () => {
    const app = await renderApp('/seats', { library: await seedTestLibrary() });
    await pressControl('More actions');
    await pressControl('Show as list');
    await app.restartApp();
    await pressControl('More actions');
    expect(await findButton('Show as grid')).toBeOnTheScreen();
  });

  test('it opens on the shift that is running', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats', { library });
    expect(await screen.findByRole('tab', { name: 'Morning' })).toBeSelected();
  });

  test('an admission renders the text of its own tile again and of no other', async () => {
    const library = await seedTestLibrary();
    await library.admitStudent({ name: 'Bala', seatLabel: 'S2' });
    const textSpy = jest.spyOn(textModule, 'Text');
    await renderApp('/seats', { library });
    await findButton('S5, Free');
    textSpy.mockClear();
    await library.admitStudent({ name: 'Asha', paidPaise: 800_00 });
    await findButton('S1, Asha');
    const texts = textSpy.mock.calls.map(([{ children }]) => String(children));
    expect(texts.filter((text) => /^S\d$/.test(text))).toEqual(['S1']);
  });
});

describe('the seat sheet', () => {
  test('it shows the due to a member with the fees permission', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats', { library, permissions: ['seats', 'fees'] });
    await pressControl(/^S2, ₹300, Chitra/);
    expect(await screen.findByText('₹300 due')).toBeOnTheScreen();
  });

  test('without the students permission it does not offer a new student', async () => {
    await renderApp('/seats', { library: await seedTestLibrary(), permissions: ['seats'] });
    await pressControl('S1, Free');
    await pressControl('Assign student');
    await findButton(/Existing student/);
    expect(screen.queryByText('New student')).toBeNull();
  });

  test('a new student gets the seat and the filtered shift', async () => {
    const { library, eveningId } = await seedShiftLibrary();
    await renderApp(`/seats?shiftId=${eveningId}`, { library });
    await pressControl('S3, Free');
    await pressControl('Assign student');
    await pressControl(/New student/);
    expect(screen).toHavePathnameWithParams(
      `/student/new?seatId=${library.getSeatId('S3')}&shiftId=${eveningId}`,
    );
  });

  test('a new student for the full day gets a full-day plan, though shifts sell more', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats?status=all', { library });
    await pressControl('S3, Free');
    await pressControl('Assign student');
    await pressControl(/New student/);
    expect(await screen.findByRole('radio', { name: /Monthly/ })).toBeChecked();
  });

  test('an unused seat can be deleted', async () => {
    await renderApp('/seats', { library: await seedTestLibrary() });
    await pressControl('S3, Free');
    await pressControl('Delete seat');
    await screen.findByText('Delete S3?');
    await pressControl('Delete seat');
    await screen.findByText('S3 deleted');
    expect(screen.queryByText('S3')).toBeNull();
  });

  test('a left student is assigned through Rejoin', async () => {
    const { library, chitra } = await seedShiftLibrary();
    await library.runMutations([buildDeparture(chitra.studentId)]);
    await renderApp('/seats', { library });
    await pressControl('S3, Free');
    await pressControl('Assign student');
    await pressControl(/Existing student/);
    await pressControl(/Chitra/);
    expect(screen).toHavePathname(`/student/${chitra.studentId}/rejoin`);
  });

  test('a move made offline shows as pending on the new seat', async () => {
    const { library } = await seedShiftLibrary();
    const app = await renderApp('/seats', { library });
    await pressControl(/^S2, ₹300, Chitra/);
    await app.goOffline();
    await pressControl('Move Chitra');
    await pressControl('S4, free', 'radio');
    await pressControl('Move student');
    expect(await findButton('S4, ₹300, Chitra, owes ₹300, Pending sync')).toBeOnTheScreen();
  });

  test('a move lists only the free seats at first', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats', { library });
    await pressControl(/^S2, ₹300, Chitra/);
    await pressControl('Move Chitra');
    await screen.findByRole('radio', { name: 'S4, free' });
    expect(screen.queryByRole('radio', { name: /^S1,/ })).not.toBeOnTheScreen();
  });

  test('deactivating an occupied seat names its holder', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats', { library });
    await pressControl(/^S2, ₹300, Chitra/);
    await pressControl('Deactivate');
    expect(await screen.findByText('S2 is booked by Chitra. Move them first.')).toBeOnTheScreen();
  });

  test('an inactive seat can be reactivated from its filter', async () => {
    const library = await seedTestLibrary();
    await library.runMutations([
      {
        type: 'editSeat',
        input: { seatId: library.getSeatId('S1'), changes: { isActive: false } },
      },
    ]);
    await renderApp('/seats', { library });
    await pressControl('Not in use 1', 'radio');
    await pressControl('S1, Inactive');
    await pressControl('Reactivate');
    expect(await screen.findByRole('radio', { name: 'All 5' })).toBeOnTheScreen();
  });

  test('a rename to the label of another seat is refused', async () => {
    await renderApp('/seats', { library: await seedTestLibrary() });
    await pressControl('S1, Free');
    await pressControl('Rename');
    await fillField('Seat label', 'S2');
    await pressControl('Save label');
    expect(await screen.findByText('There is already a seat called S2.')).toBeOnTheScreen();
  });
});

describe('Exchange mode', () => {
  test('a refusal names the student who is in the way', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats?status=all', { library });
    await pressControl('Exchange seats');
    await pressControl(/^S2, ₹300, Chitra/);
    await pressControl(/^S1, .*Asha/);
    await pressControl(/Bala/);
    await pressControl('Confirm exchange');
    expect(
      await screen.findByText('S1 is taken by Asha for Morning, 10 Jan – 8 Feb.'),
    ).toBeOnTheScreen();
  });

  test('tapping the selected seat again deselects it', async () => {
    const { library } = await seedShiftLibrary();
    await renderApp('/seats', { library });
    await pressControl('Exchange seats');
    await pressControl(/^S2, ₹300, Chitra/);
    await pressControl(/^S2, ₹300, Chitra.*Selected$/);
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button leaves the mode', async () => {
      await renderApp('/seats', { library: await seedTestLibrary() });
      const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
      await pressControl('Exchange seats');
      act(() => void listenerSpy.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
      expect(screen.queryByText('Step 1 of 2')).toBeNull();
    });
  }
});

test('a typed range adds its seats', async () => {
  const library = await seedTestLibrary();
  await renderApp('/seats', { library });
  await pressControl('More actions');
  await pressControl('Add seats');
  await fillField('Label or range', 'A1 to 20');
  await pressControl('Add 20 seats');
  await waitFor(async () => expect(await library.listRecords('seats')).toHaveLength(25));
});
