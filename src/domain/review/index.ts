export * from './listFindings';
export * from './mutations';
export * from './records';
export * from './reviewList';
