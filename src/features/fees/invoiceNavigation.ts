import { router } from 'expo-router';

/** A snackbar can offer the receipt that is already open, which `push` would open twice. */
export function openReceipt(invoiceId: string): void {
  router.navigate(`/invoice/${invoiceId}/receipt`);
}

export function openInvoiceEditor(invoiceId: string): void {
  router.push(`/invoice/${invoiceId}/edit`);
}
