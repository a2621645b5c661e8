import { addClosureDays, endPause, pauseMembership } from './pauseMutations';

export const PAUSE_MUTATIONS = { pauseMembership, endPause, addClosureDays };
