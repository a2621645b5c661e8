export type { PlainKey, TranslationKey } from './catalogueTypes';
export * from './breakdownText';
export * from './dateFormat';
export * from './feeText';
export * from './names';
export * from './rejections';
export * from './rejections/rejectedEntry';
export * from './translate';
export * from './validationText';
