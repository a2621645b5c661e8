import { runSimulation, type SimulationOptions } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);
/** A search ends at the first seed that has what it looks for. */
const MAX_SEARCH_SEED = 500;

jest.setTimeout(180_000 + SEED_COUNT * 2000);

/** Resolves with the violations of the first seed that has one that matches `pattern`. */
async function findViolations(pattern: RegExp, options: SimulationOptions) {
  for (let seed = 1; seed <= MAX_SEARCH_SEED; seed += 1) {
    const violations = await runSimulation(seed, options);
    if (violations.some((violation) => pattern.test(violation))) return violations;
  }
  return [];
}

async function listEvents(seed: number) {
  const eventNames: string[] = [];
  await runSimulation(seed, { countEvent: (eventName) => eventNames.push(eventName) });
  return eventNames;
}

async function findMissingEvents(expectedNames: string[]) {
  const missingNames = new Set(expectedNames);
  for (let seed = 1; seed <= MAX_SEARCH_SEED && missingNames.size > 0; seed += 1) {
    for (const eventName of await listEvents(seed)) missingNames.delete(eventName);
  }
  return [...missingNames];
}

test(`every invariant holds for ${SEED_COUNT} seeds of faults`, async () => {
  const violationsBySeed = {};
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
    const violations = await runSimulation(seed);
    if (violations.length > 0) violationsBySeed[seed] = violations.slice(0, 3);
  }

  expect(violationsBySeed).toEqual({});
});

test('the runs contain every fault, and conflicts between phones', async () => {
  const missingNames = await findMissingEvents([
    'lostRequest',
    'lostResponse',
    'duplicatedRequest',
    'delayedMessage',
    'hangingCall',
    'truncatedPage',
    'failedListener',
    'failedTransaction',
    'failedQuery',
    'killBetweenWrites',
    'failedWrite',
    'fillDisk',
    'corruptCache',
    'expireToken',
    'skewClock',
    'changePermissions',
    'revokeMember',
    'misreportConnection',
    'rejected:seatConflict',
    'rejected:paymentAboveDue',
    'rejected:clockAhead',
    'rejected:serverDefect',
    'erasedEntry',
    'offlineForWeeks',
    'committed:collectPayment',
    'committed:exchangeSeats',
    'committed:setFirstReceiptNo',
  ]);

  expect(missingNames).toEqual([]);
});

test('a seed repeats its run exactly', async () => {
  expect(await listEvents(7)).toEqual(await listEvents(7));
});

test('a server without the idempotency check duplicates a save', async () => {
  const violations = await findViolations(/^duplicatedSave/, { defect: 'noIdempotencyCheck' });

  expect(violations).toContainEqual(expect.stringMatching(/^duplicatedSave/));
});

test('a cache that stores its cursor before its records diverges from the server', async () => {
  const violations = await findViolations(/^divergedPhone/, { defect: 'cursorBeforeRecords' });

  expect(violations).toContainEqual(expect.stringMatching(/^divergedPhone/));
});

test.each([
  [
    'Mark left releases a later renewal',
    /^changedEffect: markStudentLeft memberships.*phone: none/,
  ],
  ['a refund comes out of another payment', /^returnedOtherPayment: refundPayment/],
  [
    'an invoice edit undoes a refund',
    /^changedEffect: editInvoice .*server: updated amountPaise \d{5}/,
  ],
])('without preconditions, %s', async (_, pattern) => {
  const violations = await findViolations(pattern, { defect: 'noPreconditions' });

  expect(violations).toContainEqual(expect.stringMatching(pattern));
});
