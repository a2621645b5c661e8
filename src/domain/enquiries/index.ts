export * from './enquiryList';
export * from './mutations';
export { hasUsedEnquiries } from './openCount';
export * from './records';
export * from './rejections';
export * from './seatOffers';
export * from './trials';
