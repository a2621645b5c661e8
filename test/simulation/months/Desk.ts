import { randomUUID } from 'node:crypto';

import {
  buildCancellation,
  buildCollection,
  buildPaymentAct,
  comparePayments,
  createWaiver,
  getCollectBill,
  getCollectTarget,
  getExpectedMemberships,
  getResumablePeriods,
  getResumedBookings,
  getStudentDetail,
  isUnreleased,
  planDeparture,
  toLocalDate,
  type BillingEntries,
  type ExpenseFields,
  type MembershipChoices,
  type Mutation,
  type PaymentAct,
  type Refund,
  type Tender,
} from '../../../src/domain';
import type { CashCount } from '../../../src/domain/closings';
import { listUnsavedCash } from '../../../src/features/closings/closingForm';
import { prepareCorrection, prepareRefund, prepareVoid } from '../../support/billingActions';
import { LibraryFixture } from '../../support/libraryFixture';
import { buildExpense } from '../../support/mutationBuilders';
import { prepareClosing } from '../../support/mutations/cashMutations';
import { advanceTime, type SyncPhone } from '../../support/SyncPhone';
import { draftAdmission, draftRenewal } from './saleForms';

/** One member's work in one library. Each method saves what its form would, or throws. */
export class Desk {
  constructor(readonly phone: SyncPhone) {}

  get view() {
    return this.phone.view;
  }

  get today() {
    return toLocalDate(this.phone.clock.getNowMs());
  }

  private get fixture() {
    return Object.assign(new LibraryFixture(this.view), { today: this.today });
  }

  async saveMutations(...mutations: Mutation[]) {
    for (const mutation of mutations) {
      this.phone.clock.advanceTime(1000);
      const result = await this.phone.client.enqueueMutation(mutation);
      if (!result.isAccepted) {
        throw new Error(`${mutation.type} was rejected: ${JSON.stringify(result.rejection)}`);
      }
      await advanceTime();
    }
  }

  getStudentId(name: string) {
    return this.view.listRecords('students').find((student) => student.name === name).id;
  }

  getDetail(name: string) {
    return getStudentDetail(this.view, this.today, this.getStudentId(name));
  }

  getLastPayment(name: string) {
    const { payments } = this.getDetail(name).records;
    return payments
      .filter(({ voidReason }) => voidReason === null)
      .sort(comparePayments)
      .at(-1);
  }

  admitStudent(
    student: { name: string; mobile: string },
    choices: Partial<MembershipChoices>,
    entries: Partial<BillingEntries>,
  ) {
    return this.saveMutations(draftAdmission(this, student, choices, entries));
  }

  renewStudent(name: string, entries: Partial<BillingEntries>) {
    return this.saveMutations(draftRenewal(this, this.getStudentId(name), entries));
  }

  collectPayment(name: string, amountPaise: number, tender: Tender = { mode: 'cash' }) {
    const studentId = this.getStudentId(name);
    const target = getCollectTarget(this.view, { studentId });
    const payment = { id: randomUUID(), amountPaise, paidOn: this.today, note: '', ...tender };
    const act = buildPaymentAct(getCollectBill(target, { isAdvanceUsed: true }), payment);
    return this.saveMutations({ type: 'collectPayment', input: buildCollection(studentId, act) });
  }

  voidLastPayment(name: string) {
    return this.saveMutations(prepareVoid(this.fixture, this.getLastPayment(name).id));
  }

  correctLastPayment(name: string, changes: Partial<PaymentAct>) {
    const { id } = this.getLastPayment(name);
    return this.saveMutations(prepareCorrection(this.fixture, id, changes));
  }

  refundLastPayment(name: string, amountPaise: number) {
    const { invoiceId } = this.getLastPayment(name);
    return this.saveMutations(prepareRefund(this.fixture, invoiceId, amountPaise));
  }

  waiveDues(name: string, amountPaise: number) {
    const { invoices } = this.getDetail(name).records;
    return this.saveMutations(createWaiver(this.getStudentId(name), invoices, amountPaise));
  }

  cancelRenewal(name: string, mode: Refund['mode']) {
    const { records, futurePeriods } = this.getDetail(name);
    const refund = { kind: 'refund', id: randomUUID(), mode, paidOn: this.today } as const;
    const cancellation = buildCancellation(records, futurePeriods[0].membership, refund);
    const input = { studentId: this.getStudentId(name), ...cancellation };
    return this.saveMutations({ type: 'cancelMembership', input });
  }

  /** Held money pays the dues, and the rest is returned in cash. */
  markLeft(name: string) {
    const detail = this.getDetail(name);
    const { heldSettlement } = planDeparture(detail, {
      cancelledPeriods: [],
      settlementKind: 'refund',
      heldMoney: 'return',
    });
    const payout = { id: randomUUID(), mode: 'cash', paidOn: this.today, note: '' } as const;
    const input = {
      studentId: this.getStudentId(name),
      expectedMemberships: getExpectedMemberships(detail.records.memberships.filter(isUnreleased)),
      waivers: [],
      ...(heldSettlement && { heldSettlement: { ...heldSettlement, ...payout } }),
    };
    return this.saveMutations({ type: 'markStudentLeft', input });
  }

  resumeStudent(name: string, seatId: string) {
    const { id: studentId, mobile } = this.getDetail(name).summary.student;
    const periods = getResumablePeriods(this.view, this.today, studentId);
    const [{ fields }] = getResumedBookings(this.view, this.today, { periods, seatId });
    const input = { studentId, mobile, membership: { ...fields, id: randomUUID() } };
    return this.saveMutations({ type: 'resumeMembership', input });
  }

  addExpense(fields: Partial<ExpenseFields>) {
    return this.saveMutations(buildExpense({ date: this.today, ...fields }));
  }

  closeDay(count: Pick<CashCount, 'countedPaise' | 'handedOverPaise'>) {
    const unsavedCash = listUnsavedCash(this.phone.queue.rejectedEntries);
    const { userId } = this.phone.user;
    return this.saveMutations(prepareClosing(this, userId, { ...count, unsavedCash }));
  }
}
