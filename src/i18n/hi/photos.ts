import type { Translation } from '../catalogueTypes';

export const photos: Translation<'photos'> = {};
