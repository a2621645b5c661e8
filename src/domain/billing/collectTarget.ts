import type { Mutation } from '../mutations/registry';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { listOpenInvoices, sumInvoiceDues } from './invoices';
import type { Invoice, PaymentFields } from './records';

/** The invoices that one collection can pay. */
export interface CollectTarget {
  student: Student;
  /** Open invoices, oldest first. */
  invoices: readonly Invoice[];
  duePaise: number;
}

/** Without `invoiceId`, the target is every open invoice of the student. */
export function getCollectTarget(
  view: LibraryView,
  { studentId, invoiceId }: { studentId: string; invoiceId?: string },
): CollectTarget | null {
  const student = view.getRecord('students', studentId);
  if (!student) return null;
  const invoices = listOpenInvoices(view.listStudentRecords('invoices', studentId)).filter(
    ({ id }) => invoiceId === undefined || id === invoiceId,
  );
  return { student, invoices, duePaise: sumInvoiceDues(invoices) };
}

/** Money that was already taken can go to any open invoice, once its own has been paid. */
export function getReceivedMoneyTarget(
  view: LibraryView,
  request: { studentId: string; invoiceId?: string },
): CollectTarget | null {
  const target = getCollectTarget(view, request);
  return target?.duePaise === 0 ? getCollectTarget(view, { studentId: request.studentId }) : target;
}

export interface ReceivedPayment extends PaymentFields {
  paymentIds: string[];
}

/** The money that `mutation` records as received, or `null` when it records none. */
export function getReceivedPayment({ type, input }: Mutation): ReceivedPayment | null {
  if (type === 'collectPayment') {
    const { allocations, mode, paidOn, note } = input;
    const amountPaise = allocations.reduce((sum, allocation) => sum + allocation.amountPaise, 0);
    const paymentIds = allocations.map(({ paymentId }) => paymentId);
    return { amountPaise, mode, paidOn, note, paymentIds };
  }
  if (!('payment' in input) || !input.payment) return null;
  const { id, ...fields } = input.payment;
  return { ...fields, paymentIds: [id] };
}
