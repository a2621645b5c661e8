export const membershipMutations = {
  'admitStudent.entry': 'Add {{name}}',
  'admitStudent.activity': 'Admitted {{name}}',
  'renewMembership.entry': 'Renew {{name}}',
  'renewMembership.activity': 'Renewed {{name}}',
  'rejoinStudent.entry': 'Rejoin {{name}}',
  'rejoinStudent.activity': 'Rejoined {{name}}',
  'resumeMembership.activity': 'Resumed the membership of {{name}}',
  'editMembership.entry': 'Edit the membership of {{name}}',
  'editMembership.activity': 'Edited the membership of {{name}}',
  starts: 'Starts {{date}}',
  ends: 'Ends {{date}}',
  fee: 'Fee {{amount}}',
} as const;
