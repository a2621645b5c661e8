import type { PlannedRow } from './planning/planImport';
import { getAnswer, QUESTION_CODES, type Answer, type QuestionCode } from './questions';
import type { RegisterColumn } from './reading/columns';
import type { DateOrder } from './reading/dateCells';
import type { DateExample } from './reading/dateOrder';
import {
  isSheetIncluded,
  listRegisterColumns,
  type ReadingChoices,
  type RegisterEntry,
  type RegisterReading,
} from './reading/readRegister';
import type { Register, RegisterSheet } from './reading/register';

/** Something that bears on money, dates or seats, and that the register leaves open. */
export type Question = { key: string; isAnswered: boolean } & (
  | { kind: 'sheet'; sheet: RegisterSheet; isIncluded: boolean }
  | { kind: 'column'; column: RegisterColumn }
  | { kind: 'dateOrder'; dateOrder: DateOrder; example: DateExample }
  | { kind: 'rows'; code: QuestionCode; answer: Answer; rowCount: number; example: RegisterEntry }
);

function listSheetQuestions(register: Register, choices: ReadingChoices): Question[] {
  const otherSheets = register.filter((sheet) => !isSheetIncluded(sheet, choices));
  // The only included sheet cannot be left out.
  const sheets = register.length - otherSheets.length === 1 ? otherSheets : register;
  return sheets.map((sheet) => ({
    kind: 'sheet',
    key: `sheet ${sheet.name}`,
    isAnswered: choices.isIncludedBySheetName?.[sheet.name] !== undefined,
    sheet,
    isIncluded: isSheetIncluded(sheet, choices),
  }));
}

/** A column that the user has since given a field stays listed, with that answer. */
function listColumnQuestions(register: Register, choices: ReadingChoices): Question[] {
  const ambiguousKeys = listRegisterColumns(register, { ...choices, columns: {} })
    .filter((column) => (column.field === null ? column.isConsequential : column.isAmbiguous))
    .map(({ key }) => key);
  return listRegisterColumns(register, choices)
    .filter(({ key }) => ambiguousKeys.includes(key))
    .map((column) => ({
      kind: 'column',
      key: `column ${column.key}`,
      isAnswered: Object.hasOwn(choices.columns ?? {}, column.key),
      column,
    }));
}

/** `rows` are those that the answers can still change. */
function listRowQuestions(
  rows: readonly { entry: RegisterEntry; questionCodes: readonly QuestionCode[] }[],
  { answers = {} }: ReadingChoices,
): Question[] {
  const ambiguousRows = rows.filter(({ questionCodes }) => questionCodes.length > 0);
  return QUESTION_CODES.flatMap((code): Question[] => {
    const askingRows = ambiguousRows.filter(({ questionCodes }) => questionCodes.includes(code));
    const example = askingRows[0]?.entry;
    if (!example) return [];
    const answer = getAnswer(answers, code);
    const rowCount = askingRows.length;
    return [
      { kind: 'rows', key: code, isAnswered: code in answers, code, answer, rowCount, example },
    ];
  });
}

/** Without `plannedRows`, only the questions that need no library. */
export function listQuestions(
  register: Register,
  choices: ReadingChoices,
  { entries, context, dateEvidence }: RegisterReading,
  plannedRows?: readonly PlannedRow[],
): Question[] {
  const example = dateEvidence.examples.monthFirst;
  const { dateOrder } = context;
  const isAnswered = choices.dateOrder !== undefined;
  return [
    ...listSheetQuestions(register, choices),
    ...listColumnQuestions(register, choices),
    ...(example
      ? [{ kind: 'dateOrder', key: 'dateOrder', isAnswered, dateOrder, example } as const]
      : []),
    ...listRowQuestions(
      plannedRows ?? entries.map((entry) => ({ entry, questionCodes: entry.questionCodes })),
      choices,
    ),
  ];
}
