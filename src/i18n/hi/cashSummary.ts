import type { Translation } from '../catalogueTypes';

export const cashSummary: Translation<'cashSummary'> = {};
