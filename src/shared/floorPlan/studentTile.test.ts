import { describeStudent } from './studentTile';

const PAID_UP = {
  student: { name: 'Asha Rao' },
  status: 'active',
  dateKey: '2027-01-12',
  duePaise: 0,
  lateDays: 0,
  pause: null,
};

test.each([
  [{}, 'paid', 'Asha'],
  [{ status: 'expiring' }, 'expiring', '2 days'],
  [{ status: 'expiring', dateKey: '2027-01-10' }, 'expiring', 'Today'],
  [{ status: 'expiring', duePaise: 200_00 }, 'owing', '₹200'],
  [{ status: 'expired', lateDays: 4, duePaise: 200_00 }, 'late', '4d late'],
  [{ pause: {}, duePaise: 200_00 }, 'paused', 'Paused'],
])('a student with %j has the %s tile that reads %s', (overrides, appearance, caption) => {
  const tile = describeStudent({ ...PAID_UP, ...overrides }, '2027-01-10');
  expect(tile).toMatchObject({ appearance, caption });
});
