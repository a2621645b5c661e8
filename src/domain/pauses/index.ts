export * from './mutations';
export * from './pausedDays';
export { pauseReasonSchema } from './pauseMutations';
export * from './records';
export * from './rejections';
export * from './schedule';
export * from './scheduleSeats';
