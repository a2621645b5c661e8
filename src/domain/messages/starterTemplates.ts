import type { TemplateFields } from './records';

/** The first content of a new library, in both languages, which its owner can edit. */
export const STARTER_TEMPLATES: readonly TemplateFields[] = [
  {
    purpose: 'welcome',
    title: 'Welcome',
    body: 'Welcome to {library}, {name}! Your seat is {seat} and your membership runs until {end_date}. Happy studying.',
  },
  {
    purpose: 'welcome',
    title: 'स्वागत',
    body: '{name}, {library} में आपका स्वागत है! आपकी सीट {seat} है और मेंबरशिप {end_date} तक चलेगी। पढ़ाई के लिए शुभकामनाएँ।',
  },
  {
    purpose: 'feeDue',
    title: 'Fee due',
    body: 'Hello {name}, {due} of your fee at {library} is still due. Please pay at the desk on your next visit. Thank you.',
  },
  {
    purpose: 'feeDue',
    title: 'फ़ीस बकाया',
    body: 'नमस्ते {name}, {library} में आपकी {due} फ़ीस बाकी है। कृपया जल्द जमा कर दें। धन्यवाद।',
  },
  {
    purpose: 'expiring',
    title: 'Expiring soon',
    body: 'Hello {name}, your membership at {library} ends on {end_date}. Please renew by then to keep seat {seat}.',
  },
  {
    purpose: 'expiring',
    title: 'जल्द खत्म',
    body: 'नमस्ते {name}, {library} में आपकी मेंबरशिप {end_date} को खत्म हो रही है। सीट {seat} बनाए रखने के लिए कृपया समय पर रिन्यू करा लें।',
  },
  {
    purpose: 'expired',
    title: 'Expired',
    body: 'Hello {name}, your membership at {library} ended on {end_date}. Please let us know if you would like to continue.',
  },
  {
    purpose: 'expired',
    title: 'मेंबरशिप खत्म',
    body: 'नमस्ते {name}, {library} में आपकी मेंबरशिप {end_date} को खत्म हो गई है। पढ़ाई जारी रखनी हो तो कृपया हमें बताएँ।',
  },
  {
    purpose: 'paymentReceived',
    title: 'Payment received',
    body: 'Thank you, {name}. {library} has received your payment. Balance due: {due}.',
  },
  {
    purpose: 'paymentReceived',
    title: 'भुगतान मिला',
    body: 'धन्यवाद {name}। {library} को आपका भुगतान मिल गया है। बकाया: {due}।',
  },
];
