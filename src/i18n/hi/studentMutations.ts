import type { Translation } from '../catalogueTypes';
import type { studentMutations as english } from '../en/studentMutations';

export const studentMutations: Translation<typeof english> = {
  'editStudent.entry': '{{name}} की जानकारी बदलना',
  'editStudent.activity': '{{name}} की जानकारी बदली',
  'markStudentLeft.entry': '{{name}} को “छोड़ दिया” करना',
  'markStudentLeft.activity': '{{name}} को “छोड़ दिया” किया',
  'deleteStudent.entry': '{{name}} को हटाना',
  'deleteStudent.activity': 'एक विद्यार्थी को हटाया',
  'eraseStudent.entry': 'विद्यार्थी की जानकारी मिटाना',
  'eraseStudent.activity': 'विद्यार्थी की जानकारी मिटाई',
  waived: '{{amount}} माफ़',
  wasDue: '{{amount}} बकाया था',
  openStudent: 'विद्यार्थी खोलें',
  renewalsCancelled_one: '{{count}} रिन्यू रद्द',
  renewalsCancelled_other: '{{count}} रिन्यू रद्द',
  paymentsUndone: '{{amount}} लौटाए या रद्द किए',
};
