export * from './collectTarget';
export * from './feeHistory';
export * from './invoices';
export * from './mutations';
export * from './receipt';
export * from './records';
export * from './rejections';
export * from './upi';
