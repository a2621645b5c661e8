import type { Translation } from '../catalogueTypes';

export const profit: Translation<'profit'> = {
  loss: 'घाटा',
  profit: 'मुनाफ़ा',
  breakEven: 'न मुनाफ़ा, न घाटा',
  title: 'कुल मुनाफ़ा',
  changePeriod: 'तारीखें बदलें',
  collections: 'जमा फ़ीस',
  noCollections: 'इन तारीखों में कोई फ़ीस नहीं आई।',
  expenses: 'खर्च',
  noExpenses: 'इन तारीखों में कोई खर्च नहीं हुआ।',
  'trend.emptyTitle': 'अभी कोई चार्ट नहीं',
  'trend.emptyMessage': 'फ़ीस लें या खर्च लिखें, फिर पिछले छह महीनों का चार्ट यहाँ दिखेगा।',
  'trend.title': 'पिछले छह महीने',
  'trend.hint': 'महीने पर टैप करें',
  'trend.previous': 'चार्ट में पिछला महीना',
  'trend.next': 'चार्ट में अगला महीना',
  'trend.income': 'आमदनी',
  'trend.expense': 'खर्च',
  'axis.crore': '{{amount}} क.',
  'axis.lakh': '{{amount}} ला.',
  'axis.thousand': '{{amount}} ह.',
};
