import { router } from 'expo-router';

import type { Collection } from '../../domain';

/** A snackbar can offer the receipt that is already open, which `push` would open twice. */
export function openReceipt(invoiceId: string): void {
  router.navigate(`/invoice/${invoiceId}/receipt`);
}

export function openInvoiceEditor(invoiceId: string): void {
  router.push(`/invoice/${invoiceId}/edit`);
}

export function openPaymentReceipt(paymentId: string): void {
  router.navigate(`/payment/${paymentId}/receipt`);
}

/** The one document that shows all of a payment: its invoice's receipt, unless it paid more. */
export function openPaymentProof(collection: Collection): void {
  const { allocations, heldPaymentId, depositPaise, advancePaise } = collection;
  const [first] = allocations;
  const paymentId = first?.paymentId ?? heldPaymentId;
  if (first && allocations.length === 1 && !depositPaise && !advancePaise) {
    openReceipt(first.invoiceId);
  } else if (paymentId) {
    openPaymentReceipt(paymentId);
  }
}
