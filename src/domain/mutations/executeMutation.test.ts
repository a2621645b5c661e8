import { randomUUID } from 'node:crypto';

import {
  buildManager,
  buildMember,
  buildExpense,
  buildTemplate,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { MEMBER_TYPES, TYPES_BY_PERMISSION } from '../../../test/support/permittedTypes';
import { PERMISSIONS } from '../library/library';
import { MUTATIONS } from './registry';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

const ALL_TYPES = Object.keys(MUTATIONS);

/** The permission is checked before the input, so a permitted type fails on its missing input. */
async function listPermittedTypes(member) {
  const permittedTypes = [];
  for (const type of ALL_TYPES) {
    const rejection = await library.getRejection({ type }, { member });
    if (rejection.code === 'invalidInput') permittedTypes.push(type);
  }
  return permittedTypes;
}

describe('permissions', () => {
  test.each(PERMISSIONS)('%s allows only its own mutation types', async (permission) => {
    const permittedTypes = await listPermittedTypes(buildManager([permission]));
    expect(new Set(permittedTypes)).toEqual(
      new Set([...TYPES_BY_PERMISSION[permission], ...MEMBER_TYPES]),
    );
  });

  test('keeps these types for the owner alone', async () => {
    const managerTypes = await listPermittedTypes(buildManager([...PERMISSIONS]));
    expect(ALL_TYPES.filter((type) => !managerTypes.includes(type))).toEqual([
      'confirmHandover',
      'addClosureDays',
      'importRenewal',
      'importStudent',
      'recordRejectedPayment',
      'recordRejectedRefund',
      'recordRejectedExpense',
      'reopenRejectedPayment',
      'setReviewed',
      'editLibrary',
      'setFirstReceiptNo',
    ]);
  });

  test('allows the owner every type', async () => {
    expect(await listPermittedTypes(buildMember())).toEqual(ALL_TYPES);
  });

  test('names the missing permission', async () => {
    const rejection = await library.getRejection(buildExpense(), {
      member: buildManager(['fees']),
    });
    expect(rejection).toEqual({ code: 'permissionDenied', requirement: 'expenses' });
  });

  test('rejects a revoked manager', async () => {
    const member = buildManager(['expenses'], { status: 'revoked' });
    expect(await library.getRejection(buildExpense(), { member })).toEqual({ code: 'notMember' });
  });
});

describe('malformed mutations', () => {
  test.each(['sellLibrary', '__proto__', 'constructor'])('rejects the type %s', async (type) => {
    expect(await library.getRejection({ type, input: {} })).toEqual({
      code: 'unknownMutationType',
    });
  });

  test.each([[null], [7], ['text'], [[]], [{}]])(
    'rejects the input %j for every type',
    async (input) => {
      for (const type of ALL_TYPES) {
        expect(await library.getRejection({ type, input })).toMatchObject({ code: 'invalidInput' });
      }
    },
  );

  test('names the invalid field', async () => {
    expect(await library.getRejection(library.buildAdmission({ name: ' ' }))).toEqual({
      code: 'invalidInput',
      path: 'student.name',
      issue: { code: 'nameRequired' },
    });
  });

  test('rejects an input that sets recordedBy', async () => {
    const mutation = buildExpense({ recordedBy: 'manager' });
    expect(await library.getRejection(mutation)).toMatchObject({ code: 'invalidInput' });
  });

  test('rejects a new record whose id exists', async () => {
    const mutation = buildExpense();
    await library.acceptMutation(mutation);
    expect(await library.getRejection(mutation)).toEqual({ code: 'alreadyExists' });
  });
});

describe.each([
  ['editStudent', 'students', 'studentId', 'name'],
  ['editMembership', 'memberships', 'membershipId', 'endDate'],
  ['editInvoice', 'invoices', 'invoiceId', 'amountPaise'],
  ['editExpense', 'expenses', 'expenseId', 'amountPaise'],
  ['editSeat', 'seats', 'seatId', 'label'],
  ['editShift', 'shifts', 'shiftId', 'startTime'],
  ['editPlan', 'plans', 'planId', 'shiftPricesPaise'],
  ['editTemplate', 'templates', 'templateId', 'body'],
] as const)('%s', (type, collectionName, idField, field) => {
  let record;

  function buildEdit(changes, id = record.id) {
    return { type, input: { [idField]: id, changes } };
  }

  beforeEach(async () => {
    await library.admitStudent();
    await library.addShift();
    await library.acceptMutation(buildExpense());
    await library.acceptMutation(buildTemplate());
    [record] = library.view.listRecords(collectionName);
  });

  test('keeps a field whose change is undefined', async () => {
    await library.acceptMutation(buildEdit({ [field]: undefined }));
    expect(library.getRecord(collectionName, record.id)[field]).toEqual(record[field]);
  });

  test.each([`{"${field}":null}`, '{"id":"other"}', '{"__proto__":{"isDeleted":true}}'])(
    'rejects the changes %s',
    async (changesJson) => {
      const rejection = await library.getRejection(buildEdit(JSON.parse(changesJson)));
      expect(rejection).toMatchObject({ code: 'invalidInput' });
    },
  );

  test('rejects an unknown id', async () => {
    expect(await library.getRejection(buildEdit({}, randomUUID()))).toEqual({
      code: 'notFound',
      collectionName,
    });
  });
});
