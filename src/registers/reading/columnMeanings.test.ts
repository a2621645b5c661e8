import { previewContent } from '../../../test/support/registerImport';

function previewRow(headings: string, values: string) {
  return previewContent([`Name,Mobile,${headings}`, `Tanu,9000080001,${values}`]);
}

test.each([
  ['is_active', 'false', { status: 'left' }],
  ['Morning,Afternoon,Evening', 'Y,,✓', { shift: 'Morning + Evening' }],
  ['Shift,Morning', 'Night,Y', { shift: 'Night' }],
  ['Start Time,End Time', '06:00 AM,12:00 PM', { shift: '06:00 AM - 12:00 PM' }],
  ['Fee,1st Installment,2nd Installment', '1800,1000,500', { paidPaise: 1500_00 }],
  ['Fee,Cash,Online', '800,,600', { paidPaise: 600_00, mode: 'upi' }],
  ['Fee,Cash,Online,Total paid', '800,300,300,600', { paidPaise: 600_00 }],
  ['Fee,Advance', '800,500', { paidPaise: 500_00 }],
  ['Fee,Total paid,Last payment amount', '600,4800,600', { paidPaise: 600_00 }],
  ['Fee,Paid upto', '600,19/01/2027', { endDate: '2027-01-19', paidPaise: 600_00 }],
  ['DOJ,Fee,Paid upto', '03/06/2026,600,Jan-27', { startDate: '2027-01-03', paidPaise: 600_00 }],
  ['DOJ,Last paid month', '20/08/2026,November', { startDate: '2026-11-20' }],
  ['Fee,Nov,Dec,Jan', '600,600,Left,', { status: 'left', startDate: '2026-11-01' }],
  ['Select shift,Which exam are you preparing for?', 'Night,SSC', { shift: 'Night', exam: 'SSC' }],
  ['Fee,Status', '600,बाकी है', { paidPaise: 0 }],
  ['Fee,Status', '600,Fee Due', { paidPaise: 0 }],
  ['End', '4 फ़र॰ 2027', { endDate: '2027-02-04' }],
  ['Start,Duration', '01/06/2026,2 Years', { endDate: '2028-05-31' }],
  ['Start,Duration', '05/01/2027,2 weeks', { endDate: '2027-01-18' }],
  ['Start,Duration', '01/01/2027,1.5 months', { endDate: '2027-02-14' }],
  ['Start date,Due date,Fee', '20/10/2026,20/01/2027,800', { startDate: '2026-12-20' }],
  ['DOJ,Status', '01/08/2026,Left', { startDate: '2026-08-01' }],
  ['Fee,Paid,Balance', '600,No,0', { paidPaise: null }],
  ['Fee,Paid,Status', '600,0,Paid', { paidPaise: null }],
])('%s above %s gives %j', async (headings, values, row) => {
  expect((await previewRow(headings, values)).rows).toMatchObject([row]);
});

test.each(['TBD', '0', 'Not fixed', 'No seat allotted', 'सीट नहीं'])(
  'the seat %s is none',
  async (seat) => {
    expect((await previewRow('Seat', seat)).rows).toMatchObject([{ seat: '', isUnreserved: true }]);
  },
);

test('two seats in one cell are listed to fix', async () => {
  const { errors } = await previewRow('Seat', '12 & 13');

  expect(errors).toMatchObject([{ reason: 'Seat “12 & 13” names more than one. Keep one.' }]);
});

test('“(left)” after a name is the student’s status', async () => {
  const { rows } = await previewContent(['Name,Mobile', 'Tanu (left),9000080001']);

  expect(rows).toMatchObject([{ name: 'Tanu', status: 'left' }]);
});

test('a month with a date and an amount column gives both', async () => {
  const { rows } = await previewContent([
    'Name,Mobile,Fee,Dec,,Jan,',
    'Name,Mobile,Fee,Date,Amount,Date,Amount',
    'Tanu,9000080001,600,04/12/2026,600,05/01/2027,400',
  ]);

  expect(rows).toMatchObject([{ feePaise: 600_00, paidPaise: 400_00, paidOn: '2027-01-05' }]);
});

test.each([
  ['Jan Amount,Jan Date', '400,'],
  ['Jan Amount,Jan Date', '400,5'],
  ['Jan Date,Jan Amount', '5,400'],
  ['Jan Fee,Jan Paid', '600,400'],
  ['Jan Paid,Jan Fee', '400,600'],
])('of the columns %s above %s, the payment is ₹400', async (headings, values) => {
  const { rows } = await previewRow(`Fee,${headings}`, `600,${values}`);

  expect(rows).toMatchObject([{ feePaise: 600_00, paidPaise: 400_00 }]);
});

test('a column of rooms tells their repeated seats apart', async () => {
  const { rows } = await previewContent([
    'Name,Mobile,Hall,Seat',
    'Tanu,9000080001,AC,1',
    'Omar,9000080002,2,1',
  ]);

  expect(rows.map(({ seat }) => seat)).toEqual(['AC-1', 'R2-1']);
});

test('of a student’s receipts, the latest is their row', async () => {
  const { rows } = await previewContent([
    'Date,Name,Mobile,Amount',
    '04/12/2026,Tanu,9000080001,600',
    '03/01/2027,Tanu,9000080001,650',
  ]);

  expect(rows).toMatchObject([{ feePaise: 650_00 }]);
});
