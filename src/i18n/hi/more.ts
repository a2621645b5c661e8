import type { Translation } from '../catalogueTypes';

export const more: Translation<'more'> = {};
