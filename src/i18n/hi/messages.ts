import type { Translation } from '../catalogueTypes';

export const messages: Translation<'messages'> = {};
