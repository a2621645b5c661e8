/** Stored as `voidReason` when the app supplies the reason, so that it reads in any language. */
export const VOID_REASON_CODES = {
  erased: 'code:erased',
  corrected: 'code:corrected',
  cancelled: 'code:cancelled',
} as const;

export type VoidReasonCode = keyof typeof VOID_REASON_CODES;

const CODES_BY_REASON = new Map<string, VoidReasonCode>([
  [VOID_REASON_CODES.erased, 'erased'],
  [VOID_REASON_CODES.corrected, 'corrected'],
  [VOID_REASON_CODES.cancelled, 'cancelled'],
  // Release 1.0 stored this text.
  ['Reason erased', 'erased'],
]);

/** Returns `null` for a reason that a user typed. */
export function getVoidReasonCode(voidReason: string): VoidReasonCode | null {
  return CODES_BY_REASON.get(voidReason) ?? null;
}

/** Replaces a typed reason, which can hold personal details. A code stays. */
export function eraseVoidReason(voidReason: string): string {
  return VOID_REASON_CODES[getVoidReasonCode(voidReason) ?? 'erased'];
}
