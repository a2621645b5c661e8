import type { Translation } from '../catalogueTypes';

export const validation: Translation<'validation'> = {};
