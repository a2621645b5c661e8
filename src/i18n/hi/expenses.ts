import type { Translation } from '../catalogueTypes';

export const expenses: Translation<'expenses'> = {
  'rejection.expenseChanged': 'यह खर्च बदल गया है। अब यह {{date}} को {{payment}} है।',
  'rejection.editedBy': '{{name}} ने इसे {{date}} को बदला।',
};
