import { randomUUID } from 'node:crypto';

import {
  buildCollection,
  buildPaymentAct,
  calculateBill,
  createRefund,
  getCollectTarget,
  getExpectedInvoice,
  HELD_KINDS,
  listInvoiceCharges,
  listRefundablePayments,
  type Bill,
  type Mutation,
} from '../../../src/domain';
import {
  buildHeldAction,
  getHeldActionLimit,
  getHeldOverview,
  listHeldActions,
} from '../../../src/domain/heldMoney';
import { generateAdmission } from './students';
import type { UserContext, WeightedGenerator } from './userContext';

/** Pays a part of `bill`, all of it or too much, in cash or in cash and by UPI. */
function drawPayment({ random, today }: UserContext, bill: Bill) {
  const { toCollectPaise } = calculateBill(bill);
  const amountPaise = random.pickItem([150_00, toCollectPaise, toCollectPaise + 200_00]);
  const tender = amountPaise > 100_00 && random.pickItem([{}, { upiPaise: 100_00 }]);
  const fields = { id: randomUUID(), mode: 'cash' as const, paidOn: today, note: '' };
  return buildPaymentAct(bill, { ...fields, ...tender, amountPaise });
}

function generateCollection(context: UserContext): Mutation | undefined {
  const { random, view } = context;
  const student = random.pickItem(view.listRecords('students'));
  const target = student && getCollectTarget(view, { studentId: student.id });
  if (!target) return undefined;
  const payment = drawPayment(context, {
    invoices: target.invoices,
    depositPaise: random.pickItem([0, 300_00]),
    heldAdvancePaise: target.heldBalances.advance,
  });
  return payment
    ? { type: 'collectPayment', input: buildCollection(student.id, payment) }
    : undefined;
}

function generateAdmissionWithDeposit(context: UserContext): Mutation {
  const admission = generateAdmission(context);
  const { feePaise, registrationFeePaise, discountPaise } = admission.input.invoice;
  const newInvoicePaise = feePaise + registrationFeePaise - discountPaise;
  const payment = drawPayment(context, { newInvoicePaise, depositPaise: 300_00 });
  return { ...admission, input: { ...admission.input, payment } };
}

function generateSettlement({ random, view, today }: UserContext): Mutation | undefined {
  const holder = random.pickItem(getHeldOverview(view).holders);
  if (!holder) return undefined;
  const studentId = holder.student.id;
  const target = getCollectTarget(view, { studentId });
  const choice = {
    kind: random.pickItem(HELD_KINDS.filter((kind) => holder.balances[kind] > 0)),
    action: random.pickItem(listHeldActions(target)),
  };
  const amountPaise = Math.min(
    getHeldActionLimit(target, choice),
    random.pickItem([50_00, 900_00]),
  );
  const fields = { id: randomUUID(), studentId, mode: 'cash' as const, paidOn: today, note: '' };
  const amounts = buildHeldAction(target, choice, amountPaise);
  return { type: 'settleHeldMoney', input: { ...fields, ...amounts } };
}

function generateRefundToAdvance({ random, view, today }: UserContext) {
  const invoice = random.pickItem(
    view.listRecords('invoices').filter(({ paidPaise }) => paidPaise),
  );
  if (!invoice) return undefined;
  const payments = view.listStudentRecords('payments', invoice.studentId);
  const amountPaise = Math.min(invoice.paidPaise, 100_00);
  const fields = { id: randomUUID(), mode: 'advance' as const, paidOn: today, note: '' };
  return createRefund(invoice, listRefundablePayments(payments, invoice.id), {
    ...fields,
    amountPaise,
  });
}

function generateCharge({ random, view }: UserContext): Mutation | undefined {
  const invoice = random.pickItem(view.listRecords('invoices'));
  if (!invoice) return undefined;
  const charge = { kind: 'other' as const, name: 'Lost key', amountPaise: 50_00 };
  const changes = {
    amountPaise: invoice.amountPaise + charge.amountPaise,
    charges: [...listInvoiceCharges(invoice), charge],
  };
  const expectedInvoice = getExpectedInvoice(invoice);
  return { type: 'editInvoice', input: { invoiceId: invoice.id, expectedInvoice, changes } };
}

export const HELD_MONEY_GENERATORS: WeightedGenerator[] = [
  [2, generateCollection],
  [1, generateAdmissionWithDeposit],
  [2, generateSettlement],
  [1, generateRefundToAdvance],
  [1, generateCharge],
];
