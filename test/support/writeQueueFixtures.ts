// Stores a queue value of the current format for each mutation type that has none, or is named.
// Usage: npx tsx test/support/writeQueueFixtures.ts [MUTATION_TYPE...]
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeServer } from '../../dev/fakes/fakeServer';
import { PROTOCOL_VERSION } from '../../src/domain';
import { buildReviewMutations } from '../../src/domain/review';
import { createQueueEntry } from '../../src/sync/queue/createQueueEntry';
import { serializeSegment } from '../../src/sync/queue/queueFormat';
import { listEveryMutation } from './everyMutation';
import { listRejectedPaymentMutations } from './mutations/rejectedPaymentMutations';
import { seedLibrary } from './seedLibrary';

const OUTPUT_DIRECTORY = `src/sync/queue/fixtures/format${PROTOCOL_VERSION}`;

async function writeFixtures(rewrittenTypes: readonly string[]): Promise<void> {
  const clock = createFakeClock(Date.parse('2027-01-10T06:00:00Z'));
  const library = await seedLibrary(createFakeServer({ clock }));
  const mutations = [
    ...listEveryMutation(library),
    ...listRejectedPaymentMutations(library),
    ...buildReviewMutations([`manager_${randomUUID()}`], true),
  ];
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const type of new Set(mutations.map((mutation) => mutation.type))) {
    const outputPath = `${OUTPUT_DIRECTORY}/${type}.json`;
    if (existsSync(outputPath) && !rewrittenTypes.includes(type)) continue;
    const items = mutations
      .filter((mutation) => mutation.type === type)
      .slice(0, 1)
      .map((mutation) => ({
        entry: createQueueEntry({ clock, generateId: randomUUID }, mutation),
      }));
    writeFileSync(outputPath, `${JSON.stringify(JSON.parse(serializeSegment(items)), null, 2)}\n`);
    console.log(`Wrote ${outputPath}`);
  }
}

void writeFixtures(process.argv.slice(2));
