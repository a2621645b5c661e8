export * from './lockerRent';
export * from './lockers';
export * from './lockerSearch';
export * from './mutations';
export * from './records';
export * from './rejections';
