import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MUTATIONS, PROTOCOL_VERSION, type MutationType } from '../../domain';
import { parseSegment } from './queueFormat';

// `test/support/writeQueueFixtures.ts` adds a missing file. A file of a released format is never edited.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures', `format${PROTOCOL_VERSION}`);

test.each(Object.keys(MUTATIONS) as MutationType[])(
  'the stored entry of %s opens with a valid input',
  (type) => {
    const [{ entry }] = parseSegment(readFileSync(join(FIXTURE_DIRECTORY, `${type}.json`), 'utf8'));

    expect(entry.type).toBe(type);
    expect(MUTATIONS[type].inputSchema.safeParse(entry.input).error).toBeUndefined();
  },
);
