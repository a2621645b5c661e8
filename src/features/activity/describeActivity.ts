import {
  EXPENSE_CATEGORY_LABELS,
  formatCount,
  formatRupees,
  joinDetails,
  PAYMENT_MODE_PHRASES,
  type ActivityDetails,
  type ActivityEntry,
  type LibraryView,
} from '../../domain';

/** `{name}`, `{other}` and `{record}` stand for the entry's students and its other record. */
const TITLES: Record<ActivityEntry['type'], string> = {
  admitStudent: 'Admitted {name}',
  importStudent: 'Imported {name}',
  renewMembership: 'Renewed {name}',
  rejoinStudent: 'Rejoined {name}',
  resumeMembership: 'Resumed the membership of {name}',
  editMembership: 'Edited the membership of {name}',
  editStudent: 'Edited the details of {name}',
  markStudentLeft: 'Marked {name} as left',
  deleteStudent: 'Deleted a student',
  eraseStudent: 'Erased a student’s details',
  recordReminder: 'Opened a reminder for {name}',
  collectPayment: 'Collected from {name}',
  editInvoice: 'Edited an invoice of {name}',
  voidPayment: 'Voided an entry of {name}',
  refundPayment: 'Refunded {name}',
  addExpense: 'Added an expense',
  editExpense: 'Edited an expense',
  deleteExpense: 'Deleted an expense',
  addSeats: 'Added seats',
  editSeat: 'Edited seat {record}',
  moveStudent: 'Moved {name} to {record}',
  exchangeSeats: 'Exchanged the seats of {name} and {other}',
  addShift: 'Added shift {record}',
  editShift: 'Edited shift {record}',
  deleteShift: 'Deleted a shift',
  addPlan: 'Added plan {record}',
  editPlan: 'Edited plan {record}',
  deletePlan: 'Deleted a plan',
  addTemplate: 'Added template {record}',
  editTemplate: 'Edited template {record}',
  deleteTemplate: 'Deleted a template',
  editLibrary: 'Edited the library profile',
  setFirstReceiptNo: 'Set the first receipt number',
  unknown: 'Made a change',
};

function describeTitle({ type, details, isAccepted }: ActivityEntry, view: LibraryView): string {
  function getStudentName(studentId: string | undefined): string {
    return (
      view.getRecord('students', studentId)?.name ??
      (isAccepted ? 'a deleted student' : 'a student')
    );
  }

  const { recordId } = details;
  const recordName =
    view.getRecord('seats', recordId)?.label ??
    view.getRecord('shifts', recordId)?.name ??
    view.getRecord('plans', recordId)?.name ??
    view.getRecord('templates', recordId)?.title ??
    '';
  const values: Record<string, string> = {
    name: getStudentName(details.studentId),
    other: getStudentName(details.otherStudentId),
    record: recordName,
  };
  // A newer server can log a type that this release does not know.
  const title = TITLES[type] ?? TITLES.unknown;
  return title.replace(/\{(\w+)\}/g, (_match, key: string) => values[key] ?? '').trim();
}

function describeAmount(
  type: ActivityEntry['type'],
  { amountPaise, previousAmountPaise, mode }: ActivityDetails,
): string | null {
  if (amountPaise === undefined) return null;
  const amountText = formatRupees(amountPaise);
  if (previousAmountPaise !== undefined) {
    return previousAmountPaise === amountPaise
      ? null
      : `From ${formatRupees(previousAmountPaise)} to ${amountText}`;
  }
  if (type === 'deleteStudent') return `${amountText} was due`;
  if (type === 'refundPayment' && mode) return `${amountText} ${PAYMENT_MODE_PHRASES[mode]}`;
  return amountText;
}

function describePaid({ paidPaise, mode }: ActivityDetails): string | null {
  if (!paidPaise || !mode) return null;
  return `${formatRupees(Math.abs(paidPaise))} ${paidPaise < 0 ? 'refunded' : 'paid'} ${PAYMENT_MODE_PHRASES[mode]}`;
}

/** The log holds ids only, so names come from the library on this phone. */
export function describeActivity(
  entry: ActivityEntry,
  view: LibraryView,
): { title: string; details: string } {
  const { category, discountPaise, invoiceId, recordCount } = entry.details;
  const receiptNo = view.getRecord('invoices', invoiceId)?.receiptNo;
  const details = [
    receiptNo && `No. ${receiptNo}`,
    category && EXPENSE_CATEGORY_LABELS[category],
    recordCount && formatCount(recordCount, 'seat'),
    describeAmount(entry.type, entry.details),
    discountPaise &&
      `${formatRupees(discountPaise)} ${entry.type === 'markStudentLeft' ? 'waived' : 'discount'}`,
    describePaid(entry.details),
  ];
  return { title: describeTitle(entry, view), details: joinDetails(details) };
}
