import { countPeriodDays, type LocalDate } from '../../domain';
import { parseDateCell, type DateOrder } from './dateCells';
import { estimateMonthCount } from './rowPeriod';
import type { SourceRow } from './sheetRows';
import { parseAmountCell } from './valueCells';

/** For a register in which no row runs for one month. */
const USUAL_MONTHLY_FEE_PAISE = 700_00;

const MAX_MONTH_COUNT = 12;

function findCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : findCommonDivisor(second, first % second);
}

/**
 * For each fee in the rows that run from a joining date, how many months it buys. One fee beside
 * spans of 4 and 7 months is monthly. Beside spans of 3 months only, it is quarterly if a third of it
 * is nearer to the register's one-month fee than the whole is.
 */
export function inferFeeMonthCounts(
  rows: readonly SourceRow[],
  dateOrder: DateOrder,
  today: LocalDate,
): ReadonlyMap<number, number> {
  const divisorsByFee = new Map<number, number>();
  const monthlyFees: number[] = [];
  for (const { cells } of rows) {
    const joiningText = cells.startDate
      ? !cells.joinedOn && cells.dueDate && cells.startDate
      : cells.joinedOn;
    if (!joiningText) continue;
    const startDate = parseDateCell(joiningText, dateOrder, today);
    const endDate = parseDateCell(cells.endDate || cells.dueDate || '', dateOrder, today);
    const feePaise = parseAmountCell(cells.fee || cells.paid || '');
    if (!startDate || !endDate || !feePaise) continue;
    const monthCount = estimateMonthCount(countPeriodDays({ startDate, endDate }));
    divisorsByFee.set(feePaise, findCommonDivisor(monthCount, divisorsByFee.get(feePaise) ?? 0));
    if (monthCount === 1) monthlyFees.push(feePaise);
  }
  monthlyFees.sort((first, second) => first - second);
  const usualPaise = monthlyFees[Math.floor(monthlyFees.length / 2)] ?? USUAL_MONTHLY_FEE_PAISE;

  function measureDistance(feePaise: number): number {
    return Math.abs(Math.log(feePaise / usualPaise));
  }

  return new Map(
    Array.from(divisorsByFee, ([feePaise, monthCount]) => {
      const isNearer = measureDistance(feePaise / monthCount) < measureDistance(feePaise);
      return [feePaise, isNearer && monthCount <= MAX_MONTH_COUNT ? monthCount : 1];
    }),
  );
}
