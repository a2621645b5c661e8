export type BillingRejection =
  | { code: 'amountAboveLimit' }
  | { code: 'discountAboveAmount' }
  | { code: 'paymentAboveDue'; duePaise: number }
  | { code: 'dueChanged'; duePaise: number }
  | { code: 'refundAbovePaid'; paidPaise: number }
  | { code: 'alreadyVoided' }
  | { code: 'voidBelowRefunds' };
