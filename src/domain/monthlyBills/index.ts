export * from './dueBills';
export * from './mutations';
export * from './records';
export * from './rejections';
