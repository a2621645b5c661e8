import { randomUUID } from 'node:crypto';

import {
  buildPaymentAct,
  calculateBillingDraft,
  DEFAULT_BILLING_ENTRIES,
  getAdmissionChoices,
  getMembershipDraft,
  getPriceOffer,
  getRepeatChoices,
  getSaleAccount,
  getStudentSummary,
  resolveTender,
  type BillingEntries,
  type Enrolment,
  type LibraryView,
  type LocalDate,
  type MembershipChoices,
  type Mutation,
} from '../../../src/domain';

interface PhoneState {
  view: LibraryView;
  today: LocalDate;
}

/** The dates and the prices come from the selectors that the forms use. */
function draftEnrolment(
  { view, today }: PhoneState,
  studentId: string,
  choices: MembershipChoices,
  entries: Partial<BillingEntries>,
): Enrolment {
  const { fields, plan, quote, errors } = getMembershipDraft(view, today, { studentId, choices });
  if (!fields) throw new Error(`The membership has errors: ${JSON.stringify(errors)}`);
  const isAdmission = !view.getRecord('students', studentId);
  const account = getSaleAccount(view, today, studentId);
  const billing = calculateBillingDraft(
    { ...DEFAULT_BILLING_ENTRIES, ...entries },
    {
      feePaise: quote.feePaise,
      registrationFeePaise: isAdmission ? plan.registrationFeePaise : 0,
      lockerCharge: quote.lockerCharge,
      depositPaise: isAdmission ? plan.depositPaise : 0,
      openInvoices: account.openInvoices,
      heldAdvancePaise: account.held.advance,
    },
  );
  if (!billing.isValid) throw new Error(`The bill has errors: ${JSON.stringify(billing.errors)}`);

  const { feePaise, registrationFeePaise, charges, discountPaise, paidPaise } = billing;
  const agreedPrice = getPriceOffer(quote, feePaise, entries.keepsPrice ?? null)?.change;
  const tender = resolveTender(billing.tender, paidPaise);
  const payment = { id: randomUUID(), amountPaise: paidPaise, paidOn: today, note: '', ...tender };
  return {
    membership: { ...fields, id: randomUUID() },
    invoice: { id: randomUUID(), feePaise, registrationFeePaise, charges, discountPaise },
    payment: buildPaymentAct(billing.bill, payment),
    ...(agreedPrice && { agreedPrice }),
  };
}

export function draftAdmission(
  state: PhoneState,
  { name, mobile }: { name: string; mobile: string },
  choices: Partial<MembershipChoices>,
  entries: Partial<BillingEntries>,
): Mutation<'admitStudent'> {
  const student = { id: randomUUID(), name, mobile, altMobile: '', address: '', photoPath: null };
  const allChoices = { ...getAdmissionChoices(state.view, state.today, {}), ...choices };
  const enrolment = draftEnrolment(state, student.id, allChoices, entries);
  return { type: 'admitStudent', input: { student, ...enrolment } };
}

export function draftRenewal(
  state: PhoneState,
  studentId: string,
  entries: Partial<BillingEntries>,
): Mutation<'renewMembership'> {
  const { view, today } = state;
  const { latestMembership } = getStudentSummary(view, today, studentId);
  const choices = getRepeatChoices(view, today, latestMembership, {});
  const enrolment = draftEnrolment(state, studentId, choices, entries);
  return { type: 'renewMembership', input: { studentId, ...enrolment } };
}
