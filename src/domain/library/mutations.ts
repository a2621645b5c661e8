import { editLibrary, setFirstReceiptNo } from './libraryMutations';

export const LIBRARY_MUTATIONS = { editLibrary, setFirstReceiptNo };
