import type { Translation } from '../catalogueTypes';

export const reports: Translation<'reports'> = {};
