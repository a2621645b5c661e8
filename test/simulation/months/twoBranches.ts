import { randomUUID } from 'node:crypto';

import type { Permission } from '../../../src/domain';
import { previewClosure } from '../../../src/domain/pauses';
import { buildPaymentRecording, listRejectedPayments } from '../../../src/domain/rejectedPayments';
import { buildPlan, buildShift } from '../../support/mutationBuilders';
import { buildBillRecord, buildMonthlyBill } from '../../support/mutations/cashMutations';
import { buildEnquiry } from '../../support/mutations/enquiryMutations';
import { buildRoom, buildRound } from '../../support/mutations/hallMutations';
import {
  buildChangeOfPlan,
  buildLockerLoan,
  buildLockers,
  buildPause,
} from '../../support/pauseActions';
import { planRegister } from '../../support/registerImport';
import { seedLibrary } from '../../support/seedLibrary';
import { MARCH, Month, UPI } from './Month';

const CASHIER_PERMISSIONS: Permission[] = ['students', 'fees', 'seats', 'expenses'];
const MONTHLY = { unitCount: 1, durationUnit: 'month' } as const;

function buildStudent(name: string, number: number) {
  return { name, mobile: String(9_123_400_000 + number) };
}

/** Monthly plans: the full day at ₹900 with ₹100 for registration and a ₹300 deposit, and others. */
async function seedNorthBranch(month: Month) {
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const shiftPricesPaise = { [morning.input.id]: 500_00, [evening.input.id]: 500_00 };
  const shiftPlan = buildPlan({ ...MONTHLY, type: 'shift', pricePaise: 0, shiftPricesPaise });
  const unreservedPlan = buildPlan({ ...MONTHLY, pricePaise: 400_00, isUnreserved: true });
  const lockers = buildLockers(['L1'], 100_00);
  const firstMonth = MARCH.startDate;
  const rent = buildMonthlyBill({ firstMonth, amountPaise: 5_000_00 });
  const cleaning = buildMonthlyBill({ firstMonth, amountPaise: 600_00, mode: 'cash' });
  const library = await seedLibrary(month.server, {
    seatCount: 6,
    plan: { ...MONTHLY, pricePaise: 900_00, registrationFeePaise: 100_00, depositPaise: 300_00 },
    mutations: [morning, evening, shiftPlan, unreservedPlan, lockers, rent, cleaning],
  });
  const cells = (await library.listRecords('seats')).map(({ id }) => id);
  await library.runMutations([buildRoom({ cells, columnCount: 3 })]);

  const bookShifts = (seatLabel: string, ...shifts: (typeof morning)[]) => ({
    planId: shiftPlan.input.id,
    seatId: library.getSeatId(seatLabel),
    shiftIds: shifts.map(({ input }) => input.id),
  });
  return {
    library,
    bookings: {
      getFullDay: (label: string) => ({ planId: library.planId, seatId: library.getSeatId(label) }),
      unreserved: { planId: unreservedPlan.input.id },
      bothShifts: bookShifts('S3', morning, evening),
      morning: bookShifts('S4', morning),
      evening: bookShifts('S4', evening),
    },
    lockerId: lockers.input.lockers[0].id,
    bills: { rent: rent.input, cleaning: cleaning.input },
  };
}

/** Asha and Bimal share the desk. Bimal's phone is offline from the 7th to the 15th. */
export async function runNorthMonth() {
  const month = new Month();
  const { library, bookings, lockerId, bills } = await seedNorthBranch(month);
  const addCashier = async (displayName: string) =>
    month.openDesk(library, await library.addManager(CASHIER_PERMISSIONS, { displayName }));
  const asha = await addCashier('Asha');
  const bimal = await addCashier('Bimal');
  const owner = await month.openDesk(library);

  await asha.admitStudent(buildStudent('मीरा', 1), bookings.getFullDay('S1'), {
    paidText: '1300',
    tender: { mode: 'split', cashText: '800' },
  });
  await asha.saveMutations(buildLockerLoan(lockerId, asha.getStudentId('मीरा')));
  await asha.admitStudent(buildStudent('Ravi', 2), bookings.getFullDay('S2'), { paidText: '1100' });
  await asha.admitStudent(buildStudent('Zoya', 3), bookings.bothShifts, {
    feeText: '900',
    keepsPrice: true,
    paidText: '1000',
    advancePaise: 100_00,
  });
  await asha.admitStudent(buildStudent('Kabir', 4), bookings.unreserved, {
    paidText: '400',
    tender: UPI,
  });
  const quarter = { ...bookings.morning, periodCount: 3 };
  await asha.admitStudent(buildStudent('Dev', 5), quarter, { paidText: '1500' });
  await asha.addExpense({ category: 'supplies', amountPaise: 120_00 });
  await asha.closeDay({ countedPaise: 4_250_00, handedOverPaise: 3_750_00 });

  await month.startDay(5);
  await owner.saveMutations(buildBillRecord(bills.rent, owner.today));
  await asha.saveMutations(
    buildEnquiry(buildStudent('Tara', 6)),
    buildRound({ date: asha.today, presentIds: [asha.getStudentId('Ravi')] }),
  );

  // Tara pays by UPI, and Bimal records cash.
  await month.startDay(6);
  await bimal.admitStudent(buildStudent('Tara', 6), bookings.getFullDay('S5'), {
    paidText: '1300',
  });
  await bimal.closeDay({ countedPaise: 0, handedOverPaise: 0 });
  await month.startDay(7);
  await owner.correctLastPayment('Tara', { mode: 'upi' });
  await bimal.phone.setOnline(false);

  await month.startDay(10);
  await asha.collectPayment('Ravi', 200_00);
  const pause = { startDate: '2027-03-11', endDate: '2027-03-20' };
  await asha.saveMutations(buildPause(asha, asha.getStudentId('Dev'), pause));

  // Bimal's phone still shows Ravi's due, and Ravi's father pays it again.
  await month.startDay(12);
  await bimal.collectPayment('Ravi', 200_00);
  await bimal.admitStudent(buildStudent('Isha', 7), bookings.evening, { paidText: '500' });
  await bimal.closeDay({ countedPaise: 700_00, handedOverPaise: 700_00 });
  await month.startDay(15);
  await bimal.phone.setOnline(true);

  await month.startDay(16);
  const [{ rejectedPayment, target }] = listRejectedPayments(owner.view);
  await owner.saveMutations(buildPaymentRecording(rejectedPayment, target, randomUUID, 200_00));
  // 15 of 31 days: ₹435 on the new plan, less ₹194 on the old one.
  const planChange = { studentId: asha.getStudentId('Kabir'), changeDate: '2027-03-17' };
  await asha.saveMutations(
    buildChangeOfPlan(asha, { ...planChange, ...bookings.getFullDay('S6') }),
  );
  await asha.collectPayment('Kabir', 241_00, { mode: 'upi' });

  await month.startDay(20);
  const holi = { id: randomUUID(), startDate: '2027-03-22', endDate: '2027-03-23', reason: 'Holi' };
  await owner.saveMutations(...previewClosure(owner.view, owner.today, holi).mutations);

  await month.startDay(28);
  await asha.markLeft('Ravi');
  await asha.renewStudent('Zoya', { paidText: '800' });
  await asha.renewStudent('मीरा', { paidText: '1000', tender: UPI });
  await asha.saveMutations(buildBillRecord(bills.cleaning, asha.today));
  await asha.closeDay({ countedPaise: 400_00, handedOverPaise: 400_00 });

  await month.startDay(31);
  return { owner, cashiers: [asha, bimal] };
}

/** The second branch starts from a register, and sells 30 days at ₹800 with a ₹300 deposit. */
export async function runSouthMonth() {
  const month = new Month();
  const plan = { depositPaise: 300_00 };
  const library = await seedLibrary(month.server, { name: 'South Hall', plan });
  const cashier = await library.addManager(CASHIER_PERMISSIONS, { displayName: 'Bimal' });
  const owner = await month.openDesk(library);
  const register = await planRegister(owner, [
    'Name,Mobile,Seat,Plan,Start date,End date,Fee,Paid',
    'Farah,9123400011,S1,Monthly,2027-03-01,2027-03-30,800,800',
    'Gopal,9123400012,S2,Monthly,2027-03-01,2027-03-30,800,500',
  ]);
  await owner.saveMutations(...register.mutations);
  await owner.closeDay({ countedPaise: 0, handedOverPaise: 0 });
  const bimal = await month.openDesk(library, cashier);

  await month.startDay(2);
  await bimal.admitStudent(buildStudent('Hina', 13), {}, { paidText: '900' });
  await bimal.collectPayment('Gopal', 300_00);
  await bimal.closeDay({ countedPaise: 1_200_00, handedOverPaise: 1_200_00 });

  await month.startDay(9);
  await bimal.renewStudent('Farah', { paidText: '800' });
  await bimal.cancelRenewal('Farah', 'advance');

  await month.startDay(15);
  await bimal.markLeft('Hina');
  await month.startDay(18);
  await bimal.resumeStudent('Hina', library.getSeatId('S4'));

  await month.startDay(26);
  await bimal.renewStudent('Farah', { paidText: '0' });
  await bimal.renewStudent('Gopal', { paidText: '0' });
  await bimal.closeDay({ countedPaise: 700_00, handedOverPaise: 700_00 });

  await month.startDay(31);
  return { owner };
}
