import { addPlan, deletePlan, editPlan } from './planMutations';
import { addShift, deleteShift, editShift } from './shiftMutations';

export const PLAN_MUTATIONS = { addShift, editShift, deleteShift, addPlan, editPlan, deletePlan };
