import type { LibraryProfile } from './profile';

export type LibraryRejection =
  | { code: 'receiptsAlreadyIssued' }
  | { code: 'profileChanged'; fieldName: keyof LibraryProfile }
  | { code: 'libraryInUse' }
  | { code: 'alreadyMember' }
  | { code: 'staffNameTaken' }
  | { code: 'inviteNotFound' }
  | { code: 'ownerCannotLeave' }
  | { code: 'accountDeleted' }
  | { code: 'dailyLimitReached' }
  | { code: 'managerNotFound' }
  | { code: 'emailNotVerified' }
  | { code: 'libraryNameMismatch' }
  | { code: 'recentSignInRequired' };
