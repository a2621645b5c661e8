import type { Translation } from '../catalogueTypes';

export const settings: Translation<'settings'> = {
  languageName: 'हिन्दी',
  language: 'भाषा',
  sameAsPhone: 'फ़ोन जैसी',
};
