import type { Translation } from '../catalogueTypes';
import type { membershipMutations as english } from '../en/membershipMutations';

export const membershipMutations: Translation<typeof english> = {
  'admitStudent.entry': '{{name}} का दाखिला',
  'admitStudent.activity': '{{name}} का दाखिला किया',
  'renewMembership.entry': '{{name}} को रिन्यू करना',
  'renewMembership.activity': '{{name}} को रिन्यू किया',
  'rejoinStudent.entry': '{{name}} का दोबारा दाखिला',
  'rejoinStudent.activity': '{{name}} का दोबारा दाखिला किया',
  'resumeMembership.activity': '{{name}} की मेंबरशिप फिर चालू की',
  'editMembership.entry': '{{name}} की मेंबरशिप बदलना',
  'editMembership.activity': '{{name}} की मेंबरशिप बदली',
  starts: '{{date}} से',
  ends: '{{date}} तक',
  fee: 'फ़ीस {{amount}}',
  'cancelMembership.entry': '{{name}} की मेंबरशिप रद्द करना',
  'cancelMembership.activity': '{{name}} की मेंबरशिप रद्द की',
  dueRestored: '{{amount}} फिर बकाया',
  agreedPrice: 'तय फ़ीस {{amount}}',
  agreedPriceEnded: 'तय फ़ीस हटाई',
};
