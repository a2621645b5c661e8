import type { SEAT_MUTATIONS } from '../../domain';
import { t } from '../../i18n';
import { describeRenaming, describeSeat } from '../syncStatus/presenterParts';
import type { ActivityContext, Correction, Presenters } from '../syncStatus/presenterTypes';

function getLoggedSeatLabel({ view, details }: ActivityContext): string {
  return view.getRecord('seats', details.recordId)?.label ?? '';
}

export function createSeatsLink(): Correction {
  return { label: t('seatMutations:openSeats'), href: '/seats' };
}

const SEAT_PRESENTERS: Presenters<typeof SEAT_MUTATIONS> = {
  addSeats: {
    icon: 'seat',
    describeEntry({ seats }) {
      const firstLabel = seats[0]?.label ?? '';
      const lastLabel = seats.at(-1)?.label ?? '';
      return {
        title: t('seatMutations:addSeats.entry', { count: seats.length }),
        details: [
          seats.length > 1 ? t('seatMutations:labelRange', { firstLabel, lastLabel }) : firstLabel,
        ],
      };
    },
    getActivityTitle: () => t('seatMutations:addSeats.activity'),
    listActivityDetails: ({ details: { recordCount } }) => [
      recordCount && t('common:seatCount', { count: recordCount }),
    ],
    findCorrection: createSeatsLink,
  },
  editSeat: {
    icon: 'seat',
    describeEntry: ({ seatId, changes: { label, isActive } }, { view }) => ({
      title: t('seatMutations:editSeat.entry'),
      details: [
        ...describeRenaming(view?.getRecord('seats', seatId)?.label, label),
        isActive !== undefined &&
          t(isActive ? 'seatMutations:reactivate' : 'seatMutations:deactivate'),
      ],
    }),
    getActivityTitle: (context) =>
      t('seatMutations:editSeat.activity', { seat: getLoggedSeatLabel(context) }),
    findCorrection: createSeatsLink,
  },
  deleteSeat: {
    icon: 'seat',
    describeEntry: ({ seatId }, { view }) => ({
      title: t('seatMutations:deleteSeat.entry'),
      details: [view?.getRecord('seats', seatId)?.label],
    }),
    getActivityTitle: () => t('seatMutations:deleteSeat.activity'),
    findCorrection: createSeatsLink,
  },
  moveStudent: {
    icon: 'seat',
    describeEntry: ({ target }, context) => ({
      title: t('seatMutations:moveStudent.entry', { name: context.name }),
      details: describeSeat(target, context),
    }),
    getActivityTitle: (context) =>
      t('seatMutations:moveStudent.activity', {
        name: context.name,
        seat: getLoggedSeatLabel(context),
      }),
    findCorrection: createSeatsLink,
  },
  exchangeSeats: {
    icon: 'seat',
    describeEntry({ second }, context) {
      const otherName = context.view?.getRecord('students', second.studentId)?.name;
      return {
        title: t('seatMutations:exchangeSeats.entry', { name: context.name }),
        details: [
          otherName && t('seatMutations:withStudent', { name: otherName }),
          ...describeSeat(second, context),
        ],
      };
    },
    getActivityTitle: ({ name, otherName }) =>
      t('seatMutations:exchangeSeats.activity', { name, otherName }),
    findCorrection: createSeatsLink,
  },
};

export const SEAT_PRESENTATION = { presenters: SEAT_PRESENTERS, exportSheets: [] };
