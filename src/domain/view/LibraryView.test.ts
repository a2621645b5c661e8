import fc from 'fast-check';

import { copyView } from '../../../test/support/copyView';
import {
  buildExpense,
  buildMember,
  buildPayment,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import {
  applyOperation,
  createContendedLibrary,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
  SEAT_OPERATION_TYPES,
} from '../../../test/support/randomOperations';
import { addDaysToDate } from '../common/dates';
import { compareText } from '../common/text';
import { getHomeFigures } from '../finance/homeFigures';
import { listFollowUps } from '../messages/followUps';
import { createRecordReader } from '../mutations/recordReader';
import { LibraryDraft } from './LibraryDraft';
import type { LibraryView } from './LibraryView';
import { archiveLedgers } from './viewLoading';

const operationsArbitrary = createOperationsArbitrary([
  ...SEAT_OPERATION_TYPES,
  ...MONEY_OPERATION_TYPES,
]);
const propertyOptions = { seed: 20270110, numRuns: 25 };

function runQueries(view: LibraryView, today: string) {
  const { roster, ...figures } = getHomeFigures(view, today);
  const { openSummaries, summariesByStatus, ...rosterTotals } = roster;
  return {
    ...figures,
    ...rosterTotals,
    ...summariesByStatus,
    followUps: [true, false].map((canSeeDues) => listFollowUps(view, today, canSeeDues)),
  };
}

describe('memoised selectors', () => {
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

  test('give the same results once ledgers are archived', async () => {
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const library = await createContendedLibrary();
      for (const operation of operations) await applyOperation(library, operation);
      const laterDate = addDaysToDate(library.today, 60);
      expect(runQueries(archiveLedgers(library.view, laterDate), laterDate)).toEqual(
        runQueries(library.view, laterDate),
      );
    });
    await fc.assert(property, propertyOptions);
  });
});

describe('a save', () => {
  test('leaves the earlier view as it was', async () => {
    const library = await createLibraryFixture();
    const admitted = await library.admitStudent();
    const earlierView = library.view;

    await library.acceptMutation(buildPayment({ ...admitted, amountPaise: 300_00 }));

    expect(earlierView.getRecord('invoices', admitted.invoiceId).paidPaise).toBe(0);
    expect(earlierView.listRecords('payments')).toEqual([]);
  });

  test("keeps the identity of the other students' ledgers", async () => {
    const library = await createLibraryFixture();
    const { studentId } = await library.admitStudent();
    const ledger = library.view.getLedger(studentId);

    await library.admitStudent({ seatLabel: 'S2' });

    expect(library.view.getLedger(studentId)).toBe(ledger);
  });
});

describe('LibraryDraft', () => {
  /** The ids come from `view`, which has every record that the lookups can name. */
  async function runLookups(source, view: LibraryView, today: string, changes) {
    const recordReader = createRecordReader(source);
    const lists = await Promise.all([
      recordReader.listAll('seats'),
      recordReader.listAll('shifts'),
      ...view.listRecords('seats').map(({ id }) => recordReader.listSeatMemberships(id, today)),
      ...view.listRecords('shifts').map(({ id }) => recordReader.listShiftMemberships(id, today)),
      ...view
        .listRecords('students')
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
        let view = copyView(library.view);
        const draft = new LibraryDraft(copyView(library.view));
        for (const operation of draftOperations) {
          const outcome = await applyOperation(library, operation);
          if (!outcome?.isAccepted) continue;
          view = view.withChanges(outcome.changes);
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
    expect(view.listRecords('expenses')).toEqual([]);
  });
});
