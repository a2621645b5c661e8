import readXlsxFile from 'read-excel-file/universal';

import {
  buildSheetContent,
  defineDateColumn,
  defineNumberColumn,
  defineTextColumn,
} from '../sheetCells';
import { writeWorkbook } from './writeWorkbook';

async function writeAndReadColumn(defineColumn, values) {
  const content = buildSheetContent(values, [defineColumn('Value', (value) => value)]);
  const [{ data }] = await readXlsxFile(await writeWorkbook([{ name: 'Sheet', ...content }]));
  return data.slice(1).flat();
}

test('markup, quotes, line breaks and Devanagari stay text', async () => {
  const texts = ['<b>A & B</b>', `D'Souza "Jr"`, 'Room 4\nStation Road', 'मीरा'];

  expect(await writeAndReadColumn(defineTextColumn, texts)).toEqual(texts);
});

test('a control character is left out, so that the file stays valid XML', async () => {
  expect(await writeAndReadColumn(defineTextColumn, ['Asha\u0000\u000b Rao'])).toEqual([
    'Asha Rao',
  ]);
});

test('a date is read as the same calendar date', async () => {
  expect(await writeAndReadColumn(defineDateColumn, ['2028-02-29'])).toEqual([
    new Date('2028-02-29T00:00:00Z'),
  ]);
});

test('rows keep their order across batches', async () => {
  const numbers = Array.from({ length: 1001 }, (_value, index) => index);

  expect(await writeAndReadColumn(defineNumberColumn, numbers)).toEqual(numbers);
});

test('sheets that each take less than a time slice still report progress together', async () => {
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const slowColumn = defineNumberColumn('Value', () => (nowMs += 30));
  const sheets = ['A', 'B'].map((name) => ({ name, ...buildSheetContent([0], [slowColumn]) }));
  const onProgress = jest.fn();

  await writeWorkbook(sheets, onProgress).finally(() => clock.mockRestore());

  expect(onProgress).toHaveBeenCalledTimes(1);
});
