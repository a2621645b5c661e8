import { previewContent } from '../../../test/support/registerImport';
import { parseRoomHeading } from './roomHeadings';

test.each([
  ['Hall B', 'B', null],
  ['Room No. 2', 'R2', null],
  ['AC Hall', 'AC', null],
  ['Hall B (Morning)', 'B', 'Morning'],
])('%j names a room', (text, seatPrefix, shift) => {
  expect(parseRoomHeading(text)).toEqual({ seatPrefix, shift });
});

test.each(['Gyan Study Hall', 'Morning Hall', 'Tanu'])('%j names no room', (text) => {
  expect(parseRoomHeading(text)).toBeNull();
});

function previewTwoRooms(secondSeat: string) {
  return previewContent([
    'Seat,Name,Mobile',
    'Hall A',
    '1,Tanu,9000080001',
    'Hall B',
    `${secondSeat},Omar,9000080002`,
  ]);
}

test('rooms that repeat a seat number get their own seats, with a question', async () => {
  const { rows, notices } = await previewTwoRooms('1');

  expect(rows).toMatchObject([{ seat: 'A-1' }, { seat: 'B-1' }]);
  expect(notices).toEqual([expect.stringContaining('rooms that repeat')]);
});

test('rooms with different seat numbers keep them, without a question', async () => {
  const { rows, notices } = await previewTwoRooms('2');

  expect(rows).toMatchObject([{ seat: '1' }, { seat: '2' }]);
  expect(notices).toBeUndefined();
});
