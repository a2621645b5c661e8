import type { Translation } from '../catalogueTypes';

export const templates: Translation<'templates'> = {};
