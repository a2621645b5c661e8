import type { Translation } from '../catalogueTypes';

export const syncStatus: Translation<'syncStatus'> = {};
