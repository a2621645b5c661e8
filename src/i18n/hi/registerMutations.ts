import type { Translation } from '../catalogueTypes';
import type { registerMutations as english } from '../en/registerMutations';

export const registerMutations: Translation<typeof english> = {
  'importStudent.activity': '{{name}} को इम्पोर्ट किया',
  'importRenewal.activity': '{{name}} का रिन्यू इम्पोर्ट किया',
  importAgain: 'फिर इम्पोर्ट करें',
};
