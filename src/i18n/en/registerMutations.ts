export const registerMutations = {
  'importStudent.activity': 'Imported {{name}}',
  'importRenewal.activity': 'Imported a renewal for {{name}}',
  importAgain: 'Import again',
} as const;
