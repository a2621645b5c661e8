export const financeMutations = {
  'addExpense.entry': 'Expense {{amount}} · {{category}}',
  'addExpense.activity': 'Added an expense',
  'editExpense.entry': 'Edit an expense',
  'editExpense.activity': 'Edited an expense',
  'deleteExpense.entry': 'Delete an expense',
  'deleteExpense.activity': 'Deleted an expense',
} as const;
