import fc from 'fast-check';

import type { LibraryFixture } from '../../../test/support/libraryFixture';
import {
  applyOperation,
  createContendedLibrary,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
  SEAT_OPERATION_TYPES,
} from '../../../test/support/randomOperations';
import { DAY_MS } from '../common/dates';

const MIN_ACCEPTED_COUNT = 10;

/** Runs `assertInvariant` after every accepted mutation, and fails when a type is seldom accepted. */
async function checkInvariant(types, numRuns: number, assertInvariant) {
  const acceptedCounts = Object.fromEntries(types.map((type) => [type, 0]));
  const property = fc.asyncProperty(createOperationsArbitrary(types), async (operations) => {
    const library = await createContendedLibrary();
    for (const operation of operations) {
      const outcome = await applyOperation(library, operation);
      if (!outcome?.isAccepted) continue;
      acceptedCounts[operation.type] += 1;
      assertInvariant(library, operation, outcome);
    }
  });
  await fc.assert(property, { seed: 20270110, numRuns });
  expect(types.filter((type) => acceptedCounts[type] < MIN_ACCEPTED_COUNT)).toEqual([]);
}

function listRemainingDays(library: LibraryFixture, { startDate, endDate }): number[] {
  const firstDay = Math.max(Date.parse(startDate), Date.parse(library.today)) / DAY_MS;
  const dayCount = Date.parse(endDate) / DAY_MS - firstDay + 1;
  return Array.from({ length: dayCount }, (_, index) => firstDay + index);
}

function listUnreleasedMemberships(library: LibraryFixture) {
  return library.view.listRecords('memberships').filter(({ releasedOn }) => releasedOn === null);
}

function countDuplicates(keys: string[]): number {
  return keys.length - new Set(keys).size;
}

test('never gives one student two memberships on one day', async () => {
  await checkInvariant(SEAT_OPERATION_TYPES, 100, (library) => {
    const studentDays = listUnreleasedMemberships(library).flatMap((membership) =>
      listRemainingDays(library, membership).map((day) => `${membership.studentId}/${day}`),
    );
    expect(countDuplicates(studentDays)).toBe(0);
  });
});

test("keeps each invoice's paidPaise equal to its payments less its refunds", async () => {
  await checkInvariant(MONEY_OPERATION_TYPES, 50, (library) => {
    const expectedPaise = new Map(library.view.listRecords('invoices').map(({ id }) => [id, 0]));
    for (const { invoiceId, kind, amountPaise, voidReason } of library.view.listRecords(
      'payments',
    )) {
      if (voidReason !== null) continue;
      const signedPaise = kind === 'refund' ? -amountPaise : amountPaise;
      expectedPaise.set(invoiceId, expectedPaise.get(invoiceId) + signedPaise);
    }
    expect(library.view.listRecords('invoices').map(({ paidPaise }) => paidPaise)).toEqual([
      ...expectedPaise.values(),
    ]);
  });
});

test('never makes an invoice total or a net paid amount negative', async () => {
  await checkInvariant(MONEY_OPERATION_TYPES, 50, (library) => {
    const negativeInvoices = library.view
      .listRecords('invoices')
      .filter((invoice) => invoice.paidPaise < 0 || invoice.discountPaise > invoice.amountPaise);
    expect(negativeInvoices).toEqual([]);
  });
});
