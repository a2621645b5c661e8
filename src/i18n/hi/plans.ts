import type { Translation } from '../catalogueTypes';

export const plans: Translation<'plans'> = {
  'rejection.planArchived': 'यह प्लान बंद कर दिया गया है। दूसरा प्लान चुनें।',
  'rejection.planInUse': 'यह प्लान इस्तेमाल हो चुका है, इसलिए इसे सिर्फ़ बंद किया जा सकता है।',
  'rejection.planPriceMissing': 'इस प्लान में इस शिफ़्ट की फ़ीस नहीं है।',
  'rejection.shiftArchived': 'यह शिफ़्ट बंद कर दी गई है। दूसरी शिफ़्ट चुनें।',
  'rejection.shiftInUse': 'यह शिफ़्ट इस्तेमाल हो चुकी है, इसलिए इसे सिर्फ़ बंद किया जा सकता है।',
  'rejection.equalShiftTimes': 'शिफ़्ट के शुरू और खत्म होने का समय एक नहीं हो सकता।',
  'rejection.invalidDuration':
    'प्लान ज़्यादा से ज़्यादा {{dayCount}} दिन या {{monthCount}} महीने का हो सकता है।',
  'rejection.shiftHoursConflict':
    '{{seat}} पर {{firstName}} और {{secondName}} का समय टकराएगा। पहले एक की सीट बदलें।',
};
