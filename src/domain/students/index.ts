export * from './erasure';
export * from './mutations';
export * from './photoPaths';
export * from './records';
export * from './rejections';
export * from './studentDetail';
export * from './studentRoster';
export * from './studentSearch';
