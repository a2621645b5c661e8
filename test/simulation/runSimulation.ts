import crypto from 'node:crypto';

import { createFakeServer, type FakeServer } from '../../dev/fakes/fakeServer';
import { PERMISSIONS } from '../../src/domain';
import { buildPlan, buildShift } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { createAccessChanger, createIsolation, PHONE_EVENTS, USER_ACTIONS } from './actions';
import { CommitLog } from './CommitLog';
import { DEFECT_MOBILE, MAX_REQUEST_DELAY_MS, type FaultContext } from './faults';
import {
  checkConvergence,
  checkErasures,
  checkSaves,
  checkServer,
  checkView,
  createHomeCheck,
} from './invariants';
import { createRandom } from './random';
import { SaveLedger } from './SaveLedger';
import { SimulatedPhone } from './SimulatedPhone';
import { installVirtualTime } from './virtualTime';

const START_MS = Date.parse('2027-01-10T10:00:00+05:30');
const STEP_COUNT = 60;
const RECOVERY_DURATION_MS = 6 * MAX_REQUEST_DELAY_MS;

export interface SimulationOptions {
  /** A deliberate defect, to show that the invariants can fail. */
  defect?: 'noIdempotencyCheck' | 'cursorBeforeRecords' | 'noPreconditions';
  /** Receives the name of each injected fault and of each kind of outcome. */
  countEvent?(eventName: string): void;
}

function instrumentDatabase(
  { database }: FakeServer,
  context: FaultContext,
  ledger: SaveLedger,
  commitLog: CommitLog,
  hidesStoredResults: boolean,
) {
  const writeDocuments = database.writeDocuments.bind(database);
  const getDocument = database.getDocument.bind(database);
  const queryDocuments = database.queryDocuments.bind(database);
  database.queryDocuments = async (query) => {
    // No mutator expects `null` among its records.
    if (query.filters?.some(({ value }) => value === DEFECT_MOBILE)) return [null];
    const isMutatorQuery = query.collectionPath.endsWith('/memberships');
    if (isMutatorQuery && context.random.nextBoolean(context.networkFaultRate)) {
      context.countEvent('failedQuery');
      throw new Error('unavailable');
    }
    return queryDocuments(query);
  };
  database.writeDocuments = (writes) => {
    commitLog.recordWrites([...writes]);
    for (const [path, document] of writes) if (document) ledger.recordWrite(path, document);
    writeDocuments(writes);
  };
  database.getDocument = async (path) => {
    if (!path.includes('/mutations/')) return getDocument(path);
    if (context.random.nextBoolean(context.networkFaultRate / 2)) {
      context.countEvent('failedTransaction');
      throw new Error('aborted');
    }
    return hidesStoredResults ? null : getDocument(path);
  };
}

function seedShiftLibrary(server: FakeServer) {
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const shiftPricesPaise = { [morning.input.id]: 800_00, [evening.input.id]: 800_00 };
  const shiftPlan = buildPlan({ name: 'Half day', type: 'shift', pricePaise: 0, shiftPricesPaise });
  return seedLibrary(server, { seatCount: 6, mutations: [morning, evening, shiftPlan] });
}

async function runSteps(context: FaultContext, phones: SimulatedPhone[], changeAccess) {
  const { random, time } = context;
  const busyClients = new Set();
  const updateIsolation = createIsolation(context, phones);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    updateIsolation(stepIndex);
    const phone = random.pickItem(phones);
    const { client } = phone;
    if (random.nextBoolean(0.04)) {
      void changeAccess();
    } else if (random.nextBoolean(0.25)) {
      const eventName = random.pickItem(Object.keys(PHONE_EVENTS));
      context.countEvent(eventName);
      void PHONE_EVENTS[eventName](phone);
    } else if (!busyClients.has(client)) {
      busyClients.add(client);
      void random
        .pickItem(USER_ACTIONS)(phone)
        .catch(() => context.countEvent('failedSave'))
        .finally(() => busyClients.delete(client));
    }
    await time.advanceTime(random.nextInteger(0, random.pickItem([50, 2000, 2000, 20_000])));
  }
}

/** Ends every fault. No restart and no `syncNow` follows: the client must recover by itself. */
async function recoverPhones(context: FaultContext, phones: SimulatedPhone[]) {
  context.networkFaultRate = 0;
  context.storageFaultRate = 0;
  for (const phone of phones) {
    phone.disk.maxByteCount = Infinity;
    phone.connection.network.setOnline(true);
  }
  await context.time.advanceTime(RECOVERY_DURATION_MS);
  for (const phone of phones) {
    // A manager who was revoked and invited again opens the library again.
    if (phone.state.openLibrary?.status !== 'closed') continue;
    phone.client.openLibrary(phone.options.libraryId);
  }
  await context.time.advanceTime(RECOVERY_DURATION_MS);
}

async function simulateLibrary(context: FaultContext, { defect }: SimulationOptions) {
  const { random, time } = context;
  const server = createFakeServer({ clock: time, generateId: random.generateId });
  const library = await seedShiftLibrary(server);
  const manager = await library.addManager([...PERMISSIONS]);
  const ledger = new SaveLedger();
  const commitLog = new CommitLog(server, library.libraryId, ledger);
  instrumentDatabase(server, context, ledger, commitLog, defect === 'noIdempotencyCheck');
  const violations = new Set<string>();
  const checkHomeFigures = createHomeCheck();

  function checkPhoneState(phone: SimulatedPhone) {
    for (const { entry, rejection } of phone.queue.rejectedEntries) {
      const save = ledger.getSave(entry);
      if (!save.wasRejected) context.countEvent(`rejected:${rejection.code}`);
      save.wasRejected = true;
      if (
        rejection.code === 'serverDefect' &&
        save.mutation.input.student?.mobile !== DEFECT_MOBILE
      )
        violations.add(`rejectedTransientFailure: ${entry.type}`);
      if (entry.studentName === 'Former student' && entry.type !== 'eraseStudent')
        context.countEvent('erasedEntry');
    }
    for (const violation of [...checkView(phone, ledger), ...checkHomeFigures(phone)])
      violations.add(violation);
  }

  async function checkFinalState() {
    const results = [
      checkSaves(ledger, phones),
      await checkServer(library, ledger),
      await commitLog.checkEffects(),
    ];
    for (const phone of phones)
      results.push(await checkConvergence(phone, library), checkErasures(phone, ledger));
    for (const violation of results.flat()) violations.add(violation);
  }

  const phones = [library.owner, library.owner, manager].map(
    (user, phoneIndex) =>
      new SimulatedPhone({
        context,
        server,
        ledger,
        user,
        phoneIndex,
        libraryId: library.libraryId,
        storesCursorFirst: defect === 'cursorBeforeRecords',
        omitsPreconditions: defect === 'noPreconditions',
        onStateChange: checkPhoneState,
      }),
  );
  await time.advanceTime(5000);

  context.networkFaultRate = random.pickItem([0, 0.01, 0.03, 0.08]);
  context.storageFaultRate = random.pickItem([0, 0.01, 0.03, 0.08]);
  await runSteps(context, phones, createAccessChanger(library, phones[2]));
  await recoverPhones(context, phones);
  await checkFinalState();

  // What is stored must give the same result.
  for (const phone of phones) phone.restartApp();
  await time.advanceTime(RECOVERY_DURATION_MS);
  await checkFinalState();

  for (const save of ledger.savesByKey.values()) {
    if (save.commitCount > 0) context.countEvent(`committed:${save.mutation.type}`);
  }
  for (const phone of phones) phone.killApp();
  return [...violations];
}

/** Runs three phones and a server under the faults that `seed` selects, and lists the violations. */
export async function runSimulation(seed: number, options: SimulationOptions = {}) {
  const random = createRandom(seed);
  const time = installVirtualTime(START_MS);
  // The mutation builders take their record ids from `randomUUID`.
  const { randomUUID } = crypto;
  crypto.randomUUID = random.generateId;
  const countEvent = options.countEvent ?? (() => undefined);
  try {
    const context = { random, time, countEvent, networkFaultRate: 0, storageFaultRate: 0 };
    return await simulateLibrary(context, options);
  } finally {
    crypto.randomUUID = randomUUID;
    time.restoreTimers();
  }
}
