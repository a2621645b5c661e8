import { printToFileAsync } from 'expo-print';

import { writeCacheFile } from '../../../../test/support/writeCacheFile';
import { pdf } from './pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('renders A4 pages and resolves with the base64 content', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf', base64: 'JVBERi0=' });

  expect(await pdf.renderPdf('<p>Receipt</p>')).toBe('JVBERi0=');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Receipt</p>', width: 595, height: 842, base64: true }),
  );
});

test("ignores the phone's font size", async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf', base64: 'JVBERi0=' });

  await pdf.renderPdf('<p>Report</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('rejects when the result has no content', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf' });

  await expect(pdf.renderPdf('<p>Receipt</p>')).rejects.toThrow('no base64 content');
});

test("removes expo-print's output file", async () => {
  const outputFile = writeCacheFile('Print');
  printToFileAsync.mockResolvedValue({ uri: outputFile.uri, base64: 'JVBERi0=' });

  await pdf.renderPdf('<p>Receipt</p>');

  expect(outputFile.exists).toBe(false);
});
