import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/serverContext';
import { addDaysToDate, getMonthPeriod, type Plan } from '../../src/domain';
import type { AuthUser } from '../../src/services/interfaces';
import { seedCash } from './cash';
import { DemoLibrary, type Booking } from './DemoLibrary';
import { scheduleEnquiries } from './enquiries';
import { seedHall } from './hall';
import { schedulePauses } from './pauses';
import { scheduleHeldMoney } from './heldMoney';
import { seedReview } from './review';
import {
  listSeatLabels,
  scheduleMonthlyExpenses,
  scheduleSeatHistory,
  type MonthlyExpense,
} from './routineHistory';
import { scheduleSpecialTerms } from './specialTerms';

type Staff = Record<'owner' | 'manager' | 'cashier', AuthUser>;

const MONTHLY_EXPENSES: MonthlyExpense[] = [
  {
    dayOfMonth: 3,
    category: 'internet',
    amountPaise: 1_499_00,
    mode: 'upi',
    note: 'Fibre, 200 Mbps',
  },
  {
    dayOfMonth: 6,
    category: 'supplies',
    amountPaise: 900_00,
    variationRupees: 700,
    mode: 'cash',
    note: 'Water cans and newspapers',
  },
  {
    dayOfMonth: 8,
    category: 'electricity',
    amountPaise: 7_000_00,
    variationRupees: 4500,
    mode: 'upi',
    note: '',
  },
  { dayOfMonth: 15, category: 'rent', amountPaise: 32_000_00, mode: 'bank', note: 'Hall rent' },
  {
    dayOfMonth: 19,
    category: 'maintenance',
    amountPaise: 600_00,
    variationRupees: 1800,
    mode: 'cash',
    note: 'Cleaning and small repairs',
  },
  { dayOfMonth: 28, category: 'salary', amountPaise: 22_000_00, mode: 'bank', note: 'Desk staff' },
];

/** One of each case that a routine history might not contain, on seats S57 to S64. */
function scheduleNotableCases(library: DemoLibrary, plan: Plan, staff: Staff): void {
  const { owner, manager, cashier } = staff;
  const { today } = library;

  function admitStudent(
    name: string,
    seatLabel: string,
    daysAgo: number,
    booking: Partial<Booking>,
  ) {
    const startDate = addDaysToDate(today, -daysAgo);
    const defaults = { plan, seatLabel, shiftId: null, startDate, paidShare: 1 };
    return library.admitStudent({ ...defaults, ...booking }, { name });
  }

  admitStudent('Kavita Rawat', 'S57', 0, { mode: 'upi', user: owner });
  admitStudent('मीरा जोशी', 'S58', 0, { paidShare: 0.5, mode: 'cash', user: cashier });
  admitStudent('Rohan Bhatt', 'S59', 1, { paidShare: 0, user: manager });
  library.collectDue(admitStudent('Sana Mirza', 'S60', 26, { paidShare: 0.5 }), today, cashier);

  const { payment } = admitStudent('Tarun Negi', 'S61', 6, { mode: 'cash', user: cashier });
  if (payment) {
    library.scheduleMutation(
      addDaysToDate(today, -5),
      {
        type: 'voidPayment',
        input: { paymentId: payment.id, reason: 'Entered for the wrong student' },
      },
      cashier,
    );
  }

  const refunded = admitStudent('Nidhi Kapoor', 'S62', 14, { mode: 'upi' });
  const refundedOn = addDaysToDate(today, -4);
  library.markStudentLeft(refunded.studentId, refundedOn);
  library.scheduleMutation(refundedOn, {
    type: 'refundPayment',
    input: {
      id: randomUUID(),
      invoiceId: refunded.invoice.id,
      amountPaise: 600_00,
      mode: 'upi',
      paidOn: refundedOn,
      note: 'Moved to another city',
    },
  });

  const edited = admitStudent('Yusuf Ali', 'S63', 9, { mode: 'card' });
  library.scheduleMutation(
    addDaysToDate(today, -2),
    {
      type: 'editInvoice',
      input: { invoiceId: edited.invoice.id, changes: { amountPaise: 1_500_00 } },
    },
    cashier,
  );

  const expired = admitStudent('Pallavi Sethi', 'S64', 35, { paidShare: 0.5 });
  library.scheduleMutation(
    addDaysToDate(today, -1),
    { type: 'recordReminder', input: { studentId: expired.studentId } },
    manager,
  );
}

function scheduleExpenses(library: DemoLibrary, cashier: AuthUser): void {
  scheduleMonthlyExpenses(library, MONTHLY_EXPENSES);
  // Large enough to make that month a loss.
  library.addExpense({
    date: addDaysToDate(getMonthPeriod(library.today, -3).startDate, 11),
    category: 'maintenance',
    amountPaise: 84_000_00,
    mode: 'bank',
    note: 'Two new air conditioners',
  });
  library.addExpense(
    { date: library.today, category: 'other', amountPaise: 120_00, mode: 'cash', note: 'Tea' },
    cashier,
  );
}

export async function seedNorthHall(server: ServerContext, staff: Staff): Promise<string> {
  const library = new DemoLibrary(server, staff.owner, 20_270_110);
  library.hasStudentDetails = true;
  await library.createLibrary({ name: 'North Hall', address: '14 College Road, Jaipur' }, 120);
  await library.addManager(staff.manager, ['students', 'seats']);
  await library.addManager(staff.cashier, ['students', 'fees', 'expenses']);
  library.scheduleSetup({
    type: 'editLibrary',
    input: { changes: { upiId: 'northhall@example' } },
  });

  const shiftPricesPaise = {
    [library.addShift('Morning', '06:00', '12:00')]: 600_00,
    [library.addShift('Afternoon', '12:00', '17:00')]: 500_00,
    [library.addShift('Evening', '17:00', '22:00')]: 550_00,
  };
  const monthlyPlan = library.addPlan({
    name: 'Monthly',
    pricePaise: 1_200_00,
    registrationFeePaise: 100_00,
  });
  const quarterlyPlan = library.addPlan({ name: 'Quarterly', unitCount: 3, pricePaise: 3_300_00 });
  const shiftPlan = library.addPlan({ name: 'One shift', shiftPricesPaise });

  const fullDayPlans = [monthlyPlan, monthlyPlan, monthlyPlan, quarterlyPlan];
  for (const seatLabel of listSeatLabels(1, 56)) {
    scheduleSeatHistory(library, { seatLabel, shiftId: null, plans: fullDayPlans });
  }
  for (const seatLabel of listSeatLabels(65, 110)) {
    for (const shiftId of Object.keys(shiftPricesPaise)) {
      if (library.random.drawBoolean(0.45)) continue;
      scheduleSeatHistory(library, { seatLabel, shiftId, plans: [shiftPlan] });
    }
  }
  scheduleNotableCases(library, monthlyPlan, staff);
  scheduleHeldMoney(library, monthlyPlan);
  scheduleExpenses(library, staff.cashier);
  scheduleSpecialTerms(library, shiftPlan);
  schedulePauses(library, monthlyPlan);
  scheduleEnquiries(library, shiftPlan);
  await library.sendHistory();
  await seedHall(server, library, staff.manager);
  await seedCash(server, library, staff);
  await seedReview(server, library, staff.owner);
  return library.libraryId;
}
