import { formatInteger, formatRupees, LIMITS } from '../domain';
import { describeFieldError, describeRejection, formatFullDate, t } from '../i18n';
import type { RowProblem, RowReference } from './problems';
import type { RegisterField } from './reading/fields';
import { MAX_SHEET_COUNT, type FileFailure } from './reading/grid';

const MAX_QUOTED_LENGTH = 40;

export const IMPORT_LIMIT_VALUES = {
  rowLimit: formatInteger(LIMITS.importRowCount),
  megabytes: LIMITS.importByteCount / 1024 / 1024,
};

/** Also the heading of the field in the export, which the import reads in every language. */
export function getFieldLabel(field: RegisterField): string {
  return t(`registers:field.${field}`);
}

export function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function formatRowReference({ sheetName, rowNumber }: RowReference): string {
  return sheetName === ''
    ? t('registers:row', { rowNumber })
    : t('registers:sheetRow', { sheetName, rowNumber });
}

export function describeFileFailure(failure: FileFailure): string {
  const { rowLimit, megabytes } = IMPORT_LIMIT_VALUES;
  switch (failure.code) {
    case 'otherFormat':
      return t('registers:file.otherFormat', { extension: failure.extension });
    case 'unclosedQuote':
      return t('registers:file.unclosedQuote', { rowNumber: failure.rowNumber });
    case 'fileTooLarge':
    case 'textTooLarge':
      return t(`registers:file.${failure.code}`, { megabytes });
    case 'workbookTooLarge':
    case 'tooManyRows':
      return t(`registers:file.${failure.code}`, { rowLimit });
    case 'tooManySheets':
      return t('registers:file.tooManySheets', { sheetLimit: MAX_SHEET_COUNT });
    default:
      return t(`registers:file.${failure.code}`);
  }
}

export function describeProblem(problem: RowProblem): string {
  switch (problem.code) {
    case 'invalidText':
      return `${getFieldLabel(problem.field)}: ${describeFieldError(problem.encodedIssue)}`;
    case 'endsBeforeStart':
      return t('registers:problem.endsBeforeStart', {
        startDate: formatFullDate(problem.period.startDate),
        endDate: formatFullDate(problem.period.endDate),
      });
    case 'balanceMismatch':
      return t('registers:problem.balanceMismatch', {
        total: formatRupees(problem.totalPaise),
        paid: formatRupees(problem.paidPaise),
        balance: formatRupees(problem.balancePaise),
      });
    case 'duplicateMobile':
      return t('registers:problem.duplicateMobile', {
        row: formatRowReference(problem.otherRow),
        name: problem.name,
      });
    case 'mixedDateOrder':
      return t('registers:problem.mixedDateOrder', {
        text: shortenText(problem.text),
        row: formatRowReference(problem.otherRow),
        otherText: shortenText(problem.otherText),
      });
    case 'noShiftPrice':
      return t('registers:problem.noShiftPrice', { planName: problem.planName });
    case 'rejected': {
      const reason = describeRejection(problem.rejection, problem.getView(), problem.today);
      if (!problem.otherRow) return reason;
      return t('registers:problem.rejected', { reason, row: formatRowReference(problem.otherRow) });
    }
    default:
      if (!('text' in problem)) return t(`registers:problem.${problem.code}`);
      return t(`registers:cell.${problem.code}`, {
        field: getFieldLabel(problem.field),
        text: shortenText(problem.text),
      });
  }
}

export function describeProblems(problems: readonly RowProblem[]): string {
  return problems.map(describeProblem).join(' ');
}
