import type { Translation } from '../catalogueTypes';
import type { recovery as english } from '../en/recovery';

export const recovery: Translation<typeof english> = {
  switchLibrary: 'दूसरी लाइब्रेरी खोलें',
  'update.title': 'यह लाइब्रेरी खोलने के लिए ऐप अपडेट करें',
  'update.message':
    'यहाँ किसी ने ऐप का नया वर्ज़न इस्तेमाल किया है। अपडेट होने तक आपके सेव किए बदलाव इसी फ़ोन में रहेंगे।',
  'restore.title': 'यह लाइब्रेरी बैकअप से वापस लाई गई है',
  'restore.message':
    'बैकअप के बाद के बदलाव अब सर्वर पर नहीं हैं। उनकी आखिरी कॉपी इसी फ़ोन में हो सकती है, इसलिए पहले एक्सपोर्ट कर लें।',
  'restore.paymentsLabel': 'बैकअप के बाद के भुगतान',
  'restore.moreCount_one': '{{count}} और भुगतान एक्सपोर्ट में है।',
  'restore.moreCount_other': '{{count}} और भुगतान एक्सपोर्ट में हैं।',
  'restore.total': 'कुल',
  'restore.export': 'फ़ोन की कॉपी एक्सपोर्ट करें',
  'restore.exportProgress': 'फ़ाइल बन रही है',
  'restore.fileName': '{{library}} रीस्टोर से पहले {{date}}',
  'restore.download': 'फिर डाउनलोड करें',
  'restore.confirm.action': 'बदल दें',
  'restore.confirm.title': 'इस फ़ोन की कॉपी बदल दें?',
  'restore.confirm.message':
    'इसकी जगह बैकअप वाली लाइब्रेरी आ जाएगी और यह कॉपी वापस नहीं मिलेगी। देख लें कि एक्सपोर्ट आपके पास है। जो बदलाव सिंक होने बाकी हैं, वे बने रहेंगे।',
};
