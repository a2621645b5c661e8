import type { PAUSE_MUTATIONS } from '../../domain';
import { formatDate, formatPeriod, t } from '../../i18n';
import { findStudentLink } from '../students/presenters';
import type { ActivityContext, Detail, Presenters } from '../syncStatus/presenterTypes';

function listDayDetails({ details: { dayCount = 0 } }: ActivityContext): Detail[] {
  const count = Math.abs(dayCount);
  return [dayCount < 0 ? t('pauses:daysRemoved', { count }) : t('pauses:daysAdded', { count })];
}

export const PAUSE_PRESENTERS: Presenters<typeof PAUSE_MUTATIONS> = {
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
