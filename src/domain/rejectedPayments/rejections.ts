export type RejectedPaymentRejection = {
  code: 'rejectedPaymentChanged';
  /** `null` when a part was recorded and the rest is still unresolved. */
  resolvedBy: string | null;
};
