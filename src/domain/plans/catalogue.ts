import { compareText } from '../common/text';
import type { LibraryView } from '../view/LibraryView';
import type { Plan, Shift } from './records';
import { compareShifts } from './shifts';

/** Archived shifts are included. The earliest is first. */
export function listAllShifts(view: LibraryView): Shift[] {
  return view.listRecords('shifts').slice().sort(compareShifts);
}

/** The shifts that are not archived, the earliest first. */
export function listActiveShifts(view: LibraryView): Shift[] {
  return listAllShifts(view).filter((shift) => !shift.isArchived);
}

function estimatePlanDays(plan: Plan): number {
  return plan.durationUnit === 'month' ? plan.unitCount * 30 : plan.unitCount;
}

export function comparePlans(first: Plan, second: Plan): number {
  return estimatePlanDays(first) - estimatePlanDays(second) || compareText(first.name, second.name);
}

/** The plans that are not archived, the shortest first. */
export function listActivePlans(view: LibraryView): Plan[] {
  return view
    .listRecords('plans')
    .filter((plan) => !plan.isArchived)
    .sort(comparePlans);
}

export function getSetupProgress(view: LibraryView): { hasPlan: boolean; hasStudent: boolean } {
  return {
    hasPlan: listActivePlans(view).length > 0,
    hasStudent: view.listRecords('students').length > 0,
  };
}
