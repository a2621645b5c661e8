import { addLibraryManager } from '../../dev/serverCalls';
import { PERMISSIONS, toLocalDate, type Mutation } from '../../src/domain';
import type { SeededLibrary } from '../support/seedLibrary';
import { MAX_REQUEST_DELAY_MS } from './faults';
import { generateMutation } from './generators';
import { generateExpense } from './generators/finance';
import { generateAdmission } from './generators/students';
import type { UserContext } from './generators/userContext';
import type { Save } from './SaveLedger';
import type { SimulatedPhone } from './SimulatedPhone';

const DAY_MS = 86_400_000;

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

async function saveMutation(phone: SimulatedPhone) {
  const userContext = getUserContext(phone);
  const save = userContext && addSave(phone, generateMutation(userContext));
  if (save) recordResult(save, await phone.client.enqueueMutation(save.mutation));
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
  saveManyMutations,
];

/** Things that happen to a phone, whatever its user is doing. */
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
