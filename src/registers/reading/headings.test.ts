import { LANGUAGES } from '../../domain';
import { runInLanguage } from '../../i18n';
import { getFieldLabel } from '../problemText';
import { recognizeColumns } from './columns';
import { REGISTER_FIELDS } from './fields';
import { recognizeHeading } from './headings';

const HEADINGS_BY_FIELD = {
  name: "Student's Name|NAME OF THE CANDIDATE|studentName|छात्र का नाम|Naam|Name / नाम|Member",
  mobile: 'Mob. No.|contact_number|mobileno|M.No|Phone (WhatsApp)|मो. नं.|फ़ोन नंबर|Mobile 1',
  altMobile: 'Mobile 2|Alt. No.|Emergency contact|दूसरा नंबर',
  guardianName: "Father's Name|F. Name|S/O|Pita ka naam|अभिभावक का नाम|Father / Guardian",
  guardianMobile: "Parent's contact no|fatherPhone|पिता का मोबाइल",
  exam: 'Preparing for|Target exam|Course|तैयारी',
  idNumber: 'Aadhar No.|Aadhaar Card Number|आधार संख्या|ID proof no',
  seat: 'Seat No.|Allotted seat|Table #|Cabin|सीट संख्या',
  shift: 'Batch|Shift name|Slot|पाली|शिफ़्ट',
  startDate: 'Valid From|Membership start|Date (From)|Last renewal|प्रारंभ तिथि|Kab se',
  endDate:
    'Valid Upto|Date of Expiry|Paid till|subscription_end_date|समाप्ति दिनांक|Kab tak|Last date',
  dueDate: 'Due Date|Next payment date|Fee due on|Next due|देय तिथि|अगली तारीख',
  joinedOn: 'D.O.J.|Date of Admission|Joining Dt.|Registered on|दाखिला दिनांक|Pravesh tithi',
  paidOn: 'Payment date|Last paid on|जमा तिथि',
  fee: 'Total Fees|Fees Total|Fee (Rs.)|Amount|Net payable|कुल शुल्क|Kiraya',
  monthlyFee: 'Monthly Fee (INR)|Fee per month|Rent / month|मासिक शुल्क',
  paid: 'Fees Paid|Paid Fees|Amt. Recd.|Fee deposited|जमा राशि|Jama',
  balance: 'Fees Pending|Pending Fees|Bal. Amt.|Dues|शेष राशि|बाकी फ़ीस|Baki',
  earlierDue: 'Previous balance|Arrears|Pichla baki|पुराना बकाया',
  deposit: 'Security Deposit|Caution money|Deposit (refundable)|जमानत राशि',
  registrationFee: 'Admission fee|Reg. charges|प्रवेश शुल्क',
  locker: 'Locker No.|लॉकर',
  lockerFee: 'Locker rent|Locker charges',
  month: 'Oct|March 2027|Fee Nov-26|दिसम्बर|Sept',
};

test.each(Object.entries(HEADINGS_BY_FIELD))('%s is found by its words', (field, text) => {
  const headings = text.split('|');

  expect(headings.filter((heading) => recognizeHeading(heading)?.field !== field)).toEqual([]);
});

test.each(['S.No', 'Student ID', 'ID Card No', 'Late fee', 'Date of birth', 'School name'])(
  '%s is no field',
  (heading) => {
    expect(recognizeHeading(heading)).toBeNull();
  },
);

test.each(LANGUAGES)('the label of each field in %s is a heading of that field', (language) => {
  const fields = REGISTER_FIELDS.filter((field) => field !== 'month' && field !== 'period');

  const headings = runInLanguage(language, () => fields.map(getFieldLabel));

  expect(headings.map((heading) => recognizeHeading(heading)?.field)).toEqual(fields);
});

test.each([
  ['Due', '200', 'balance'],
  ['Due', '05/02/2027', 'dueDate'],
  ['Validity', '04/02/2027', 'endDate'],
  ['Validity', '3 months', 'duration'],
  ['Validity', '5 Jan to 4 Feb', 'period'],
  ['Timing', '6 am - 2 pm', 'shiftHours'],
])('“%s” above %s is %s', (heading, text, field) => {
  expect(recognizeColumns([heading], [{ rowNumber: 2, cells: [text] }])).toMatchObject([{ field }]);
});
