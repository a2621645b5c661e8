import {
  buildExpense,
  buildManager,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  TEST_DATE,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildDeposit } from '../../../test/support/mutations/heldMoneyMutations';
import { getCashSummary } from './cashSummary';

const asManager = { member: buildManager(['students', 'fees', 'expenses']) };

function summarizeDay(library: LibraryFixture, date = TEST_DATE) {
  return getCashSummary(library.view, library.today, date);
}

test('expects the cash collected, less cash refunds and cash expenses', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
  await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 100_00 }));
  await library.acceptMutation(buildExpense({ amountPaise: 250_00 }));

  expect(summarizeDay(library).staff).toMatchObject([
    {
      cashReceivedPaise: 800_00,
      cashRefundPaise: 100_00,
      cashExpensePaise: 250_00,
      cashBalancePaise: 450_00,
    },
  ]);
});

test('lists a deposit by UPI beside the fees by UPI', async () => {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent({ paidPaise: 800_00, mode: 'upi' });
  await library.acceptMutation(buildDeposit(studentId, library.today, 300_00, { mode: 'upi' }));

  expect(summarizeDay(library).staff[0].cashlessAmounts).toEqual([
    { mode: 'upi', isHeld: false, amountPaise: 800_00 },
    { mode: 'upi', isHeld: true, amountPaise: 300_00 },
  ]);
});

test('other modes count as fees and leave the cash balance unchanged', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ paidPaise: 800_00, mode: 'upi' });
  await library.acceptMutation(buildExpense({ mode: 'bank' }));

  expect(summarizeDay(library)).toMatchObject({ collectedPaise: 800_00, cashBalancePaise: 0 });
});

test('each entry counts for the staff member who recorded it', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ paidPaise: 800_00 });
  await library.acceptMutation(buildExpense({ amountPaise: 50_00 }), asManager);

  expect(summarizeDay(library).staff).toMatchObject([
    { userId: 'manager', cashBalancePaise: -50_00 },
    { userId: 'owner', cashBalancePaise: 800_00 },
  ]);
});

test('a staff member whose only payment is voided is not listed', async () => {
  const library = await createLibraryFixture();
  const { paymentId } = await library.admitStudent({ paidPaise: 800_00 }, asManager);
  await library.acceptMutation(buildVoid(paymentId));

  expect(summarizeDay(library).staff).toEqual([]);
});

test('a payment counts only on its own date', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ paidPaise: 800_00 });

  expect(summarizeDay(library, '2027-01-09').cashBalancePaise).toBe(0);
});
