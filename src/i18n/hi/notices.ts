import type { Translation } from '../catalogueTypes';

export const notices: Translation<'notices'> = {};
