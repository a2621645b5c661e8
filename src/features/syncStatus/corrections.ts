import { hasAccess, MUTATIONS, sumInvoiceDues, type LibraryView, type Member } from '../../domain';
import type { CollectRequest } from '../../hooks/studentSheets';
import type { QueueEntry, RejectedEntry } from '../../sync';

/** A form or sheet in which the user can change a rejected entry and save it again. */
export type Correction = { label: string } & (
  { href: string } | { collectRequest: CollectRequest }
);

function getFormHref(entry: QueueEntry): string | null {
  const query = `?correct=${entry.mutationId}`;
  switch (entry.type) {
    case 'admitStudent':
    case 'importStudent':
      return `/student/new${query}`;
    case 'renewMembership':
      return `/student/${entry.input.studentId}/renew${query}`;
    case 'rejoinStudent':
    case 'resumeMembership':
      return `/student/${entry.input.studentId}/rejoin${query}`;
    case 'editStudent':
      return `/student/${entry.input.studentId}/edit${query}`;
    case 'editMembership':
      return `/membership/${entry.input.membershipId}${query}`;
    case 'addTemplate':
      return `/template${query}`;
    case 'editTemplate':
      return `/template${query}&templateId=${entry.input.templateId}`;
    case 'addExpense':
      return `/expense${query}`;
    case 'editExpense':
      return `/expense${query}&expenseId=${entry.input.expenseId}`;
    default:
      return null;
  }
}

/** The saved student to whom the entry's money could go instead. */
function getPayerId({ entry, rejection }: RejectedEntry): string | null {
  if (entry.type === 'collectPayment') return entry.input.studentId;
  if (entry.type === 'renewMembership' || entry.type === 'rejoinStudent')
    return entry.input.payment && entry.input.studentId;
  if (entry.type === 'admitStudent' && rejection.code === 'duplicateMobile')
    return entry.input.payment && rejection.studentId;
  return null;
}

export function listCorrections(
  rejectedEntry: RejectedEntry,
  view: LibraryView,
  member: Member,
): Correction[] {
  const { entry, rejection } = rejectedEntry;
  const corrections: Correction[] = [];

  const studentId = getPayerId(rejectedEntry);
  if (
    studentId &&
    hasAccess(member, 'fees') &&
    sumInvoiceDues(view.tables.invoices.listBy('studentId', studentId)) > 0
  ) {
    corrections.push({
      label:
        entry.type === 'collectPayment' ? 'Correct payment' : 'Put payment on the existing invoice',
      collectRequest: { studentId, correctedMutationId: entry.mutationId },
    });
  }

  const href = getFormHref(entry);
  const isStudentMissing =
    'studentId' in entry.input && !view.tables.students.getRecord(entry.input.studentId);
  if (href && !isStudentMissing && hasAccess(member, MUTATIONS[entry.type].permission)) {
    const isSeatTaken = rejection.code === 'seatConflict' || rejection.code === 'seatInactive';
    corrections.push({ label: isSeatTaken ? 'Pick another seat' : 'Correct', href });
  }
  return corrections;
}
