export * from './deskDates';
export * from './ledger';
export * from './LibraryDraft';
export * from './LibraryView';
export * from './memoize';
export * from './prepareSelectors';
export * from './recordIndexes';
export * from './viewLoading';
