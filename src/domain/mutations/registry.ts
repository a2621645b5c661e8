import type { MutationDefinition } from './definition';
import { addExpense, deleteExpense, editExpense } from './expenseMutations';
import { importStudent } from './importMutations';
import { editLibrary, setFirstReceiptNo } from './libraryMutations';
import {
  admitStudent,
  editMembership,
  rejoinStudent,
  renewMembership,
  resumeMembership,
} from './membershipMutations';
import { collectPayment, editInvoice, refundPayment, voidPayment } from './paymentMutations';
import { addPlan, deletePlan, editPlan } from './planMutations';
import { exchangeSeats, moveStudent } from './relocationMutations';
import { addSeats, editSeat } from './seatMutations';
import { addShift, deleteShift, editShift } from './shiftMutations';
import {
  deleteStudent,
  editStudent,
  eraseStudent,
  markStudentLeft,
  recordReminder,
} from './studentMutations';
import { addTemplate, deleteTemplate, editTemplate } from './templateMutations';

/** The keys are stored in queues and in the activity log, so a released key never changes. */
export const MUTATIONS = {
  admitStudent,
  renewMembership,
  rejoinStudent,
  resumeMembership,
  editMembership,
  importStudent,
  editStudent,
  markStudentLeft,
  deleteStudent,
  eraseStudent,
  recordReminder,
  collectPayment,
  editInvoice,
  voidPayment,
  refundPayment,
  addExpense,
  editExpense,
  deleteExpense,
  addSeats,
  editSeat,
  moveStudent,
  exchangeSeats,
  addShift,
  editShift,
  deleteShift,
  addPlan,
  editPlan,
  deletePlan,
  addTemplate,
  editTemplate,
  deleteTemplate,
  editLibrary,
  setFirstReceiptNo,
} satisfies Record<string, MutationDefinition<unknown>>;

export type MutationType = keyof typeof MUTATIONS;

export type MutationInput<Type extends MutationType> =
  (typeof MUTATIONS)[Type] extends MutationDefinition<infer Input> ? Input : never;

export type Mutation<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key; input: MutationInput<Key> };
}[Type];

export function isMutationType(type: string): type is MutationType {
  return Object.hasOwn(MUTATIONS, type);
}
