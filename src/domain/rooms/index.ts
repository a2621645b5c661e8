export * from './floors';
export * from './mutations';
export * from './records';
export * from './rejections';
export * from './roomDraft';
export * from './roomLayout';
export * from './runningShift';
