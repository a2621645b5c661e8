import { dateSchema, joinDetails } from '../domain';
import { formatFullDate, formatFullPeriod, t } from '../i18n';
import type { Question } from './listQuestions';
import { formatRowReference, getFieldLabel, shortenText } from './problemText';
import type { Answer, QuestionCode } from './questions';
import type { RegisterColumn } from './reading/columns';
import type { RegisterField } from './reading/fields';
import { getColumnLetter } from './reading/grid';
import type { RegisterEntry } from './reading/readRegister';

const DATES: RegisterField[] = ['joinedOn', 'startDate', 'endDate', 'dueDate'];
const FEES: RegisterField[] = ['fee', 'monthlyFee'];
const AMOUNTS: RegisterField[] = [...FEES, 'paid', 'balance'];

/** The cells that an example row shows. `period` is the period that was read from them. */
const EXAMPLE_FIELDS: Partial<Record<QuestionCode, RegisterField[]>> = {
  currentPeriod: ['period'],
  joiningSpan: [...FEES, 'period'],
  newerPeriod: ['period'],
  missingYear: ['period'],
  swappedDates: ['period'],
  futureStart: ['period'],
  distantDate: DATES,
  implausiblePlan: [...FEES, 'period'],
  oneDate: DATES,
  balanceAboveFee: AMOUNTS,
  balanceBelowFee: AMOUNTS,
  paidAboveFee: AMOUNTS,
  extrasInPaid: [...AMOUNTS, 'registrationFee', 'lockerFee', 'deposit'],
  mixedModes: ['mode'],
  ownPrice: FEES,
  repeatedSeat: ['seat'],
};

export function getColumnName({ heading, index }: RegisterColumn): string {
  return shortenText(heading) || t('registers:column', { letter: getColumnLetter(index) });
}

export function getAnswerLabel(answer: Answer): string {
  return t(`registers:answer.${answer}`);
}

/** A spreadsheet's date cell arrives as `YYYY-MM-DD`, which its owner never saw. */
function describeCell(field: RegisterField, text: string | null | undefined): string {
  if (!text) return '';
  const isDate = dateSchema.safeParse(text).success;
  return `${getFieldLabel(field)} ${isDate ? formatFullDate(text) : shortenText(text)}`;
}

function describeExample(code: QuestionCode, entry: RegisterEntry): string {
  const { startDate, endDate } = entry.row;
  const details = (EXAMPLE_FIELDS[code] ?? []).map((field) => {
    if (field !== 'period') return describeCell(field, entry.cells[field]);
    if (startDate && endDate) return formatFullPeriod({ startDate, endDate });
    return describeCell('startDate', startDate) || describeCell('endDate', endDate);
  });
  return joinDetails([formatRowReference(entry), shortenText(entry.cells.name ?? ''), ...details]);
}

export function describeQuestion(question: Question): { text: string; example: string } {
  switch (question.kind) {
    case 'sheet': {
      const { name, isHidden, rows } = question.sheet;
      const rowCountText = t('registers:rowCount', { count: rows.length });
      const text = t('registers:question.sheet', { name });
      return { text, example: joinDetails([rowCountText, isHidden && t('registers:hiddenSheet')]) };
    }
    case 'column':
      return {
        text: t('registers:question.column', { name: getColumnName(question.column) }),
        example: t('registers:sample', { text: shortenText(question.column.sampleText) }),
      };
    case 'dateOrder': {
      const { row, text } = question.example;
      const example = joinDetails([formatRowReference(row), shortenText(text)]);
      return { text: t('registers:question.dateOrder'), example };
    }
    case 'rows':
      return {
        text: t(`registers:question.${question.code}`, { count: question.rowCount }),
        example: describeExample(question.code, question.example),
      };
  }
}

function getCurrentAnswerLabel(question: Question): string {
  if (question.kind === 'rows') return getAnswerLabel(question.answer);
  if (question.kind === 'dateOrder') return t(`registers:dateOrder.${question.dateOrder}`);
  if (question.kind === 'sheet')
    return getAnswerLabel(question.isIncluded ? 'include' : 'leaveOut');
  return question.column.field ? getFieldLabel(question.column.field) : getAnswerLabel('leaveOut');
}

export function describeDefaultAnswer(question: Question): string {
  const { text, example } = describeQuestion(question);
  return `${text} (${example}) → ${getCurrentAnswerLabel(question)}`;
}
