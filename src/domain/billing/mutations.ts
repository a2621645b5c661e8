import { editInvoice } from './invoiceMutations';
import { collectPayment, refundPayment, voidPayment } from './paymentMutations';

export const BILLING_MUTATIONS = { collectPayment, editInvoice, voidPayment, refundPayment };
