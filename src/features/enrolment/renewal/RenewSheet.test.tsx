import { act, screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../../../test/support/screenActions';
import { openRenewSheet } from '../../../hooks/studentSheets';

/** The student ends on 13 Jan, and owes ₹200. */
async function renderRenewSheet() {
  const library = await seedTestLibrary();
  const admission = await library.admitStudent({ startDate: '2026-12-15', paidPaise: 600_00 });
  await renderApp('/', { library });
  await act(async () => openRenewSheet({ studentId: admission.studentId }));
  return { library, ...admission };
}

test('three periods and the earlier due are recorded in one act', async () => {
  const { library, invoiceId } = await renderRenewSheet();

  await pressControl('90 days', 'radio');
  await pressControl('Record ₹2,600 in cash');

  await waitForRecord(library, 'invoices', {
    endDate: '2027-04-13',
    amountPaise: 2_400_00,
    paidPaise: 2_400_00,
  });
  await waitForRecord(library, 'invoices', { id: invoiceId, paidPaise: 800_00 });
});

test('a smaller payment pays the earlier due first', async () => {
  const { library } = await renderRenewSheet();

  await pressControl('Pay less');
  await fillField('Paid now', '500');
  await pressControl('Record ₹500 in cash');

  await waitForRecord(library, 'invoices', { startDate: '2027-01-14', paidPaise: 300_00 });
});

test('Cash + UPI is not saved without its cash part', async () => {
  const { library } = await renderRenewSheet();

  await pressControl('Cash + UPI', 'radio');
  await pressControl('Record ₹1,000');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await library.listRecords('memberships')).toHaveLength(1);
});

test('Change opens the full form on the chosen length, where a price is kept', async () => {
  const { library } = await renderRenewSheet();

  await pressControl('90 days', 'radio');
  await pressControl('Change');
  await pressControl('Fee or discount');
  await fillField('Fee', '2100');
  await pressControl('Keep this price for renewals', 'switch');
  await pressControl('Save unpaid');

  await waitForRecord(library, 'students', {
    agreedPrice: expect.objectContaining({ pricePaise: 700_00 }),
  });
});
