import type { Translation } from '../catalogueTypes';
import type { periods as english } from '../en/periods';

export const periods: Translation<typeof english> = {
  earlierMonths: 'पहले के महीने',
  laterMonths: 'बाद के महीने',
  month: 'महीना',
  chipLabel: 'तारीखें: {{period}}',
  show: '{{period}} दिखाएँ',
  allDates: 'सभी तारीखें',
  title: 'तारीखें चुनें',
  customRange: 'या अपनी तारीखें चुनें',
  from: 'कब से',
  to: 'कब तक',
};
