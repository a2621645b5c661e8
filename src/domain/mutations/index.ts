export * from './activityDetails';
export * from './definition';
export * from './executeMutation';
export * from './mutationRecords';
export * from './protocol';
export * from './recordReader';
export * from './registry';
export * from './rejections';
