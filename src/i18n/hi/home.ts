import type { Translation } from '../catalogueTypes';

export const home: Translation<'home'> = {};
