import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createErrorLog } from './errorLog';

const clock = createFakeClock(Date.parse('2027-01-10T06:00:00Z'));
let storage;
let errorLog;

beforeEach(() => {
  storage = createFakeStorage();
  errorLog = createErrorLog(storage, clock);
});

function createError(message: string, fields = {}) {
  const stack = `TypeError: ${message}\n    at saveFee (index.bundle:1:20)`;
  return Object.assign(new TypeError(message), { stack, ...fields });
}

test('a line has the time, the operation, the error code and the functions', async () => {
  await errorLog.addError('send', createError('Failed', { code: 'functions/internal' }));

  expect(await errorLog.listLines()).toEqual([
    '2027-01-10T06:00:00.000Z x1 send: TypeError functions/internal < saveFee',
  ]);
});

test.each([
  ['a message', 'send', createError('Asha 9812340567\n    at Asha (Gali 4)')],
  ['a thrown text', 'send', 'Asha 9812340567'],
  ['a storage key', 'read account/v1/Asha', createError('Failed')],
])('stores nothing of %s', async (_, operationName, error) => {
  await errorLog.addError(operationName, error);

  expect(await storage.getItem('errorLog/v1')).not.toMatch(/Asha|9812340567/);
});

test('counts repeats in one line', async () => {
  await Promise.all([1, 2, 3].map(() => errorLog.addError('send', 'failed')));

  expect(await errorLog.listLines()).toEqual(['2027-01-10T06:00:00.000Z x3 send: string']);
});

test('keeps the last 50 failures across a restart', async () => {
  for (let index = 1; index <= 60; index++) await errorLog.addError(`step${index}`, null);

  const lines = await createErrorLog(storage, clock).listLines();

  expect([lines.length, lines[0], lines[49]]).toEqual([
    50,
    expect.stringContaining('step60'),
    expect.stringContaining('step11'),
  ]);
});

test('lists a failure that a full storage could not keep', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await errorLog.addError('writeCache', null);

  expect(await errorLog.listLines()).toHaveLength(1);
});
