import type { Translation } from '../catalogueTypes';

export const floorPlan: Translation<'floorPlan'> = {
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
  partlyFree: 'कुछ शिफ़्ट खाली',
  toPay: 'फ़ीस बाकी',
  noPartlyFree: 'कोई सीट दिन के सिर्फ़ एक हिस्से में खाली नहीं है।',
  nobodyToPay: 'यहाँ किसी की फ़ीस बाकी नहीं है।',
  unreservedCount: '{{studentCount}} बिना तय सीट',
  moreActions: 'और विकल्प',
  closeSearch: 'खोज बंद करें',
  openSearch: 'सीट ढूँढें',
};
