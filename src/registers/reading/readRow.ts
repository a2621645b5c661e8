import {
  addDaysToDate,
  addressSchema,
  countPeriodDays,
  nameSchema,
  normalizeDigits,
  optionalDetailsSchema,
  seatLabelSchema,
  type Duration,
  type LocalDate,
  type OptionalDetails,
  type PaymentMode,
  type ShiftHours,
} from '../../domain';
import type { RowProblem } from '../problems';
import { createAsker } from '../questions';
import { CellReader, type ReadingContext } from './CellReader';
import { findNearestYear, isYearMissing, parseMonthCell } from './dateCells';
import type { RowCells } from './fields';
import { parsePausesCell, type RowPause } from './pauseCells';
import { fillBlankAmounts, settleAmounts, type RowAmounts } from './rowAmounts';
import { estimateDayCount, estimateMonthCount, resolvePeriod, type RowPeriod } from './rowPeriod';
import { findDuration, listShiftHours, parseDurationCell, removeZeroFraction } from './valueCells';
import {
  isNoneWord,
  parseIdTypeCell,
  parseModeCell,
  parsePaymentWord,
  parseStatusCell,
  type PaymentWord,
} from './wordCells';

/** `renewal` is a later membership of the student in another row. */
type RowStatus = 'enrolled' | 'left' | 'erased' | 'renewal';

export interface RegisterRow extends RowPeriod, RowAmounts, OptionalDetails {
  name: string;
  /** Empty only for an erased student. */
  mobile: string;
  altMobile: string;
  address: string;
  /** Empty when the register names none. */
  seat: string;
  /** The register says that the student has no seat of their own. */
  isUnreserved: boolean;
  shift: string;
  shiftHours: readonly ShiftHours[];
  plan: string;
  planDuration: Duration | null;
  planPricePaise: number | null;
  /** `undefined` without such a column, where a fee that is not the plan's can be one. */
  agreedPricePaise: number | null | undefined;
  locker: string;
  lockerPricePaise: number;
  leftOn: LocalDate | null;
  pauses: RowPause[] | null;
  paidOn: LocalDate | null;
  mode: PaymentMode | null;
  status: RowStatus;
}

/** `row` is complete only when `problems` is empty. */
export interface RowReading {
  row: RegisterRow;
  problems: RowProblem[];
}

const HALF_YEAR_DAY_COUNT = 182;

/** A joining or payment date without a year is in the past, or at most a month ahead. */
const PAST_DAY_OFFSET = 30 - HALF_YEAR_DAY_COUNT;

/** How many years from this one a date can lie before it is likely a typing error. */
const PLAUSIBLE_YEAR_OFFSETS = {
  joinedOn: [-20, 1],
  startDate: [-5, 1],
  endDate: [-5, 4],
  dueDate: [-5, 4],
  paidOn: [-5, 1],
} as const;

function readDates(reader: CellReader, hasLeft: boolean) {
  const { cells, context } = reader;
  const { today } = context;
  const endField = cells.endDate ? 'endDate' : 'dueDate';
  const joinedOn = reader.readDate('joinedOn', today, PAST_DAY_OFFSET);
  const isEndYearMissing = isYearMissing(cells[endField] ?? '');
  let lastDate = isEndYearMissing ? null : reader.readDate(endField, today, 0);
  const startDate = reader.readDate(
    'startDate',
    lastDate ?? today,
    lastDate ? -HALF_YEAR_DAY_COUNT : -60,
  );
  if (isEndYearMissing)
    lastDate = reader.readDate(endField, startDate ?? today, startDate ? HALF_YEAR_DAY_COUNT : 0);
  const dates = {
    joinedOn,
    startDate,
    endDate: endField === 'endDate' ? lastDate : null,
    dueDate: endField === 'dueDate' ? lastDate : null,
    paidOn: reader.readDate('paidOn', today, PAST_DAY_OFFSET),
  };
  for (const field of Object.keys(dates) as (keyof typeof dates)[]) {
    const date = dates[field];
    if (!date) continue;
    const [minOffset, maxOffset] = PLAUSIBLE_YEAR_OFFSETS[field];
    const yearOffset = Number(date.slice(0, 4)) - Number(today.slice(0, 4));
    const isDistant = yearOffset > maxOffset || (yearOffset < minOffset && !hasLeft);
    if (isDistant && reader.askQuestion('distantDate') === 'fix')
      reader.refuseCell(field, 'distantDate');
  }
  return dates;
}

function readPaidMonth(reader: CellReader): LocalDate | null {
  const parts = reader.readValue('month', parseMonthCell, 'notMonth');
  if (!parts) return null;
  if (!parts.year && reader.askQuestion('missingYear') === 'fix')
    return reader.refuseCell('month', 'missingYear');
  const year =
    parts.year ?? findNearestYear(parts.month, 15, addDaysToDate(reader.context.today, -60));
  return `${year}-${String(parts.month).padStart(2, '0')}-01`;
}

/** The words of the status, and a word in place of the paid amount or the balance. */
function readWords(reader: CellReader) {
  const { paid = '', balance = '' } = reader.cells;
  const words = reader.readValue('status', parseStatusCell, 'notStatus') ?? [];
  const paidWord = parsePaymentWord(paid);
  const isCleared = /^(no|paid|clear|cleared|no dues)$/i.test(balance);
  const statusWord = (['partial', 'unpaid', 'paid'] as const).find((word) => words.includes(word));
  const paymentWord: PaymentWord | undefined = paidWord ?? statusWord;
  return { words, paymentWord, paidWord, isCleared };
}

function readMode(reader: CellReader): PaymentMode | null {
  const modes = reader.readValue('mode', parseModeCell, 'notMode') ?? [];
  return modes.length > 1 ? reader.askQuestion('mixedModes') : (modes[0] ?? null);
}

function readLabel(reader: CellReader, field: 'seat' | 'locker'): string {
  if (/\d ?([,&+]|and) ?[a-z-]*\d/i.test(reader.cells[field] ?? ''))
    reader.refuseCell(field, 'severalLabels');
  return removeZeroFraction(normalizeDigits(reader.readText(field, seatLabelSchema)));
}

function readLocker(reader: CellReader): string {
  const { locker = '' } = reader.cells;
  if (locker === '' || isNoneWord(locker)) return '';
  const word = parsePaymentWord(locker);
  if (word === 'paid') reader.refuseCell('locker', 'notLocker');
  return word ? '' : readLabel(reader, 'locker');
}

function readPerson(reader: CellReader, isErased: boolean) {
  const { name = '', mobile: mobileText, idType = '', idNumber = '' } = reader.cells;
  if (name === '') reader.problems.push({ code: 'missingName', field: 'name' });
  if (/\?{2}|\ufffd/.test(name)) reader.refuseCell('name', 'lostLetters');
  if (!mobileText && !isErased) reader.problems.push({ code: 'missingMobile', field: 'mobile' });
  const [mobile = '', secondMobile = ''] = reader.readMobiles('mobile');
  const altMobile = reader.readMobiles('altMobile')[0] ?? secondMobile;
  const { shape } = optionalDetailsSchema;
  return {
    name: reader.readText('name', nameSchema),
    mobile,
    altMobile,
    address: reader.readText('address', addressSchema),
    guardianName: reader.readText('guardianName', shape.guardianName),
    guardianMobile: reader.readMobiles('guardianMobile')[0] ?? '',
    exam: reader.readText('exam', shape.exam),
    notes: reader.readText('notes', shape.notes),
    idType: idType || idNumber ? (parseIdTypeCell(idType) ?? ('other' as const)) : null,
    idLastFour: idNumber,
  };
}

/** `shortfallPaise` is what the row's earlier month columns lack of the fee. */
export function readRow(
  cells: RowCells,
  context: ReadingContext,
  askQuestion = createAsker(context.answers, []),
  shortfallPaise = 0,
): RowReading {
  const reader = new CellReader(cells, context, askQuestion);
  const { problems } = reader;
  const { words, paymentWord, paidWord, isCleared } = readWords(reader);
  const leftOn = reader.readDate('leftOn', context.today, PAST_DAY_OFFSET);
  const statedStatus = (['erased', 'left', 'renewal'] as const).find((word) =>
    words.includes(word),
  );
  const status = leftOn && statedStatus !== 'erased' ? 'left' : (statedStatus ?? 'enrolled');
  const person = readPerson(reader, status === 'erased');

  const isShortfallDue = shortfallPaise > 0 && askQuestion('unpaidMonths') === 'earlierDue';
  const monthlyFeePaise = reader.readAmount('monthlyFee');
  const given: RowAmounts = {
    feePaise: reader.readAmount('fee'),
    discountPaise: reader.readAmount('discount') ?? 0,
    earlierDuePaise: (reader.readAmount('earlierDue') ?? 0) + (isShortfallDue ? shortfallPaise : 0),
    paidPaise: paidWord ? null : reader.readAmount('paid'),
    balancePaise: isCleared ? 0 : reader.readAmount('balance'),
    registrationFeePaise: reader.readAmount('registrationFee') ?? 0,
    lockerFeePaise: reader.readAmount('lockerFee') ?? 0,
    depositPaise: reader.readAmount('deposit') ?? 0,
    advancePaise: reader.readAmount('advance') ?? 0,
    overpaidPaise: 0,
  };

  function countFeeMonths(spanMonthCount: number): number {
    const { feePaise, paidPaise, balancePaise } = given;
    if (!monthlyFeePaise) return context.feeMonthCounts.get(feePaise ?? paidPaise ?? 0) ?? 1;
    if ((paidPaise ?? 0) + (balancePaise ?? 0) === monthlyFeePaise * spanMonthCount && paidPaise)
      return spanMonthCount;
    const monthCount = (feePaise ?? paidPaise ?? 0) / monthlyFeePaise;
    return Number.isInteger(monthCount) ? Math.max(1, monthCount) : 1;
  }

  if (cells.period) reader.refuseCell('period', 'notPeriod');
  const dates = readDates(reader, status === 'left' || status === 'erased');
  const { paidOn } = dates;
  const duration = reader.readValue('duration', parseDurationCell, 'notDuration');
  const planDuration = duration ?? findDuration(cells.plan ?? '');
  const period = resolvePeriod(
    {
      paidMonth: readPaidMonth(reader),
      duration,
      planDuration,
      // Nothing says that a student who has left stayed past their first period.
      currentDate: leftOn ?? paidOn ?? (status === 'left' ? dates.joinedOn : null) ?? context.today,
      isExpired: words.includes('expired') && !leftOn && !paidOn,
      monthlyFeePaise,
      countFeeMonths,
      ...dates,
    },
    askQuestion,
  );
  const { startDate, endDate } = period;
  if (startDate && endDate && endDate < startDate)
    problems.push({ code: 'endsBeforeStart', field: 'endDate', period: { startDate, endDate } });
  // An export has a plan's price, and its dates need no check.
  const isAhead = startDate && startDate > context.lastUsualStartDate && !('planPrice' in cells);
  if (isAhead && problems.length === 0 && askQuestion('futureStart') === 'fix')
    problems.push({ code: 'futureStart', field: 'startDate' });
  if (monthlyFeePaise !== null && given.feePaise === null) {
    const planDayCount = planDuration ? estimateDayCount(planDuration) : 0;
    const dayCount = startDate && endDate ? countPeriodDays({ startDate, endDate }) : planDayCount;
    given.feePaise = monthlyFeePaise * estimateMonthCount(dayCount);
  }

  const columns = { hasPaidColumn: 'paid' in cells, hasBalanceColumn: 'balance' in cells };
  const filled = fillBlankAmounts(given, { paymentWord, paidWord, ...columns }, askQuestion);
  const settled =
    problems.length > 0 || filled.problem ? filled : settleAmounts(filled.amounts, askQuestion);
  if (settled.problem) problems.push(settled.problem);

  const isUnreserved = isNoneWord(cells.seat ?? '');
  const row: RegisterRow = {
    seat: isUnreserved ? '' : readLabel(reader, 'seat'),
    isUnreserved,
    shift: cells.shift ?? '',
    shiftHours: listShiftHours(cells.shiftHours ?? ''),
    plan: cells.plan ?? '',
    planDuration,
    planPricePaise: reader.readAmount('planPrice'),
    agreedPricePaise: 'agreedPrice' in cells ? reader.readAmount('agreedPrice') : undefined,
    locker: readLocker(reader),
    lockerPricePaise: given.lockerFeePaise,
    leftOn,
    pauses: reader.readValue(
      'pauses',
      (text) => parsePausesCell(text, context.dateOrder, context.today),
      'notPauses',
    ),
    paidOn,
    mode: readMode(reader),
    status,
    ...person,
    ...period,
    ...settled.amounts,
  };
  return { row, problems };
}
