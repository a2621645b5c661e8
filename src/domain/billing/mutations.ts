import { correctPayment } from './corrections/correctPayment';
import { editInvoice, waiveDues } from './invoices/invoiceMutations';
import { collectPayment, refundPayment, voidPayment } from './payments/paymentMutations';

export const BILLING_MUTATIONS = {
  collectPayment,
  correctPayment,
  editInvoice,
  voidPayment,
  refundPayment,
  waiveDues,
};
