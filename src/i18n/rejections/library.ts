import type { LibraryRejection } from '../../domain';
import { t } from '../translate';
import type { RejectionDescribers } from './describers';

export const LIBRARY_DESCRIBERS: RejectionDescribers<LibraryRejection> = {
  receiptsAlreadyIssued: () => t('libraries:rejection.receiptsAlreadyIssued'),
  alreadyMember: () => t('libraries:rejection.alreadyMember'),
  managerNotFound: () => t('libraries:rejection.managerNotFound'),
  emailNotVerified: () => t('libraries:rejection.emailNotVerified'),
  libraryNameMismatch: () => t('libraries:rejection.libraryNameMismatch'),
  recentSignInRequired: () => t('libraries:rejection.recentSignInRequired'),
};
