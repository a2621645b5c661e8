import type { REGISTER_MUTATIONS } from '../../domain/registers';
import { t } from '../../i18n';
import { describeAdmission, describeEnrolment } from '../enrolment/presenters';
import { createFormCorrection } from '../syncStatus/presenterParts';
import type { Presenters } from '../syncStatus/presenterTypes';

const REGISTER_PRESENTERS: Presenters<typeof REGISTER_MUTATIONS> = {
  importRenewal: {
    icon: 'student',
    describeEntry: (input, context) => ({
      title: t('membershipMutations:renewMembership.entry', { name: context.name }),
      details: describeEnrolment(input, context),
    }),
    getActivityTitle: ({ name }) => t('registerMutations:importRenewal.activity', { name }),
    // The Renew form would put the register's payment in a drawer.
    findCorrection: () => ({ label: t('registerMutations:importAgain'), href: '/import' }),
  },
  importStudent: {
    icon: 'student',
    describeEntry: describeAdmission,
    getActivityTitle: ({ name }) => t('registerMutations:importStudent.activity', { name }),
    findCorrection: (_input, context) => createFormCorrection('/student/new', context),
  },
};

export const REGISTER_PRESENTATION = { presenters: REGISTER_PRESENTERS, exportSheets: [] };
