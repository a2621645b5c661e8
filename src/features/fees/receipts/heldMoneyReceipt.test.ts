import { createLibraryFixture } from '../../../../test/support/libraryFixture';
import { withPayment } from '../../../../test/support/mutations/heldMoneyMutations';
import { getPaymentGroup, getReceipt } from '../../../domain';
import { buildInvoiceReceipt, buildPaymentReceipt, formatReceiptMessage } from './receipt';

/** ₹800 and a ₹50 charge, paid with ₹400 by UPI and the rest in cash. */
async function admitStudent(depositPaise: number) {
  const library = await createLibraryFixture();
  const admission = withPayment(library.buildAdmission({ name: 'Asha', mobile: '9123400001' }), {
    amountPaise: 850_00 + depositPaise,
    upiPaise: 400_00,
    ...(depositPaise > 0 && { depositPaise }),
  });
  admission.input.invoice.charges = [{ kind: 'other', name: 'ID card', amountPaise: 50_00 }];
  await library.acceptMutation(admission);
  return { view: library.view, today: library.today, ...admission.input };
}

test("an invoice's message has each line and each mode", async () => {
  const { view, today, invoice } = await admitStudent(0);

  const message = formatReceiptMessage(buildInvoiceReceipt(getReceipt(view, today, invoice.id)));

  expect(message.split('\n\n')[2].split('\n')).toEqual([
    'Fee: ₹800',
    'ID card: ₹50',
    'Total: ₹850',
    '10 Jan 2027 · Cash: ₹450',
    '10 Jan 2027 · UPI: ₹400',
  ]);
});

test("an invoice's receipt states the deposit that is held", async () => {
  const { view, today, invoice } = await admitStudent(300_00);

  const { details } = buildInvoiceReceipt(getReceipt(view, today, invoice.id));

  expect(details).toContainEqual({ label: 'Deposit held', value: '₹300' });
});

test('the proof of the payment has the invoice, the deposit and both modes', async () => {
  const { view, today, payment } = await admitStudent(300_00);

  const receipt = buildPaymentReceipt(view.library, getPaymentGroup(view, today, payment.id));

  expect(formatReceiptMessage(receipt).split('\n\n')[2].split('\n')).toEqual([
    'No. 1 · 10 Jan – 8 Feb: ₹850',
    'Deposit: ₹300',
    '10 Jan 2027 · Cash: ₹750',
    '10 Jan 2027 · UPI: ₹400',
  ]);
});
