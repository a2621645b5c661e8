import {
  admitStudent,
  editMembership,
  rejoinStudent,
  renewMembership,
  resumeMembership,
} from './membershipMutations';

export const MEMBERSHIP_MUTATIONS = {
  admitStudent,
  renewMembership,
  rejoinStudent,
  resumeMembership,
  editMembership,
};
