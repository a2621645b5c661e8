import { getHeldBalances, type HeldBalances } from '../../heldMoney/heldBalances';
import type { Mutation } from '../../mutations/registry';
import type { Student } from '../../students/records';
import type { LibraryView } from '../../view/LibraryView';
import { listOpenInvoices, sumInvoiceDues } from '../invoices/invoices';
import type { PaymentAct } from '../payments/paymentAct';
import type { Invoice } from '../records';
import { getCollectionAct } from './collection';

/** The invoices that one collection can pay. */
export interface CollectTarget {
  student: Student;
  /** Open invoices, oldest first. */
  invoices: readonly Invoice[];
  duePaise: number;
  heldBalances: HeldBalances;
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
  const heldBalances = getHeldBalances(view.listStudentRecords('payments', studentId));
  return { student, invoices, duePaise: sumInvoiceDues(invoices), heldBalances };
}

/** Money that was already taken can go to any open invoice, once its own has been paid. */
export function getReceivedMoneyTarget(
  view: LibraryView,
  request: { studentId: string; invoiceId?: string },
): CollectTarget | null {
  const target = getCollectTarget(view, request);
  return target?.duePaise === 0 ? getCollectTarget(view, { studentId: request.studentId }) : target;
}

/** The act of paying in `mutation`, or `null` when it has none. */
export function getReceivedPayment({ type, input }: Mutation): PaymentAct | null {
  if (type === 'collectPayment') return getCollectionAct(input);
  return 'payment' in input ? (input.payment ?? null) : null;
}
