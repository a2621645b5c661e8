export * from './dates';
export * from './fieldSchemas';
export * from './languages';
export * from './limits';
export * from './mobile';
export * from './money';
export * from './nameSearch';
export * from './text';
