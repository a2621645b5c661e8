import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { callFunction, getOutcome } from '../../../test/support/functionCalls';
import { seedLibrary } from '../../../test/support/seedLibrary';
import { finishLibraryDeletion, finishLibraryDeletions } from './deleteLibrary';

describe.each(['deleteLibrary', 'deleteAccount'])('after %s has answered', (name) => {
  let server;
  let library;
  let manager;

  function listLibraryPaths() {
    const paths = server.database.listAllDocuments().map(([path]) => path);
    return paths.filter((path) => path.includes(library.libraryId) && !path.startsWith('users/'));
  }

  async function createLibraryWithSameId() {
    const request = { libraryId: library.libraryId, name: 'Mine', address: '', seatCount: 1 };
    return getOutcome(await callFunction(server, manager, 'createLibrary', request));
  }

  beforeEach(async () => {
    server = createFakeServer();
    library = await seedLibrary(server);
    manager = await library.addManager(['students']);
    await library.admitStudent();
    const request = { libraryId: library.libraryId, confirmedName: 'North Hall' };
    await callFunction(server, library.owner, name, name === 'deleteLibrary' ? request : {});
  });

  test('the records await the trigger', async () => {
    expect(await library.listRecords('students')).toHaveLength(1);
  });

  test('a manager can no longer read them', async () => {
    const { backend } = server.createPhone({ user: manager });

    await expect(backend.countRecords(library.libraryId, 'students')).rejects.toThrow(
      'permission-denied',
    );
  });

  test('no user can claim them by creating a library with that id', async () => {
    expect(await createLibraryWithSameId()).toBe('alreadyExists');
  });

  test('the trigger deletes them', async () => {
    await finishLibraryDeletion(server, library.libraryId);

    expect(listLibraryPaths()).toEqual([]);
  });

  test('the daily schedule deletes them', async () => {
    await finishLibraryDeletions(server);

    expect(listLibraryPaths()).toEqual([]);
  });

  test('a repeated trigger leaves a new library with that id', async () => {
    await finishLibraryDeletion(server, library.libraryId);
    await createLibraryWithSameId();

    await finishLibraryDeletion(server, library.libraryId);

    expect(await library.fetchLibrary()).toMatchObject({ name: 'Mine' });
  });
});
