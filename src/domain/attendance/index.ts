export * from './history';
export * from './mutations';
export * from './records';
