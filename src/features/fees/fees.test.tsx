import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedInvoice, waitForPayments } from '../../../test/support/invoiceScreens';
import { buildPayment } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';
import { closeStudentSheets } from '../../hooks/studentSheets';
import * as amountsTextModule from './InvoiceAmountsText';

afterEach(() => {
  jest.restoreAllMocks();
  act(closeStudentSheets);
});

describe('Fee History', () => {
  test('totals the month that is chosen in the period sheet', async () => {
    const { library, studentId, invoiceId } = await seedInvoice(500_00);
    await library.runMutations([
      buildPayment({ studentId, invoiceId, amountPaise: 200_00, paidOn: '2026-12-31' }),
    ]);
    await renderApp('/fees', { library });

    await pressControl('Period: All dates');
    await pressControl('December 2026', 'radio');

    expect(await screen.findByLabelText('Total paid: ₹200')).toBeOnTheScreen();
  });

  test('a payment re-renders its own invoice row and no other', async () => {
    const { library, invoiceId } = await seedInvoice(500_00);
    await library.admitStudent({ name: 'Bimal', seatLabel: 'S2' });
    await library.admitStudent({ name: 'Charu', seatLabel: 'S3' });
    // Each row renders one `InvoiceAmountsText`, which is not memoized.
    const figuresSpy = jest.spyOn(amountsTextModule, 'InvoiceAmountsText');
    const app = await renderApp('/fees', { library });
    expect(await screen.findAllByTestId('invoice-card')).toHaveLength(3);
    await app.goOffline();
    await pressControl(/^Collect, Asha/);
    figuresSpy.mockClear();

    await fillField('Amount', '100');
    await pressControl('Record ₹100 in cash');
    await screen.findByText('Pending sync');

    const renderedInvoices = figuresSpy.mock.calls.map(([{ amounts }]) => amounts);
    expect(renderedInvoices).toMatchObject([{ id: invoiceId, paidPaise: 600_00 }]);
  });

  test('a link replaces the search that was left on the tab, each time', async () => {
    const { library } = await seedInvoice(500_00);
    await renderApp('/fees?status=open', { library });
    await fillField('Search', 'Zoya');
    await screen.findByText('No matches');

    act(() => router.navigate('/'));
    act(() => router.navigate('/fees?status=open'));

    expect(await screen.findByLabelText('Total due: ₹300')).toBeOnTheScreen();
  });

  test('shows an invoice as Waived once its due is waived', async () => {
    const { library } = await seedInvoice(0);
    await renderApp('/fees', { library });
    await pressControl(/^Asha/);
    await pressControl('Waive');

    await pressControl('Waive ₹800');

    expect(await screen.findByText('Waived')).toBeOnTheScreen();
  });

  test('is not shown to a manager without the fees permission', async () => {
    const { library, invoiceId } = await seedInvoice(500_00);

    await renderApp(`/invoice/${invoiceId}/receipt`, { library, permissions: ['finance_view'] });

    expect(await screen.findByText('You do not have access')).toBeOnTheScreen();
  });
});

describe('Edit invoice', () => {
  test('offers to refund what was overpaid once the fee is lowered', async () => {
    const { library, invoiceId } = await seedInvoice(800_00);
    await renderApp(`/invoice/${invoiceId}/edit`, { library });
    await fillField('Fee', '700');
    await pressControl('Save invoice');

    await pressControl('Refund ₹100');
    await pressControl('Refund ₹100 in cash');

    await waitForPayments(library, [100_00, 800_00]);
    expect(await library.listRecords('invoices')).toMatchObject([
      { amountPaise: 700_00, paidPaise: 700_00 },
    ]);
  });

  test('shows the fee that a refund has lowered', async () => {
    const { library, invoiceId } = await seedInvoice(800_00);
    await renderApp(`/invoice/${invoiceId}/edit`, { library });
    await pressControl('Refund');
    await fillField('Amount', '300');

    await pressControl('Refund ₹300 in cash');

    await waitFor(() =>
      expect(screen.getByLabelText('Fee', { includeHiddenElements: true })).toHaveDisplayValue(
        '500',
      ),
    );
  });

  test('starts a refund in the mode of its payment', async () => {
    const library = await seedTestLibrary();
    const { invoiceId } = await library.admitStudent({ paidPaise: 800_00, mode: 'upi' });
    await renderApp(`/invoice/${invoiceId}/edit`, { library });

    await pressControl('Refund');

    expect(await screen.findByRole('radio', { name: 'UPI' })).toBeChecked();
  });

  test('corrects the amount of a payment', async () => {
    const { library, invoiceId } = await seedInvoice(500_00);
    await renderApp(`/invoice/${invoiceId}/edit`, { library });
    await pressControl(/^Correct payment of ₹500/);
    await fillField('Amount', '600');

    await pressControl('Save as ₹600 in cash');

    expect(await screen.findByText('Voided: Replaced by a correction')).toBeOnTheScreen();
    await waitForPayments(library, [500_00, 600_00]);
  });

  test('keeps a voided payment visible with its reason', async () => {
    const { library, invoiceId } = await seedInvoice(500_00);
    await renderApp(`/invoice/${invoiceId}/edit`, { library });
    await pressControl(/^Void ₹500/);
    await pressControl('Entered twice', 'radio');

    await pressControl('Void ₹500 payment');

    expect(await screen.findByText('Voided: Entered twice')).toBeOnTheScreen();
    expect(screen.getByText('₹500 · Cash')).toHaveStyle({ textDecorationLine: 'line-through' });
  });
});

describe('Receipt', () => {
  test("opens an invoice's editor from its receipt", async () => {
    const { library, invoiceId } = await seedInvoice(800_00);
    await renderApp(`/invoice/${invoiceId}/receipt`, { library });

    await pressControl('Edit invoice');

    expect(screen).toHavePathname(`/invoice/${invoiceId}/edit`);
  });

  test('opens WhatsApp with the text of the receipt', async () => {
    const { library, invoiceId } = await seedInvoice(500_00);
    const { services } = await renderApp(`/invoice/${invoiceId}/receipt`, { library });

    await pressControl('WhatsApp');

    expect(decodeURIComponent(services.links.openedUrls[0]!)).toMatch(/No\. 1[^]*Due: ₹300$/);
  });

  test('says so when the PDF cannot be made', async () => {
    const { library, invoiceId } = await seedInvoice(500_00);
    const { services } = await renderApp(`/invoice/${invoiceId}/receipt`, { library });
    jest.spyOn(services.pdf, 'renderPdf').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Share as PDF');

    expect(await screen.findByText(/The PDF could not be made/)).toBeOnTheScreen();
  });
});
