import { embedFonts } from './embedFonts';

const pdf = { renderPdf: jest.fn(), readFontBase64: async () => 'AAEAAA==' };

test('a document with a Hindi name carries three font faces', async () => {
  const html = await embedFonts('<head></head><p>मीरा</p>', pdf);
  expect(html.match(/url\(data:font\/ttf;base64,AAEAAA==\)/g)).toHaveLength(3);
});

test('an English document carries no font', async () => {
  expect(await embedFonts('<head></head><p>Meera</p>', pdf)).toBe('<head></head><p>Meera</p>');
});
