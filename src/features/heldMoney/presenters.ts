import { formatRupees, sumAmounts, type ActivityDetails } from '../../domain';
import type { HELD_MONEY_MUTATIONS, HeldSettlement } from '../../domain/heldMoney';
import { formatPaymentPhrase, t } from '../../i18n';
import type { Detail, Presenters } from '../syncStatus/presenterTypes';

export function listSettledAmounts({ paidPaise, keptPaise, returnedPaise, mode }: ActivityDetails) {
  return [
    paidPaise && t('heldMoney:settled.applied', { amount: formatRupees(paidPaise) }),
    keptPaise && t('heldMoney:settled.kept', { amount: formatRupees(keptPaise) }),
    returnedPaise &&
      mode &&
      t('heldMoney:settled.returned', {
        payment: formatPaymentPhrase({ amountPaise: returnedPaise, mode }),
      }),
  ];
}

/** ₹200 applied to dues, ₹100 in cash returned */
export function describeHeldSettlement(settlement: HeldSettlement): Detail[] {
  return listSettledAmounts({ ...settlement, paidPaise: sumAmounts(settlement.allocations) });
}

const HELD_MONEY_PRESENTERS: Presenters<typeof HELD_MONEY_MUTATIONS> = {
  settleHeldMoney: {
    icon: 'fee',
    describeEntry: (input, { name }) => ({
      title: t('heldMoney:settle.entry', { name }),
      details: [...describeHeldSettlement(input), input.note],
    }),
    getActivityTitle: ({ name }) => t('heldMoney:settle.activity', { name }),
    listActivityDetails: ({ details }) => listSettledAmounts(details),
    findCorrection: ({ studentId }, { view }) =>
      view.getRecord('students', studentId)
        ? { label: t('heldMoney:open'), href: `/student/${studentId}/held-money` }
        : null,
  },
};

export const HELD_MONEY_PRESENTATION = { presenters: HELD_MONEY_PRESENTERS, exportSheets: [] };
