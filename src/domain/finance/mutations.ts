import { addExpense, deleteExpense, editExpense } from './expenseMutations';

export const FINANCE_MUTATIONS = { addExpense, editExpense, deleteExpense };
