import { PROTOCOL_VERSION } from '../../domain';
import { migrateItem, MIGRATION_STEPS } from './migrateItem';

const ITEM = {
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

test('a migrated input is no longer marked as parsed', () => {
  const { entry } = migrateItem({ entry: { ...ITEM.entry, isInputParsed: true } }, 1);

  expect(entry).not.toHaveProperty('isInputParsed');
});

test('an item of the current version is left as it is', () => {
  expect(migrateItem(ITEM, PROTOCOL_VERSION)).toBe(ITEM);
});

test('each shiftId of a version 1 input becomes shiftIds', () => {
  const input = { occupant: { shiftId: 'morning' }, target: { shiftId: null } };

  const { entry } = migrateItem({ entry: { ...ITEM.entry, type: 'moveStudent', input } }, 1);

  expect(entry.input).toEqual({ occupant: { shiftIds: ['morning'] }, target: { shiftIds: [] } });
});

test('the shiftId of a version 1 seat conflict becomes shiftIds', () => {
  const item = { ...ITEM, rejection: { code: 'seatConflict', shiftId: 'morning' } };

  expect(migrateItem(item, 1).rejection).toEqual({ code: 'seatConflict', shiftIds: ['morning'] });
});
