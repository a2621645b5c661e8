export const documents = {
  pageNumber: 'Page {{page}} of {{total}}',
  failure: 'The PDF could not be made. Free up some space on the phone and try again.',
} as const;
