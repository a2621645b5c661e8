import { buildLibrary } from '../../test/support/libraryFixture';
import { addStoredDefaults } from './storedDefaults';

it('reads a missing sequence number of a collection as 0', () => {
  const stored = { id: 'library', collectionSequenceNumbers: { seats: 4 } };

  expect(addStoredDefaults('libraries', stored).collectionSequenceNumbers).toMatchObject({
    seats: 4,
    expenses: 0,
  });
});

it('leaves a library of the present release unchanged', () => {
  const library = buildLibrary({ studentLanguage: 'hi' });

  expect(addStoredDefaults('libraries', library)).toEqual(library);
});

it('adds nothing to a missing document', () => {
  expect(addStoredDefaults('libraries', null)).toBeNull();
});

test.each([
  ['morning', ['morning']],
  [null, []],
])('a membership of release 1.0 with shiftId %s gets shiftIds %j', (shiftId, shiftIds) => {
  expect(addStoredDefaults('memberships', { id: 'first', shiftId })).toEqual({
    id: 'first',
    shiftIds,
  });
});

describe("the note that release 1.0 gave to an import's payment", () => {
  const note = 'Paid before the register was imported';

  test('marks a payment of that release as imported', () => {
    expect(addStoredDefaults('payments', { note })).toEqual({ note: '', isImported: true });
  });

  test('does not take a payment of this release out of the drawer', () => {
    const payment = { groupId: 'group', note };

    expect(addStoredDefaults('payments', payment)).toEqual(payment);
  });
});

test('a seat conflict in the activity log of release 1.0 names its shift', () => {
  const entry = { rejection: { code: 'seatConflict', shiftId: 'morning' } };
  expect(addStoredDefaults('mutations', entry)).toEqual({
    rejection: { code: 'seatConflict', shiftIds: ['morning'] },
  });
});
