import type { Translation } from '../catalogueTypes';

export const importExport: Translation<'importExport'> = {};
