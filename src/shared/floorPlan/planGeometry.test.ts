import { buildAutomaticLayout, getPlanGeometry } from './planGeometry';

const PHONE = { windowWidth: 390, fontScale: 1, labelLength: 4 };
const SIX_COLUMNS = { columnCount: 6, aisleColumns: [2, 4], cells: [] };

test('an aisle widens the space before its column', () => {
  expect(getPlanGeometry(SIX_COLUMNS, PHONE).columnOffsets).toEqual([22, 77, 142, 197, 262, 317]);
});

test('six columns with two aisles fit a 360 dp phone without scrolling', () => {
  const geometry = getPlanGeometry(SIX_COLUMNS, { ...PHONE, windowWidth: 360 });
  expect(geometry).toMatchObject({ tileWidth: 48, contentWidth: 360 });
});

test('a wide room keeps the touch size and exceeds the window', () => {
  const geometry = getPlanGeometry({ ...SIX_COLUMNS, columnCount: 12 }, PHONE);
  expect(geometry).toMatchObject({ tileWidth: 48, contentWidth: 680 });
});

test.each([
  [4, 6],
  [12, 3],
])('labels of %i characters get %i automatic columns', (labelLength, expectedCount) => {
  expect(buildAutomaticLayout([], { ...PHONE, labelLength }).columnCount).toBe(expectedCount);
});
