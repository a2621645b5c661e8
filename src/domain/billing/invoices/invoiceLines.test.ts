import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { listInvoiceLines, type Charge } from '../../index';

const LOST_KEY: Charge = { kind: 'other', name: 'Lost key', amountPaise: 50_00 };
const LOCKER: Charge = { kind: 'locker', name: 'L4', amountPaise: 100_00 };

async function buildAdmission(charges: Charge[]) {
  const library = await createLibraryFixture();
  const admission = library.buildAdmission({ registrationFeePaise: 200_00 });
  admission.input.invoice.charges = charges;
  return { library, admission };
}

test("an invoice's amount is the sum of its lines", async () => {
  const { library, admission } = await buildAdmission([LOCKER, LOST_KEY]);

  await library.acceptMutation(admission);

  const invoice = library.getRecord('invoices', admission.input.invoice.id);
  expect(invoice.amountPaise).toBe(1_150_00);
  expect(listInvoiceLines(invoice)).toEqual([
    { kind: 'fee', name: '', amountPaise: 800_00 },
    { kind: 'registration', name: '', amountPaise: 200_00 },
    LOCKER,
    LOST_KEY,
  ]);
});

test('an invoice of release 1.0 has one line, the fee', () => {
  expect(listInvoiceLines({ amountPaise: 800_00 })).toEqual([
    { kind: 'fee', name: '', amountPaise: 800_00 },
  ]);
});

test('a lower amount comes off the fee, and then off the last charge', () => {
  const lines = listInvoiceLines({ amountPaise: 120_00, charges: [LOCKER, LOST_KEY] });

  expect(lines.map(({ amountPaise }) => amountPaise)).toEqual([0, 100_00, 20_00]);
});

test('refuses charges that could make more than 20 lines', async () => {
  const { library, admission } = await buildAdmission(Array(18).fill(LOST_KEY));

  expect(await library.getRejection(admission)).toMatchObject({ code: 'invalidInput' });
});
