import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { createFakeServer } from '../../dev/fakes/fakeServer';
import { listEveryMutation } from '../../test/support/everyMutation';
import { buildMember } from '../../test/support/mutationBuilders';
import { seedLibrary } from '../../test/support/seedLibrary';
import { listReadableSheets } from '../features/importExport/libraryWorkbook';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getCollection,
  MUTATIONS,
  PERSONAL_INPUT_FIELDS,
  type CollectionName,
} from './index';

// What a new collection needs outside its row in `COLLECTIONS`, and the compiler cannot ask for.

/** The conditions under which firestore.rules lets a collection be read. */
function listReadConditions(collectionName: CollectionName): string[] {
  const rules = readFileSync('firestore.rules', 'utf8').replace(/\s+/g, ' ');
  const statements = rules.matchAll(/allow read: if collectionName (?:in|==) (.+?) && (.+?);/g);
  return Array.from(statements)
    .filter(([, names]) => names.includes(`'${collectionName}'`))
    .map(([, , condition]) => condition);
}

function listExpectedConditions(collectionName: CollectionName): string[] {
  const { readers, authorField } = getCollection(collectionName);
  const permissions = [readers].flat().map((permission) => `'${permission}'`);
  const namedConditions = { member: 'isActiveMember()', owner: 'isOwner()' };
  return [
    namedConditions[String(readers)] ?? `hasAnyPermission([${permissions.join(', ')}])`,
    ...(authorField ? [`isActiveMember() && isUser(resource.data.${authorField})`] : []),
  ];
}

test.each(COLLECTION_NAMES)('firestore.rules gives %s its declared readers', (name) => {
  expect(listReadConditions(name)).toEqual(listExpectedConditions(name));
});

test('the export has a sheet for every collection but the set-up', () => {
  const setupNames = ['shifts', 'seats', 'plans', 'templates'];
  const sheetNames = listReadableSheets(buildMember()).map(({ collectionName }) => collectionName);

  expect(COLLECTION_NAMES.filter((name) => !sheetNames.includes(name))).toEqual(setupNames);
});

describe('erasure', () => {
  /** Ids, dates and codes. Any other text, the empty one included, can be typed by a user. */
  const STRUCTURED_TEXT = /^(?:[\da-f-]{36}|\d{4}-\d\d-\d\d|[a-z][a-zA-Z_]*)$/;

  test("covers every text of a student's records that does not name the set-up", async () => {
    const library = await seedLibrary(createFakeServer());
    await library.runMutations(listEveryMutation(library));
    const undeclaredFields = new Set<string>();

    for (const name of COLLECTION_NAMES) {
      for (const record of await library.listRecords(name)) {
        if (name !== 'students' && !('studentId' in record)) continue;
        for (const [field, value] of Object.entries(record)) {
          const isText = typeof value === 'string' && !STRUCTURED_TEXT.test(value);
          const isId = /(?:^id|Id|By)$/.test(field);
          if (isText && !isId && !(field in COLLECTIONS[name].personalFields)) {
            undeclaredFields.add(field);
          }
        }
      }
    }

    const setupFields = ['planName', 'shiftName', 'seatLabel', 'label'];
    expect([...undeclaredFields].filter((field) => !setupFields.includes(field))).toEqual([]);
  });

  /** The paths of the schema's unconstrained texts that `erasers` does not reach. */
  function listKeptTexts(schema, erasers, path: string): string[] {
    if (typeof erasers === 'function') return [];
    const variants = [...(schema.anyOf ?? schema.oneOf ?? []), ...[schema.items ?? []].flat()];
    const isText = schema.type === 'string' && !schema.pattern && !schema.enum && !schema.const;
    return [
      ...(isText ? [path] : []),
      ...variants.flatMap((variant) => listKeptTexts(variant, erasers, path)),
      ...Object.entries(schema.properties ?? {}).flatMap(([field, fieldSchema]) =>
        listKeptTexts(fieldSchema, erasers?.[field], `${path}.${field}`),
      ),
    ];
  }

  test('covers every text in the input of a mutation about a student', () => {
    const keptTexts = Object.entries(MUTATIONS).flatMap(([type, { inputSchema }]) => {
      const schema = z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' });
      const isAboutStudent = /"(?:student|studentId|membershipId|invoiceId|paymentId)"/.test(
        JSON.stringify(schema),
      );
      return isAboutStudent ? listKeptTexts(schema, PERSONAL_INPUT_FIELDS[type], type) : [];
    });

    expect(keptTexts).toEqual([]);
  });
});
