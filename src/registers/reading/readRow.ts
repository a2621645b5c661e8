import type { z } from 'zod';

import {
  addressSchema,
  formatRupees,
  LIMITS,
  nameSchema,
  seatLabelSchema,
  type LocalDate,
  type PaymentMode,
  type ShiftHours,
} from '../../domain';
import { describeFieldError, formatFullDate } from '../../i18n';
import { FIELD_LABELS, type RegisterField } from './columns';
import { parseDateCell, type DateOrder } from './dateCells';
import { completeAmounts, describeBalanceMismatch, type RowAmounts } from './rowAmounts';
import {
  isRoundedNumber,
  parseAmountCell,
  parseMobileCell,
  parseModeCell,
  parsePaidWord,
  parseShiftHours,
  parseStatusCell,
  removeZeroFraction,
  type RowStatus,
} from './valueCells';

/** Cleaned text by field. A field without a column is absent; a blank cell is empty. */
export type RowCells = Partial<Record<RegisterField, string>>;

export interface RegisterRow extends RowAmounts {
  name: string;
  /** Empty only for an erased student. */
  mobile: string;
  altMobile: string;
  address: string;
  seat: string;
  shift: string;
  shiftHours: ShiftHours | null;
  plan: string;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  joinedOn: LocalDate | null;
  leftOn: LocalDate | null;
  mode: PaymentMode | null;
  status: RowStatus;
}

export interface RowProblem {
  /** `null` when no single cell is the cause. */
  field: RegisterField | null;
  /** In the user's words. */
  reason: string;
}

const MAX_QUOTED_LENGTH = 40;

function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

const AMOUNT_EXPLANATION = `is not an amount from ₹0 to ${formatRupees(LIMITS.amountPaise)}. Write it like 800 or 1,200.50.`;

/** Reads one row's cells, and collects a problem for each that is invalid. */
class CellReader {
  readonly problems: RowProblem[] = [];

  constructor(
    readonly cells: RowCells,
    private readonly dateOrder: DateOrder,
  ) {}

  addProblem(field: RegisterField, reason: string): void {
    this.problems.push({ field, reason });
  }

  /** Returns `null` for a blank or invalid cell. */
  readValue<Value>(
    field: RegisterField,
    parseText: (text: string) => Value | null,
    explanation: string,
  ): Value | null {
    const text = this.cells[field];
    if (!text) return null;
    const value = parseText(text);
    if (value === null)
      this.addProblem(field, `${FIELD_LABELS[field]} ${quoteCell(text)} ${explanation}`);
    return value;
  }

  readText(field: RegisterField, schema: z.ZodType<string>): string {
    const text = this.cells[field];
    if (!text) return '';
    const { data, error } = schema.safeParse(text);
    if (error)
      this.addProblem(
        field,
        `${FIELD_LABELS[field]}: ${describeFieldError(error.issues[0]?.message ?? '')}`,
      );
    return data ?? '';
  }

  readMobiles(field: RegisterField): string[] {
    const explanation = isRoundedNumber(this.cells[field] ?? '')
      ? 'was rounded by the spreadsheet, so digits are lost. Type the number again.'
      : 'is not a 10-digit number.';
    return this.readValue(field, parseMobileCell, explanation) ?? [];
  }

  readDate(field: RegisterField): LocalDate | null {
    const explanation = 'is not a real date. Write it like 13 Jan 2027.';
    return this.readValue(field, (text) => parseDateCell(text, this.dateOrder), explanation);
  }

  readAmount(field: RegisterField): number | null {
    return this.readValue(field, parseAmountCell, AMOUNT_EXPLANATION);
  }
}

function readName(reader: CellReader): string {
  const text = reader.cells.name ?? '';
  if (text === '') reader.addProblem('name', 'The name is missing.');
  if (/\?{2}|\ufffd/.test(text)) {
    reader.addProblem(
      'name',
      `Name ${quoteCell(text)} lost its letters when the file was saved. Type it again, or save the register as .xlsx.`,
    );
  }
  return reader.readText('name', nameSchema);
}

function readAmounts(reader: CellReader): RowAmounts {
  const { paid, balance, status } = reader.cells;
  const isPaidInWords = parsePaidWord(paid ?? '');
  const amounts: RowAmounts = {
    feePaise: reader.readAmount('fee'),
    discountPaise: reader.readAmount('discount') ?? 0,
    earlierDuePaise: reader.readAmount('earlierDue') ?? 0,
    paidPaise: isPaidInWords === null ? reader.readAmount('paid') : null,
    balancePaise: reader.readAmount('balance'),
  };
  if (amounts.paidPaise !== null || amounts.balancePaise !== null) return completeAmounts(amounts);

  // A blank Paid cell means that nothing was paid, and a blank Balance cell that nothing is owed.
  const isPaid = isPaidInWords ?? parsePaidWord(status ?? '');
  if (isPaid === false || (isPaid === null && paid !== undefined))
    return { ...amounts, paidPaise: 0 };
  if (isPaid || balance !== undefined) return completeAmounts({ ...amounts, balancePaise: 0 });
  return amounts;
}

/** `row` is complete only when `problems` is empty. */
export function readRow(
  cells: RowCells,
  dateOrder: DateOrder,
): { row: RegisterRow; problems: RowProblem[] } {
  const reader = new CellReader(cells, dateOrder);
  const name = readName(reader);
  const [mobile = '', secondMobile = ''] = reader.readMobiles('mobile');
  const leftOn = reader.readDate('leftOn');
  const status = reader.readValue('status', parseStatusCell, 'is not Active, Expired or Left.');
  if (!cells.mobile && status !== 'erased') reader.addProblem('mobile', 'The mobile is missing.');

  const row: RegisterRow = {
    name,
    mobile,
    altMobile: reader.readMobiles('altMobile')[0] ?? secondMobile,
    address: reader.readText('address', addressSchema),
    seat: removeZeroFraction(reader.readText('seat', seatLabelSchema)),
    shift: reader.readText('shift', nameSchema),
    shiftHours: parseShiftHours(cells.shiftHours ?? ''),
    plan: reader.readText('plan', nameSchema),
    startDate: reader.readDate('startDate'),
    endDate: reader.readDate('endDate'),
    joinedOn: reader.readDate('joinedOn'),
    leftOn,
    mode: reader.readValue('mode', parseModeCell, 'is not Cash, UPI, Card, Bank or Other.'),
    status: leftOn && status !== 'erased' ? 'left' : (status ?? 'enrolled'),
    ...readAmounts(reader),
  };

  if (row.startDate && row.endDate && row.endDate < row.startDate) {
    reader.addProblem(
      'endDate',
      `It ends on ${formatFullDate(row.endDate)}, before it starts on ${formatFullDate(row.startDate)}.`,
    );
  }
  const balanceMismatch = reader.problems.length === 0 && describeBalanceMismatch(row);
  if (balanceMismatch) reader.addProblem('balance', balanceMismatch);
  return { row, problems: reader.problems };
}
