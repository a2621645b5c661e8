import { hasShiftOverlap } from './shifts';

function parseHours(hoursText: string) {
  const [startTime, endTime] = hoursText.split('–');
  return { startTime, endTime };
}

test.each([
  ['06:00–14:00', '14:00–22:00', false],
  ['10:00–16:00', '06:00–14:00', true],
  ['10:00–16:00', '14:00–22:00', true],
  ['22:00–06:00', '05:00–11:00', true],
  ['22:00–06:00', '06:00–14:00', false],
  ['22:00–06:00', '23:00–01:00', true],
  ['18:00–00:00', '00:00–06:00', false],
  ['06:00–14:00', '06:00–14:00', true],
])('hasShiftOverlap of %s and %s is %s in either order', (firstText, secondText, expected) => {
  expect(hasShiftOverlap(parseHours(firstText), parseHours(secondText))).toBe(expected);
  expect(hasShiftOverlap(parseHours(secondText), parseHours(firstText))).toBe(expected);
});
