import {
  EXPENSE_CATEGORY_LABELS,
  findMutationInvoice,
  formatCount,
  formatMobile,
  formatRupees,
  joinDetails,
  PAYMENT_MODE_PHRASES,
  type Enrolment,
  type LibraryView,
  type LocalDate,
  type MembershipFields,
  type PaymentFields,
} from '../../domain';
import {
  formatDate,
  formatPaymentPhrase,
  formatPeriod,
  formatReceiptNumber,
  formatShiftHours,
  formatTime,
  getShiftName,
} from '../../i18n';
import type { QueueEntry } from '../../sync';
import { describePlanFields } from './describePlanFields';

export interface EntryDescription {
  title: string;
  /** What the user typed, so that it can be read even when the library is no longer open. */
  details: string;
}

type Detail = string | false | null | undefined;

function buildDescription(title: string, ...details: Detail[]): EntryDescription {
  return { title, details: joinDetails(details) };
}

function formatOptionalRupees(label: string, amountPaise: number | undefined): Detail {
  return amountPaise !== undefined && `${label} ${formatRupees(amountPaise)}`;
}

function formatIncludedCharge(chargeName: string, amountPaise = 0): Detail {
  return amountPaise > 0 && `Includes ${formatRupees(amountPaise)} ${chargeName}`;
}

function describeArchiving(isArchived: boolean | undefined): Detail {
  return isArchived !== undefined && (isArchived ? 'Archive' : 'Restore');
}

function describeRenaming(storedName: string | undefined, newName: string | undefined): Detail[] {
  return [storedName, newName && `Rename to ${newName}`];
}

function sumAmounts(items: readonly { amountPaise: number }[]): number {
  return items.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
}

/** `view` is `null` for a library that is not open. */
export function describeQueueEntry(
  entry: QueueEntry,
  view: LibraryView | null,
  today: LocalDate,
): EntryDescription {
  const name = entry.studentName ?? 'a student';
  const invoice = view && findMutationInvoice(view, entry);
  const receiptText = invoice && formatReceiptNumber(invoice);

  function describeSeat({ seatId, shiftId }: Partial<MembershipFields>): Detail[] {
    return [
      view?.getRecord('seats', seatId)?.label,
      view && shiftId !== undefined && getShiftName(view, shiftId),
    ];
  }

  function describePayment(payment: PaymentFields): Detail[] {
    return [
      `${formatPaymentPhrase(payment)} on ${formatDate(payment.paidOn, today)}`,
      payment.note,
    ];
  }

  function describeEnrolment({
    membership,
    payment,
  }: Pick<Enrolment, 'membership'> & Partial<Enrolment>): Detail[] {
    return [
      ...describeSeat(membership),
      formatPeriod(membership, today),
      ...(payment ? describePayment(payment) : []),
    ];
  }

  switch (entry.type) {
    case 'admitStudent':
    case 'importStudent': {
      const { student } = entry.input;
      return buildDescription(
        `Add ${student.name}`,
        formatMobile(student.mobile),
        ...describeEnrolment(entry.input),
      );
    }
    case 'renewMembership':
      return buildDescription(`Renew ${name}`, ...describeEnrolment(entry.input));
    case 'rejoinStudent':
    case 'resumeMembership':
      return buildDescription(`Rejoin ${name}`, ...describeEnrolment(entry.input));
    case 'editMembership': {
      const { changes, invoiceAmountPaise } = entry.input;
      return buildDescription(
        `Edit the membership of ${name}`,
        view?.getRecord('plans', changes.planId)?.name,
        ...describeSeat(changes),
        changes.startDate && `Starts ${formatDate(changes.startDate, today)}`,
        changes.endDate && `Ends ${formatDate(changes.endDate, today)}`,
        formatOptionalRupees('Fee', invoiceAmountPaise),
      );
    }
    case 'editStudent': {
      const { changes } = entry.input;
      return buildDescription(
        `Edit ${name}`,
        changes.name,
        changes.mobile,
        changes.altMobile,
        changes.address,
      );
    }
    case 'markStudentLeft':
      return buildDescription(
        `Mark ${name} as left`,
        entry.input.waivers.length > 0 && `${formatRupees(sumAmounts(entry.input.waivers))} waived`,
      );
    case 'deleteStudent':
      return buildDescription(`Delete ${name}`);
    case 'eraseStudent':
      return buildDescription('Erase a student’s details');
    case 'recordReminder':
      return buildDescription(`Reminder opened for ${name}`);
    case 'collectPayment': {
      const amountPaise = sumAmounts(entry.input.allocations);
      return buildDescription(
        `Collect ${formatRupees(amountPaise)} from ${name}`,
        ...describePayment({ ...entry.input, amountPaise }),
      );
    }
    case 'editInvoice': {
      const { amountPaise, registrationFeePaise, earlierDuePaise, discountPaise } =
        entry.input.changes;
      return buildDescription(
        `Edit an invoice of ${name}`,
        receiptText,
        formatOptionalRupees('Amount', amountPaise),
        formatIncludedCharge('registration fee', registrationFeePaise),
        formatIncludedCharge('earlier dues', earlierDuePaise),
        formatOptionalRupees('Discount', discountPaise),
      );
    }
    case 'voidPayment': {
      const payment = view?.getRecord('payments', entry.input.paymentId);
      return buildDescription(
        `Void a ${payment?.kind ?? 'payment'} of ${name}`,
        receiptText,
        ...(payment ? describePayment({ ...payment, note: '' }) : []),
        entry.input.reason,
      );
    }
    case 'refundPayment':
      return buildDescription(`Refund ${name}`, receiptText, ...describePayment(entry.input));
    case 'addExpense': {
      const { amountPaise, category, date } = entry.input;
      return buildDescription(
        `Expense ${formatRupees(amountPaise)} · ${EXPENSE_CATEGORY_LABELS[category]}`,
        ...describePayment({ ...entry.input, paidOn: date }),
      );
    }
    case 'editExpense': {
      const { amountPaise, category, date, mode, note } = entry.input.changes;
      return buildDescription(
        'Edit an expense',
        formatOptionalRupees('Amount', amountPaise),
        category && EXPENSE_CATEGORY_LABELS[category],
        mode && PAYMENT_MODE_PHRASES[mode],
        date && formatDate(date, today),
        note,
      );
    }
    case 'deleteExpense':
      return buildDescription('Delete an expense');
    case 'addSeats': {
      const labels = entry.input.seats.map((seat) => seat.label);
      return buildDescription(
        `Add ${formatCount(labels.length, 'seat')}`,
        labels.length > 1 ? `${labels[0]} to ${labels.at(-1)}` : labels[0],
      );
    }
    case 'editSeat': {
      const { label, isActive } = entry.input.changes;
      return buildDescription(
        'Edit a seat',
        ...describeRenaming(view?.getRecord('seats', entry.input.seatId)?.label, label),
        isActive !== undefined && (isActive ? 'Reactivate' : 'Deactivate'),
      );
    }
    case 'moveStudent':
      return buildDescription(`Move ${name}`, ...describeSeat(entry.input.target));
    case 'exchangeSeats': {
      const { second } = entry.input;
      const otherName = view?.getRecord('students', second.studentId)?.name;
      return buildDescription(
        `Exchange the seat of ${name}`,
        otherName && `With ${otherName}`,
        ...describeSeat(second),
      );
    }
    case 'addShift':
      return buildDescription(`Add shift ${entry.input.name}`, formatShiftHours(entry.input));
    case 'editShift': {
      const { changes, shiftId } = entry.input;
      return buildDescription(
        'Edit a shift',
        ...describeRenaming(view?.getRecord('shifts', shiftId)?.name, changes.name),
        changes.startTime && `Starts ${formatTime(changes.startTime)}`,
        changes.endTime && `Ends ${formatTime(changes.endTime)}`,
        describeArchiving(changes.isArchived),
      );
    }
    case 'deleteShift':
      return buildDescription(
        'Delete a shift',
        view?.getRecord('shifts', entry.input.shiftId)?.name,
      );
    case 'addPlan': {
      const { registrationFeePaise, ...otherFields } = entry.input;
      const fields = registrationFeePaise > 0 ? entry.input : otherFields;
      return buildDescription(
        `Add plan ${entry.input.name}`,
        ...describePlanFields(fields, undefined, view),
      );
    }
    case 'editPlan': {
      const { changes, planId } = entry.input;
      const plan = view?.getRecord('plans', planId);
      return buildDescription(
        'Edit a plan',
        ...describeRenaming(plan?.name, changes.name),
        ...describePlanFields(changes, plan, view),
        describeArchiving(changes.isArchived),
      );
    }
    case 'deletePlan':
      return buildDescription('Delete a plan', view?.getRecord('plans', entry.input.planId)?.name);
    case 'addTemplate':
      return buildDescription(`Add template ${entry.input.title}`, entry.input.body);
    case 'editTemplate':
      return buildDescription(
        'Edit a template',
        entry.input.changes.title,
        entry.input.changes.body,
      );
    case 'deleteTemplate':
      return buildDescription('Delete a template');
    case 'editLibrary':
      return buildDescription(
        'Edit the library profile',
        ...Object.values(entry.input.changes).map(String),
      );
    case 'setFirstReceiptNo':
      return buildDescription(`Start receipts at No. ${entry.input.receiptNo}`);
  }
}
