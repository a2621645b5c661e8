import { buildFormHref, parseSeatPreset } from './formRoutes';

test.each([null, undefined, 'morning'])('a link keeps the shiftId %s', (shiftId) => {
  const href = buildFormHref('/student/new', { seatId: 'seat', shiftId });
  const parameters = Object.fromEntries(new URLSearchParams(href.split('?')[1]));

  expect(parseSeatPreset(parameters)).toEqual({ seatId: 'seat', shiftId });
});
