export * from './LibraryDraft';
export * from './LibraryView';
export * from './RecordTable';
export * from './incrementalQuery';
