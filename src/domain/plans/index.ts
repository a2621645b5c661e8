export * from './catalogue';
export * from './mutations';
export * from './names';
export * from './planCatalogue';
export * from './plans';
export * from './records';
export * from './rejections';
export * from './shifts';
