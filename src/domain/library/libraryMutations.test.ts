import { createLibraryFixture, type LibraryFixture } from '../../../test/support/libraryFixture';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

describe('editLibrary', () => {
  test('changes only the fields that have a value', async () => {
    await library.acceptMutation({
      type: 'editLibrary',
      input: { changes: { expiringDays: 7, name: undefined } },
    });
    expect(library.view.library).toMatchObject({ expiringDays: 7, name: 'North Hall' });
  });

  describe('after another phone has set the UPI ID', () => {
    function buildEdit(changes, expectedFields) {
      return { type: 'editLibrary', input: { changes, expectedFields } };
    }

    beforeEach(() => library.acceptMutation(buildEdit({ upiId: 'new@upi' }, { upiId: '' })));

    test('rejects a late edit of that field', async () => {
      expect(await library.getRejection(buildEdit({ upiId: 'old@upi' }, { upiId: '' }))).toEqual({
        code: 'profileChanged',
        fieldName: 'upiId',
      });
    });

    test('accepts a late edit of another field', async () => {
      await library.acceptMutation(buildEdit({ expiringDays: 7 }, { expiringDays: 5 }));
      expect(library.view.library).toMatchObject({ expiringDays: 7, upiId: 'new@upi' });
    });
  });

  test.each([{ ownerId: 'manager' }, { nextReceiptNo: 1 }])(
    'rejects the changes %j',
    async (changes) => {
      expect(await library.getRejection({ type: 'editLibrary', input: { changes } })).toMatchObject(
        { code: 'invalidInput' },
      );
    },
  );
});

describe('setFirstReceiptNo', () => {
  const mutation = { type: 'setFirstReceiptNo', input: { receiptNo: 1201 } };

  test('sets the next receipt number', async () => {
    await library.acceptMutation(mutation);
    expect(library.view.library.nextReceiptNo).toBe(1201);
  });

  test('is rejected once a receipt was issued, even a deleted one', async () => {
    const { studentId } = await library.admitStudent();
    await library.acceptMutation({ type: 'deleteStudent', input: { studentId } });
    expect(await library.getRejection(mutation)).toEqual({ code: 'receiptsAlreadyIssued' });
  });
});
