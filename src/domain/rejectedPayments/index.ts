export * from './movedMoney';
export * from './mutations';
export * from './payoutRecording';
export * from './records';
export * from './rejectedPaymentList';
export * from './rejections';
export * from './unsavedPayments';
