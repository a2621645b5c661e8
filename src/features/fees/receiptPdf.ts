import type { Receipt } from '../../domain';
import {
  buildDocumentHtml,
  buildTableHtml,
  buildValueListHtml,
  type TableRow,
} from '../documents/documentHtml';
import { buildHtml } from '../documents/html';

const PENDING_RECEIPT_NOTICE = 'This receipt includes changes that have not synced yet.';

function buildPaymentsHtml({ payments, paid }: Receipt) {
  if (payments.length === 0) return buildHtml`<p>Nothing has been paid yet.</p>`;
  const rows = payments.map(({ dateText, modeText, amountText, isVoided }): TableRow => ({
    cells: [dateText, isVoided ? `${modeText} (voided)` : modeText, amountText],
    appearance: isVoided ? 'voided' : undefined,
  }));
  return buildTableHtml(
    [{ title: 'Date' }, { title: 'Mode' }, { title: 'Amount', format: 'number' }],
    [...rows, { cells: [paid.label, '', paid.value], appearance: 'total' }],
  );
}

export function buildReceiptHtml(receipt: Receipt): string {
  const { library, numberText, details, charges, paid, balance, issuedText } = receipt;
  return buildDocumentHtml({
    library,
    title: 'Receipt',
    subtitle: numberText,
    notice: receipt.isPendingSync ? PENDING_RECEIPT_NOTICE : null,
    body: buildHtml`
      ${buildValueListHtml('facts', details)}
      ${buildValueListHtml('figures', [...charges, paid, balance])}
      <h2>Payments</h2>
      ${buildPaymentsHtml(receipt)}`,
    footnote: `${issuedText} by ${library.name}.`,
  });
}
