import { PROTOCOL_VERSION } from '../../../domain';
import { applyMigrations, migrateItem, MIGRATION_STEPS } from './migrateItem';
import type { AreaMigrations, StoredEntry, StoredItem } from './migrationTypes';

const ITEM: StoredItem = {
  entry: {
    mutationId: 'mutation-1',
    protocolVersion: 1,
    type: 'deleteTemplate',
    input: { templateId: 'template-1' },
    localDate: '2027-01-10',
    createdAtMs: 1799555400000,
  },
};

test('every version before PROTOCOL_VERSION has a step', () => {
  expect(MIGRATION_STEPS).toHaveLength(PROTOCOL_VERSION - 1);
});

test('a migrated entry keeps its id and dates, and gets the current protocolVersion', () => {
  expect(migrateItem(ITEM, 1).entry).toMatchObject({
    mutationId: 'mutation-1',
    localDate: '2027-01-10',
    createdAtMs: 1799555400000,
    protocolVersion: PROTOCOL_VERSION,
  });
});

test('an item of the current version is left as it is', () => {
  expect(migrateItem(ITEM, PROTOCOL_VERSION)).toBe(ITEM);
});

test("an area's migration replaces the input of its mutation type", () => {
  const area: AreaMigrations = {
    inputs: {
      deleteTemplate: ({ input }: StoredEntry<{ templateId: string }>) => ({
        input: { templateIds: [input.templateId] },
      }),
    },
  };

  const { entry } = applyMigrations(ITEM, 2, [{}, area]);

  expect(entry.input).toEqual({ templateIds: ['template-1'] });
});

test("an area's migration replaces a stored rejection of its code", () => {
  const area: AreaMigrations = { rejections: { oldCode: () => ({ code: 'newCode' }) } };

  const item = applyMigrations({ ...ITEM, rejection: { code: 'oldCode' } }, 2, [area]);

  expect(item.rejection).toEqual({ code: 'newCode' });
});
