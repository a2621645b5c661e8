import type { Translation } from '../catalogueTypes';
import type { expenses as english } from '../en/expenses';

export const expenses: Translation<typeof english> = {
  'rejection.notFound': 'यह खर्च हटा दिया गया है, या सेव नहीं हुआ।',
  'rejection.expenseChanged': 'यह खर्च बदल गया है। अब यह {{date}} को {{payment}} है।',
  'rejection.editedBy': '{{name}} ने इसे {{date}} को बदला।',
  title: 'खर्च',
  add: 'खर्च जोड़ें',
  addAnother: 'एक और जोड़ें',
  spentIn: '{{period}} का खर्च',
  'empty.title': 'कोई खर्च नहीं',
  'empty.message': '{{period}} में कुछ दर्ज नहीं है। असली मुनाफ़ा देखने के लिए किराया, बिल और सैलरी जोड़ें।',
  'form.addTitle': 'नया खर्च',
  'form.editTitle': 'खर्च बदलें',
  'form.category': 'किस चीज़ का खर्च',
  'form.paidBy': 'कैसे दिया',
  'form.date': 'तारीख',
  'form.notePlaceholder': 'ज़रूरी नहीं, जैसे दिसंबर का बिल',
  'form.submit': 'खर्च सेव करें',
  recordedBy: '{{name}} ने दर्ज किया · {{time}}',
  saved: '{{amount}} का खर्च ({{category}}) सेव हुआ',
  deleted: '{{amount}} का खर्च ({{category}}) हटाया गया',
  'delete.action': 'खर्च हटाएँ',
  'delete.title': 'यह खर्च हटाएँ?',
  'delete.message':
    '{{date}} का {{amount}} का खर्च ({{category}}) आपके जोड़ और रिपोर्ट से हट जाएगा। इसे पलटा नहीं जा सकता।',
  'form.title': 'खर्च',
  'sheet.deleted': 'हटाए गए खर्च',
  'sheet.deletedBy': 'किसने हटाया',
  'sheet.deletedOn': 'कब हटाया',
};
