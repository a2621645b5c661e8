import type { Translation } from '../catalogueTypes';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  email: 'ईमेल',
  passwordRequired: 'अपना पासवर्ड डालें।',
  passwordTooShort: 'कम से कम {{minimum}} अक्षर रखें।',
  'failure.invalidCredentials': 'ईमेल या पासवर्ड गलत है। फिर कोशिश करें या नया पासवर्ड बनाएँ।',
  'failure.invalidEmail': 'यह ईमेल सही नहीं है। जाँचकर फिर कोशिश करें।',
  'failure.emailInUse': 'इस ईमेल से अकाउंट पहले से है। साइन इन करें या नया पासवर्ड बनाएँ।',
  'failure.weakPassword': 'कम से कम {{minimum}} अक्षरों का मज़बूत पासवर्ड रखें।',
  'failure.tooManyRequests': 'बहुत बार कोशिश हो गई। कुछ मिनट बाद फिर करें।',
  'failure.refused': 'यह नहीं हो पाया। थोड़ी देर बाद फिर कोशिश करें।',
  'reset.sentMessage':
    'अगर {{email}} से अकाउंट है, तो नया पासवर्ड बनाने का लिंक भेज दिया गया है। स्पैम में भी देख लें।',
  'signUp.passwordHint': 'कम से कम {{minimum}} अक्षर',
  'reset.title': 'नया पासवर्ड',
  'reset.sentTitle': 'अपना ईमेल देखें',
  'reset.back': 'साइन इन पर लौटें',
  'reset.send': 'लिंक भेजें',
  'reset.intro': 'जिस ईमेल से साइन इन करते हैं, वह डालें। नया पासवर्ड बनाने का लिंक उसी पर आएगा।',
  appName: 'Baithak',
  tagline: 'आपकी लाइब्रेरी की सीटें, फ़ीस और विद्यार्थी, आपकी जेब में।',
  signIn: 'साइन इन',
  password: 'पासवर्ड',
  forgotPassword: 'पासवर्ड भूल गए?',
  'signUp.title': 'नया अकाउंट बनाएँ',
  'signUp.submit': 'अकाउंट बनाएँ',
  yourName: 'आपका नाम',
  'signUp.work': 'आपका काम',
  'signUp.owner': 'मेरी लाइब्रेरी है',
  'signUp.manager': 'मैं मैनेजर हूँ',
  unsyncedChanges:
    'कुछ बदलाव सिर्फ़ इसी फ़ोन में हैं। जिस अकाउंट से किए थे, उसी से साइन इन करें, और सिंक होने तक Baithak न हटाएँ।',
  accountDeleted: 'आपका अकाउंट हटा दिया गया है',
};
