import {
  EXPENSE_CATEGORY_LABELS,
  formatCount,
  formatDate,
  formatDuration,
  formatMobile,
  formatPaymentPhrase,
  formatPeriod,
  formatRupees,
  formatShiftHours,
  formatTime,
  getShiftName,
  joinDetails,
  listPlanPricesPaise,
  PAYMENT_MODE_PHRASES,
  type Enrolment,
  type LibraryView,
  type LocalDate,
  type MembershipFields,
  type PaymentFields,
} from '../../domain';
import type { QueueEntry } from '../../sync';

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

/** `view` is `null` for a library that is not open. */
export function describeQueueEntry(
  entry: QueueEntry,
  view: LibraryView | null,
  today: LocalDate,
): EntryDescription {
  const name = entry.studentName ?? 'a student';
  const tables = view?.tables;

  function describeSeat({ seatId, shiftId }: Partial<MembershipFields>): Detail[] {
    return [
      tables?.seats.getRecord(seatId)?.label,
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
        tables?.plans.getRecord(changes.planId)?.name,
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
        entry.input.waivers.length > 0 && 'Dues waived',
      );
    case 'deleteStudent':
      return buildDescription(`Delete ${name}`);
    case 'eraseStudent':
      return buildDescription('Erase a student’s details');
    case 'recordReminder':
      return buildDescription(`Reminder opened for ${name}`);
    case 'collectPayment': {
      const amountPaise = entry.input.allocations.reduce(
        (sum, allocation) => sum + allocation.amountPaise,
        0,
      );
      return buildDescription(
        `Collect ${formatRupees(amountPaise)} from ${name}`,
        ...describePayment({ ...entry.input, amountPaise }),
      );
    }
    case 'editInvoice': {
      const { amountPaise, discountPaise } = entry.input.changes;
      return buildDescription(
        `Edit an invoice of ${name}`,
        formatOptionalRupees('Fee', amountPaise),
        formatOptionalRupees('Discount', discountPaise),
      );
    }
    case 'voidPayment':
      return buildDescription(`Void a payment of ${name}`, entry.input.reason);
    case 'refundPayment':
      return buildDescription(`Refund ${name}`, ...describePayment(entry.input));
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
        label ?? tables?.seats.getRecord(entry.input.seatId)?.label,
        isActive === false && 'Deactivate',
      );
    }
    case 'moveStudent':
      return buildDescription(`Move ${name}`, ...describeSeat(entry.input.target));
    case 'exchangeSeats':
      return buildDescription(`Exchange the seat of ${name}`, ...describeSeat(entry.input.second));
    case 'addShift':
      return buildDescription(`Add shift ${entry.input.name}`, formatShiftHours(entry.input));
    case 'editShift': {
      const { changes, shiftId } = entry.input;
      return buildDescription(
        'Edit a shift',
        changes.name ?? tables?.shifts.getRecord(shiftId)?.name,
        changes.startTime && `Starts ${formatTime(changes.startTime)}`,
        changes.endTime && `Ends ${formatTime(changes.endTime)}`,
      );
    }
    case 'deleteShift':
      return buildDescription(
        'Delete a shift',
        tables?.shifts.getRecord(entry.input.shiftId)?.name,
      );
    case 'addPlan':
      return buildDescription(
        `Add plan ${entry.input.name}`,
        formatDuration(entry.input),
        ...listPlanPricesPaise(entry.input).map(formatRupees),
      );
    case 'editPlan': {
      const { changes, planId } = entry.input;
      return buildDescription(
        'Edit a plan',
        changes.name ?? tables?.plans.getRecord(planId)?.name,
        formatOptionalRupees('Fee', changes.pricePaise),
      );
    }
    case 'deletePlan':
      return buildDescription('Delete a plan', tables?.plans.getRecord(entry.input.planId)?.name);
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
