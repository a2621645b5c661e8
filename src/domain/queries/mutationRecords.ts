import type { Mutation } from '../mutations/registry';
import type { Invoice, Student } from '../records';
import type { LibraryView } from '../view/LibraryView';

/** The invoice that a refund, a void or an invoice edit changes. */
export function findMutationInvoice(view: LibraryView, { input }: Mutation): Invoice | undefined {
  const { invoices, payments } = view.tables;
  if ('invoiceId' in input) return invoices.getRecord(input.invoiceId);
  if ('paymentId' in input)
    return invoices.getRecord(payments.getRecord(input.paymentId)?.invoiceId);
  return undefined;
}

function findStudentId(view: LibraryView, mutation: Mutation): string | undefined {
  const { input } = mutation;
  if ('studentId' in input) return input.studentId;
  if ('student' in input) return input.student.id;
  if ('occupant' in input) return input.occupant.studentId;
  if ('first' in input) return input.first.studentId;
  if ('membershipId' in input)
    return view.tables.memberships.getRecord(input.membershipId)?.studentId;
  return findMutationInvoice(view, mutation)?.studentId;
}

/** The student whom `mutation` changes; the first of the two for an exchange. */
export function findMutationStudent(view: LibraryView, mutation: Mutation): Student | undefined {
  return view.tables.students.getRecord(findStudentId(view, mutation));
}
