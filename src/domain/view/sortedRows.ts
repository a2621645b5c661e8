type CompareRows<Row> = (first: Row, second: Row) => number;

/** The index of `row` in sorted `rows`, or the one at which it belongs. */
function findSortedIndex<Row>(rows: readonly Row[], row: Row, compareRows: CompareRows<Row>) {
  let lowIndex = 0;
  let highIndex = rows.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compareRows(rows[middleIndex] as Row, row) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Removes `previous` and inserts `next`, in place. `compareRows` must give no two rows a tie. */
export function spliceSortedRow<Row>(
  rows: Row[],
  previous: Row | undefined,
  next: Row | undefined,
  compareRows: CompareRows<Row>,
): void {
  if (previous && next && compareRows(previous, next) === 0) {
    rows[findSortedIndex(rows, previous, compareRows)] = next;
    return;
  }
  if (previous) rows.splice(findSortedIndex(rows, previous, compareRows), 1);
  if (next) rows.splice(findSortedIndex(rows, next, compareRows), 0, next);
}

/** As `spliceSortedRow`, but on a copy. Returns `rows` itself when there is nothing to change. */
export function replaceSortedRow<Row>(
  rows: readonly Row[],
  previous: Row | undefined,
  next: Row | undefined,
  compareRows: CompareRows<Row>,
): readonly Row[] {
  if (!previous && !next) return rows;
  const result = rows.slice();
  spliceSortedRow(result, previous, next, compareRows);
  return result;
}
