import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { importRegister } from '../../../test/support/registerImport';
import { getReceipt } from '../../domain';
import { buildInvoiceReceipt } from '../../features/fees/receipts/receipt';

async function listImportedCharges(lines: string[], planFields = {}) {
  const library = await createLibraryFixture();
  await library.addPlan({ name: 'Regular', ...planFields });
  await importRegister(library, lines);
  const [{ id }] = library.view.listRecords('invoices');
  return buildInvoiceReceipt(getReceipt(library.view, library.today, id)).charges;
}

test('lists earlier dues apart from the fee', async () => {
  const charges = await listImportedCharges([
    'Name,Mobile,Plan,Fee,Old dues',
    'Kavya,9000050001,Regular,800,300',
  ]);

  expect(charges).toEqual([
    { label: 'Fee', value: '₹800' },
    { label: 'Earlier dues', value: '₹300' },
    { label: 'Total', value: '₹1,100' },
  ]);
});

test("does not charge the plan's registration fee", async () => {
  const charges = await listImportedCharges(['Name,Mobile,Plan', 'Kavya,9000050001,Regular'], {
    registrationFeePaise: 100_00,
  });

  expect(charges).toEqual([{ label: 'Fee', value: '₹800' }]);
});
