export const syncStatus = {
  'entry.unnamedStudent': 'a student',
  'entry.amount': 'Amount {{amount}}',
  'entry.payment': '{{payment}} on {{date}}',
  'entry.rename': 'Rename to {{name}}',
  'correction.correct': 'Correct',
  'correction.pickSeat': 'Pick another seat',
  'correction.payment': 'Correct payment',
  'correction.movePayment': 'Put payment on the existing invoice',
} as const;
