import { formatRupees } from '../../domain';

/** `null` is an amount that the register does not give. */
export interface RowAmounts {
  feePaise: number | null;
  discountPaise: number;
  earlierDuePaise: number;
  paidPaise: number | null;
  balancePaise: number | null;
}

export function calculateRowTotal(amounts: RowAmounts, feePaise: number): number {
  return feePaise + amounts.earlierDuePaise - amounts.discountPaise;
}

/** Derives the fee or the paid amount from the others, where the row allows it. */
export function completeAmounts(amounts: RowAmounts): RowAmounts {
  const { feePaise, paidPaise, balancePaise } = amounts;
  if (balancePaise === null) return amounts;
  if (feePaise === null && paidPaise !== null)
    return { ...amounts, feePaise: paidPaise + balancePaise - calculateRowTotal(amounts, 0) };
  if (feePaise !== null && paidPaise === null)
    return { ...amounts, paidPaise: calculateRowTotal(amounts, feePaise) - balancePaise };
  return amounts;
}

/** Says, in the user's words, why the balance of completed `amounts` cannot be right. */
export function describeBalanceMismatch(amounts: RowAmounts): string | null {
  const { feePaise, paidPaise, balancePaise } = amounts;
  if (feePaise === null || paidPaise === null || balancePaise === null) return null;
  if (feePaise < 0)
    return 'The earlier dues are more than the paid amount and the balance together.';
  const totalPaise = calculateRowTotal(amounts, feePaise);
  const [totalText, balanceText] = [totalPaise, balancePaise].map(formatRupees);
  if (paidPaise < 0) return `The balance of ${balanceText} is more than the fee of ${totalText}.`;
  if (totalPaise - paidPaise === balancePaise) return null;
  return `A fee of ${totalText} with ${formatRupees(paidPaise)} paid does not leave a balance of ${balanceText}.`;
}
