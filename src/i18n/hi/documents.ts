import type { Translation } from '../catalogueTypes';
import type { documents as english } from '../en/documents';

export const documents: Translation<typeof english> = {
  pageNumber: 'पेज {{page}} / {{total}}',
  failure: 'PDF नहीं बन सकी। फ़ोन में कुछ जगह खाली करें और फिर से कोशिश करें।',
};
