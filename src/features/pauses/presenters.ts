import { formatRupees } from '../../domain';
import type { PAUSE_MUTATIONS } from '../../domain/pauses';
import { formatDate, formatPaymentPhrase, formatPeriod, t } from '../../i18n';
import { findStudentLink } from '../students/presenters';
import { describeSeat } from '../syncStatus/presenterParts';
import type { ActivityContext, Detail, Presenters } from '../syncStatus/presenterTypes';
import { describeDayChange } from './pauseText';

function listDayDetails({ details }: ActivityContext): Detail[] {
  return [describeDayChange(details.dayCount ?? 0)];
}

const PAUSE_PRESENTERS: Presenters<typeof PAUSE_MUTATIONS> = {
  pauseMembership: {
    icon: 'student',
    describeEntry: ({ pause }, { name, today }) => ({
      title: t('pauses:entry.pause', { name }),
      details: [
        formatPeriod(pause, today),
        t(pause.isSeatKept ? 'pauses:seatKept' : 'pauses:seatReleased'),
        pause.reason,
      ],
    }),
    getActivityTitle: ({ name }) => t('pauses:activity.pause', { name }),
    listActivityDetails: listDayDetails,
    findCorrection: findStudentLink,
  },
  endPause: {
    icon: 'student',
    describeEntry: ({ returnDate }, { name, today }) => ({
      title: t('pauses:entry.end', { name }),
      details: [t('pauses:backOn', { date: formatDate(returnDate, today) })],
    }),
    getActivityTitle: ({ name }) => t('pauses:activity.end', { name }),
    listActivityDetails: listDayDetails,
    findCorrection: findStudentLink,
  },
  changePlan: {
    icon: 'student',
    describeEntry: ({ booking, changeDate, differencePaise, refund }, context) => ({
      title: t('pauses:entry.changePlan', { name: context.name }),
      details: [
        context.view?.getRecord('plans', booking.planId)?.name,
        ...describeSeat(booking, context),
        t('membershipMutations:starts', { date: formatDate(changeDate, context.today) }),
        differencePaise && t('pauses:entry.difference', { amount: formatRupees(differencePaise) }),
        refund && formatPaymentPhrase(refund),
      ],
    }),
    getActivityTitle: ({ name }) => t('pauses:activity.changePlan', { name }),
    findCorrection: findStudentLink,
  },
  addClosureDays: {
    icon: 'student',
    describeEntry: ({ closure }, { name, today }) => ({
      title: t('pauses:entry.closure', { name }),
      details: [formatPeriod(closure, today), closure.reason],
    }),
    getActivityTitle: ({ name }) => t('pauses:activity.closure', { name }),
    listActivityDetails: listDayDetails,
    findCorrection: ({ closure: { startDate, endDate } }) => ({
      label: t('pauses:entry.openClosure'),
      href: `/closure?startDate=${startDate}&endDate=${endDate}`,
    }),
  },
};

export const PAUSE_PRESENTATION = { presenters: PAUSE_PRESENTERS, exportSheets: [] };
