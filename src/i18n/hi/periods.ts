import type { Translation } from '../catalogueTypes';

export const periods: Translation<'periods'> = {};
