import { formatRupees } from '../../domain';
import { calculateCashDifference, type CLOSING_MUTATIONS } from '../../domain/closings';
import { t } from '../../i18n';
import { createFormCorrection, describeAmount } from '../syncStatus/presenterParts';
import type { Presenters } from '../syncStatus/presenterTypes';
import { describeDifference } from './closingText';
import { CLOSINGS_SHEET } from './exportSheets';

const CLOSING_PRESENTERS: Presenters<typeof CLOSING_MUTATIONS> = {
  closeDay: {
    icon: 'fee',
    describeEntry: (input) => ({
      title: t('closings:closeDay.entry', { amount: formatRupees(input.countedPaise) }),
      details: [
        describeDifference(calculateCashDifference(input)).label,
        t('closings:list.handed', { amount: formatRupees(input.handedOverPaise) }),
        input.note,
      ],
    }),
    getActivityTitle: () => t('closings:closeDay.activity'),
    listActivityDetails: ({ details: { amountPaise, previousAmountPaise } }) =>
      amountPaise === undefined || previousAmountPaise === undefined
        ? []
        : [
            t('closings:closeDay.counted', { amount: formatRupees(amountPaise) }),
            describeDifference(amountPaise - previousAmountPaise).label,
          ],
    findCorrection(_input, context) {
      const correction = createFormCorrection('/close-day', context);
      return correction && { ...correction, label: t('closings:closeDay.again') };
    },
  },
  confirmHandover: {
    icon: 'fee',
    describeEntry: ({ receivedPaise }) => ({
      title: t(
        receivedPaise === null ? 'closings:handover.withdraw' : 'closings:confirmHandover.entry',
      ),
      details: [describeAmount(receivedPaise ?? undefined)],
    }),
    getActivityTitle: ({ details }) =>
      t(
        details.amountPaise === undefined
          ? 'closings:confirmHandover.withdrawn'
          : 'closings:confirmHandover.activity',
      ),
    findCorrection: () => null,
  },
};

export const CLOSING_PRESENTATION = {
  presenters: CLOSING_PRESENTERS,
  exportSheets: [CLOSINGS_SHEET],
};
