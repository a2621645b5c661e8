import { previewContent } from '../../../test/support/registerImport';

async function listPeriods(headings: string, ...values: string[]) {
  const lines = values.map((text, index) => `Tanu,900008000${index},${text}`);
  const { rows, errors } = await previewContent([`Name,Mobile,${headings}`, ...lines]);
  expect(errors).toEqual([]);
  return rows.map(({ startDate, endDate, feePaise }) => [startDate, endDate, feePaise]);
}

test.each([
  [
    'Admission date,Next due,Rent per month',
    '07/03/2025,07/02/2027,900',
    '2027-01-07',
    '2027-02-06',
    900_00,
  ],
  ['DOJ,Valid till,Fee', '15/06/2026,14/01/2027,650', '2026-12-15', '2027-01-14', 650_00],
  ['DOJ,Valid till,Fee', '15/11/2026,14/02/2027,1800', '2026-11-15', '2027-02-14', 1800_00],
  [
    'DOJ,Valid till,Plan,Fee',
    '15/05/2026,14/02/2027,Quarterly,1500',
    '2026-11-15',
    '2027-02-14',
    1500_00,
  ],
  [
    'DOJ,Due date,Monthly fee,Paid',
    '15/11/2026,15/02/2027,600,1800',
    '2026-11-15',
    '2027-02-14',
    1800_00,
  ],
  ['Start,Due date,Monthly fee', '15/01/2026,15/01/2027,800', '2026-12-15', '2027-01-14', 800_00],
  ['Start,End,Monthly fee', '05/01/2027,04/04/2027,600', '2027-01-05', '2027-04-04', 1800_00],
  ['Start,Due date,Fee', '05/01/2027,04/02/2027,600', '2027-01-05', '2027-02-04', 600_00],
  [
    'DOJ,Renewed on,Till,Fee',
    '01/01/2025,05/01/2027,04/02/2027,600',
    '2027-01-05',
    '2027-02-04',
    600_00,
  ],
  ['DOJ,Fee', '31/08/2026,600', '2026-12-31', '2027-01-30', 600_00],
  ['DOJ,Last paid,Fee', '02/08/2026,04/11/2026,600', '2026-11-02', '2026-12-01', 600_00],
  ['Fee date,Fee', '03/01/2027,600', '2027-01-03', null, 600_00],
  ['DOJ,Months,Fee', '02/12/2026,3,1500', '2026-12-02', '2027-03-01', 1500_00],
  ['Period,Fee', '05/01/2027 - 04/02/2027,600', '2027-01-05', '2027-02-04', 600_00],
  ['From,To,Fee', '28/12,27/1,600', '2026-12-28', '2027-01-27', 600_00],
  ['From,To,Fee', '5 जनवरी,4 अक्टूबर,5400', '2027-01-05', '2027-10-04', 5400_00],
])('%s of %s runs from %s to %s', async (headings, values, ...expectedPeriod) => {
  expect(await listPeriods(headings, values)).toEqual([expectedPeriod]);
});

test('one fee beside spans of different lengths is monthly', async () => {
  const periods = await listPeriods(
    'Joined,Expiry,Fee',
    '20/10/2026,19/01/2027,1500',
    '20/09/2026,19/01/2027,1500',
  );

  expect(periods.map(([startDate]) => startDate)).toEqual(['2026-12-20', '2026-12-20']);
});

test('the year 2072 waits for an answer', async () => {
  const preview = await previewContent([
    'Name,Mobile,From,To',
    'Tanu,9000080001,05/01/2027,04/02/2072',
  ]);

  expect(preview).toEqual({
    rows: [],
    errors: [{ rowNumber: 2, reason: expect.stringContaining('years away') }],
    notices: [expect.stringContaining('Is it right?')],
  });
});
