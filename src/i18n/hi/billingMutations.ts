import type { Translation } from '../catalogueTypes';
import type { billingMutations as english } from '../en/billingMutations';

export const billingMutations: Translation<typeof english> = {
  'collectPayment.entry': '{{name}} से {{amount}} लेना',
  'collectPayment.activity': '{{name}} से फ़ीस ली',
  'editInvoice.entry': '{{name}} का बिल बदलना',
  'editInvoice.activity': '{{name}} का बिल बदला',
  'voidPayment.entry.payment': '{{name}} का भुगतान रद्द करना',
  'voidPayment.entry.refund': '{{name}} की वापसी रद्द करना',
  'voidPayment.activity': '{{name}} की एंट्री रद्द की',
  'refundPayment.entry': '{{name}} को पैसे लौटाना',
  'refundPayment.activity': '{{name}} को पैसे लौटाए',
  includesRegistrationFee: '{{amount}} रजिस्ट्रेशन फ़ीस सहित',
  includesEarlierDues: '{{amount}} पिछला बकाया सहित',
  discount: 'छूट {{amount}}',
  openInvoice: 'बिल खोलें',
  'correctPayment.entry': '{{name}} का भुगतान सुधारें',
  'correctPayment.activity': '{{name}} का भुगतान सुधारा',
  'correctPayment.previousAmount': 'पहले {{amount}} था',
  'waiveDues.entry': '{{name}} के {{amount}} माफ़ करें',
  'waiveDues.activity': '{{name}} का बकाया माफ़ किया',
};
