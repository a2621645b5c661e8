import { importStudent } from './importMutations';

export const REGISTER_MUTATIONS = { importStudent };
