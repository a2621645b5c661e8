import type { Translation } from '../catalogueTypes';
import type { libraryMutations as english } from '../en/libraryMutations';

export const libraryMutations: Translation<typeof english> = {
  'editLibrary.entry': 'लाइब्रेरी की प्रोफ़ाइल बदलना',
  'editLibrary.activity': 'लाइब्रेरी की प्रोफ़ाइल बदली',
  'setFirstReceiptNo.entry': 'रसीदें नं. {{receiptNo}} से शुरू करना',
  'setFirstReceiptNo.activity': 'पहली रसीद का नंबर तय किया',
  openProfile: 'लाइब्रेरी की प्रोफ़ाइल खोलें',
};
