import type { Translation } from '../catalogueTypes';

export const components: Translation<'components'> = {};
