import { CATALOGUES } from './catalogues';
import { runInLanguage, t } from './translate';

function listPlaceholders(language) {
  return Object.entries(CATALOGUES).flatMap(([namespace, texts]) =>
    Object.entries(texts[language]).flatMap(([key, text]) =>
      [...new Set(text.match(/\{\{\w+\}\}/g))]
        .filter((placeholder) => placeholder !== '{{count}}')
        .map((placeholder) => `${namespace}:${key} ${placeholder}`),
    ),
  );
}

test('each Hindi text has the placeholders of its English text', () => {
  expect(listPlaceholders('hi').sort()).toEqual(listPlaceholders('en').sort());
});

test.each([
  ['en', 1, '1 seat'],
  ['en', 123456, '1,23,456 seats'],
  ['hi', 1, '1 सीट'],
  ['hi', 2, '2 सीटें'],
])('in %s, a count of %d reads %s', (language, count, expectedText) => {
  expect(runInLanguage(language, () => t('common:seatCount', { count }))).toBe(expectedText);
});

test('a value that looks like a placeholder or a nested key stays literal', () => {
  expect(t('students:rejection.duplicateMobile', { name: '$t(common:save) {{name}} $&' })).toBe(
    'This mobile number belongs to $t(common:save) {{name}} $&.',
  );
});
