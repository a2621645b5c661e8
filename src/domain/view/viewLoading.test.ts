import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { ViewBuilder, type StoredLedger } from './viewLoading';

test('a stored ledger without its records fails to load', async () => {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent();
  const builder = new ViewBuilder(library.view.library);
  builder.addRecords('students', library.view.listRecords('students'));

  expect(() => builder.addLedgers([{ id: studentId } as StoredLedger])).toThrow('has no records');
});
