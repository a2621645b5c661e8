import fc from 'fast-check';

import { listEveryMutation } from '../../../test/support/everyMutation';
import { seedSyncLibrary } from '../../../test/support/SyncPhone';
import { parseMutationInput, type Mutation } from '../../domain';
import { createQueueEntry } from './createQueueEntry';

// The phone replays a stored input as it is, and the server parses it again.

const options = {
  clock: { getNowMs: () => 1799555400000 },
  generateId: () => '11111111-1111-4111-8111-111111111111',
};

function expectSameInputOnServer(mutation: Mutation) {
  const entry = createQueueEntry(options, mutation);
  const sentEntry = JSON.parse(JSON.stringify(entry));
  expect(parseMutationInput(sentEntry)).toStrictEqual(entry.isInputParsed ? entry.input : null);
}

test('the server reads the stored input of every mutation type as the phone does', async () => {
  listEveryMutation(await seedSyncLibrary()).forEach(expectSameInputOnServer);
});

test('the server reads normalised and masked text as the phone does', async () => {
  const { input } = (await seedSyncLibrary()).buildAdmission();
  const fragments = ['2345', '234', '234567890123', '919876543210', '२३४५', 'UPI', 'a', '+', '-'];
  const spaces = [' ', '    ', '\n', '\u200b', '\u2060', '\ufeff', '\ud83d'];
  const textArbitrary = fc
    .array(fc.constantFrom(...fragments, ...spaces), { maxLength: 10, size: 'max' })
    .map((parts) => parts.join(''));

  const property = fc.property(textArbitrary, fc.constantFrom('name', 'notes'), (text, field) => {
    const student = { ...input.student, [field]: text };
    expectSameInputOnServer({ type: 'admitStudent', input: { ...input, student } });
  });
  const examples: [string, 'name'][] = [['2345    23452345    23452345', 'name']];
  fc.assert(property, { seed: 20270111, numRuns: 1000, examples });
});
