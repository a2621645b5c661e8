import type { REGISTER_MUTATIONS } from '../../domain';
import { t } from '../../i18n';
import { describeAdmission } from '../enrolment/presenters';
import { createFormCorrection } from '../syncStatus/presenterParts';
import type { Presenters } from '../syncStatus/presenterTypes';

export const REGISTER_PRESENTERS: Presenters<typeof REGISTER_MUTATIONS> = {
  importStudent: {
    icon: 'student',
    describeEntry: describeAdmission,
    getActivityTitle: ({ name }) => t('registerMutations:importStudent.activity', { name }),
    findCorrection: (_input, context) => createFormCorrection('/student/new', context),
  },
};
