export interface BreakdownItem<Code extends string> {
  /** A payment mode or an expense category. */
  code: Code;
  /** Negative for a mode in which more was refunded than collected. */
  amountPaise: number;
}

/** The largest amount first, without zero amounts. */
export function listBreakdownItems<Code extends string>(
  paiseByCode: Record<Code, number>,
): BreakdownItem<Code>[] {
  return (Object.keys(paiseByCode) as Code[])
    .map((code) => ({ code, amountPaise: paiseByCode[code] }))
    .filter(({ amountPaise }) => amountPaise !== 0)
    .sort((first, second) => second.amountPaise - first.amountPaise);
}
