import type { LibraryView } from '../view/LibraryView';
import type { ActivityDetails } from './activityDetails';

/** The records that a log entry refers to, of those that the phone holds. */
export function findActivityRecords(view: LibraryView, details: ActivityDetails) {
  return {
    student: view.getRecord('students', details.studentId),
    otherStudent: view.getRecord('students', details.otherStudentId),
    invoice: view.getRecord('invoices', details.invoiceId),
    rejectedPayment: view.getRecord('rejectedPayments', details.rejectedPaymentId),
  };
}

/** The present name of a logged seat or plan; `undefined` once it is deleted. */
export function findLoggedName(view: LibraryView, kind: 'seat' | 'plan', id: string) {
  return kind === 'seat' ? view.getRecord('seats', id)?.label : view.getRecord('plans', id)?.name;
}
