import { router } from 'expo-router';

export function openReceipt(invoiceId: string): void {
  router.push(`/invoice/${invoiceId}/receipt`);
}

export function openInvoiceEditor(invoiceId: string): void {
  router.push(`/invoice/${invoiceId}/edit`);
}
