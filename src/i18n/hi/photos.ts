import type { Translation } from '../catalogueTypes';

export const photos: Translation<'photos'> = {
  change: 'फ़ोटो बदलें',
  add: 'फ़ोटो लगाएँ',
  title: 'विद्यार्थी की फ़ोटो',
  onAnotherPhone: 'फ़ोटो दूसरे फ़ोन में है। नई फ़ोटो उसकी जगह लेगी।',
  onThisPhone: 'फ़ोटो इसी फ़ोन में रहेगी।',
  camera: 'फ़ोटो खींचें',
  gallery: 'गैलरी से चुनें',
  remove: 'फ़ोटो हटाएँ',
  'denied.title': 'कैमरे की अनुमति बंद है',
  'denied.message':
    'फ़ोटो खींचने के लिए सेटिंग में Baithak को कैमरे की अनुमति दें। आप बिना फ़ोटो के भी सेव कर सकते हैं।',
  'denied.openSettings': 'सेटिंग खोलें',
  'denied.notNow': 'अभी नहीं',
  failed: 'फ़ोटो नहीं लग पाई। फिर कोशिश करें, या बिना फ़ोटो के सेव करें।',
};
