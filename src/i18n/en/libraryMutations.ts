export const libraryMutations = {
  'editLibrary.entry': 'Edit the library profile',
  'editLibrary.activity': 'Edited the library profile',
  'setFirstReceiptNo.entry': 'Start receipts at No. {{receiptNo}}',
  'setFirstReceiptNo.activity': 'Set the first receipt number',
  openProfile: 'Open Library profile',
} as const;
