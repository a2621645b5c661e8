import type { z } from 'zod';

import { addDaysToDate, memoize, type LocalDate } from '../../domain';
import type { CellProblemCode, RowProblem } from '../problems';
import type { Answers, AskQuestion } from '../questions';
import { getNumericDateOrder, isYearMissing, parseDateCell, type DateOrder } from './dateCells';
import type { DateExample } from './dateOrder';
import type { RegisterField, RowCells } from './fields';
import { isRoundedNumber, parseAmountCell, parseMobileCell } from './valueCells';
import { cacheByText } from './words';

/** What the whole register contributes to the reading of each row. */
export interface ReadingContext {
  today: LocalDate;
  /** A later start is likelier a date with its day and month swapped. */
  lastUsualStartDate: LocalDate;
  answers: Answers;
  dateOrder: DateOrder;
  /** A date that shows `dateOrder`. */
  dateExample: DateExample | undefined;
  feeMonthCounts: ReadonlyMap<number, number>;
  /** Two rooms have a seat with the same label. */
  hasRepeatedSeats: boolean;
  hasSwappedDates: boolean;
}

const getCachedParser = memoize((schema: z.ZodType<string>) =>
  cacheByText((text) => schema.safeParse(text)),
);

/** Reads one row's cells, and collects a problem for each that is invalid. */
export class CellReader {
  readonly problems: RowProblem[] = [];

  constructor(
    readonly cells: RowCells,
    readonly context: ReadingContext,
    readonly askQuestion: AskQuestion,
  ) {}

  refuseCell(field: RegisterField, code: CellProblemCode): null {
    this.problems.push({ code, field, text: this.cells[field] ?? '' });
    return null;
  }

  /** Returns `null` for a blank or invalid cell. */
  readValue<Value>(
    field: RegisterField,
    parseText: (text: string) => Value | null,
    code: CellProblemCode,
  ): Value | null {
    const text = this.cells[field];
    return text ? (parseText(text) ?? this.refuseCell(field, code)) : null;
  }

  readText(field: RegisterField, schema: z.ZodType<string>): string {
    const text = this.cells[field];
    if (!text) return '';
    const { data, error } = getCachedParser(schema)(text);
    if (error)
      this.problems.push({
        code: 'invalidText',
        field,
        encodedIssue: error.issues[0]?.message ?? '',
      });
    return data ?? '';
  }

  readMobiles(field: RegisterField): string[] {
    const text = this.cells[field];
    if (!text) return [];
    const mobiles = parseMobileCell(text);
    if (!mobiles) this.refuseCell(field, isRoundedNumber(text) ? 'roundedMobile' : 'notMobile');
    return mobiles ?? [];
  }

  readAmount(field: RegisterField): number | null {
    return this.readValue(field, parseAmountCell, 'notAmount');
  }

  /** A date without a year is the one nearest to `dayOffset` days after `baseDate`. */
  readDate(field: RegisterField, baseDate: LocalDate, dayOffset: number): LocalDate | null {
    const text = this.cells[field];
    if (!text) return null;
    const { dateOrder, dateExample } = this.context;
    const hasNoYear = isYearMissing(text);
    const nearDate = hasNoYear ? addDaysToDate(baseDate, dayOffset) : baseDate;
    const date = parseDateCell(text, dateOrder, nearDate);
    if (date && hasNoYear && this.askQuestion('missingYear') === 'fix')
      return this.refuseCell(field, 'missingYear');
    if (date) return date;

    const ownOrder = getNumericDateOrder(text);
    const isOtherOrder =
      ownOrder && ownOrder !== 'either' && parseDateCell(text, ownOrder, nearDate);
    if (!isOtherOrder || !dateExample) return this.refuseCell(field, 'notDate');
    const { row: otherRow, text: otherText } = dateExample;
    if (!this.problems.some(({ code }) => code === 'mixedDateOrder'))
      this.problems.push({ code: 'mixedDateOrder', field, text, otherRow, otherText });
    return null;
  }
}
