import type { Translation } from '../catalogueTypes';

export const registerMutations: Translation<'registerMutations'> = {
  'importStudent.activity': '{{name}} को इम्पोर्ट किया',
  'importRenewal.activity': '{{name}} का रिन्यूअल इम्पोर्ट किया',
  importAgain: 'फिर इम्पोर्ट करें',
};
