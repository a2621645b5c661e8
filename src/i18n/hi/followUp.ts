import type { Translation } from '../catalogueTypes';

export const followUp: Translation<'followUp'> = {};
