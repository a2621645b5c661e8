import type { Translation } from '../catalogueTypes';
import type { messageMutations as english } from '../en/messageMutations';

export const messageMutations: Translation<typeof english> = {
  'recordReminder.entry': '{{name}} के लिए रिमाइंडर खोला',
  'addTemplate.entry': 'टेम्पलेट {{title}} जोड़ना',
  'addTemplate.activity': 'टेम्पलेट {{title}} जोड़ा',
  'editTemplate.entry': 'टेम्पलेट बदलना',
  'editTemplate.activity': 'टेम्पलेट {{title}} बदला',
  'deleteTemplate.entry': 'टेम्पलेट हटाना',
  'deleteTemplate.activity': 'टेम्पलेट हटाया',
  'recordReminder.call': '{{name}} को कॉल लगाया',
  'recordReminder.activity': '{{name}} से संपर्क किया',
};
