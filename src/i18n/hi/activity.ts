import type { Translation } from '../catalogueTypes';

export const activity: Translation<'activity'> = {
  unknownChange: 'एक बदलाव किया',
  deletedStudent: 'हटाए गए विद्यार्थी',
  amountChange: '{{previousAmount}} से {{amount}}',
  discount: '{{amount}} छूट',
  'paid.cash': '{{amount}} नकद जमा',
  'paid.upi': '{{amount}} UPI से जमा',
  'paid.card': '{{amount}} कार्ड से जमा',
  'paid.bank': '{{amount}} बैंक से जमा',
  'paid.other': '{{amount}} अन्य तरीके से जमा',
  refund: 'वापसी: {{payment}}',
};
