import { asCashier, asColleague, closeDrawer } from '../../../test/support/drawerActions';
import { createLibraryFixture, LibraryFixture } from '../../../test/support/libraryFixture';
import { getClosingAlerts } from './closingHistory';
import { listOpenDrawers } from './drawer';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

describe('the owner', () => {
  function buildConfirmation(closingId: string, receivedPaise: number) {
    const input = { closingId, expectedReceivedPaise: null, receivedPaise };
    return { type: 'confirmHandover', input };
  }

  test('sees who took cash and has not closed', async () => {
    await library.admitStudent({ paidPaise: 800_00 }, asColleague);
    await library.admitStudent({ seatLabel: 'S2', paidPaise: 300_00 }, asCashier);
    await closeDrawer(library);

    expect(listOpenDrawers(library.view, library.today)).toEqual([
      {
        userId: 'colleague',
        sinceDate: '2027-01-10',
        lastDate: '2027-01-10',
        entryCount: 1,
        cashPaise: 800_00,
      },
    ]);
  });

  test('is told of an open drawer from the next day, until a week after its last entry', async () => {
    await closeDrawer(library);
    await library.admitStudent({ paidPaise: 800_00 }, asColleague);
    const countAlerts = (date: string) =>
      getClosingAlerts(library.view, date).overdueDrawers.length;

    expect(['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'].map(countAlerts)).toEqual([
      0, 1, 1, 0,
    ]);
  });

  test('is told nothing in a library that has never closed', async () => {
    await library.admitStudent({ paidPaise: 800_00 }, asCashier);

    expect(getClosingAlerts(library.view, '2027-01-11').overdueDrawers).toEqual([]);
  });

  test('confirms a handover without changing its figures', async () => {
    const closing = await closeDrawer(library, { openingPaise: 900_00, handedOverPaise: 400_00 });
    await library.acceptMutation(buildConfirmation(closing.id, 350_00));

    expect(library.getRecord('closings', closing.id)).toEqual({
      ...closing,
      sequenceNumber: expect.any(Number),
      confirmation: { receivedPaise: 350_00, userId: 'owner', date: '2027-01-10' },
    });
  });

  test("does not overwrite another phone's confirmation", async () => {
    const { id } = await closeDrawer(library, { openingPaise: 900_00, handedOverPaise: 400_00 });
    await library.acceptMutation(buildConfirmation(id, 350_00));

    expect(await library.getRejection(buildConfirmation(id, 400_00))).toEqual({
      code: 'handoverChanged',
    });
  });
});
