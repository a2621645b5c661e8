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
};
