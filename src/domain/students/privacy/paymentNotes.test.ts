import { paymentFieldsSchema } from '../../billing';
import { maskPaymentNote } from './paymentNotes';

test.each(['701012345678', 'UPI ref 701012345678, from father', 'UTR:101012345678'])(
  'the UPI reference in %j is kept',
  (note) => {
    expect(maskPaymentNote(note)).toBe(note);
  },
);

// The valid numbers are those that UIDAI publishes for testing.
test.each([
  ['999941057058', 'XXXXXXXX7058'],
  ['UPI ref 999971658847', 'UPI ref XXXXXXXX8847'],
  ['701012345678 / 999933119405', '701012345678 / XXXXXXXX9405'],
])('the valid Aadhaar number in %j is masked', (note, expectedNote) => {
  expect(maskPaymentNote(note)).toBe(expectedNote);
});

test.each([
  ['2345 6789 0123', 'XXXX XXXX 0123'],
  ['Aadhar 234567890123', 'Aadhar XXXXXXXX0123'],
  ['आधार 234567890123', 'आधार XXXXXXXX0123'],
])('the grouped or labelled number in %j is masked despite its checksum', (note, expectedNote) => {
  expect(maskPaymentNote(note)).toBe(expectedNote);
});

test("a payment's note is masked before it is stored", () => {
  const payment = { amountPaise: 500_00, mode: 'upi', paidOn: '2027-01-10', note: '999941057058' };

  expect(paymentFieldsSchema.parse(payment).note).toBe('XXXXXXXX7058');
});
