import { runSimulation, type SimulationOptions } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);
const TIMEOUT_MS = 180_000 + SEED_COUNT * 2000;

/** Resolves with the violations of the first of 100 seeds that has one named `violationName`. */
async function findViolations(violationName: string, options: SimulationOptions) {
  for (let seed = 1; seed <= 100; seed += 1) {
    const violations = await runSimulation(seed, options);
    if (violations.some((violation) => violation.startsWith(violationName))) return violations;
  }
  return [];
}

async function listEvents(seeds: number[]) {
  const eventNames: string[] = [];
  for (const seed of seeds) {
    await runSimulation(seed, { countEvent: (eventName) => eventNames.push(eventName) });
  }
  return eventNames;
}

test(
  `every invariant holds for ${SEED_COUNT} seeds of faults`,
  async () => {
    const violationsBySeed = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
      const violations = await runSimulation(seed);
      if (violations.length > 0) violationsBySeed[seed] = violations.slice(0, 3);
    }

    expect(violationsBySeed).toEqual({});
  },
  TIMEOUT_MS,
);

test('the runs contain every fault, and conflicts between phones', async () => {
  const eventNames = await listEvents(Array.from({ length: 20 }, (_, index) => index + 1));

  expect([...new Set(eventNames)]).toEqual(
    expect.arrayContaining([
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
      'committed:collectPayment',
      'committed:exchangeSeats',
    ]),
  );
});

test('a seed repeats its run exactly', async () => {
  expect(await listEvents([7])).toEqual(await listEvents([7]));
});

test('a server without the idempotency check duplicates a save', async () => {
  const violations = await findViolations('duplicatedSave', { defect: 'noIdempotencyCheck' });

  expect(violations).toContainEqual(expect.stringMatching(/^duplicatedSave/));
});

test('a cache that stores its cursor before its records diverges from the server', async () => {
  const violations = await findViolations('divergedPhone', { defect: 'cursorBeforeRecords' });

  expect(violations).toContainEqual(expect.stringMatching(/^divergedPhone/));
});
