import type { Translation } from '../catalogueTypes';

export const managers: Translation<'managers'> = {};
