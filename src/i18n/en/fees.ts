export const fees = {
  'rejection.nothingDue': 'Nothing is due on this invoice.',
  'rejection.discountAboveAmount': 'The discount cannot be more than the fee.',
  'rejection.alreadyVoided': 'This entry has already been voided.',
  'rejection.voidBelowRefunds': 'Part of this payment was refunded. Void the refund first.',
  'rejection.amountAboveLimit': 'An invoice cannot be above {{amount}}.',
  'rejection.paymentAboveDue': 'That is more than the {{amount}} due.',
  'rejection.dueChanged': 'The due has changed to {{amount}}.',
  'rejection.refundAbovePaid': 'A refund cannot be more than the {{amount}} paid.',
} as const;
