export * from './history';
export * from './mutations';
export * from './records';
export * from './round';
export * from './roundActions';
