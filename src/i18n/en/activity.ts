export const activity = {
  unknownChange: 'Made a change',
  deletedStudent: 'a deleted student',
  amountChange: 'From {{previousAmount}} to {{amount}}',
  discount: '{{amount}} discount',
  'paid.cash': '{{amount}} paid in cash',
  'paid.upi': '{{amount}} paid by UPI',
  'paid.card': '{{amount}} paid by card',
  'paid.bank': '{{amount}} paid by bank transfer',
  'paid.other': '{{amount}} paid by another mode',
  refund: 'Refund of {{payment}}',
} as const;
