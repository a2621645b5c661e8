import type { Translation } from '../catalogueTypes';

export const enrolment: Translation<'enrolment'> = {
  'rejection.invalidPeriod': 'आखिरी तारीख शुरू की तारीख से पहले या 3 साल से आगे नहीं हो सकती।',
  'rejection.membershipReleased': 'विद्यार्थी के छोड़ने पर यह मेंबरशिप खत्म हो गई, इसलिए बदली नहीं जा सकती।',
  'rejection.noPaidDays': 'इन दिनों की फ़ीस जमा नहीं है। नई मेंबरशिप शुरू करें।',
  'rejection.planShiftMismatch': 'शिफ़्ट वाले प्लान में शिफ़्ट ज़रूरी है, और पूरे दिन के प्लान में शिफ़्ट नहीं होती।',
  'rejection.priceMismatch': 'प्लान की फ़ीस बदल गई है। नई फ़ीस के लिए फिर सेव करें।',
  'rejection.membershipOverlap': 'इस विद्यार्थी की {{period}} की मेंबरशिप पहले से है।',
};
