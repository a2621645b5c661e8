import { addClosureDays, endPause, pauseMembership } from './pauseMutations';
import { changePlan } from './planChange';

export const PAUSE_MUTATIONS = { pauseMembership, endPause, addClosureDays, changePlan };
