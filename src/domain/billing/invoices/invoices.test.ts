import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { allocatePayment, calculateInvoiceDue, getInvoiceStatus } from './invoices';

test.each([
  [800_00, 0, 0, 800_00, 'due'],
  [800_00, 0, 500_00, 300_00, 'partial'],
  [800_00, 100_00, 700_00, 0, 'paid'],
  [800_00, 800_00, 0, 0, 'paid'],
  [700_00, 0, 800_00, 0, 'paid'],
])(
  'amount %i, discount %i and paid %i leave %i paise and the status %s',
  (amountPaise, discountPaise, paidPaise, expectedDuePaise, expectedStatus) => {
    const invoice = { amountPaise, discountPaise, paidPaise };
    expect(calculateInvoiceDue(invoice)).toBe(expectedDuePaise);
    expect(getInvoiceStatus(invoice)).toBe(expectedStatus);
  },
);

describe('allocatePayment over dues of ₹300 and ₹800', () => {
  let older;
  let newer;

  beforeAll(async () => {
    const library = await createLibraryFixture();
    const admission = await library.admitStudent({ paidPaise: 500_00 });
    const renewal = await library.renewMembership(admission.studentId, {}, { isPending: true });
    older = library.getRecord('invoices', admission.invoiceId);
    newer = library.getRecord('invoices', renewal.invoiceId);
  });

  test('pays the oldest invoice first', () => {
    expect(allocatePayment([newer, older], 1_000_00)).toEqual([
      { invoiceId: older.id, amountPaise: 300_00 },
      { invoiceId: newer.id, amountPaise: 700_00 },
    ]);
  });

  test('leaves out an invoice that the amount does not reach', () => {
    expect(allocatePayment([newer, older], 300_00)).toEqual([
      { invoiceId: older.id, amountPaise: 300_00 },
    ]);
  });

  test('refuses ₹1,200', () => {
    expect(allocatePayment([newer, older], 1_200_00)).toBeNull();
  });
});
