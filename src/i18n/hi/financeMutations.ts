import type { Translation } from '../catalogueTypes';
import type { financeMutations as english } from '../en/financeMutations';

export const financeMutations: Translation<typeof english> = {
  'addExpense.entry': 'खर्च {{amount}} · {{category}}',
  'addExpense.activity': 'खर्च जोड़ा',
  'editExpense.entry': 'खर्च बदलना',
  'editExpense.activity': 'खर्च बदला',
  'deleteExpense.entry': 'खर्च हटाना',
  'deleteExpense.activity': 'खर्च हटाया',
};
