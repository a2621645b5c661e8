import type { Translation } from '../catalogueTypes';

export const pauses: Translation<'pauses'> = {
  paused: 'छुट्टी पर',
  seatKept: 'सीट रखी है',
  seatReleased: 'सीट छोड़ी है',
  backOn: '{{date}} को वापसी',
  daysAdded_one: '{{count}} दिन बढ़ा',
  daysAdded_other: '{{count}} दिन बढ़े',
  daysRemoved_one: '{{count}} दिन घटा',
  daysRemoved_other: '{{count}} दिन घटे',
  'rejection.invalid': '1 से {{limit}} दिन तक चुनें।',
  'rejection.outsideMembership': 'पहला दिन विद्यार्थी की मेंबरशिप के अंदर होना चाहिए।',
  'rejection.backdated': 'बीते दिनों की छुट्टी के लिए फ़ीस की अनुमति चाहिए।',
  'rejection.ended': 'यह छुट्टी तब तक खत्म हो चुकी है, या हटा दी गई है।',
  'rejection.overlap': '{{period}} की छुट्टी पहले से दर्ज है।',
  'rejection.outsidePeriod':
    'मेंबरशिप में {{period}} की छुट्टी और उसके बाद का एक दिन आना चाहिए। पहले छुट्टी घटाएँ या हटाएँ।',
  'entry.pause': '{{name}} की छुट्टी',
  'entry.end': '{{name}} की छुट्टी खत्म करना',
  'entry.closure': '{{name}} के लिए बंदी के दिन जोड़ना',
  'entry.openClosure': 'लाइब्रेरी बंदी खोलें',
  'activity.pause': '{{name}} की छुट्टी दर्ज की',
  'activity.end': '{{name}} की छुट्टी खत्म की',
  'activity.closure': '{{name}} के लिए बंदी के दिन जोड़े',
};
