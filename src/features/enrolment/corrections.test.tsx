import { screen } from '@testing-library/react-native';

import {
  buildDeparture,
  buildEnrolment,
  buildRejoin,
  buildRenewal,
} from '../../../test/support/mutationBuilders';
import { seedTestLibrary, type TestLibrary } from '../../../test/support/renderApp';
import { renderQueuedMutations } from '../../../test/support/renderQueuedMutations';
import { fillField, pressControl, waitForRecord } from '../../../test/support/screenActions';
import type { Mutation } from '../../domain';

/** Queues `mutation` offline while another phone admits Meera on S2, and opens the Sync screen. */
async function renderRejection(library: TestLibrary, mutation: Mutation) {
  await renderQueuedMutations(library, [mutation], () =>
    library.admitStudent({ name: 'Meera', mobile: '9123400002', seatLabel: 'S2' }),
  );
  await pressControl(/^(Pick another seat|Correct)$/);
  expect(await screen.findByText(/^This was not saved.*Meera/)).toBeOnTheScreen();
}

async function seedStudent() {
  const library = await seedTestLibrary();
  const ids = await library.admitStudent({ startDate: '2026-12-15', paidPaise: 800_00 });
  const onSecondSeat = {
    studentId: ids.studentId,
    planId: library.planId,
    seatId: library.getSeatId('S2'),
  };
  return { library, onSecondSeat, ...ids };
}

const AGREED_AMOUNTS = {
  feePaise: 750_00,
  discountPaise: 50_00,
  paidPaise: 300_00,
  paidOn: '2027-01-09',
};

describe('a correction', () => {
  test.each([
    ['renewal', buildRenewal, 'Save renewal'],
    ['rejoin', buildRejoin, 'Save rejoin'],
  ])('of a %s keeps its amounts, ids and payment date', async (kind, buildMutation, saveLabel) => {
    const { library, studentId, onSecondSeat } = await seedStudent();
    if (kind === 'rejoin') await library.runMutations([buildDeparture(studentId)]);
    const mutation = buildMutation({ ...onSecondSeat, ...AGREED_AMOUNTS, startDate: '2027-01-14' });
    await renderRejection(library, mutation);

    await pressControl('Use S1 instead');
    await pressControl(saveLabel);

    await waitForRecord(library, 'payments', { ...mutation.input.payment });
    await waitForRecord(library, 'invoices', {
      id: mutation.input.invoice.id,
      amountPaise: 750_00,
      discountPaise: 50_00,
    });
  });

  test('of an imported row keeps its invoice date', async () => {
    const library = await seedTestLibrary();
    const { input } = library.buildAdmission({ seatLabel: 'S2', startDate: '2027-01-02' });
    const registerDates = { issuedOn: '2027-01-02', seatAssignedOn: null, leftAt: null };
    await renderRejection(library, {
      type: 'importStudent',
      input: { ...input, ...registerDates },
    });

    await pressControl('Use S1 instead');
    await pressControl('Save student');

    await waitForRecord(library, 'invoices', { id: input.invoice.id, issuedOn: '2027-01-02' });
  });

  test('of an imported row keeps its earlier dues', async () => {
    const library = await seedTestLibrary();
    const { input } = library.buildAdmission({ seatLabel: 'S2', feePaise: 1_100_00 });
    const invoice = { ...input.invoice, earlierDuePaise: 300_00 };
    const registerDates = { issuedOn: '2027-01-10', seatAssignedOn: null, leftAt: null };
    await renderRejection(library, {
      type: 'importStudent',
      input: { ...input, ...registerDates, invoice },
    });

    await pressControl('Use S1 instead');
    await pressControl('Save student');

    await waitForRecord(library, 'invoices', { amountPaise: 1_100_00, earlierDuePaise: 300_00 });
  });

  test('of a resumed membership still issues no invoice', async () => {
    const { library, studentId, onSecondSeat } = await seedStudent();
    await library.runMutations([buildDeparture(studentId)]);
    const { membership } = buildEnrolment({ ...onSecondSeat, endDate: '2027-01-13' });
    await renderRejection(library, {
      type: 'resumeMembership',
      input: { studentId, mobile: '9123400003', membership },
    });

    await pressControl('Use S1 instead');
    await pressControl('Resume membership');

    await waitForRecord(library, 'memberships', { id: membership.id, endDate: '2027-01-13' });
    await waitForRecord(library, 'students', { id: studentId, mobile: '9123400003' });
    expect(await library.listRecords('invoices')).toHaveLength(2);
  });

  test('of a membership edit keeps its end date and amount', async () => {
    const { library, membershipId, onSecondSeat } = await seedStudent();
    const changes = { seatId: onSecondSeat.seatId, endDate: '2027-01-20' };
    await renderRejection(library, {
      type: 'editMembership',
      input: { membershipId, changes, invoiceAmountPaise: 950_00 },
    });

    await pressControl('Use S1 instead');
    await pressControl('Save changes');

    await waitForRecord(library, 'invoices', {
      membershipId,
      endDate: '2027-01-20',
      amountPaise: 950_00,
    });
  });

  test('of a student edit keeps its other changes', async () => {
    const { library, studentId } = await seedStudent();
    const changes = { name: 'Anjali Mishra', mobile: '9123400002' };
    await renderRejection(library, { type: 'editStudent', input: { studentId, changes } });

    await fillField('Mobile', '9123400003');
    await pressControl('Save changes');

    await waitForRecord(library, 'students', { name: 'Anjali Mishra', mobile: '9123400003' });
  });
});
