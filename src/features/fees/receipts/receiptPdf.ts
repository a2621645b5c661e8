import { runInLanguage, t } from '../../../i18n';
import {
  buildDocumentHtml,
  buildTableHtml,
  buildValueListHtml,
  type TableRow,
} from '../../../shared/documents/documentHtml';
import { buildHtml } from '../../../shared/documents/html';
import type { Receipt } from './receipt';

function buildPaymentsHtml({ payments, paidText }: Receipt) {
  if (payments.length === 0) return buildHtml`<p>${t('fees:nothingPaid')}</p>`;
  const rows = payments.map(({ dateText, modeText, amountText, isVoided }): TableRow => ({
    cells: [
      dateText,
      isVoided ? t('fees:receipt.voidedMode', { mode: modeText }) : modeText,
      amountText,
    ],
    appearance: isVoided ? 'voided' : undefined,
  }));
  return buildTableHtml(
    [
      { title: t('fees:receipt.date') },
      { title: t('fees:receipt.mode') },
      { title: t('fees:amount'), format: 'number' },
    ],
    [...rows, { cells: [t('fees:paid'), '', paidText], appearance: 'total' }],
  );
}

export function buildReceiptHtml(receipt: Receipt): string {
  const { library, title, numberText, details, charges, outcome, balance } = receipt;
  return runInLanguage(library.studentLanguage, () =>
    buildDocumentHtml({
      library,
      title,
      subtitle: numberText,
      notice: receipt.isPendingSync ? t('fees:receipt.pendingNotice') : null,
      body: buildHtml`
      ${buildValueListHtml('facts', details)}
      ${buildValueListHtml('figures', [...charges, outcome, balance])}
      <h2>${t('fees:payments')}</h2>
      ${buildPaymentsHtml(receipt)}`,
      footnote: t('fees:receipt.issuedBy', { date: receipt.issuedDateText, library: library.name }),
    }),
  );
}
