export const students = {
  'rejection.studentLeft': 'This student has been marked as left.',
  'rejection.studentNotLeft': 'This student is not marked as left.',
  'rejection.studentErased': 'This student’s details have been erased. Add them as a new student.',
  'rejection.studentHasPayments':
    'A student with payments cannot be deleted. Mark them as left instead.',
  'rejection.duplicateMobile': 'This mobile number belongs to {{name}}.',
} as const;
