import { isDeepStrictEqual } from 'node:util';

import {
  addDaysToDate,
  canReadCollection,
  COLLECTION_NAMES,
  getCollection,
  getHomeFigures,
  toLocalDate,
  type Invoice,
  type Membership,
  type Payment,
} from '../../src/domain';
import type { SeededLibrary } from '../support/seedLibrary';
import type { Save, SaveLedger } from './SaveLedger';
import type { SimulatedPhone } from './SimulatedPhone';

// Each function returns its violations. The rules are restated here, apart from the domain's code.

function findSaveViolation(save: Save, notSavedCount: number, isReplaced: boolean): string | null {
  const outcomeCount = save.commitCount + notSavedCount + Number(isReplaced);
  const counts = `committed ${save.commitCount}, not saved ${notSavedCount}, replaced ${isReplaced}`;
  if (outcomeCount > 1) return `duplicatedSave: ${save.mutation.type} ${counts}`;
  if (outcomeCount === 0 && save.isConfirmed && save.discardState === 'none') {
    return `lostSave: ${save.mutation.type}`;
  }
  if (outcomeCount === 1 && (save.isRefused || save.discardState === 'confirmed')) {
    return `resurrectedSave: ${save.mutation.type} ${counts}`;
  }
  return null;
}

/** Every confirmed save is on the server exactly once, in "Not saved", corrected or discarded. */
export function checkSaves(ledger: SaveLedger, phones: SimulatedPhone[]): string[] {
  const notSavedSaves = phones.flatMap((phone) =>
    phone.queue.rejectedEntries.map(({ entry }) => ledger.getSave(entry)),
  );

  function wasStored(save: Save): boolean {
    return save.isConfirmed || save.wasRejected || save.commitCount > 0;
  }

  return [...ledger.savesByKey.values()].flatMap((save) => {
    const notSavedCount = notSavedSaves.filter((other) => other === save).length;
    return findSaveViolation(save, notSavedCount, save.corrections.some(wasStored)) ?? [];
  });
}

function isHeldOn({ startDate, endDate, seatAssignedOn, pauses = [] }: Membership, date: string) {
  const isReleased = pauses.some(
    (pause) => !pause.isSeatKept && pause.startDate <= date && date <= pause.endDate,
  );
  return startDate <= date && (seatAssignedOn ?? '') <= date && date <= endDate && !isReleased;
}

/** Two holds that overlap do so on a day on which one of them starts or continues. */
function hasSharedDay(first: Membership, second: Membership): boolean {
  return [first, second]
    .flatMap(({ startDate, seatAssignedOn, pauses = [] }) => [
      startDate,
      seatAssignedOn ?? startDate,
      ...pauses.map(({ endDate }) => addDaysToDate(endDate, 1)),
    ])
    .some((date) => isHeldOn(first, date) && isHeldOn(second, date));
}

function checkSeats(memberships: readonly Membership[]): string[] {
  const holds = memberships.filter(
    ({ releasedOn, seatId }) => releasedOn === null && seatId !== null,
  );
  return holds.flatMap((first, index) =>
    holds
      .slice(index + 1)
      .filter(
        (second) =>
          first.seatId === second.seatId &&
          (first.shiftIds.length === 0 ||
            second.shiftIds.length === 0 ||
            first.shiftIds.some((shiftId) => second.shiftIds.includes(shiftId))) &&
          hasSharedDay(first, second),
      )
      .map((second) => `doubleBookedSeat: memberships ${first.id} and ${second.id}`),
  );
}

function checkHeldMoney(payments: readonly Payment[]): string[] {
  const balances = new Map<string, number>();
  for (const { studentId, kind, mode, heldAs, amountPaise, voidReason } of payments) {
    if (voidReason !== null || (!heldAs && mode !== 'deposit' && mode !== 'advance')) continue;
    const key = `${heldAs ?? mode} of ${studentId}`;
    const isAdded = kind === (heldAs ? 'payment' : 'refund');
    balances.set(key, (balances.get(key) ?? 0) + (isAdded ? amountPaise : -amountPaise));
  }
  return [...balances].flatMap(([key, paise]) => (paise < 0 ? [`negativeHeldMoney: ${key}`] : []));
}

function checkMoney(invoices: readonly Invoice[], payments: readonly Payment[]): string[] {
  const violations = payments
    .filter((payment) => !payment.heldAs && !invoices.some(({ id }) => id === payment.invoiceId))
    .map((payment) => `paymentWithoutInvoice: ${payment.id}`);
  violations.push(...checkHeldMoney(payments));
  for (const invoice of invoices) {
    const paidPaise = payments
      .filter(({ invoiceId, voidReason }) => invoiceId === invoice.id && voidReason === null)
      .reduce((sum, { kind, amountPaise }) => sum + (kind === 'refund' ? -1 : 1) * amountPaise, 0);
    if (paidPaise !== invoice.paidPaise) {
      violations.push(`wrongBalance: paidPaise ${invoice.paidPaise}, payments ${paidPaise}`);
    }
    // Only an edit, or voiding the refund of a lower plan's difference, may leave an invoice overpaid.
    const voidedDifferencePaise = payments
      .filter(
        ({ invoiceId, kind, voidReason }) =>
          invoiceId === invoice.id && kind === 'refund' && voidReason !== null,
      )
      .reduce((sum, refund) => sum + refund.amountPaise - refund.invoiceReductionPaise, 0);
    const overpaidPaise = paidPaise - (invoice.amountPaise - invoice.discountPaise);
    if (overpaidPaise > voidedDifferencePaise && !invoice.amountEditCount) {
      violations.push(`overpaidInvoice: ${invoice.id}`);
    }
  }
  return violations;
}

/** A sale issues an invoice, and so does keeping held money. */
function findIssuedInvoiceId({ input }): string | undefined {
  const settlement = input.heldSettlement ?? input;
  return settlement.keptPaise > 0 ? settlement.id : input.invoice?.id;
}

/** An invoice that one request both creates and deletes takes a number, and is never stored. */
function checkReceiptNumbers(ledger: SaveLedger, nextReceiptNo: number): string[] {
  const mutations = [...ledger.savesByKey.values()]
    .filter(({ commitCount }) => commitCount > 0)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map(({ mutation }) => mutation);
  const firstReceiptNo =
    mutations.findLast(({ type }) => type === 'setFirstReceiptNo')?.input.receiptNo ?? 1;
  const receiptNumbers = mutations
    .filter((mutation) => findIssuedInvoiceId(mutation))
    .map((mutation) => ledger.receiptNumbersByInvoiceId.get(findIssuedInvoiceId(mutation)));
  const isInSequence = [...receiptNumbers, nextReceiptNo].every(
    (receiptNo, index) => receiptNo === undefined || receiptNo === firstReceiptNo + index,
  );
  return isInSequence ? [] : [`receiptsOutOfSequence: ${receiptNumbers}, next ${nextReceiptNo}`];
}

export async function checkServer(library: SeededLibrary, ledger: SaveLedger): Promise<string[]> {
  const invoices = await library.listRecords('invoices');
  return [
    ...checkSeats(await library.listRecords('memberships')),
    ...checkMoney(invoices, await library.listRecords('payments')),
    ...checkReceiptNumbers(ledger, (await library.fetchLibrary()).nextReceiptNo),
    ...invoices.filter(({ receiptNo }) => !receiptNo).map(({ id }) => `missingReceiptNo: ${id}`),
  ];
}

/** Holds for every view that a screen can see, also in the middle of a run. */
export function checkView(phone: SimulatedPhone, ledger: SaveLedger): string[] {
  const { status, view, member } = phone.state.openLibrary ?? {};
  if (status !== 'ready' || !view) return [];
  const violations = checkMoney(view.listRecords('invoices'), view.listRecords('payments'));
  if (member?.role !== 'owner') return violations;
  const saves = [...ledger.savesByKey.values()];
  const deletions = saves.filter(({ mutation }) => mutation.type === 'deleteExpense');
  const deletedIds = new Set(deletions.map(({ mutation }) => mutation.input.expenseId));
  // An owner's expense conflicts with nothing, so it must show from its save onwards.
  for (const { mutation, phoneIndex, isConfirmed, wasRejected } of saves) {
    if (mutation.type !== 'addExpense' || phoneIndex !== phone.options.phoneIndex) continue;
    if (deletedIds.has(mutation.input.id)) continue;
    if (isConfirmed && !wasRejected && !view.getRecord('expenses', mutation.input.id)) {
      violations.push(`hiddenSave: expense ${mutation.input.id}`);
    }
  }
  return violations;
}

/** Returns a check that the desk view gave the Home figures of the ready view that follows it. */
export function createHomeCheck() {
  const deskFigures = new Map<SimulatedPhone, { today: string; figures: string }>();

  return function checkHomeFigures(phone: SimulatedPhone): string[] {
    const { status, view } = phone.state.openLibrary ?? {};
    const expected = deskFigures.get(phone);
    deskFigures.delete(phone);
    if (!view) return [];
    if (status === 'ready' && !expected) return [];
    // The date can change while the archive loads, and both views must be read on one date.
    const today = status === 'ready' ? expected.today : toLocalDate(phone.getNowMs());
    const { seatMap, roster, month } = getHomeFigures(view, today);
    const { active, expiring, expired, left } = roster.summariesByStatus;
    const studentCounts = [active, expiring, expired, left].map(({ length }) => length);
    const figures = JSON.stringify([
      seatMap.shiftCounts,
      studentCounts,
      roster.totalDuePaise,
      month,
    ]);
    if (status === 'deskReady') deskFigures.set(phone, { today, figures });
    return status === 'ready' && figures !== expected.figures ? [`wrongDeskView: ${figures}`] : [];
  };
}

/** No stored entry holds a name or an address that was saved for a student who is now erased. */
export function checkErasures(phone: SimulatedPhone, ledger: SaveLedger): string[] {
  const view = phone.state.openLibrary?.view;
  if (!view) return [];
  const storedJson = JSON.stringify(phone.listStoredItems());
  return [...ledger.savesByKey.values()].flatMap(({ mutation: { type, input } }) => {
    const detail = type === 'editStudent' ? input.changes.address : input.student?.name;
    const student = view.getRecord('students', input.student?.id ?? input.studentId);
    return detail && student?.isErased && storedJson.includes(detail)
      ? [`retainedDetails: ${type} of student ${student.id}`]
      : [];
  });
}

function toSortedJson(records: readonly { id: string }[]): string {
  return JSON.stringify([...records].sort((first, second) => (first.id < second.id ? -1 : 1)));
}

export async function checkConvergence(phone: SimulatedPhone, library: SeededLibrary) {
  const { status, view, member } = phone.state.openLibrary ?? {};
  const phoneName = `phone ${phone.options.phoneIndex}`;
  const pendingCount = phone.queue.pendingEntries.length;
  if (status !== 'ready' || !view || !member || pendingCount > 0) {
    return [`stalledPhone: ${phoneName} is ${status} with ${pendingCount} pending entries`];
  }
  const differences = [];
  if (!isDeepStrictEqual(view.library, await library.fetchLibrary())) differences.push('library');
  if (!isDeepStrictEqual(member, await library.fetchMember(phone.options.user))) {
    differences.push('member');
  }
  for (const name of COLLECTION_NAMES) {
    const { authorField } = getCollection(name);
    const expectedRecords = (await library.listRecords(name)).filter(
      (record) =>
        canReadCollection(member, name) || (authorField && record[authorField] === member.userId),
    );
    if (toSortedJson(view.listRecords(name)) !== toSortedJson(expectedRecords)) {
      differences.push(name);
    }
  }
  return differences.map((name) => `divergedPhone: ${phoneName} differs in ${name}`);
}
