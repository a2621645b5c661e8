import { correctPayment } from './correctPayment';
import { editInvoice, waiveDues } from './invoiceMutations';
import { collectPayment, refundPayment, voidPayment } from './paymentMutations';

export const BILLING_MUTATIONS = {
  collectPayment,
  correctPayment,
  editInvoice,
  voidPayment,
  refundPayment,
  waiveDues,
};
