import {
  buildPlan,
  buildShift,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { describeRejection } from '../../i18n';
import { buildPlanEdit, buildShiftEdit, checkExpectedFields } from './setupEdits';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function createPlanEdit(changes) {
  return {
    type: 'editPlan',
    input: buildPlanEdit(library.getRecord('plans', library.planId), changes),
  };
}

describe('two phones edit one record', () => {
  test('the later price is refused, naming who changed what', async () => {
    const lateEdit = createPlanEdit({ pricePaise: 850_00 });
    await library.acceptMutation(createPlanEdit({ pricePaise: 900_00 }));
    expect(
      describeRejection(await library.getRejection(lateEdit), library.view, library.today),
    ).toBe('Owner edited it on 10 Jan. Changed in the meantime: fee. Check it and edit again.');
  });

  test('a price that was set for 30 days is refused once the plan lasts 90', async () => {
    const lateEdit = createPlanEdit({ pricePaise: 850_00 });
    await library.acceptMutation(createPlanEdit({ unitCount: 90 }));
    expect(await library.getRejection(lateEdit)).toMatchObject({ field: 'unitCount' });
  });

  test.each([{ name: 'Regular' }, { pricePaise: 900_00 }])(
    '%j is accepted after a change of the price to ₹900',
    async (changes) => {
      const lateEdit = createPlanEdit(changes);
      await library.acceptMutation(createPlanEdit({ pricePaise: 900_00 }));
      expect(await library.getRejection(lateEdit)).toBeNull();
    },
  );

  test('a new start time is refused once the end time has changed', async () => {
    const shift = library.getRecord('shifts', await library.addShift());
    await library.acceptMutation({
      type: 'editShift',
      input: buildShiftEdit(shift, { endTime: '09:00' }),
    });
    const lateEdit = { type: 'editShift', input: buildShiftEdit(shift, { startTime: '10:00' }) };
    expect(await library.getRejection(lateEdit)).toMatchObject({ field: 'endTime' });
  });

  test('the order of the stored shift prices is no change', () => {
    const plan = { id: 'plan', shiftPricesPaise: { evening: 600_00, morning: 500_00 } };
    const expectedFields = { shiftPricesPaise: { morning: 500_00, evening: 600_00 } };
    expect(checkExpectedFields('plans', plan, { changes: {}, expectedFields })).toBeNull();
  });
});

describe('two phones create one name', () => {
  test('the second plan is refused, whatever its case', async () => {
    expect(await library.getRejection(buildPlan({ name: 'monthly' }))).toEqual({
      code: 'duplicatePlanName',
      name: 'monthly',
    });
  });

  test('the second shift is refused', async () => {
    await library.addShift({ name: 'Morning' });
    expect(await library.getRejection(buildShift({ name: 'Morning' }))).toEqual({
      code: 'duplicateShiftName',
      name: 'Morning',
    });
  });

  test('a plan that prices the refused shift is refused too', async () => {
    const shiftPricesPaise = { [buildShift().input.id]: 500_00 };
    expect(
      await library.getRejection(buildPlan({ name: 'Half day', type: 'shift', shiftPricesPaise })),
    ).toEqual({ code: 'notFound', collectionName: 'shifts' });
  });

  test('an archived plan is not restored beside a new one of its name', async () => {
    await library.acceptMutation(createPlanEdit({ isArchived: true }));
    await library.addPlan({ name: 'Monthly' });
    expect(await library.getRejection(createPlanEdit({ isArchived: false }))).toMatchObject({
      code: 'duplicatePlanName',
    });
  });
});
