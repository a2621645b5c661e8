import {
  buildExpense,
  buildRefund,
  buildVoid,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { describeActivity } from './describeActivity';

async function createPaidAdmission() {
  const library = await createLibraryFixture();
  const ids = await library.admitStudent({ name: 'Priya Sharma', paidPaise: 800_00, mode: 'upi' });
  return { library, ...ids };
}

async function describeMutation(library, mutation) {
  const { details } = await library.applyMutation(mutation);
  return describeActivity({ type: mutation.type, isAccepted: true, details }, library.view);
}

test('an invoice edit shows the amount before and after', async () => {
  const { library, invoiceId } = await createPaidAdmission();

  const description = await describeMutation(library, {
    type: 'editInvoice',
    input: { invoiceId, changes: { amountPaise: 900_00 } },
  });

  expect(description).toEqual({
    title: 'Edited an invoice of Priya Sharma',
    details: 'No. 1 · From ₹800 to ₹900',
  });
});

test('a void shows the payment that was voided', async () => {
  const { library, paymentId } = await createPaidAdmission();

  const description = await describeMutation(library, buildVoid(paymentId));

  expect(description).toEqual({
    title: 'Voided an entry of Priya Sharma',
    details: 'No. 1 · ₹800 paid by UPI',
  });
});

test('a refund shows its amount and mode', async () => {
  const { library, invoiceId } = await createPaidAdmission();

  const description = await describeMutation(
    library,
    buildRefund({ invoiceId, amountPaise: 200_00, mode: 'cash' }),
  );

  expect(description).toEqual({ title: 'Refunded Priya Sharma', details: 'No. 1 · ₹200 in cash' });
});

test('a deleted expense keeps its category and amount', async () => {
  const library = await createLibraryFixture();
  const expense = buildExpense({ category: 'rent', amountPaise: 30_000_00 });
  await library.acceptMutation(expense);

  const description = await describeMutation(library, {
    type: 'deleteExpense',
    input: { expenseId: expense.input.id },
  });

  expect(description).toEqual({ title: 'Deleted an expense', details: 'Rent · ₹30,000' });
});
