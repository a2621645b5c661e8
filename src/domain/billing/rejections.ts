import type { LocalDate } from '../common/dates';
import type { Attribution } from '../mutations/attribution';
import type { HeldKind, InvoiceChange } from './records';

export type BillingRejection =
  | { code: 'amountAboveLimit' }
  | { code: 'discountAboveAmount' }
  | { code: 'paymentAboveDue'; duePaise: number; change?: InvoiceChange }
  | { code: 'dueChanged'; duePaise: number; change?: InvoiceChange }
  | { code: 'invoiceChanged'; totalPaise: number; paidPaise: number; change?: InvoiceChange }
  | { code: 'invoiceCancelled'; change?: InvoiceChange }
  | { code: 'invoiceHasPayments'; paidPaise: number; change?: InvoiceChange }
  | { code: 'paymentDateTooEarly'; earliestDate: LocalDate }
  | { code: 'paymentShared' }
  | { code: 'heldMoneyChanged'; balances: Record<HeldKind, number>; changed?: Attribution }
  | { code: 'heldMoneyUsedEarly'; kind: HeldKind; date: LocalDate }
  | { code: 'refundAbovePaid'; paidPaise: number }
  | { code: 'refundBeforePayment'; paidOn: LocalDate }
  | { code: 'refundedPaymentMissing' }
  | { code: 'alreadyVoided'; voided?: Attribution }
  | { code: 'voidBelowRefunds'; refunded?: Attribution };
