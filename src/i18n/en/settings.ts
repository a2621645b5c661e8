export const settings = {
  languageName: 'English',
  language: 'Language',
  sameAsPhone: 'Same as phone',
} as const;
