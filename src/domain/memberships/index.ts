export * from './billingDraft';
export * from './enrolment';
export * from './enrolmentDefaults';
export * from './membershipDraft';
export * from './memberships';
export * from './mutations';
export * from './records';
export * from './rejections';
