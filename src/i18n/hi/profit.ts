import type { Translation } from '../catalogueTypes';

export const profit: Translation<'profit'> = {};
