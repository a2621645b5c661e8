import { getSeatMap, getStudentReport, type BillingEntries } from '../../../src/domain';
import { seedLibrary } from '../../support/seedLibrary';
import type { Desk } from './Desk';
import { MARCH, Month, UPI } from './Month';
import { readBooks } from './readBooks';

function listNumbers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Each takes the seat that the form suggests. */
async function admitStudents(desk: Desk, numbers: number[], entries: Partial<BillingEntries>) {
  for (const number of numbers) {
    const student = { name: `Student ${number}`, mobile: String(9_123_400_000 + number) };
    await desk.admitStudent(student, {}, entries);
  }
}

async function renewStudents(desk: Desk, numbers: number[], entries: Partial<BillingEntries>) {
  for (const number of numbers) await desk.renewStudent(`Student ${number}`, entries);
}

/** 40 seats, one plan of 30 days at ₹800 with ₹100 for registration, and the owner at the desk. */
async function runMonth() {
  const month = new Month();
  const plan = { registrationFeePaise: 100_00 };
  const library = await seedLibrary(month.server, { seatCount: 40, plan });
  const owner = await month.openDesk(library);

  await admitStudents(owner, listNumbers(1, 20), { paidText: '900' });
  await admitStudents(owner, listNumbers(21, 26), { paidText: '900', tender: UPI });
  await admitStudents(owner, [27, 28], { paidText: '500' });
  await admitStudents(owner, [29, 30], { paidText: '0' });

  await month.startDay(5);
  await owner.addExpense({ category: 'rent', amountPaise: 12_000_00, mode: 'bank' });
  await admitStudents(owner, listNumbers(31, 40), { discountText: '100', paidText: '800' });

  await month.startDay(8);
  await owner.collectPayment('Student 27', 400_00);
  await owner.collectPayment('Student 28', 400_00, { mode: 'upi' });
  await owner.collectPayment('Student 29', 900_00);
  await owner.voidLastPayment('Student 29');
  await owner.collectPayment('Student 30', 900_00);
  await owner.correctLastPayment('Student 30', { mode: 'upi' });

  await owner.phone.setOnline(false);
  await month.startDay(12);
  await owner.addExpense({ category: 'electricity', amountPaise: 1_850_50 });
  await owner.collectPayment('Student 29', 500_00);
  await owner.phone.restartApp();
  await month.startDay(15);
  await owner.phone.setOnline(true);

  await month.startDay(20);
  await owner.waiveDues('Student 29', 400_00);
  await owner.markLeft('Student 29');
  await owner.refundLastPayment('Student 1', 300_00);
  await owner.markLeft('Student 1');
  await admitStudents(owner, [41], { paidText: '900' });

  await month.startDay(28);
  await renewStudents(owner, listNumbers(2, 20), { paidText: '800' });
  await renewStudents(owner, listNumbers(21, 26), { paidText: '800', tender: UPI });
  await renewStudents(owner, [27], { paidText: '300' });

  await month.startDay(31);
  return { owner, newPhone: await month.openDesk(library) };
}

test.each(['owner', 'newPhone'] as const)('the books of March add up on %s', async (deskName) => {
  const desk = (await runMonth())[deskName];

  // Cash fees: 18,000 + 1,000 + 8,000 + 400 + 500 − 300 + 900 + 15,200 + 300 = 44,000.
  // UPI: 5,400 + 400 + 900 + 4,800 = 11,500.
  expect(readBooks(desk)).toEqual({
    collectedPaise: 55_500_00,
    upiPaise: 11_500_00,
    expensePaise: 13_850_50,
    profitPaise: 41_649_50,
    duePaise: 500_00,
    heldPaise: 0,
    cashPaise: 42_149_50,
  });
});

test('March ends with its students, seats and receipt numbers accounted for', async () => {
  const { view, today } = (await runMonth()).owner;
  const receiptNumbers = view.listRecords('invoices').map(({ receiptNo }) => receiptNo);

  expect(getStudentReport(view, today, MARCH).countsByStatus).toEqual({
    active: 27,
    expiring: 10,
    expired: 2,
    left: 2,
  });
  expect(getSeatMap(view, today).shiftCounts).toMatchObject([{ takenCount: 37, freeCount: 3 }]);
  expect(receiptNumbers.sort((first, second) => first - second)).toEqual(listNumbers(1, 67));
});
