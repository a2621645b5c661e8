import { formatRupees, sumAmounts, type LibraryView } from '../../domain';
import type { LOCKER_MUTATIONS } from '../../domain/lockers';
import { t } from '../../i18n';
import type { Correction, Presenters } from '../syncStatus/presenterTypes';
import { LOCKERS_SHEET } from './exportSheets';

function getLabel(view: LibraryView | null, lockerId: string | undefined) {
  return view?.getRecord('lockers', lockerId)?.label;
}

function describePrice(pricePaise: number | undefined) {
  return pricePaise !== undefined && t('lockers:monthly', { amount: formatRupees(pricePaise) });
}

function findLockersLink(): Correction {
  return { label: t('lockers:entry.open'), href: '/lockers' };
}

const LOCKER_PRESENTERS: Presenters<typeof LOCKER_MUTATIONS> = {
  addLockers: {
    icon: 'setup',
    describeEntry: ({ lockers, pricePaise }) => ({
      title: t('lockers:add.confirm', { count: lockers.length }),
      details: [lockers[0]?.label, describePrice(pricePaise)],
    }),
    getActivityTitle: ({ details }) => t('lockers:add.saved', { count: details.recordCount ?? 0 }),
    findCorrection: findLockersLink,
  },
  editLocker: {
    icon: 'setup',
    describeEntry: ({ changes, expectedFields }) => ({
      title: t('lockers:entry.edit'),
      details: [expectedFields.label, changes.label, describePrice(changes.pricePaise)],
    }),
    getActivityTitle: () => t('lockers:activity.edit'),
    listActivityDetails: ({ details, view }) => [
      getLabel(view, details.recordId),
      describePrice(details.amountPaise),
    ],
    findCorrection: findLockersLink,
  },
  deleteLocker: {
    icon: 'setup',
    describeEntry: ({ lockerId }, { view }) => ({
      title: t('lockers:entry.delete'),
      details: [getLabel(view, lockerId)],
    }),
    getActivityTitle: () => t('lockers:activity.delete'),
    findCorrection: findLockersLink,
  },
  giveLocker: {
    icon: 'student',
    describeEntry: ({ lockerId, rents }, { name, view }) => ({
      title: t('lockers:entry.give', { name }),
      details: [getLabel(view, lockerId), rents && formatRupees(sumAmounts(rents))],
    }),
    getActivityTitle: ({ name }) => t('lockers:activity.give', { name }),
    listActivityDetails: ({ details: { recordId, amountPaise }, view }) => [
      getLabel(view, recordId),
      amountPaise && formatRupees(amountPaise),
    ],
    findCorrection: findLockersLink,
  },
  returnLocker: {
    icon: 'student',
    describeEntry: ({ lockerId }, { name, view }) => ({
      title: t('lockers:entry.return', { name }),
      details: [getLabel(view, lockerId)],
    }),
    getActivityTitle: ({ name }) => t('lockers:activity.return', { name }),
    listActivityDetails: ({ details, view }) => [getLabel(view, details.recordId)],
    findCorrection: findLockersLink,
  },
};

export const LOCKER_PRESENTATION = { presenters: LOCKER_PRESENTERS, exportSheets: [LOCKERS_SHEET] };
