import { closeDrawer } from '../../../test/support/drawerActions';
import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { listFieldChanges } from './fieldChanges';

test('a new closing logs none of its dates', async () => {
  const closing = await closeDrawer(await createLibraryFixture());

  expect(
    listFieldChanges(null, { collectionName: 'closings', record: closing, isNew: true }),
  ).toEqual([]);
});
