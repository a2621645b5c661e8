import { act, screen } from '@testing-library/react-native';

import { buildDeparture, buildPlan } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../../test/support/screenActions';

describe('Renew', () => {
  test('bills the next period in full, without a registration fee', async () => {
    const library = await seedTestLibrary({ plan: { registrationFeePaise: 100_00 } });
    const { studentId } = await library.admitStudent({
      seatLabel: 'S3',
      startDate: '2026-12-15',
      paidPaise: 800_00,
    });
    await renderApp(`/student/${studentId}/renew`, { library });

    await pressControl('Full ₹800');
    await pressControl('Save renewal');

    await waitForRecord(library, 'invoices', {
      seatLabel: 'S3',
      startDate: '2027-01-14',
      endDate: '2027-02-12',
      amountPaise: 800_00,
      paidPaise: 800_00,
    });
  });

  test('records no payment for "Save unpaid"', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({ startDate: '2026-12-15' });
    await renderApp(`/student/${studentId}/renew`, { library });

    await pressControl('Save unpaid');

    await waitForRecord(library, 'invoices', { startDate: '2027-01-14', paidPaise: 0 });
  });

  test('records no payment for a typed 0', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({ startDate: '2026-12-15' });
    await renderApp(`/student/${studentId}/renew`, { library });

    await fillField('Paid now', '0');
    expect(screen.queryByRole('button', { name: /^Record/ })).toBeNull();
    await pressControl('Save renewal');

    await waitForRecord(library, 'invoices', { startDate: '2027-01-14', paidPaise: 0 });
  });

  test('says when a continued period has already ended', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({ startDate: '2026-10-01' });
    await renderApp(`/student/${studentId}/renew`, { library });

    await pressControl('Continue from 31 Oct 2026', 'radio');

    expect(screen.getByText(/^This period ended on 29 Nov 2026/)).toBeOnTheScreen();
  });

  test('records the full fee in the chosen mode', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({ paidPaise: 800_00 });
    await renderApp(`/student/${studentId}/renew`, { library });

    await pressControl('UPI', 'radio');
    await pressControl('Record ₹800 by UPI');

    await waitForRecord(library, 'payments', { amountPaise: 800_00, mode: 'upi' });
  });

  test('continues an expired membership from its end date in one tap', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({ startDate: '2026-12-05' });
    await renderApp(`/student/${studentId}/renew`, { library });

    await pressControl('Continue from 4 Jan', 'radio');
    await pressControl('Save unpaid');

    await waitForRecord(library, 'memberships', { startDate: '2027-01-04', endDate: '2027-02-02' });
  });
});

describe('Rejoin', () => {
  async function seedLeftStudent() {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent({
      mobile: '9123400001',
      startDate: '2027-01-01',
      paidPaise: 800_00,
    });
    await library.runMutations([buildDeparture(studentId)]);
    return { library, studentId };
  }

  test('resumes the paid days without an invoice', async () => {
    const { library, studentId } = await seedLeftStudent();
    await renderApp(`/student/${studentId}/rejoin`, { library });

    await pressControl('Resume membership');

    await waitForRecord(library, 'memberships', {
      startDate: '2027-01-10',
      endDate: '2027-01-30',
      releasedOn: null,
    });
    expect(await library.listRecords('invoices')).toHaveLength(1);
  });

  test('asks for another mobile number and seat when both have been taken', async () => {
    const { library, studentId } = await seedLeftStudent();
    await library.admitStudent({ name: 'Meera', mobile: '9123400001' });
    await renderApp(`/student/${studentId}/rejoin`, { library });
    expect(await screen.findByText('This mobile number belongs to Meera.')).toBeOnTheScreen();

    await fillField('Mobile', '9123400002');
    await pressControl('New membership', 'radio');
    await pressControl('Use S2 instead');
    await pressControl('Save rejoin');

    await waitForRecord(library, 'students', { id: studentId, mobile: '9123400002', leftAt: null });
    await waitForRecord(library, 'invoices', { studentId, seatLabel: 'S2', endDate: '2027-02-08' });
  });
});

describe('Edit membership', () => {
  async function renderPlanChange(admission = {}) {
    const quarterlyPlan = buildPlan({ name: 'Quarterly', unitCount: 90, pricePaise: 2_100_00 });
    const library = await seedTestLibrary({ mutations: [quarterlyPlan] });
    const { membershipId } = await library.admitStudent(admission);
    await renderApp(`/membership/${membershipId}`, { library });
    await pressControl('Quarterly · ₹2,100', 'radio');
    return library;
  }

  test('takes the renewal on the old seat along', async () => {
    const library = await seedTestLibrary();
    const { studentId, membershipId } = await library.admitStudent();
    await library.renewMembership(studentId);
    await renderApp(`/membership/${membershipId}`, { library });

    await pressControl(/^Seat · /);
    await pressControl('S2, free', 'radio');
    expect(await screen.findByText('Move the renewal to S2 too')).toBeOnTheScreen();
    await pressControl('Save changes');

    await waitForRecord(library, 'invoices', { startDate: '2027-02-09', seatLabel: 'S2' });
  });

  test('moves the period with the plan and keeps the amount', async () => {
    const library = await renderPlanChange();

    await pressControl('Save changes');

    await waitForRecord(library, 'invoices', { endDate: '2027-04-09', amountPaise: 800_00 });
  });

  test("takes the new plan's price when the user asks", async () => {
    const library = await renderPlanChange();

    await pressControl('Use this price');
    await pressControl('Save changes');

    await waitForRecord(library, 'invoices', { planName: 'Quarterly', amountPaise: 2_100_00 });
  });

  test("keeps the registration fee on top of the new plan's price", async () => {
    const library = await renderPlanChange({ registrationFeePaise: 100_00 });

    await pressControl('Use this price');
    await pressControl('Save changes');

    await waitForRecord(library, 'invoices', { planName: 'Quarterly', amountPaise: 2_200_00 });
  });
});

describe('Edit student', () => {
  test('keeps a field that another phone changed meanwhile', async () => {
    const library = await seedTestLibrary();
    const { studentId } = await library.admitStudent();
    await renderApp(`/student/${studentId}/edit`, { library });
    await fillField('Name', 'Anjali Mishra');
    await act(() =>
      library.runMutations([
        { type: 'editStudent', input: { studentId, changes: { address: '4 Mall Road' } } },
      ]),
    );

    await pressControl('Save changes');

    await waitForRecord(library, 'students', { name: 'Anjali Mishra', address: '4 Mall Road' });
  });
});
