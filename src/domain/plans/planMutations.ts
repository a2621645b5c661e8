import { z } from 'zod';

import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { isNewNameTaken } from './names';
import { PLAN_DEFAULTS, planFieldsSchema, type Plan } from './records';
import { checkExpectedFields } from './setupEdits';

async function checkPlan(
  recordReader: RecordReader,
  plan: Omit<Plan, 'sequenceNumber'>,
): Promise<Rejected | null> {
  const plans = await recordReader.listAll('plans');
  const previous = plans.find(({ id }) => id === plan.id) ?? null;
  const otherPlans = plans.filter((other) => other !== previous && !other.isArchived);
  if (plan.durationUnit === 'month' && plan.unitCount > LIMITS.durationMonths)
    return rejectWith({ code: 'invalidDuration' });
  const shiftPriceCount = Object.keys(plan.shiftPricesPaise).length;
  if (plan.type === 'shift' && shiftPriceCount === 0)
    return rejectWith({ code: 'planPriceMissing' });
  if (shiftPriceCount > LIMITS.shiftCount)
    return rejectWith({ code: 'limitReached', limitName: 'shiftCount' });
  if (!plan.isArchived && otherPlans.length >= LIMITS.planCount)
    return rejectWith({ code: 'limitReached', limitName: 'planCount' });
  if (isNewNameTaken(plan, previous, otherPlans))
    return rejectWith({ code: 'duplicatePlanName', name: plan.name });

  // A stored price outlives its shift. A new one needs it, and the shift may have been refused.
  const newShiftIds = Object.keys(plan.shiftPricesPaise).filter(
    (shiftId) => previous?.shiftPricesPaise[shiftId] === undefined,
  );
  if (newShiftIds.length === 0) return null;
  const shiftIds = (await recordReader.listAll('shifts')).map(({ id }) => id);
  return newShiftIds.every((shiftId) => shiftIds.includes(shiftId))
    ? null
    : rejectAsNotFound('shifts');
}

export const addPlan = defineMutation({
  permission: 'plans',
  inputSchema: planFieldsSchema.extend({ id: idSchema }),
  async applyMutation(recordReader, input) {
    const plan = { ...PLAN_DEFAULTS, ...input, isArchived: false };
    const rejection = await checkPlan(recordReader, plan);
    return rejection ?? acceptChanges([createRecord('plans', plan)], { recordId: plan.id });
  },
});

export const editPlan = defineMutation({
  permission: 'plans',
  inputSchema: z.strictObject({
    planId: idSchema,
    changes: createChangesSchema(planFieldsSchema.extend({ isArchived: z.boolean() })),
    expectedFields: createChangesSchema(planFieldsSchema).optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const previous = await recordReader.getRecord('plans', input.planId);
    if (!previous) return rejectAsNotFound('plans');
    const plan = { ...previous, ...input.changes, lastChange: getAttribution(mutationContext) };
    const rejection =
      checkExpectedFields('plans', previous, input) ?? (await checkPlan(recordReader, plan));
    return rejection ?? acceptChanges([updateRecord('plans', plan)], { recordId: plan.id });
  },
});

export const deletePlan = defineMutation({
  permission: 'plans',
  inputSchema: z.strictObject({ planId: idSchema }),
  async applyMutation(recordReader, { planId }) {
    if (!(await recordReader.getRecord('plans', planId))) return rejectAsNotFound('plans');
    if (await recordReader.hasMembershipWith('planId', planId))
      return rejectWith({ code: 'planInUse' });
    return acceptChanges([deleteRecord('plans', planId)], { recordId: planId });
  },
});
