export * from './account';
export * from './callables';
export * from './documents';
export * from './library';
export * from './libraryMutations';
export * from './mutations';
export * from './profile';
export * from './rejections';
