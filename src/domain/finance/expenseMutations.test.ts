import {
  buildExpense,
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;
let expenseId: string;

// A manager has recorded ₹1,000 of rent.
beforeEach(async () => {
  library = await createLibraryFixture();
  const mutation = buildExpense();
  await library.acceptMutation(mutation, { member: buildManager(['expenses']) });
  expenseId = mutation.input.id;
});

test('rejects an expense dated after today', async () => {
  expect(await library.getRejection(buildExpense({ date: '2027-01-11' }))).toEqual({
    code: 'futureDate',
  });
});

test('rejects an expense of 0', async () => {
  expect(await library.getRejection(buildExpense({ amountPaise: 0 }))).toMatchObject({
    issue: { code: 'amountZero' },
  });
});

test('keeps who recorded an expense when the owner edits it', async () => {
  await library.acceptMutation({
    type: 'editExpense',
    input: { expenseId, changes: { amountPaise: 900_00 } },
  });
  expect(library.getRecord('expenses', expenseId)).toMatchObject({
    amountPaise: 900_00,
    recordedBy: 'manager',
  });
});

test('rejects an edit to a date after today', async () => {
  const input = { expenseId, changes: { date: '2027-01-11' } };
  expect(await library.getRejection({ type: 'editExpense', input })).toEqual({
    code: 'futureDate',
  });
});

test('deletes an expense', async () => {
  await library.acceptMutation({ type: 'deleteExpense', input: { expenseId } });
  expect(library.view.listRecords('expenses').length).toBe(0);
});

test('replaying an expense and its deletion over their own result leaves no expense', async () => {
  const deletion = { type: 'deleteExpense', input: { expenseId } };
  await library.acceptMutation(deletion);

  await library.acceptMutation(buildExpense({ id: expenseId }));
  await library.acceptMutation(deletion);

  expect(library.view.listRecords('expenses')).toEqual([]);
});
