import { cancelMembership } from './cancellation';
import { editMembership } from './editMembership';
import { admitStudent, renewMembership } from './membershipMutations';
import { rejoinStudent, resumeMembership } from './rejoinMutations';

export const MEMBERSHIP_MUTATIONS = {
  admitStudent,
  renewMembership,
  rejoinStudent,
  resumeMembership,
  editMembership,
  cancelMembership,
};
