import type { Translation } from '../catalogueTypes';
import type { shell as english } from '../en/shell';

export const shell: Translation<typeof english> = {
  appName: 'Baithak',
  'tab.home': 'होम',
  'tab.students': 'विद्यार्थी',
  'tab.seats': 'सीटें',
  'tab.fees': 'फ़ीस',
  'tab.more': 'और',
  storageFailure: 'यह फ़ोन में सेव नहीं हो सका। कुछ जगह खाली करें और फिर से कोशिश करें।',
  networkFailure: 'सर्वर से संपर्क नहीं हो सका। इंटरनेट देखें और फिर से कोशिश करें।',
  'crash.title': 'कुछ गड़बड़ हो गई',
  'crash.message':
    'आपने जो सेव किया है, वह इस फ़ोन में सुरक्षित है। फिर से कोशिश करें। दोबारा ऐसा हो तो ऐप बंद करके खोलें।',
  'notFound.title': 'पेज नहीं मिला',
  'notFound.message': 'इस लिंक से Baithak में कोई पेज नहीं खुलता।',
  'missingSettings.title': 'यह बिल्ड सेट नहीं है',
  'missingSettings.message': 'यह अपने सर्वर तक नहीं पहुँच सकता। .env में ये मान भरें और ऐप फिर से बनाएँ।',
};
