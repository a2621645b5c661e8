import type { Invoice, Payment } from '../billing/records';
import type { RecordReader } from '../mutations/recordReader';
import type { LibraryView } from '../view/LibraryView';
import type { Membership } from './records';

export interface StudentRecords {
  memberships: readonly Membership[];
  /** Empty on the phone of a member who cannot read them, as are `payments`. */
  invoices: readonly Invoice[];
  payments: readonly Payment[];
}

/** For a selector. */
export function getStudentRecords(view: LibraryView, studentId: string): StudentRecords {
  return {
    memberships: view.listStudentRecords('memberships', studentId),
    invoices: view.listStudentRecords('invoices', studentId),
    payments: view.listStudentRecords('payments', studentId),
  };
}

/** For a mutator. */
export async function readStudentRecords(
  recordReader: RecordReader,
  studentId: string,
): Promise<StudentRecords> {
  const [memberships, invoices, payments] = await Promise.all([
    recordReader.listStudentRecords('memberships', studentId),
    recordReader.listStudentRecords('invoices', studentId),
    recordReader.listStudentRecords('payments', studentId),
  ]);
  return { memberships, invoices, payments };
}
