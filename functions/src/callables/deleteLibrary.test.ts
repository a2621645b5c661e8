import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { callFunction, getOutcome } from '../../../test/support/functionCalls';
import { seedLibrary } from '../../../test/support/seedLibrary';
import { purgeDeletedLibraries } from './deleteLibrary';

describe.each(['deleteLibrary', 'deleteAccount'])(
  'when %s fails before the records are gone',
  (name) => {
    let server;
    let library;
    let manager;

    function callDeletion() {
      const request = { libraryId: library.libraryId, confirmedName: 'North Hall' };
      return callFunction(server, library.owner, name, name === 'deleteLibrary' ? request : {});
    }

    beforeEach(async () => {
      server = createFakeServer();
      library = await seedLibrary(server);
      manager = await library.addManager(['students']);
      await library.admitStudent();
      jest.spyOn(server.database, 'deleteRecursively').mockRejectedValueOnce(new Error('deadline'));
      await expect(callDeletion()).rejects.toThrow('deadline');
    });

    test('a manager can no longer read them', async () => {
      const { backend } = server.createPhone({ user: manager });

      await expect(backend.countRecords(library.libraryId, 'students')).rejects.toThrow(
        'permission-denied',
      );
    });

    test('no user can claim them by creating a library with that id', async () => {
      const request = { libraryId: library.libraryId, name: 'Mine', address: '', seatCount: 1 };

      expect(getOutcome(await callFunction(server, manager, 'createLibrary', request))).toBe(
        'alreadyExists',
      );
    });

    test('a repeated call deletes them', async () => {
      expect(await callDeletion()).toEqual({ isAccepted: true });
      expect(server.database.listAllDocuments()).toEqual([]);
    });

    test('the daily purge deletes them', async () => {
      await purgeDeletedLibraries(server);

      expect(server.database.listAllDocuments()).toEqual([]);
    });
  },
);
