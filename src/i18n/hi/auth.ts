import type { Translation } from '../catalogueTypes';

export const auth: Translation<'auth'> = {};
