import { importRenewal, importStudent } from './importMutations';

export const REGISTER_MUTATIONS = { importRenewal, importStudent };
