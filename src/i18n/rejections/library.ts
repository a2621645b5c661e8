import type { LibraryRejection } from '../../domain';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const LIBRARY_DESCRIBERS: RejectionDescribers<LibraryRejection> = {
  receiptsAlreadyIssued: () => t('libraries:rejection.receiptsAlreadyIssued'),
  profileChanged: ({ fieldName }) =>
    t('libraries:rejection.profileChanged', { field: t(`libraries:profile.${fieldName}`) }),
  libraryInUse: () => t('libraries:rejection.libraryInUse'),
  staffNameTaken: () => t('libraries:rejection.staffNameTaken'),
  inviteNotFound: () => t('libraries:rejection.inviteNotFound'),
  ownerCannotLeave: () => t('libraries:rejection.ownerCannotLeave'),
  accountDeleted: () => t('libraries:rejection.accountDeleted'),
  dailyLimitReached: () => t('libraries:rejection.dailyLimitReached'),
  alreadyMember: () => t('libraries:rejection.alreadyMember'),
  managerNotFound: () => t('libraries:rejection.managerNotFound'),
  emailNotVerified: () => t('libraries:rejection.emailNotVerified'),
  libraryNameMismatch: () => t('libraries:rejection.libraryNameMismatch'),
  recentSignInRequired: () => t('libraries:rejection.recentSignInRequired'),
};
