import { randomUUID } from 'node:crypto';

import { prepareCollection } from '../../../test/support/billingActions';
import {
  buildManager,
  buildMember,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { createClosing, getDrawer } from '../closings';
import { getLibraryFigures, sumLibraryFigures } from './libraryFigures';

let library;
let studentId;

// ₹500 of ₹800 is paid on 10 Jan, and ₹100 on 12 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId } = await library.admitStudent({ paidPaise: 500_00 }));
  library.today = '2027-01-12';
  await library.acceptMutation(prepareCollection(library, studentId, 100_00));
});

function getFigures({ member = buildMember(), today = '2027-01-12', syncedOn = today } = {}) {
  return getLibraryFigures(library.view, today, { member, syncedOn });
}

test.each([
  ['the owner', buildMember(), [100_00, 600_00, 200_00, 0.2]],
  ['a cashier', buildManager(['fees']), [null, null, 200_00, 0.2]],
  ['a floor manager', buildManager(['seats']), [null, null, null, 0.2]],
  ['a manager of expenses', buildManager(['expenses']), [null, null, null, null]],
])('%s sees only the permitted figures', (_, member, expectedFigures) => {
  const { todayPaise, monthPaise, duePaise, occupancy } = getFigures({ member });

  expect([todayPaise, monthPaise, duePaise, occupancy]).toEqual(expectedFigures);
});

test("yesterday's copy states no figure for today", () => {
  expect(getFigures({ today: '2027-01-13', syncedOn: '2027-01-12' })).toMatchObject({
    todayPaise: null,
    monthPaise: 600_00,
  });
});

test("a cashier's cash of yesterday is not closed", async () => {
  const member = buildManager(['fees']);
  const drawer = getDrawer(library.view, library.today, { userId: member.userId });
  const count = { openingPaise: 0, countedPaise: 0, handedOverPaise: 0, note: '' };
  await library.acceptMutation(createClosing(randomUUID(), drawer, count), { member });
  library.today = '2027-01-13';
  await library.acceptMutation(prepareCollection(library, studentId, 100_00), { member });

  expect(getFigures({ today: '2027-01-14' }).unclosedSince).toBe('2027-01-13');
});

test('a sum counts only the libraries that state the figure', () => {
  const libraries = [
    getFigures(),
    getFigures(),
    getFigures({ member: buildManager([]) }),
    undefined,
  ];

  expect(sumLibraryFigures(libraries, 'duePaise')).toEqual({ totalPaise: 400_00, libraryCount: 2 });
});
