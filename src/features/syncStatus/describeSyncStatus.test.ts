import { describeSyncStatus } from './describeSyncStatus';

const SYNCED_STATUS = {
  isOnline: true,
  isLoaded: true,
  pendingCount: 0,
  rejectedCount: 0,
  hasDamagedValues: false,
  isFailing: false,
  isUpdateRequired: false,
  failedLibraryId: null,
  otherPendingCount: 0,
  unresolvedPaise: 0,
};

test.each([
  [{}, 'All changes synced'],
  [{ hasDamagedValues: true }, 'Some changes are damaged'],
  [{ isUpdateRequired: true }, 'Update Baithak to sync'],
  [{ failedLibraryId: 'south-hall' }, 'Another library has unsynced changes'],
  [{ otherPendingCount: 1 }, 'Another library has unsynced changes'],
])('with %j, reads "%s"', (changes, expectedText) => {
  expect(describeSyncStatus({ ...SYNCED_STATUS, ...changes })).toBe(expectedText);
});
