import { createNewSeatsSchema } from './newSeatsSchema';

function buildSeatRecords(seatCount: number, isActive = true) {
  return Array.from({ length: seatCount }, (_, index) => ({
    id: `seat-${index}`,
    label: `S${index + 1}`,
    isActive,
    sequenceNumber: 1,
  }));
}

test('a range skips the seats that exist', () => {
  expect(createNewSeatsSchema(buildSeatRecords(2)).parse('S1-S4').newLabels).toEqual(['S3', 'S4']);
});

test('the label of an inactive seat points to reactivation', () => {
  const { error } = createNewSeatsSchema(buildSeatRecords(1, false)).safeParse('s1');
  expect(error?.issues[0]?.message).toBe(
    'S1 already exists. Look under “Not in use” to reactivate a seat.',
  );
});

test('a range past the limit says how many seats can be added', () => {
  const { error } = createNewSeatsSchema(buildSeatRecords(498)).safeParse('A1-A3');
  expect(error?.issues[0]?.message).toBe(
    'A library can have up to 500 seats in use. You can add 2 more seats.',
  );
});
