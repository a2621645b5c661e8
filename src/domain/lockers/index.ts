export * from './lockers';
export * from './mutations';
export * from './records';
export * from './rejections';
