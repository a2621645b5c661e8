import type { Translation } from '../catalogueTypes';
import type { floorPlan as english } from '../en/floorPlan';

export const floorPlan: Translation<typeof english> = {
  paid: 'फ़ीस जमा',
  owes: 'बकाया',
  owesAmount: '{{amount}} बकाया',
  late: 'देरी',
  lateDays: '{{dayCount}} दिन देर',
  lateDescription_one: '{{count}} दिन की देरी',
  lateDescription_other: '{{count}} दिन की देरी',
  endsToday: 'आज तक',
  daysLeft_one: '{{count}} दिन',
  daysLeft_other: '{{count}} दिन',
  paused: 'छुट्टी',
  trial: 'ट्रायल',
  heldLegend: 'नाम वाली पीली सीट खाली है, पर वह विद्यार्थी अभी रिन्यू कर सकता है।',
  trialOf: '{{name}} ट्रायल पर हैं',
  unreservedCount: '{{studentCount}} बिना तय सीट',
  moreActions: 'और विकल्प',
  closeSearch: 'खोज बंद करें',
  openSearch: 'सीट ढूँढें',
};
