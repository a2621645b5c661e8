/** The first `count` of `rows` in the order of `compareRows`, without sorting the rest. */
export function takeSorted<Row>(
  rows: readonly Row[],
  count: number,
  compareRows: (first: Row, second: Row) => number,
): Row[] {
  let candidates: Row[] = [];
  let lastRow: Row | undefined;
  rows.forEach((row) => {
    if (lastRow !== undefined && compareRows(row, lastRow) >= 0) return;
    if (candidates.push(row) < 2 * count) return;
    candidates = candidates.sort(compareRows).slice(0, count);
    lastRow = candidates.at(-1);
  });
  return candidates.sort(compareRows).slice(0, count);
}
