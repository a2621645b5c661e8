export * from './contactLinks';
export * from './followUps';
export * from './messageChoices';
export * from './mutations';
export * from './records';
export * from './rejections';
export * from './starterTemplates';
export * from './templates';
