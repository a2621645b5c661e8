import { buildCallUrl, buildWhatsAppUrls } from './contactLinks';

const PHONE_NUMBER = { countryCode: '+91', mobile: '9123400001' };

test('a call link has the country code', () => {
  expect(buildCallUrl(PHONE_NUMBER)).toBe('tel:+919123400001');
});

test('WhatsApp links use the library’s country code without its plus sign', () => {
  expect(buildWhatsAppUrls({ ...PHONE_NUMBER, countryCode: '+977' }, 'Hi')).toEqual({
    appUrl: 'whatsapp://send?phone=9779123400001&text=Hi',
    webUrl: 'https://wa.me/9779123400001?text=Hi',
  });
});

test('an empty message adds no text parameter', () => {
  expect(buildWhatsAppUrls(PHONE_NUMBER, '')).toEqual({
    appUrl: 'whatsapp://send?phone=919123400001',
    webUrl: 'https://wa.me/919123400001',
  });
});

test.each([
  ['Read & Rise', 'Read%20%26%20Rise'],
  ['मीरा', '%E0%A4%AE%E0%A5%80%E0%A4%B0%E0%A4%BE'],
  ['₹300', '%E2%82%B9300'],
  ['one\ntwo', 'one%0Atwo'],
  ['#1 +50% ?phone=0', '%231%20%2B50%25%20%3Fphone%3D0'],
])('%j is encoded as %s', (text, expectedEncoding) => {
  expect(buildWhatsAppUrls(PHONE_NUMBER, text)).toEqual({
    appUrl: `whatsapp://send?phone=919123400001&text=${expectedEncoding}`,
    webUrl: `https://wa.me/919123400001?text=${expectedEncoding}`,
  });
});
