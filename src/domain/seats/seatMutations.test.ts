import {
  buildSeats,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function buildSeatEdit(label: string, changes) {
  return { type: 'editSeat', input: { seatId: library.getSeatId(label), changes } };
}

test.each([
  [['s1'], 's1'],
  [['A1', ' a1 '], 'a1'],
])('addSeats rejects %j as a duplicate', async (labels, label) => {
  expect(await library.getRejection(buildSeats(labels))).toEqual({
    code: 'duplicateSeatLabel',
    label,
  });
});

test("editSeat rejects another seat's label", async () => {
  expect(await library.getRejection(buildSeatEdit('S1', { label: 's2' }))).toEqual({
    code: 'duplicateSeatLabel',
    label: 's2',
  });
});

test('a rename leaves the label on an issued invoice', async () => {
  const { invoiceId } = await library.admitStudent();
  await library.acceptMutation(buildSeatEdit('S1', { label: 'Window 1' }));
  expect(library.getRecord('invoices', invoiceId).seatLabel).toBe('S1');
});

test.each(['2027-01-10', '2027-03-01'])(
  'a seat booked from %s cannot be deactivated',
  async (startDate) => {
    const { studentId } = await library.admitStudent({ startDate });
    expect(await library.getRejection(buildSeatEdit('S1', { isActive: false }))).toMatchObject({
      code: 'seatOccupied',
      studentId,
    });
  },
);

describe('with 500 active seats', () => {
  const expectedRejection = { code: 'limitReached', limitName: 'activeSeatCount' };

  beforeEach(async () => {
    library = await createLibraryFixture({ seatCount: 500 });
  });

  test('rejects another seat', async () => {
    expect(await library.getRejection(buildSeats(['A1']))).toEqual(expectedRejection);
  });

  test('rejects the reactivation of a replaced seat', async () => {
    await library.acceptMutation(buildSeatEdit('S1', { isActive: false }));
    await library.acceptMutation(buildSeats(['A1']));
    expect(await library.getRejection(buildSeatEdit('S1', { isActive: true }))).toEqual(
      expectedRejection,
    );
  });
});

describe('deleteSeat', () => {
  function buildSeatDeletion(label: string) {
    return { type: 'deleteSeat', input: { seatId: library.getSeatId(label) } };
  }

  test('frees the label of an unused seat', async () => {
    await library.acceptMutation(buildSeatDeletion('S2'));
    expect(await library.getRejection(buildSeats(['S2']))).toBeNull();
  });

  test('keeps a seat whose only membership has ended', async () => {
    await library.admitStudent({ startDate: '2026-11-01' });
    expect(await library.getRejection(buildSeatDeletion('S1'))).toMatchObject({
      code: 'seatInUse',
    });
  });
});

test('a late rename does not overwrite a newer label', async () => {
  const { input } = buildSeatEdit('S1', { label: 'Door' });
  await library.acceptMutation(buildSeatEdit('S1', { label: 'Window' }));
  const lateEdit = { type: 'editSeat', input: { ...input, expectedFields: { label: 'S1' } } };
  expect(await library.getRejection(lateEdit)).toMatchObject({
    code: 'setupChanged',
    field: 'label',
  });
});
