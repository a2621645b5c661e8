import { useState } from 'react';

import {
  getExpectedMemberships,
  isUnreleased,
  listUnstartedPeriods,
  planDeparture,
  sumAmounts,
  type HeldMoneyChoice,
  type MutationInput,
  type StudentDetail,
  type StudentPeriod,
} from '../../../domain';
import { buildLockerReturn } from '../../../domain/lockers';
import { useAccess } from '../../../hooks/useLibrary';
import { useRecordId } from '../../../hooks/useRecordId';
import { useToday } from '../../../hooks/useToday';
import { useSettlement } from './useSettlement';

interface DepartureChoices {
  /** The unstarted renewals that are not cancelled. */
  keptIds: readonly string[];
  dues: 'keep' | 'waive';
  heldMoney: HeldMoneyChoice;
  isLockerReturned: boolean;
}

const DEFAULT_CHOICES: DepartureChoices = {
  keptIds: [],
  dues: 'keep',
  heldMoney: 'return',
  isLockerReturned: true,
};

/** The choices of the Mark left sheet, and what they settle. Without `fees`, no money moves. */
export function useDeparture(detail: StudentDetail) {
  const { summary, records, locker } = detail;
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const settlementId = useRecordId();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);

  const unstartedPeriods = listUnstartedPeriods(detail, today);
  const cancelledPeriods = unstartedPeriods.filter(
    ({ membership }) => !choices.keptIds.includes(membership.id),
  );
  const settlement = useSettlement(records, cancelledPeriods, { canKeepAsAdvance: false });
  const cancellation = { cancelledPeriods, settlementKind: settlement.kind };
  const heldMoney = hasFeeAccess ? choices.heldMoney : 'hold';
  const plan = planDeparture(detail, { ...cancellation, heldMoney });
  const remainingDues = hasFeeAccess ? plan.remainingDues : [];
  const waivers = choices.dues === 'waive' ? remainingDues : [];
  const refundedPaise = settlement.kind === 'refund' ? settlement.amountPaise : 0;
  const mode = settlement.mode === 'advance' ? 'cash' : settlement.mode;

  function updateChoices(changes: Partial<DepartureChoices>) {
    setChoices({ ...choices, ...changes });
  }

  function setCancelled({ membership: { id } }: StudentPeriod, isCancelled: boolean) {
    const otherIds = choices.keptIds.filter((keptId) => keptId !== id);
    updateChoices({ keptIds: isCancelled ? otherIds : [...otherIds, id] });
  }

  function buildInput(): MutationInput<'markStudentLeft'> {
    const { heldSettlement } = plan;
    const paidOn = refundedPaise > 0 ? settlement.paidOn : today;
    return {
      studentId: summary.student.id,
      expectedMemberships: getExpectedMemberships(records.memberships.filter(isUnreleased)),
      cancellations: settlement.buildCancellations(),
      waivers,
      ...(heldSettlement && {
        heldSettlement: { ...heldSettlement, id: settlementId, mode, paidOn, note: '' },
      }),
      ...(locker && choices.isLockerReturned && { lockerReturn: buildLockerReturn(locker) }),
    };
  }

  return {
    choices,
    updateChoices,
    unstartedPeriods,
    cancelledPeriods,
    setCancelled,
    settlement,
    heldBalances: plan.heldBalances,
    heldProposal: hasFeeAccess
      ? planDeparture(detail, { ...cancellation, heldMoney: 'return' }).heldSettlement
      : null,
    remainingDues,
    waivedPaise: sumAmounts(waivers),
    refundedPaise,
    /** Refunded renewals and returned held money go back together. */
    paidOut: { amountPaise: refundedPaise + (plan.heldSettlement?.returnedPaise ?? 0), mode },
    buildInput,
  } as const;
}

export type Departure = ReturnType<typeof useDeparture>;
