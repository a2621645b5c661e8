import type { Translation } from '../catalogueTypes';

export const activity: Translation<'activity'> = {};
