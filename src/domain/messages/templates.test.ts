import { templateFieldsSchema } from './records';
import { STARTER_TEMPLATES } from './starterTemplates';
import { getTemplateLanguage, listUnknownPlaceholders, renderTemplate } from './templates';

const values = { name: 'मीरा', seat: 'S1', due: '₹300', end_date: '8 Feb', library: 'Read & Rise' };

describe('renderTemplate', () => {
  test('fills every placeholder and keeps line breaks', () => {
    const message = renderTemplate('{name}, {seat}\n{due} by {end_date}\n{library}', values);
    expect(message).toBe('मीरा, S1\n₹300 by 8 Feb\nRead & Rise');
  });

  test.each(['{due}', '$& $1'])('keeps the value %s literal', (name) => {
    expect(renderTemplate('{name}', { ...values, name })).toBe(name);
  });

  test('accepts a placeholder that the keyboard capitalised or spaced', () => {
    expect(renderTemplate('{Name} { seat }', values)).toBe('मीरा S1');
  });

  test('leaves an unknown placeholder as typed', () => {
    expect(renderTemplate('{fee} {constructor}', values)).toBe('{fee} {constructor}');
  });
});

test('listUnknownPlaceholders lists each unknown placeholder once', () => {
  expect(listUnknownPlaceholders('{name} {fee} {enddate} {fee}')).toEqual(['{fee}', '{enddate}']);
});

test.each([
  ['Seat {{seat}} is yours', '{{seat}}'],
  ['{due is pending, {name}', '{due'],
  ['{name}, due} is pending', 'due}'],
  ['Seat {seat}}', '{seat}}'],
])('listUnknownPlaceholders flags the malformed placeholder in %j', (body, expectedText) => {
  expect(listUnknownPlaceholders(body)).toEqual([expectedText]);
});

test.each([
  ['नमस्ते {name}, UPI से {due} जमा करें', 'hi'],
  ['नमस्ते {name}, please pay by {end_date}', 'en'],
])('the language of %j is %s', (body, expectedLanguage) => {
  expect(getTemplateLanguage(body)).toBe(expectedLanguage);
});

test.each(STARTER_TEMPLATES)('the starter template $title is valid', (template) => {
  expect(templateFieldsSchema.parse(template)).toEqual(template);
  expect(listUnknownPlaceholders(template.body)).toEqual([]);
});
