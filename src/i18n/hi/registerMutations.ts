import type { Translation } from '../catalogueTypes';

export const registerMutations: Translation<'registerMutations'> = {
  'importStudent.activity': '{{name}} को इंपोर्ट किया',
};
