import { buildLibrary, buildPayment, TEST_DATE } from '../../../test/support/libraryFixture';
import {
  buildBillRecord,
  buildClosing,
  buildMonthlyBill,
} from '../../../test/support/mutations/cashMutations';
import { buildWhatsAppUrls } from '../../domain';
import { closingFormSchema, listUnsavedCash } from './closingForm';
import { formatClosingSummary } from './closingText';

test('the summary states each line, the count and the difference', () => {
  const { input } = buildClosing({
    previousClosingId: 'previous',
    openingPaise: 500_00,
    entries: [{ key: 'entry', cashPaise: 1_430_00 }],
    cashlessTotals: [{ mode: 'upi', entryCount: 5, amountPaise: 3_450_00 }],
    countedPaise: 1_900_00,
    handedOverPaise: 1_400_00,
    note: 'Change given twice',
  });
  const cashByKind = { ...input.cashByKind, payment: 1_550_00, expense: -120_00 };
  const closing = { ...input, cashByKind, closedBy: 'manager', date: TEST_DATE };

  expect(formatClosingSummary(buildLibrary(), closing).split('\n')).toEqual([
    '*North Hall: cash closed by Manager*',
    '10 Jan 2027',
    '',
    'Kept from last close: ₹500',
    'Fees: ₹1,550',
    'Expenses: −₹120',
    'Should be in the drawer: ₹1,930',
    '',
    'Counted: ₹1,900',
    'Handed to the owner: ₹1,400',
    'Kept in the drawer: ₹500',
    '*₹30 short*',
    '',
    'UPI, 5 payments: ₹3,450',
    '',
    'Change given twice',
  ]);
});

test('a message without a number opens the list of chats', () => {
  expect(buildWhatsAppUrls({ countryCode: '+91', mobile: '' }, 'Cash')).toEqual({
    appUrl: 'whatsapp://send?text=Cash',
    webUrl: 'https://wa.me/?text=Cash',
  });
});

test('an empty count is an error, and not ₹0', () => {
  const values = { openingPaise: '', countedPaise: '', handedOverPaise: '', note: '' };

  expect(closingFormSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ['countedPaise'], message: 'Count the cash and enter it.' },
  ]);
});

test('of a refused split payment, only the cash is in the drawer', () => {
  const { type, input } = buildPayment({
    id: 'payment',
    studentId: 'student',
    invoiceId: 'invoice',
    amountPaise: 800_00,
  });
  const entry = { type, input: { ...input, upiPaise: 300_00 }, localDate: TEST_DATE };

  expect(listUnsavedCash([{ entry }])).toEqual([
    { key: 'payment', cashPaise: 500_00, recordedOn: TEST_DATE },
  ]);
});

test('a refused Mark left pays out each refund under the key that a resend gives it', () => {
  const settlement = { kind: 'refund', id: 'refund', amountPaise: 800_00, mode: 'cash' };
  const heldSettlement = {
    id: 'return',
    expectedBalances: { deposit: 300_00 },
    returnedPaise: 300_00,
    mode: 'cash',
  };
  const input = { cancellations: [{ settlement }], heldSettlement };

  expect(listUnsavedCash([{ entry: { type: 'markStudentLeft', input } }])).toMatchObject([
    { key: 'refund', cashPaise: -800_00 },
    { key: 'return', cashPaise: -300_00 },
  ]);
});

test.each([
  [{ code: 'notFound', collectionName: 'monthlyBills' }, [{ cashPaise: -32_000_00 }]],
  [{ code: 'billSettled', isSkipped: false }, []],
])('a monthly bill in cash that is refused with %j', (rejection, expectedCash) => {
  const entry = buildBillRecord(buildMonthlyBill({ mode: 'cash' }).input, TEST_DATE);

  expect(listUnsavedCash([{ entry, rejection }])).toMatchObject(expectedCash);
});
