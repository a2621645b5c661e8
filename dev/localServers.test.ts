import { parsePortOffset } from './localServers';

test('an offset that gives the functions a port that browsers block is refused', () => {
  expect(() => parsePortOffset('60')).toThrow('gives functions port 5061, which browsers block');
});

test('an offset with no blocked port is accepted', () => {
  expect(parsePortOffset('100')).toBe(100);
});

test.each(['-1', '10000', 'one'])('the offset %s is refused', (offsetText) => {
  expect(() => parsePortOffset(offsetText)).toThrow('must be from 0 to 9999');
});
