import { addLibraryManager } from '../../dev/serverCalls';
import { DAY_MS, PERMISSIONS, toLocalDate, type Mutation } from '../../src/domain';
import type { SeededLibrary } from '../support/seedLibrary';
import { computeEffect } from './effects';
import { MAX_REQUEST_DELAY_MS, type FaultContext } from './faults';
import { generateMutation } from './generators';
import {
  generateFullPayment,
  generateFullRefund,
  generateInvoiceEdit,
} from './generators/contestedInvoice';
import { generateRenewalOrDeparture } from './generators/contestedStudent';
import { generateExpense } from './generators/finance';
import { generateAdmission } from './generators/students';
import type { Generator, UserContext } from './generators/userContext';
import type { Save } from './SaveLedger';
import type { SimulatedPhone } from './SimulatedPhone';

const PRECONDITION_PATTERN = /^(expected|refundParts$)/;

function getUserContext(phone: SimulatedPhone): UserContext | null {
  const { view, member } = phone.state.openLibrary ?? {};
  if (!view || !member) return null;
  const { random } = phone.options.context;
  return { random, view, member, today: toLocalDate(phone.getNowMs()) };
}

function addSave(phone: SimulatedPhone, mutation: Mutation): Save | null {
  return phone.options.ledger.addSave(mutation, phone.options.phoneIndex);
}

function recordResult(save: Save, { isAccepted }: { isAccepted: boolean }): void {
  save.isConfirmed = isAccepted;
  save.isRefused = !isAccepted;
}

/** Gives the input that release 1.0 would send. */
function removePreconditions({ type, input }: Mutation): Mutation {
  const fields = Object.entries(input).filter(([name]) => !PRECONDITION_PATTERN.test(name));
  return { type, input: Object.fromEntries(fields) } as Mutation;
}

async function saveMutation(phone: SimulatedPhone, generate: Generator = generateMutation) {
  const userContext = getUserContext(phone);
  const mutation = userContext && generate(userContext);
  if (!mutation) return;
  const { omitsPreconditions } = phone.options;
  const save = addSave(phone, omitsPreconditions ? removePreconditions(mutation) : mutation);
  if (!save) return;
  const { view, member, today } = userContext;
  if (phone.state.openLibrary.status === 'ready') {
    const context = { member, today, createdAtMs: phone.getNowMs() };
    const effect = await computeEffect(view, save.mutation, context);
    if (effect) save.preview = { effect, member, today };
  }
  recordResult(save, await phone.client.enqueueMutation(save.mutation));
}

/** Pays an invoice, and often changes it again with an entry that depends on the payment. */
async function saveInvoiceChanges(phone: SimulatedPhone) {
  const { random } = phone.options.context;
  await saveMutation(phone, generateFullPayment);
  if (random.nextBoolean(0.3)) return;
  await saveMutation(phone, random.pickItem([generateFullRefund, generateInvoiceEdit]));
}

/** Sometimes more than two batches, as an import is. */
async function saveManyMutations(phone: SimulatedPhone) {
  const userContext = getUserContext(phone);
  if (!userContext) return;
  const length = userContext.random.nextBoolean(0.1) ? 105 : 3;
  const mutations = Array.from({ length }, () => generateExpense(userContext));
  const saves = mutations.map((mutation) => addSave(phone, mutation) as Save);
  const results = await phone.client.enqueueMutations(mutations);
  saves.forEach((save, index) => recordResult(save, results[index]));
}

async function resolveRejection(phone: SimulatedPhone) {
  const { context, ledger, libraryId } = phone.options;
  const { rejectedEntries } = phone.queue;
  const entry = context.random.pickItem(rejectedEntries)?.entry;
  if (!entry) return;
  const save = ledger.getSave(entry);
  const userContext = getUserContext(phone);
  const choice = context.random.pickItem(['resend', 'discard', 'correct']);
  if (choice === 'resend') {
    const mutationIds = rejectedEntries.map((rejected) => rejected.entry.mutationId);
    await phone.client.resendRejectedEntries(libraryId, mutationIds);
  } else if (choice === 'discard') {
    save.discardState = 'requested';
    await phone.client.discardRejectedEntries(libraryId, [entry.mutationId]);
    save.discardState = 'confirmed';
  } else if (userContext) {
    const correction = addSave(phone, generateAdmission(userContext)) as Save;
    save.corrections.push(correction);
    const options = { replacedMutationId: entry.mutationId };
    recordResult(correction, await phone.client.enqueueMutation(correction.mutation, options));
  }
}

function switchLibrary(phone: SimulatedPhone) {
  const { context, libraryId } = phone.options;
  phone.client.closeLibrary();
  const { client } = phone;
  setTimeout(() => client.openLibrary(libraryId), context.random.pickItem([0, 500, 20_000]));
}

/** A user does one of these at a time. */
export const USER_ACTIONS = [
  ...Array(12).fill(saveMutation),
  ...Array(3).fill(resolveRejection),
  ...Array(2).fill(saveInvoiceChanges),
  (phone: SimulatedPhone) => saveMutation(phone, generateRenewalOrDeparture),
  saveManyMutations,
];

/** Device and network events, independent of the user's actions. */
export const PHONE_EVENTS: Record<string, (phone: SimulatedPhone) => unknown> = {
  switchLibrary,
  restartApp: (phone) => phone.restartApp(),
  syncNow: (phone) => phone.client.syncNow(),
  toggleConnection: (phone) => phone.setOnline(!phone.connection.network.isOnline()),
  misreportConnection(phone) {
    const isOnline = phone.options.context.random.nextBoolean();
    phone.setOnline(isOnline, !isOnline);
  },
  reconnect: (phone) => phone.setOnline(true),
  expireToken(phone) {
    const { random, time } = phone.options.context;
    phone.tokenExpiredUntilMs = time.getNowMs() + random.nextInteger(1000, 60_000);
  },
  skewClock(phone) {
    phone.clockSkewMs = phone.options.context.random.pickItem([-3, -1, 0, 1, 3]) * DAY_MS;
  },
  fillDisk({ disk, options }) {
    const freeByteCount = options.context.random.pickItem([-8000, 0, 500, 3000, Infinity]);
    disk.maxByteCount = disk.getByteCount() + freeByteCount;
  },
  corruptCache({ disk, options }) {
    const { random } = options.context;
    const key = random.pickItem([...disk.values.keys()].filter((key) => key.startsWith('cache/')));
    if (!key) return;
    if (random.nextBoolean()) disk.values.delete(key);
    else disk.values.set(key, random.pickItem(['', '[]', '{"formatVersion":']));
  },
};

/** Returns a function for each step. It keeps one phone offline for part of the run, and weeks pass. */
export function createIsolation(
  { random, time, countEvent }: FaultContext,
  phones: SimulatedPhone[],
) {
  const phone = random.pickItem(phones);
  const firstStepIndex = random.nextBoolean(0.6) ? random.nextInteger(10, 30) : Infinity;
  const lastStepIndex = firstStepIndex + random.nextInteger(15, 28);

  return function updateIsolation(stepIndex: number) {
    const isIsolated = stepIndex >= firstStepIndex && stepIndex < lastStepIndex;
    if (isIsolated !== phone.isIsolated) {
      phone.isIsolated = isIsolated;
      phone.setOnline(!isIsolated);
    }
    if (isIsolated && random.nextBoolean(0.1)) {
      countEvent('offlineForWeeks');
      time.skipTime(random.nextInteger(7, 21) * DAY_MS);
    }
  };
}

/** Returns a function that changes the manager's permissions, or revokes and later restores them. */
export function createAccessChanger(library: SeededLibrary, phone: SimulatedPhone) {
  const { context, user, libraryId } = phone.options;
  const { random, time } = context;
  let isRevoked = false;

  return async function changeAccess() {
    if (isRevoked) return;
    const permissions = PERMISSIONS.filter(() => random.nextBoolean(0.7));
    if (random.nextBoolean(0.75)) {
      context.countEvent('changePermissions');
      await library.updatePermissions(user, permissions);
      return;
    }
    context.countEvent('revokeMember');
    isRevoked = true;
    await library.revokeManager(user);
    // The server stores no result for a revoked user, so no request may outlive the revocation.
    await time.waitFor(3 * MAX_REQUEST_DELAY_MS);
    await addLibraryManager(library.server, library.owner, libraryId, user, permissions);
    isRevoked = false;
  };
}
