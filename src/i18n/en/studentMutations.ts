export const studentMutations = {
  'editStudent.entry': 'Edit {{name}}',
  'editStudent.activity': 'Edited the details of {{name}}',
  'markStudentLeft.entry': 'Mark {{name}} as left',
  'markStudentLeft.activity': 'Marked {{name}} as left',
  'deleteStudent.entry': 'Delete {{name}}',
  'deleteStudent.activity': 'Deleted a student',
  'eraseStudent.entry': 'Erase a student’s details',
  'eraseStudent.activity': 'Erased a student’s details',
  waived: '{{amount}} waived',
  wasDue: '{{amount}} was due',
  openStudent: 'Open student',
} as const;
