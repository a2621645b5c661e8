import type { Translation } from '../catalogueTypes';

export const documents: Translation<'documents'> = {
  pageNumber: 'पेज {{page}} / {{total}}',
  failure: 'PDF नहीं बन सकी। फ़ोन में कुछ जगह खाली करें और फिर से कोशिश करें।',
};
