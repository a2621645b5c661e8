export * from './closingHistory';
export * from './closingIndex';
export * from './coverage';
export * from './drawer';
export * from './drawerEntries';
export * from './mutations';
export * from './records';
export * from './rejections';
