import {
  formatMobile,
  formatRupees,
  type Enrolment,
  type MEMBERSHIP_MUTATIONS,
  type MutationInput,
} from '../../domain';
import { formatDate, formatPeriod, t } from '../../i18n';
import { describeSettlement, findStudentLink } from '../students/presenters';
import { createFormCorrection, describePayment, describeSeat } from '../syncStatus/presenterParts';
import type { Detail, EntryContext, Presenters } from '../syncStatus/presenterTypes';
import { MEMBERSHIPS_SHEET } from './exportSheets';

type EnrolmentParts = Pick<Enrolment, 'membership'> &
  Partial<Pick<Enrolment, 'payment' | 'agreedPrice'>>;

function describeAgreedPrice(pricePaise: number | null): string {
  if (pricePaise === null) return t('membershipMutations:agreedPriceEnded');
  return t('membershipMutations:agreedPrice', { amount: formatRupees(pricePaise) });
}

export function describeEnrolment(
  { membership, payment, agreedPrice }: EnrolmentParts,
  context: EntryContext,
): Detail[] {
  return [
    ...describeSeat(membership, context),
    formatPeriod(membership, context.today),
    agreedPrice && describeAgreedPrice(agreedPrice.pricePaise),
    ...(payment ? describePayment(payment, context) : []),
  ];
}

export function describeAdmission(
  input: EnrolmentParts & Pick<MutationInput<'admitStudent'>, 'student'>,
  context: EntryContext,
) {
  return {
    title: t('membershipMutations:admitStudent.entry', { name: input.student.name }),
    details: [formatMobile(input.student.mobile), ...describeEnrolment(input, context)],
  };
}

function describeRejoining(input: EnrolmentParts, context: EntryContext) {
  return {
    title: t('membershipMutations:rejoinStudent.entry', { name: context.name }),
    details: describeEnrolment(input, context),
  };
}

const MEMBERSHIP_PRESENTERS: Presenters<typeof MEMBERSHIP_MUTATIONS> = {
  admitStudent: {
    icon: 'student',
    describeEntry: describeAdmission,
    getActivityTitle: ({ name }) => t('membershipMutations:admitStudent.activity', { name }),
    findCorrection: (_input, context) => createFormCorrection('/student/new', context),
  },
  renewMembership: {
    icon: 'student',
    describeEntry: (input, context) => ({
      title: t('membershipMutations:renewMembership.entry', { name: context.name }),
      details: describeEnrolment(input, context),
    }),
    getActivityTitle: ({ name }) => t('membershipMutations:renewMembership.activity', { name }),
    findCorrection: ({ studentId }, context) =>
      createFormCorrection(`/student/${studentId}/renew`, context),
  },
  rejoinStudent: {
    icon: 'student',
    describeEntry: describeRejoining,
    getActivityTitle: ({ name }) => t('membershipMutations:rejoinStudent.activity', { name }),
    findCorrection: ({ studentId }, context) =>
      createFormCorrection(`/student/${studentId}/rejoin`, context),
  },
  resumeMembership: {
    icon: 'student',
    describeEntry: describeRejoining,
    getActivityTitle: ({ name }) => t('membershipMutations:resumeMembership.activity', { name }),
    listActivityDetails: ({ details: { amountPaise } }) => [
      amountPaise && t('membershipMutations:dueRestored', { amount: formatRupees(amountPaise) }),
    ],
    findCorrection: ({ studentId }, context) =>
      createFormCorrection(`/student/${studentId}/rejoin`, context),
  },
  editMembership: {
    icon: 'student',
    describeEntry({ changes, invoiceAmountPaise }, context) {
      const { name, view, today } = context;
      const { planId, startDate, endDate } = changes;
      return {
        title: t('membershipMutations:editMembership.entry', { name }),
        details: [
          view?.getRecord('plans', planId)?.name,
          ...describeSeat(changes, context),
          startDate && t('membershipMutations:starts', { date: formatDate(startDate, today) }),
          endDate && t('membershipMutations:ends', { date: formatDate(endDate, today) }),
          invoiceAmountPaise !== undefined &&
            t('membershipMutations:fee', { amount: formatRupees(invoiceAmountPaise) }),
        ],
      };
    },
    getActivityTitle: ({ name }) => t('membershipMutations:editMembership.activity', { name }),
    findCorrection: ({ membershipId }, context) =>
      createFormCorrection(`/membership/${membershipId}`, context),
  },
  cancelMembership: {
    icon: 'student',
    describeEntry: (input, { name, today }) => ({
      title: t('membershipMutations:cancelMembership.entry', { name }),
      details: [formatPeriod(input.expectedMembership, today), describeSettlement(input)],
    }),
    getActivityTitle: ({ name }) => t('membershipMutations:cancelMembership.activity', { name }),
    listActivityDetails: ({ details: { amountPaise, paidPaise, mode } }) => [
      amountPaise && t('membershipMutations:fee', { amount: formatRupees(amountPaise) }),
      // Only a refund has a mode.
      paidPaise &&
        t(mode ? 'students:settlement.refunded' : 'students:settlement.voided', {
          amount: formatRupees(paidPaise),
        }),
    ],
    findCorrection: findStudentLink,
  },
};

export const MEMBERSHIP_PRESENTATION = {
  presenters: MEMBERSHIP_PRESENTERS,
  exportSheets: [MEMBERSHIPS_SHEET],
};
