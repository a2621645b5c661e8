import fc from 'fast-check';

import { copyView } from '../../../test/support/copyView';
import {
  buildExpense,
  buildMember,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import {
  applyOperation,
  createContendedLibrary,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
  SEAT_OPERATION_TYPES,
} from '../../../test/support/randomOperations';
import { compareText } from '../common/text';
import { getHomeFigures } from '../finance/homeFigures';
import { listFollowUps } from '../messages/followUps';
import { createRecordReader } from '../mutations/recordReader';
import { LibraryDraft } from './LibraryDraft';
import type { LibraryView } from './LibraryView';

const operationsArbitrary = createOperationsArbitrary([
  ...SEAT_OPERATION_TYPES,
  ...MONEY_OPERATION_TYPES,
]);
const propertyOptions = { seed: 20270110, numRuns: 25 };

function runQueries(view: LibraryView, today: string) {
  return {
    homeFigures: getHomeFigures(view, today),
    followUps: [true, false].map((canSeeDues) => listFollowUps(view, today, canSeeDues)),
  };
}

describe('incremental queries', () => {
  test('equal freshly computed ones after every mutation', async () => {
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const library = await createContendedLibrary();
      for (const operation of operations) {
        const outcome = await applyOperation(library, operation);
        if (!outcome?.isAccepted) continue;
        const { view, today } = library;
        expect(runQueries(view, today)).toEqual(runQueries(copyView(view), today));
      }
    });
    await fc.assert(property, propertyOptions);
  });

  test('catch up after more changes than the log holds', async () => {
    const library = await createLibraryFixture();
    getHomeFigures(library.view, library.today);
    await library.admitStudent();
    for (let index = 0; index < 2000; index++) library.view.applyChanges([]);
    expect(getHomeFigures(library.view, library.today).roster.totalDuePaise).toBe(800_00);
  });
});

describe('LibraryDraft', () => {
  /** The ids come from `view`, which has every record that the lookups can name. */
  async function runLookups(source, view: LibraryView, today: string, changes) {
    const recordReader = createRecordReader(source);
    const { seats, shifts, students } = view.tables;
    const lists = await Promise.all([
      recordReader.listAll('seats'),
      recordReader.listAll('shifts'),
      ...seats.listAll().map(({ id }) => recordReader.listSeatMemberships(id, today)),
      ...shifts.listAll().map(({ id }) => recordReader.listShiftMemberships(id, today)),
      ...students
        .listAll()
        .flatMap(({ id, mobile }) => [
          recordReader.listStudentsByMobile(mobile),
          recordReader.listStudentRecords('memberships', id),
          recordReader.listStudentRecords('invoices', id),
          recordReader.listStudentRecords('payments', id),
        ]),
    ]);
    const records = await Promise.all(
      changes.map(({ collectionName, record }) =>
        recordReader.getRecord(collectionName, record.id),
      ),
    );
    return {
      records,
      lists: lists.map((list) => list.sort((first, second) => compareText(first.id, second.id))),
    };
  }

  test('answers as a view with the same changes does', async () => {
    const property = fc.asyncProperty(
      operationsArbitrary,
      operationsArbitrary,
      async (baseOperations, draftOperations) => {
        const library = await createContendedLibrary();
        for (const operation of baseOperations) await applyOperation(library, operation);
        const view = copyView(library.view);
        const draft = new LibraryDraft(copyView(library.view));
        for (const operation of draftOperations) {
          const outcome = await applyOperation(library, operation);
          if (!outcome?.isAccepted) continue;
          view.applyChanges(outcome.changes);
          draft.applyChanges(outcome.changes);
        }
        const changes = draft.listChanges();
        expect(await runLookups(draft, view, library.today, changes)).toEqual(
          await runLookups(view, view, library.today, changes),
        );
      },
    );
    await fc.assert(property, propertyOptions);
  });

  test('leaves its base untouched', async () => {
    const { view, today } = await createLibraryFixture();
    const draft = new LibraryDraft(view);
    await draft.applyMutation(buildExpense(), { member: buildMember(), today, createdAtMs: 0 });
    expect(draft.listChanges()).toHaveLength(1);
    expect(view.tables.expenses.recordCount).toBe(0);
  });
});
