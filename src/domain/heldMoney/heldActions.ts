import type { CollectTarget } from '../billing/collecting/collectTarget';
import { allocatePayment } from '../billing/invoices/invoices';
import type { HeldKind } from '../billing/records';
import type { HeldSettlementAmounts } from './heldSettlement';

export type HeldAction = 'apply' | 'return' | 'keep';

/** Applying comes first while something is due. */
export function listHeldActions({ duePaise }: CollectTarget): [HeldAction, ...HeldAction[]] {
  return duePaise > 0 ? ['apply', 'return', 'keep'] : ['return', 'keep'];
}

export interface HeldChoice {
  kind: HeldKind;
  action: HeldAction;
}

export function getHeldActionLimit(target: CollectTarget, { kind, action }: HeldChoice): number {
  const heldPaise = target.heldBalances[kind];
  return action === 'apply' ? Math.min(heldPaise, target.duePaise) : heldPaise;
}

/** The settlement that does one thing with `amountPaise` of one balance. */
export function buildHeldAction(
  { heldBalances, invoices }: CollectTarget,
  { kind, action }: HeldChoice,
  amountPaise: number,
): HeldSettlementAmounts {
  return {
    expectedBalances: { [kind]: heldBalances[kind] },
    allocations: action === 'apply' ? (allocatePayment(invoices, amountPaise) ?? []) : [],
    keptPaise: action === 'keep' ? amountPaise : 0,
    returnedPaise: action === 'return' ? amountPaise : 0,
  };
}
