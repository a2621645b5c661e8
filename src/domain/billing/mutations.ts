import { collectPayment, editInvoice, refundPayment, voidPayment } from './paymentMutations';

export const BILLING_MUTATIONS = { collectPayment, editInvoice, voidPayment, refundPayment };
