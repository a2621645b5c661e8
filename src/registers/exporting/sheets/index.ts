// One sheet for each collection but the set-up.
export { ATTENDANCE_SHEET } from './attendance';
export { CLOSINGS_SHEET } from './closings';
export { ENQUIRIES_SHEET } from './enquiries';
export { DELETED_EXPENSES_SHEET, EXPENSES_SHEET } from './expenses';
export { INVOICES_SHEET } from './invoices';
export { LOCKERS_SHEET } from './lockers';
export { MEMBERSHIPS_SHEET } from './memberships';
export { MONTHLY_BILLS_SHEET } from './monthlyBills';
export { PAYMENTS_SHEET } from './payments';
export { REJECTED_PAYMENTS_SHEET } from './rejectedPayments';
export { REVIEW_ITEMS_SHEET } from './reviewItems';
export { ROOMS_SHEET } from './rooms';
export { STUDENTS_SHEET } from './students';
