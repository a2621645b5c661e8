import type { Attribution } from '../mutations/attribution';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import type { Plan, PlanFields, Shift, ShiftFields } from './records';
import type { SetupCollectionName, SetupField } from './rejections';

type SetupValues = Partial<Record<SetupField, unknown>>;

/** Refuses an edit when a field that its user saw has since got a value other than the edit's own. */
export function checkExpectedFields(
  collectionName: SetupCollectionName,
  record: SetupValues & { id: string; lastChange?: Attribution },
  { changes, expectedFields }: { changes: SetupValues; expectedFields?: SetupValues },
): Rejected | null {
  const field = findOverwrittenField<SetupValues>(record, expectedFields, changes);
  if (!field) return null;
  return rejectWith({
    code: 'setupChanged',
    collectionName,
    recordId: record.id,
    field,
    lastChange: record.lastChange ?? null,
  });
}

/** The fields of a group are chosen together, so a change to one expects all of them. */
function pickExpectedFields<Fields>(
  record: Fields,
  changes: Partial<Fields>,
  groups: (keyof Fields)[][],
): Partial<Fields> {
  const fields = groups
    .filter((group) => group.some((field) => changes[field] !== undefined))
    .flat();
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Partial<Fields>;
}

export function buildShiftEdit(shift: Shift, changes: Partial<ShiftFields>) {
  const expectedFields = pickExpectedFields<ShiftFields>(shift, changes, [
    ['name'],
    ['startTime', 'endTime'],
  ]);
  return { shiftId: shift.id, changes, expectedFields };
}

export function buildPlanEdit(plan: Plan, changes: Partial<PlanFields>) {
  const expectedFields = pickExpectedFields<PlanFields>(plan, changes, [
    ['name'],
    ['registrationFeePaise'],
    ['depositPaise'],
    ['isUnreserved'],
    ['type', 'unitCount', 'durationUnit', 'pricePaise', 'shiftPricesPaise'],
  ]);
  return { planId: plan.id, changes, expectedFields };
}
