import { buildPlanEdit, buildShiftEdit } from '../../../src/domain';
import { buildPlan, buildSeats, buildShift, buildTemplate } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

/** Few names, so that two phones add the same one. Only these records are deleted. */
const ADDED_NAMES = ['Extra 1', 'Extra 2'];

function pickAddedId({ random, view }: UserContext, collectionName: 'plans' | 'shifts') {
  const records = view.listRecords(collectionName);
  return random.pickItem(records.filter(({ name }) => ADDED_NAMES.includes(name)))?.id;
}

function generatePlanChange(context: UserContext) {
  const { random, view } = context;
  const addedId = pickAddedId(context, 'plans');
  if (random.nextBoolean()) {
    const plan = random.pickItem(view.listRecords('plans').filter(({ type }) => type !== 'shift'));
    const changes = { pricePaise: random.nextInteger(800, 999) * 100 };
    return { type: 'editPlan', input: buildPlanEdit(plan, changes) };
  }
  if (addedId) return { type: 'deletePlan', input: { planId: addedId } };
  return buildPlan({ name: random.pickItem(ADDED_NAMES), isUnreserved: random.nextBoolean() });
}

function generateShiftChange(context: UserContext) {
  const { random } = context;
  const shiftId = pickAddedId(context, 'shifts');
  if (!shiftId) {
    return buildShift({ name: random.pickItem(ADDED_NAMES), startTime: '22:00', endTime: '05:00' });
  }
  const changes = { endTime: `05:${random.nextInteger(10, 59)}` };
  return random.pickItem([
    {
      type: 'editShift',
      input: buildShiftEdit(context.view.getRecord('shifts', shiftId), changes),
    },
    { type: 'deleteShift', input: { shiftId } },
  ]);
}

function generateSeatChange({ random, view }: UserContext) {
  const seatId = random.pickItem(view.listRecords('seats')).id;
  const changes = { label: `A${random.nextInteger(1, 9)}`, isActive: random.nextBoolean(0.7) };
  return random.pickItem([
    buildSeats([random.pickItem(ADDED_NAMES)]),
    { type: 'editSeat', input: { seatId, changes } },
  ]);
}

function generateTemplateChange({ random, view }: UserContext) {
  const templateId = random.pickItem(view.listRecords('templates'))?.id;
  if (!templateId) return undefined;
  return random.pickItem([
    buildTemplate(),
    { type: 'editTemplate', input: { templateId, changes: { title: random.generateId() } } },
    { type: 'deleteTemplate', input: { templateId } },
  ]);
}

function generateReminder({ random, view }: UserContext) {
  const studentId = random.pickItem(view.listRecords('students'))?.id;
  return studentId ? { type: 'recordReminder', input: { studentId } } : undefined;
}

export const CATALOGUE_GENERATORS: WeightedGenerator[] = [
  [1, generatePlanChange],
  [1, generateShiftChange],
  [1, generateSeatChange],
  [1, generateTemplateChange],
  [1, generateReminder],
];
