import { z } from 'zod';

import { getAttribution } from '../billing/invoiceChanges';
import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { planFieldsSchema, planPricesSchema, type Plan, type PlanPrices } from './records';

function checkPlan(plan: Omit<Plan, 'sequenceNumber'>, plans: readonly Plan[]): Rejected | null {
  if (plan.durationUnit === 'month' && plan.unitCount > LIMITS.durationMonths)
    return rejectWith({ code: 'invalidDuration' });
  const shiftPriceCount = Object.keys(plan.shiftPricesPaise).length;
  if (plan.type === 'shift' && shiftPriceCount === 0)
    return rejectWith({ code: 'planPriceMissing' });
  if (shiftPriceCount > LIMITS.shiftCount)
    return rejectWith({ code: 'limitReached', limitName: 'shiftCount' });
  const otherPlanCount = plans.filter((other) => other.id !== plan.id && !other.isArchived).length;
  if (!plan.isArchived && otherPlanCount >= LIMITS.planCount)
    return rejectWith({ code: 'limitReached', limitName: 'planCount' });
  return null;
}

const PRICE_FIELDS = planPricesSchema.keyof().options;

/** Compares the shifts' prices by id, since Firestore keeps no order of keys. */
function isSamePrice(first: PlanPrices[keyof PlanPrices], second: PlanPrices[keyof PlanPrices]) {
  if (typeof first === 'number' || typeof second === 'number') return first === second;
  return Object.keys({ ...first, ...second }).every(
    (shiftId) => first[shiftId] === second[shiftId],
  );
}

export const addPlan = defineMutation({
  permission: 'plans',
  inputSchema: planFieldsSchema.extend({ id: idSchema }),
  async applyMutation(recordReader, input) {
    const plan = { ...input, isArchived: false };
    const rejection = checkPlan(plan, await recordReader.listAll('plans'));
    return rejection ?? acceptChanges([createRecord('plans', plan)], { recordId: plan.id });
  },
});

export const editPlan = defineMutation({
  permission: 'plans',
  inputSchema: z.strictObject({
    planId: idSchema,
    /** The prices that the user saw. Only those that `changes` overwrites are compared. */
    expectedPrices: planPricesSchema.optional(),
    changes: createChangesSchema(planFieldsSchema.extend({ isArchived: z.boolean() })),
  }),
  async applyMutation(recordReader, { planId, expectedPrices, changes }, mutationContext) {
    const plans = await recordReader.listAll('plans');
    const previous = plans.find(({ id }) => id === planId);
    if (!previous) return rejectAsNotFound('plans');
    const changedFields = PRICE_FIELDS.filter((field) => changes[field] !== undefined);
    if (
      expectedPrices &&
      changedFields.some((field) => !isSamePrice(previous[field], expectedPrices[field]))
    ) {
      const { repriced } = previous;
      return rejectWith({ code: 'planRepriced', ...(repriced && { repriced }) });
    }
    const plan = { ...previous, ...changes };
    if (changedFields.length > 0) plan.repriced = getAttribution(mutationContext);
    return (
      checkPlan(plan, plans) ?? acceptChanges([updateRecord('plans', plan)], { recordId: planId })
    );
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
