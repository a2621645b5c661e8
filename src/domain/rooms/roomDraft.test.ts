import { createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildRoom } from '../../../test/support/mutations/hallMutations';
import {
  buildRoomInput,
  createRoomDraft,
  listDraftCells,
  resizeDraft,
  swapCells,
  toggleGap,
  type RoomDraft,
} from './roomDraft';

function buildDraft(overrides: Partial<RoomDraft> = {}): RoomDraft {
  const grid = { rowCount: 2, columnCount: 3, numbering: 'rows' } as const;
  return { ...grid, labels: [...'12345'], gapIndexes: [], aisleColumns: [], ...overrides };
}

function drawDraft(draft: RoomDraft): string {
  return listDraftCells(draft)
    .map((label) => label ?? '.')
    .join('');
}

test.each([
  ['rows', '12345.'],
  ['reversedRows', '321.54'],
  ['alternatingRows', '123.54'],
  ['columns', '13524.'],
] as const)('the numbering %s gives %s', (numbering, expectedCells) => {
  expect(drawDraft(buildDraft({ numbering }))).toBe(expectedCells);
});

test('a gap moves the later seats along', () => {
  expect(drawDraft(toggleGap(buildDraft(), 1))).toBe('1.2345');
});

test('a gap keeps its row and column when a column is added', () => {
  expect(drawDraft(resizeDraft(toggleGap(buildDraft(), 3), 2, 4))).toBe('1234.5..');
});

test('a swap moves no third seat', () => {
  expect(drawDraft(swapCells(buildDraft(), 0, 4))).toBe('52341.');
});

test('a swap with an empty cell moves the seat there', () => {
  expect(drawDraft(swapCells(buildDraft(), 0, 5))).toBe('.23451');
});

test('a seat that does not fit stays out of the cell that a swap empties', () => {
  const draft = buildDraft({ labels: [...'1234567'], gapIndexes: [0] });
  expect(drawDraft(swapCells(draft, 0, 5))).toBe('51234.');
});

test('a new room proposes rows for all 120 seats', async () => {
  const { view } = await createLibraryFixture({ seatCount: 120 });
  expect(createRoomDraft(view, undefined)).toMatchObject({ rowCount: 20, columnCount: 6 });
});

test('a saved room opens as it was left', async () => {
  const library = await createLibraryFixture({ seatCount: 3 });
  const [s1, s2, s3] = ['S1', 'S2', 'S3'].map((label) => library.getSeatId(label));
  const room = buildRoom({ cells: [s3, null, s1, s2], columnCount: 2, numbering: 'columns' });
  await library.acceptMutation(room);
  expect(drawDraft(createRoomDraft(library.view, room.input.roomId))).toBe('S3.S1S2');
});

test('only a label that no seat has becomes a new seat', async () => {
  const { view } = await createLibraryFixture();
  const { newSeats } = buildRoomInput(view, 'AC', buildDraft({ labels: ['s1', 'B1'] }), () => 'id');
  expect(newSeats).toEqual([{ id: 'id', label: 'B1' }]);
});
