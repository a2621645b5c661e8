import {
  formatInteger,
  LIMITS,
  type CollectionName,
  type CountLimitName,
  type GeneralRejection,
} from '../../domain';
import { formatFullDate } from '../dateFormat';
import { t } from '../translate';
import { describeIssue, findIssueByEnglishText } from '../validationText';
import type { RejectionDescribers } from './describers';

export function describeLimit(limitName: CountLimitName): string {
  return t(`rejections:limit.${limitName}`, { limit: formatInteger(LIMITS[limitName]) });
}

/** The text is in the catalogue that has the collection's name, unless there is no such catalogue. */
function describeNotFound(collectionName: CollectionName): string {
  switch (collectionName) {
    case 'shifts':
    case 'memberships':
    case 'invoices':
    case 'payments':
    case 'deletedExpenses':
    case 'reviewItems':
      return t(`rejections:notFound.${collectionName}`);
    default:
      return t(`${collectionName}:rejection.notFound`);
  }
}

export const GENERAL_DESCRIBERS: RejectionDescribers<GeneralRejection> = {
  unknownMutationType: () => t('rejections:unknownMutationType'),
  serverDefect: () => t('rejections:serverDefect'),
  libraryDeleted: () => t('rejections:libraryDeleted'),
  notMember: () => t('rejections:notMember'),
  permissionDenied: () => t('rejections:permissionDenied'),
  alreadyExists: () => t('rejections:alreadyExists'),
  futureDate: () => t('rejections:futureDate'),
  invalidInput: ({ issue, message }) =>
    t('rejections:invalidInput', {
      message: describeIssue(issue ?? findIssueByEnglishText(message)),
    }),
  clockAhead: ({ deviceDate }) => t('rejections:clockAhead', { date: formatFullDate(deviceDate) }),
  clockWrong: ({ deviceDate }) => t('rejections:clockWrong', { date: formatFullDate(deviceDate) }),
  notFound: ({ collectionName }) => describeNotFound(collectionName),
  limitReached: ({ limitName }) => describeLimit(limitName),
};
