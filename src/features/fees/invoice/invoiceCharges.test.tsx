import { screen } from '@testing-library/react-native';

import { renderApp, seedTestLibrary } from '../../../../test/support/renderApp';
import { fillField, pressControl, waitForRecord } from '../../../../test/support/screenActions';

async function renderInvoiceEditor() {
  const library = await seedTestLibrary();
  const { invoiceId } = await library.admitStudent({ registrationFeePaise: 100_00 });
  await renderApp(`/invoice/${invoiceId}/edit`, { library });
  return library;
}

test('editing the fee keeps the registration fee on top', async () => {
  const library = await renderInvoiceEditor();

  await fillField('Fee', '700');
  await pressControl('Save invoice');

  await waitForRecord(library, 'invoices', { amountPaise: 800_00, registrationFeePaise: 100_00 });
});

test('clearing the registration fee takes it off the amount', async () => {
  const library = await renderInvoiceEditor();

  await fillField('Registration', '');
  await pressControl('Save invoice');

  await waitForRecord(library, 'invoices', { amountPaise: 800_00, registrationFeePaise: 0 });
});

test('charges that add up to more than the limit are refused', async () => {
  await renderInvoiceEditor();

  await fillField('Fee', '10,00,000');
  await pressControl('Save invoice');

  expect(await screen.findByText('An invoice cannot be above ₹10,00,000.')).toBeOnTheScreen();
});

test('a named charge is added on top', async () => {
  const library = await renderInvoiceEditor();
  await pressControl('Add a charge');

  await fillField('Charge for', 'Lost key');
  await fillField('Amount', '50');
  await pressControl('Save invoice');

  await waitForRecord(library, 'invoices', {
    amountPaise: 950_00,
    charges: [{ kind: 'other', name: 'Lost key', amountPaise: 50_00 }],
  });
});
