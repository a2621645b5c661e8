import type { Translation } from '../catalogueTypes';
import type { more as english } from '../en/more';

export const more: Translation<typeof english> = {
  title: 'और',
  'section.money': 'हिसाब',
  'section.library': 'लाइब्रेरी',
  'section.app': 'ऐप',
  expenses: 'खर्च',
  profit: 'मुनाफ़ा',
  dailyCash: 'दिन का कैश',
  reports: 'रिपोर्ट',
  followUp: 'आज याद दिलाएँ',
  plans: 'प्लान और शिफ़्ट',
  templates: 'टेम्पलेट',
  activity: 'गतिविधि',
  importExport: 'इम्पोर्ट और एक्सपोर्ट',
  sync: 'सिंक',
  loss: '{{amount}} घाटा',
  planCount_one: '{{count}} प्लान',
  planCount_other: '{{count}} प्लान',
  newCount_one: '{{count}} नई',
  newCount_other: '{{count}} नई',
};
