import type { Translation } from '../catalogueTypes';

export const students: Translation<'students'> = {
  'rejection.studentLeft': 'यह विद्यार्थी छोड़ चुका है।',
  'rejection.studentNotLeft': 'इस विद्यार्थी ने लाइब्रेरी नहीं छोड़ी है।',
  'rejection.studentErased': 'इस विद्यार्थी की जानकारी मिटा दी गई है। नया दाखिला करें।',
  'rejection.studentHasPayments': 'जिसका भुगतान दर्ज है, उसे हटाया नहीं जा सकता। “छोड़ दिया” दर्ज करें।',
  'rejection.duplicateMobile': 'यह मोबाइल नंबर {{name}} का है।',
};
