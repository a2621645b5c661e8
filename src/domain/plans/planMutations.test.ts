import {
  buildPlan,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

test.each([
  [1095, 'day', undefined],
  [1096, 'day', 'invalidInput'],
  [0, 'day', 'invalidInput'],
  [36, 'month', undefined],
  [37, 'month', 'invalidDuration'],
] as const)(
  'a duration of %i %s gives the rejection %s',
  async (unitCount, durationUnit, expectedCode) => {
    const rejection = await library.getRejection(
      buildPlan({ name: 'Long', unitCount, durationUnit }),
    );
    expect(rejection?.code).toBe(expectedCode);
  },
);

test('rejects a shift plan without a price', async () => {
  expect(await library.getRejection(buildPlan({ type: 'shift' }))).toEqual({
    code: 'planPriceMissing',
  });
});

test('rejects a price whose key is not a shift id', async () => {
  const mutation = buildPlan({ type: 'shift', shiftPricesPaise: JSON.parse('{"__proto__":100}') });
  expect(await library.getRejection(mutation)).toMatchObject({ code: 'invalidInput' });
});

test('rejects the 101st plan', async () => {
  for (let index = 1; index < 100; index++) await library.addPlan();
  expect(await library.getRejection(buildPlan())).toEqual({
    code: 'limitReached',
    limitName: 'planCount',
  });
});

test('changes no membership or invoice when a plan is edited and archived', async () => {
  await library.admitStudent();
  const input = {
    planId: library.planId,
    changes: { name: 'Old', pricePaise: 900_00, isArchived: true },
  };
  const { changes } = await library.acceptMutation({ type: 'editPlan', input });
  expect(changes.map((change) => change.collectionName)).toEqual(['plans']);
});

test('does not delete a used plan', async () => {
  await library.admitStudent();
  expect(
    await library.getRejection({ type: 'deletePlan', input: { planId: library.planId } }),
  ).toEqual({ code: 'planInUse' });
});

test('deletes an unused plan', async () => {
  await library.acceptMutation({ type: 'deletePlan', input: { planId: library.planId } });
  expect(library.view.listRecords('plans').length).toBe(0);
});
