import type { Translation } from '../catalogueTypes';

export const fees: Translation<'fees'> = {
  'rejection.nothingDue': 'इस बिल पर कुछ बकाया नहीं है।',
  'rejection.discountAboveAmount': 'छूट फ़ीस से ज़्यादा नहीं हो सकती।',
  'rejection.alreadyVoided': 'यह एंट्री पहले ही रद्द हो चुकी है।',
  'rejection.voidBelowRefunds': 'इस भुगतान का कुछ हिस्सा लौटाया गया है। पहले वापसी रद्द करें।',
  'rejection.amountAboveLimit': 'बिल {{amount}} से ज़्यादा का नहीं हो सकता।',
  'rejection.paymentAboveDue': 'यह {{amount}} के बकाया से ज़्यादा है।',
  'rejection.dueChanged': 'बकाया अब {{amount}} है।',
  'rejection.refundAbovePaid': 'वापसी जमा {{amount}} से ज़्यादा नहीं हो सकती।',
  'rejection.invoiceChanged': 'यह बिल बदल गया है। अब यह {{total}} का है और {{paid}} जमा है।',
  'rejection.invoiceCancelled': 'यह बिल रद्द हो चुका है।',
  'rejection.invoiceHasPayments': 'इस बिल पर {{amount}} जमा है। उसे भी रद्द या वापस करना होगा।',
  'rejection.paymentDateTooEarly': '{{date}} से पहले की तारीख सिर्फ़ मालिक डाल सकते हैं।',
  'rejection.paymentShared':
    'इस भुगतान से दूसरा बिल भी भरा गया है, या इसका कुछ हिस्सा लौटाया गया है। इसकी वापसी करें।',
  'rejection.refundBeforePayment': 'वापसी की तारीख {{date}} के भुगतान से पहले की नहीं हो सकती।',
  'rejection.refundedPaymentMissing':
    'जिस भुगतान की यह वापसी है वह सेव नहीं हुआ, इसलिए लौटाने को कुछ नहीं है।',
  'change.payment': '{{name}} ने {{date}} को भुगतान दर्ज किया।',
  'change.refund': '{{name}} ने {{date}} को वापसी दर्ज की।',
  'change.void': '{{name}} ने {{date}} को एंट्री रद्द की।',
  'change.correction': '{{name}} ने {{date}} को भुगतान सुधारा।',
  'change.edit': '{{name}} ने {{date}} को बिल बदला।',
  'change.waiver': '{{name}} ने {{date}} को बकाया माफ़ किया।',
  'change.cancellation': '{{name}} ने {{date}} को बिल रद्द किया।',
  'backdating.title': '{{date}} की तारीख रखें?',
  'backdating.message_one':
    'यह {{count}} दिन पहले की तारीख है। रकम आज के नहीं, उस दिन के हिसाब में गिनी जाएगी।',
  'backdating.message_other':
    'यह {{count}} दिन पहले की तारीख है। रकम आज के नहीं, उस दिन के हिसाब में गिनी जाएगी।',
  'backdating.confirm': 'यही तारीख रखें',
  'state.waived': 'माफ़',
  'state.refunded': 'वापस किया',
  'state.cancelled': 'रद्द',
  'state.noCharge': 'कोई फ़ीस नहीं',
  'voidReason.erased': 'कारण मिटाया गया',
  'voidReason.corrected': 'सुधार कर दोबारा दर्ज किया',
  'voidReason.cancelled': 'मेंबरशिप रद्द हुई',
  'change.someone': 'किसी',
};
