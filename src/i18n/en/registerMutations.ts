export const registerMutations = {
  'importStudent.activity': 'Imported {{name}}',
} as const;
