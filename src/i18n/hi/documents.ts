import type { Translation } from '../catalogueTypes';

export const documents: Translation<'documents'> = {};
