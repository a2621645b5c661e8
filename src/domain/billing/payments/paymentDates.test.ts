import {
  buildManager,
  buildMember,
  buildPayment,
  createLibraryFixture,
} from '../../../../test/support/libraryFixture';
import { toDate } from '../../common/dates';
import type { MutationContext } from '../../mutations/definition';
import { checkPaymentDate, pickLateArrival } from './paymentDates';

const manager = buildManager(['fees']);

/** A manager's entry, in a library that was created on 1 January 2027. */
function createContext(deviceDate: string, serverDate = deviceDate): MutationContext {
  return {
    member: manager,
    today: deviceDate,
    createdAtMs: toDate(deviceDate).getTime(),
    server: {
      nowMs: toDate(serverDate).getTime(),
      libraryCreatedAtMs: toDate('2027-01-01').getTime(),
    },
  };
}

test('a manager can date money 7 days back', () => {
  expect(checkPaymentDate('2027-01-03', createContext('2027-01-10'))).toBeNull();
});

test('a manager cannot date money 8 days back', () => {
  expect(checkPaymentDate('2027-01-02', createContext('2027-01-10'))?.rejection).toEqual({
    code: 'paymentDateTooEarly',
    earliestDate: '2027-01-03',
  });
});

test('the owner can date money in any earlier year', () => {
  expect(
    checkPaymentDate('2019-05-01', { ...createContext('2027-01-10'), member: buildMember() }),
  ).toBeNull();
});

test('an entry that syncs six weeks late keeps its date', () => {
  expect(checkPaymentDate('2027-01-10', createContext('2027-01-10', '2027-02-21'))).toBeNull();
});

test('a device date from before the library existed does not move the limit', () => {
  expect(
    checkPaymentDate('2019-05-01', createContext('2019-05-01', '2027-01-10'))?.rejection,
  ).toMatchObject({ code: 'paymentDateTooEarly' });
});

test('a device date from before the invoice existed does not move the limit', async () => {
  const library = await createLibraryFixture();
  const admission = await library.admitStudent();
  const payment = buildPayment({ ...admission, amountPaise: 800_00, paidOn: '2026-12-20' });

  expect(await library.getRejection(payment, { member: manager, today: '2026-12-20' })).toEqual({
    code: 'paymentDateTooEarly',
    earliestDate: '2027-01-03',
  });
});

test('money that arrives weeks after its device time is marked with the server time', () => {
  expect(pickLateArrival(createContext('2027-01-10', '2027-02-21'))).toEqual({
    arrivedAtMs: toDate('2027-02-21').getTime(),
  });
});

test('money that arrives on its day is not marked', () => {
  expect(pickLateArrival(createContext('2027-01-10'))).toEqual({});
});
