import { prepareWaiver } from '../../../../test/support/billingActions';
import { createLibraryFixture } from '../../../../test/support/libraryFixture';

test('a waiver of ₹500 clears a due of ₹300 and leaves ₹600 of the next', async () => {
  const library = await createLibraryFixture();
  const { studentId, invoiceId } = await library.admitStudent({ paidPaise: 500_00 });
  const renewal = await library.renewMembership(studentId);

  await library.acceptMutation(prepareWaiver(library, studentId, 500_00));

  expect(library.getRecord('invoices', invoiceId).discountPaise).toBe(300_00);
  expect(library.getRecord('invoices', renewal.invoiceId).discountPaise).toBe(200_00);
});

test('a waiver is kept apart from the discount of the sale', async () => {
  const library = await createLibraryFixture();
  const { studentId, invoiceId } = await library.admitStudent({ discountPaise: 100_00 });

  await library.acceptMutation(prepareWaiver(library, studentId, 700_00));

  expect(library.getRecord('invoices', invoiceId)).toMatchObject({
    discountPaise: 800_00,
    waivedPaise: 700_00,
  });
});

test('removing the discount undoes a waiver', async () => {
  const library = await createLibraryFixture();
  const { studentId, invoiceId } = await library.admitStudent();
  await library.acceptMutation(prepareWaiver(library, studentId, 800_00));

  await library.acceptMutation({
    type: 'editInvoice',
    input: { invoiceId, changes: { discountPaise: 0 } },
  });

  expect(library.getRecord('invoices', invoiceId).waivedPaise).toBe(0);
});
