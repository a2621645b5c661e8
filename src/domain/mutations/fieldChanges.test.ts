import { closeDrawer } from '../../../test/support/drawerActions';
import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { createRecord } from '../records';
import { listFieldChanges } from './fieldChanges';

test('a new closing logs none of its dates', async () => {
  const closing = await closeDrawer(await createLibraryFixture());

  expect(listFieldChanges(null, createRecord('closings', closing))).toEqual([]);
});
