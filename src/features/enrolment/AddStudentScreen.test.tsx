import { screen, waitFor } from '@testing-library/react-native';

import { buildDeparture } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

async function fillStudent(name = 'Anjali Mishra', mobile = '+91 98123 40567') {
  await fillField('Name', name);
  await fillField('Mobile', mobile);
}

async function takePhoto() {
  await pressControl(/^(Add|Change) photo$/);
  await pressControl('Take a photo');
}

describe('Add student', () => {
  test('admits a student from Home with a part payment', async () => {
    const library = await seedTestLibrary();
    await renderApp('/', { library });

    await pressControl('Add Student');
    await fillStudent();
    await fillField('Paid now', '500');
    expect(screen.getByText('₹300 will be due')).toBeOnTheScreen();
    await pressControl('Save student');

    expect(await screen.findByText('Anjali Mishra added on S1 · ₹500 in cash')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await library.listRecords('invoices')).toMatchObject([
        { amountPaise: 800_00, paidPaise: 500_00, receiptNo: 1 },
      ]),
    );
    expect(await library.listRecords('students')).toMatchObject([{ mobile: '9812340567' }]);
  });

  test('shows no amount without the fees permission, and bills the plan unpaid', async () => {
    const library = await seedTestLibrary({ plan: { registrationFeePaise: 100_00 } });
    await renderApp('/student/new', { library, permissions: ['students'] });

    await fillStudent();
    expect(screen.queryByText(/₹/)).toBeNull();
    await pressControl('Save student');

    await waitFor(async () =>
      expect(await library.listRecords('invoices')).toMatchObject([
        { amountPaise: 900_00, paidPaise: 0 },
      ]),
    );
  });

  test('creates the first plan without losing the form', async () => {
    const library = await seedTestLibrary({ plan: null });
    await renderApp('/student/new', { library });
    await fillStudent();

    await pressControl('Create a plan');
    await fillField('Fee', '700');
    await pressControl('Save plan');

    expect(await screen.findByText('Total ₹700')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anjali Mishra');
  });

  test('names the student who has the mobile number', async () => {
    const library = await seedTestLibrary();
    await library.admitStudent({ name: 'Meera', mobile: '9812340567' });
    await renderApp('/student/new', { library });

    await fillStudent();

    expect(await screen.findByText('This mobile number belongs to Meera.')).toBeOnTheScreen();
  });

  test('offers Rejoin for the number of a student who left', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({ mobile: '9812340567' });
    await library.runMutations([buildDeparture(studentId)]);
    await renderApp('/student/new', { library });

    await fillStudent();
    await pressControl('Rejoin');

    await waitFor(() => expect(screen).toHavePathname(`/student/${studentId}/rejoin`));
  });

  test('corrects a refused admission on a later day, and keeps the date of its payment', async () => {
    const library = await seedTestLibrary();
    const app = await renderApp('/student/new', { library });
    await fillStudent();
    await app.goOffline();
    await fillField('Paid now', '500');
    await pressControl('UPI', 'radio');
    await pressControl('Save student');
    await screen.findByText(/added on S1/);
    await library.admitStudent({ name: 'Meera', seatLabel: 'S1' });
    await app.goOnline();
    library.server.clock.advanceTime(24 * 60 * 60 * 1000);
    await app.restartApp('/sync');

    await pressControl('Pick another seat');
    await pressControl('Use S2 instead');
    await pressControl('Save student');

    await waitFor(async () =>
      expect(await library.listRecords('payments')).toMatchObject([
        { amountPaise: 500_00, mode: 'upi', paidOn: '2027-01-10' },
      ]),
    );
    expect(screen.queryByRole('button', { name: 'Pick another seat' })).toBeNull();
  });
});

describe('a student photo', () => {
  test('is left out after a denied permission, which offers Settings', async () => {
    const library = await seedTestLibrary();
    const { services } = await renderApp('/student/new', { library });
    services.photos.nextStatus = 'denied';
    await fillStudent();

    await takePhoto();
    await pressControl('Open Settings');
    await pressControl('Save student');

    await waitFor(async () =>
      expect(await library.listRecords('students')).toMatchObject([{ photoPath: null }]),
    );
    expect(services.links.settingsOpenCount).toBe(1);
  });

  test('is deleted once another has replaced it', async () => {
    const library = await seedTestLibrary();
    const { services } = await renderApp('/student/new', { library });
    await fillStudent();
    await takePhoto();
    await takePhoto();
    await waitFor(() => expect(services.photos.photoPaths.size).toBe(2));
    const [, secondPath] = services.photos.photoPaths;

    await pressControl('Save student');

    await waitFor(() => expect([...services.photos.photoPaths]).toEqual([secondPath]));
    expect(await library.listRecords('students')).toMatchObject([{ photoPath: secondPath }]);
  });

  test('is recovered with the form after the app was ended during the pick', async () => {
    const photoPath = 'photos/00000000-0000-4000-8000-00000000000a.jpg';
    const library = await seedTestLibrary();
    const app = await renderApp('/student/new', { library });
    await fillStudent();
    await fillField('Paid now', '500');
    app.services.photos.pickPhoto = () => new Promise(() => {});
    await takePhoto();
    app.services.photos.pendingPhotoPath = photoPath;

    await app.restartApp('/');
    await pressControl('Save student');

    await waitFor(async () =>
      expect(await library.listRecords('students')).toMatchObject([
        { name: 'Anjali Mishra', photoPath },
      ]),
    );
    expect(await library.listRecords('payments')).toMatchObject([{ amountPaise: 500_00 }]);
  });
});
