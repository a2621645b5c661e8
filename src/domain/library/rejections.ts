export type LibraryRejection =
  | { code: 'receiptsAlreadyIssued' }
  | { code: 'alreadyMember' }
  | { code: 'managerNotFound' }
  | { code: 'emailNotVerified' }
  | { code: 'libraryNameMismatch' }
  | { code: 'recentSignInRequired' };
