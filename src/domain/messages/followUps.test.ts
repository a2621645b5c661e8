import {
  buildDeparture,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { isReminderPending, listFollowUps } from './followUps';

async function createLibrary(students: [name: string, endDate: string, duePaise?: number][]) {
  const library = await createLibraryFixture({ seatCount: 10 });
  const studentIds = [];
  for (const [index, [name, endDate, duePaise = 0]] of students.entries()) {
    const { studentId } = await library.admitStudent({
      name,
      seatLabel: `S${index + 1}`,
      startDate: '2026-11-01',
      endDate,
      paidPaise: 800_00 - duePaise,
    });
    studentIds.push(studentId);
  }
  return { library, studentId: studentIds[0]! };
}

function listRows({ view, today }: LibraryFixture, canSeeDues = true) {
  return listFollowUps(view, today, canSeeDues).map(
    ({ reason, summary }) => `${reason}: ${summary.student.name}`,
  );
}

test('the most urgent students come first', async () => {
  const { library } = await createLibrary([
    ['Paid up', '2027-02-08'],
    ['8 days ago', '2027-01-02'],
    ['Owes 300', '2027-02-08', 300_00],
    ['Owes 800', '2027-02-08', 800_00],
    ['In 5 days', '2027-01-15'],
    ['Tomorrow', '2027-01-11'],
    ['7 days ago', '2027-01-03'],
    ['Yesterday', '2027-01-09'],
    ['Today', '2027-01-10'],
  ]);
  expect(listRows(library)).toEqual([
    'endsToday: Today',
    'justExpired: Yesterday',
    'justExpired: 7 days ago',
    'expiring: Tomorrow',
    'expiring: In 5 days',
    'feeDue: Owes 800',
    'feeDue: Owes 300',
    'expiredEarlier: 8 days ago',
  ]);
});

test('a student with two reasons is listed once', async () => {
  const { library } = await createLibrary([
    ['A', '2027-01-12', 300_00],
    ['B', '2026-12-01', 300_00],
  ]);
  expect(listRows(library)).toEqual(['expiring: A', 'feeDue: B']);
});

test('dues are no reason for a member who cannot see them', async () => {
  const { library } = await createLibrary([
    ['A', '2027-02-08', 300_00],
    ['B', '2026-12-01', 300_00],
  ]);
  expect(listRows(library, false)).toEqual(['expiredEarlier: B']);
});

test('a left student is followed up for their due', async () => {
  const { library, studentId } = await createLibrary([['A', '2027-01-12', 300_00]]);
  await library.acceptMutation(buildDeparture(studentId));
  expect(listRows(library)).toEqual(['feeDue: A']);
});

test('a reminder excludes the student for that day only', async () => {
  const { library, studentId } = await createLibrary([['A', '2027-01-12']]);
  await library.acceptMutation({ type: 'recordReminder', input: { studentId } });
  const student = library.getRecord('students', studentId);
  expect(isReminderPending(student, '2027-01-10')).toBe(false);
  expect(isReminderPending(student, '2027-01-11')).toBe(true);
});
