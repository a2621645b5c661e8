import {
  buildExpense,
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { getExpectedExpense, type ExpectedExpense } from './records';

let library: LibraryFixture;
let reference: { expenseId: string; expectedExpense: ExpectedExpense };

beforeEach(async () => {
  library = await createLibraryFixture();
  const expense = buildExpense({ amountPaise: 500_00 });
  await library.acceptMutation(expense);
  reference = { expenseId: expense.input.id, expectedExpense: getExpectedExpense(expense.input) };
});

function editAsManager(changes: object) {
  const mutation = { type: 'editExpense', input: { ...reference, changes } };
  return library.acceptMutation(mutation, { member: buildManager(['expenses']) });
}

test('an edit is refused after an edit that its user did not see, naming the editor', async () => {
  await editAsManager({ amountPaise: 5_000_00 });

  const lateEdit = {
    type: 'editExpense',
    input: { ...reference, changes: { amountPaise: 600_00 } },
  };

  expect(await library.getRejection(lateEdit)).toMatchObject({
    code: 'expenseChanged',
    amountPaise: 5_000_00,
    edited: { userId: 'manager', date: '2027-01-10' },
  });
});

test('an edit is accepted after an edit of another field', async () => {
  await editAsManager({ amountPaise: 5_000_00 });

  const lateEdit = { type: 'editExpense', input: { ...reference, changes: { mode: 'upi' } } };

  expect(await library.getRejection(lateEdit)).toBeNull();
});

test('a deletion is refused after an edit that its user did not see', async () => {
  await editAsManager({ amountPaise: 5_000_00 });

  expect(await library.getRejection({ type: 'deleteExpense', input: reference })).toMatchObject({
    code: 'expenseChanged',
  });
});

test('a deletion is accepted after an edit of the note alone', async () => {
  await editAsManager({ note: 'December bill' });

  expect(await library.getRejection({ type: 'deleteExpense', input: reference })).toBeNull();
});
