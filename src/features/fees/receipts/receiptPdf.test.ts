import { buildVoid, createLibraryFixture } from '../../../../test/support/libraryFixture';
import { getReceipt } from '../../../domain';
import { buildInvoiceReceipt } from './receipt';
import { buildReceiptHtml } from './receiptPdf';

test('escapes the names of the student and the library', async () => {
  const library = await createLibraryFixture({ name: '<i>Hall</i>' });
  const { invoiceId } = await library.admitStudent({ name: '<b>A & B</b>' });

  const html = buildReceiptHtml(
    buildInvoiceReceipt(getReceipt(library.view, library.today, invoiceId)!),
  );

  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  expect(html).not.toMatch(/<[bi]>/);
});

test('marks a voided payment', async () => {
  const library = await createLibraryFixture();
  const { invoiceId, paymentId } = await library.admitStudent({ paidPaise: 500_00 });
  await library.acceptMutation(buildVoid(paymentId));

  const html = buildReceiptHtml(
    buildInvoiceReceipt(getReceipt(library.view, library.today, invoiceId)!),
  );

  expect(html).toMatch(/<tr class="voided">.*Cash \(voided\).*₹500/);
});
