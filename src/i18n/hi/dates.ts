import type { Translation } from '../catalogueTypes';
import type { dates as english } from '../en/dates';

export const dates: Translation<typeof english> = {
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
  shortMonths: 'जन फ़र मार्च अप्रैल मई जून जुल अग सित अक्टू नव दिस',
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार',
  today: 'आज',
  yesterday: 'कल',
  'time.earlyMorning': 'रात {{time}}',
  'time.morning': 'सुबह {{time}}',
  'time.afternoon': 'दोपहर {{time}}',
  'time.evening': 'शाम {{time}}',
  'time.night': 'रात {{time}}',
  'duration.day_one': '{{count}} दिन',
  'duration.day_other': '{{count}} दिन',
  'duration.month_one': '{{count}} महीना',
  'duration.month_other': '{{count}} महीने',
};
