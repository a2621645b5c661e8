import { router } from 'expo-router';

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

/** The one document that shows all of a payment: its invoice's receipt, unless it paid several. */
export function openPaymentProof(parts: readonly { paymentId: string; invoiceId: string }[]): void {
  const [part] = parts;
  if (!part) return;
  if (parts.length > 1) openPaymentReceipt(part.paymentId);
  else openReceipt(part.invoiceId);
}
