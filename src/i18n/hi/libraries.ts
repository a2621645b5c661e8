import type { Translation } from '../catalogueTypes';

export const libraries: Translation<'libraries'> = {
  'rejection.receiptsAlreadyIssued': 'रसीदें कट चुकी हैं, इसलिए नंबर अब नहीं बदल सकते।',
  'rejection.alreadyMember': 'यह व्यक्ति पहले से इस लाइब्रेरी में काम करता है।',
  'rejection.managerNotFound': 'यह मैनेजर अब लाइब्रेरी में नहीं है।',
  'rejection.emailNotVerified': 'पहले अपना ईमेल वेरिफ़ाई करें।',
  'rejection.libraryNameMismatch': 'यह इस लाइब्रेरी का नाम नहीं है।',
  'rejection.recentSignInRequired': 'आगे बढ़ने के लिए अपना पासवर्ड फिर डालें।',
  'profile.studentLanguage': 'विद्यार्थियों के लिए भाषा',
  'profile.studentLanguageHint': 'रसीद, आईडी कार्ड और पहला सुझाया मैसेज इसी भाषा में होंगे।',
};
