import type { Translation } from '../catalogueTypes';

export const shell: Translation<'shell'> = {};
