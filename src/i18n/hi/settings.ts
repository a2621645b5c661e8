import type { Translation } from '../catalogueTypes';

export const settings: Translation<'settings'> = {};
