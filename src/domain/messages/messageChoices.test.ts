import { buildTemplate, createLibraryFixture } from '../../../test/support/libraryFixture';
import { buildDeparture } from '../../../test/support/mutationBuilders';
import { buildPause } from '../../../test/support/pauseActions';
import { getMessageChoices } from './messageChoices';
import type { TemplatePurpose } from './records';
import { STARTER_TEMPLATES } from './starterTemplates';

async function getChoices({
  templates = STARTER_TEMPLATES,
  admission = {},
  request = {},
  upiId = '',
  arrangeLibrary = async (_library, _studentId) => {},
}) {
  const library = await createLibraryFixture({ upiId });
  for (const template of templates) await library.acceptMutation(buildTemplate(template));
  const { studentId } = await library.admitStudent({
    name: 'मीरा',
    paidPaise: 500_00,
    ...admission,
  });
  await arrangeLibrary(library, studentId);
  return getMessageChoices(library.view, library.today, {
    studentId,
    canSeeDues: true,
    ...request,
  });
}

function createTemplate(body: string, purpose: TemplatePurpose = 'other') {
  return { title: 'Note', body, purpose };
}

test('every placeholder has its value', async () => {
  expect((await getChoices({ upiId: 'hall@bank' })).values).toEqual({
    name: 'मीरा',
    seat: 'S1',
    due: 300_00,
    end_date: '2027-02-08',
    library: 'North Hall',
    upi: 'hall@bank',
  });
});

async function markLeft(library, studentId) {
  await library.acceptMutation(buildDeparture(studentId));
}

async function sellSeat(library) {
  await library.admitStudent({ name: 'Bela', mobile: '9123400099', startDate: '2027-01-14' });
}

test('the end date of a student who left early is the day of leaving', async () => {
  expect((await getChoices({ arrangeLibrary: markLeft })).values.end_date).toBe('2027-01-10');
});

test('the library’s language for students decides the first template', async () => {
  const { templates } = await getChoices({
    arrangeLibrary: (library) =>
      library.acceptMutation({
        type: 'editLibrary',
        input: { changes: { studentLanguage: 'hi' } },
      }),
  });
  expect(templates[0].title).toBe('फ़ीस बकाया');
});

test.each([
  ['Expired', { startDate: '2026-12-01' }],
  ['Expiring soon', { startDate: '2026-12-15' }],
  ['Fee due', {}],
  ['Welcome', { paidPaise: 800_00 }],
])('the %s template is first for the admission %j', async (expectedTitle, admission) => {
  const choices = await getChoices({ admission });
  expect(choices.templates[0].title).toBe(expectedTitle);
});

test('a requested purpose comes before the fitting one', async () => {
  const choices = await getChoices({ request: { purpose: 'paymentReceived' } });
  expect(choices.templates[0].title).toBe('Payment received');
});

test.each([
  [
    'due',
    'the member cannot see dues',
    { templates: [createTemplate('Balance { Due }')], request: { canSeeDues: false } },
  ],
  [
    'due',
    'a fee reminder is for a member who cannot see dues',
    { templates: [createTemplate('Please pay', 'feeDue')], request: { canSeeDues: false } },
  ],
  [
    'nothingDue',
    'a fee reminder is for a student who has paid',
    { templates: [createTemplate('{due} is due', 'feeDue')], admission: { paidPaise: 800_00 } },
  ],
  [
    'notEnded',
    'an expiry notice is for an active student',
    { templates: [createTemplate('It ended', 'expired')] },
  ],
  [
    'alreadyEnded',
    'a renewal reminder is for an expired student',
    {
      templates: [createTemplate('It ends soon', 'expiring')],
      admission: { startDate: '2026-12-01' },
    },
  ],
  [
    'alreadyEnded',
    'a welcome is for a student who left',
    { templates: [createTemplate('Welcome', 'welcome')], arrangeLibrary: markLeft },
  ],
  [
    'alreadyEnded',
    'a payment confirmation says that an expired membership runs on',
    {
      templates: [createTemplate('Valid until {end_date}', 'paymentReceived')],
      admission: { startDate: '2026-12-01' },
    },
  ],
  [
    'seatTaken',
    'an expired student’s seat has been sold',
    {
      templates: [createTemplate('Continue on {seat}', 'expired')],
      admission: { startDate: '2026-12-01' },
      arrangeLibrary: sellSeat,
    },
  ],
  [
    'seatTaken',
    'an expiring student’s seat is booked from the next day',
    {
      templates: [createTemplate('Renew to keep {seat}', 'expiring')],
      admission: { startDate: '2026-12-15' },
      arrangeLibrary: sellSeat,
    },
  ],
  ['upi', 'the library has no UPI ID', { templates: [createTemplate('Pay to {upi}')] }],
  [
    'unknownPlaceholder',
    'a placeholder is misspelt',
    { templates: [createTemplate('Hello {nme}')] },
  ],
])('a template is unavailable with reason %s when %s', async (reason, _description, options) => {
  expect(await getChoices(options)).toMatchObject({
    templates: [],
    unavailableTemplates: [{ reason }],
  });
});

test('a payment confirmation can state a true balance of ₹0', async () => {
  const templates = [createTemplate('Balance {due}', 'paymentReceived')];
  const choices = await getChoices({ templates, admission: { paidPaise: 800_00 } });
  expect(choices.templates).toHaveLength(1);
});

test('a paused student gets no reminder', async () => {
  const { unavailableTemplates } = await getChoices({
    templates: [createTemplate('{due} is due', 'feeDue')],
    async arrangeLibrary(library, studentId) {
      const period = { startDate: library.today, endDate: library.today };
      await library.acceptMutation(buildPause(library, studentId, period));
    },
  });

  expect(unavailableTemplates).toMatchObject([{ reason: 'paused' }]);
});
