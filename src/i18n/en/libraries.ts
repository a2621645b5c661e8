export const libraries = {
  'rejection.receiptsAlreadyIssued':
    'Receipts have already been issued, so the numbering cannot change.',
  'rejection.alreadyMember': 'This person already works in this library.',
  'rejection.managerNotFound': 'This manager is no longer in the library.',
  'rejection.emailNotVerified': 'Verify your email address first.',
  'rejection.libraryNameMismatch': 'That is not this library’s name.',
  'rejection.recentSignInRequired': 'Enter your password again to continue.',
  'profile.studentLanguage': 'Language for students',
  'profile.studentLanguageHint':
    'Receipts, ID cards and the first message offered are in this language.',
} as const;
