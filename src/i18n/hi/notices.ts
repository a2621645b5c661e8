import type { Translation } from '../catalogueTypes';
import type { notices as english } from '../en/notices';

export const notices: Translation<typeof english> = {
  read: 'पढ़ें',
  loadFailed: 'सूचनाएँ लोड नहीं हो पाईं',
  emptyTitle: 'अभी कोई सूचना नहीं',
  emptyMessage: 'Baithak की खबरें और अपडेट यहाँ दिखेंगे।',
  offline: 'ऑफ़लाइन · नई सूचनाएँ छूट सकती हैं',
  'kind.update': 'ऐप अपडेट',
  'kind.notice': 'सूचना',
  new: 'नई',
  title: 'सूचनाएँ और ऑफ़र',
  'tab.notices': 'सूचनाएँ',
  'tab.offers': 'ऑफ़र',
  'offers.current': 'आपका प्लान',
  'offers.loadFailed': 'ऑफ़र लोड नहीं हो पाए',
  'offers.emptyTitle': 'अभी कोई ऑफ़र नहीं',
  'offers.emptyMessage': 'Baithak की हर सुविधा बिना सब्सक्रिप्शन के चलती है।',
  'offers.waiting': 'स्टोर का इंतज़ार है…',
  'offers.restore': 'पिछली खरीद वापस लाएँ',
  'offers.duration_one': '{{count}} महीने के लिए',
  'offers.duration_other': '{{count}} महीनों के लिए',
  'offers.subscribe': '{{price}} में लें',
  'offers.runsUntil': '{{planName}} {{date}} तक चालू है।',
  'offers.endedOn': '{{planName}} {{date}} को खत्म हो गया।',
  'outcome.purchased': 'धन्यवाद। आपका सब्सक्रिप्शन चालू है।',
  'outcome.restored': 'आपका सब्सक्रिप्शन वापस आ गया।',
  'outcome.cancelled': 'खरीद रद्द हुई। आपका कोई पैसा नहीं कटा।',
  'outcome.nothingToRestore': 'कोई पिछली खरीद नहीं मिली।',
  'outcome.unavailable': 'इस वर्ज़न में खरीद नहीं हो सकती। Baithak की हर सुविधा इसके बिना चलती है।',
  'outcome.failed':
    'स्टोर से जवाब नहीं आया। फिर कोशिश करें, और पैसा कट गया हो तो “पिछली खरीद वापस लाएँ” दबाएँ।',
};
