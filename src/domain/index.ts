// The core of the domain. An optional area, such as `./lockers`, is imported from its own index,
// so that its selectors are evaluated only with the code that uses them.
export * from './billing';
export * from './collections';
export * from './common';
export * from './finance';
export * from './library';
export * from './memberships';
export * from './messages';
export * from './mutations';
export * from './plans';
export * from './records';
export * from './seats';
export * from './storedDefaults';
export * from './students';
export * from './view';
