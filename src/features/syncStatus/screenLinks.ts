import { findMutationInvoice, type LibraryView } from '../../domain';
import type { QueueEntry } from '../../sync';

export interface ScreenLink {
  label: string;
  href: string;
}

/** The screen on which an entry without a correction form was made. */
export function findScreenLink(entry: QueueEntry, view: LibraryView): ScreenLink | null {
  switch (entry.type) {
    case 'refundPayment':
    case 'voidPayment': {
      const invoice = findMutationInvoice(view, entry);
      return invoice ? { label: 'Open invoice', href: `/invoice/${invoice.id}/edit` } : null;
    }
    case 'markStudentLeft':
    case 'deleteStudent':
    case 'eraseStudent': {
      const student = view.getRecord('students', entry.input.studentId);
      return student ? { label: 'Open student', href: `/student/${student.id}` } : null;
    }
    case 'addSeats':
    case 'editSeat':
    case 'moveStudent':
    case 'exchangeSeats':
      return { label: 'Open Seats', href: '/seats' };
    case 'addShift':
    case 'editShift':
    case 'deleteShift':
    case 'editPlan':
    case 'deletePlan':
      return { label: 'Open Plans & shifts', href: '/plans' };
    case 'editLibrary':
      return { label: 'Open Library profile', href: '/library-profile' };
    default:
      return null;
  }
}
