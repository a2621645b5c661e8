import type { Translation } from '../catalogueTypes';

export const expenses: Translation<'expenses'> = {};
