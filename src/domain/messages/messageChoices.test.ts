import { buildTemplate, createLibraryFixture } from '../../../test/support/libraryFixture';
import { getMessageChoices } from './messageChoices';
import type { TemplatePurpose } from './records';
import { STARTER_TEMPLATES } from './templates';

async function getChoices({
  templates = STARTER_TEMPLATES,
  admission = {},
  request = {},
  upiId = '',
}) {
  const library = await createLibraryFixture({ upiId });
  for (const template of templates) await library.acceptMutation(buildTemplate(template));
  const { studentId } = await library.admitStudent({
    name: 'मीरा',
    paidPaise: 500_00,
    ...admission,
  });
  return getMessageChoices(library.view, library.today, {
    studentId,
    canSeeDues: true,
    ...request,
  });
}

function createTemplate(body: string, purpose: TemplatePurpose = 'other') {
  return { title: 'Note', body, purpose };
}

test('every placeholder is filled', async () => {
  const templates = [createTemplate('{name} {seat} {due} {end_date} {library} {upi}')];
  const { messages } = await getChoices({ templates, upiId: 'hall@bank' });
  expect(messages[0]?.text).toBe('मीरा S1 ₹300 8 Feb 2027 North Hall hall@bank');
});

test.each([
  ['Expired', { startDate: '2026-12-01' }],
  ['Expiring soon', { startDate: '2026-12-15' }],
  ['Fee due', {}],
  ['Welcome', { paidPaise: 800_00 }],
])('the %s template is first for the admission %j', async (expectedTitle, admission) => {
  const { messages } = await getChoices({ admission });
  expect(messages[0]?.template.title).toBe(expectedTitle);
});

test('a requested purpose comes before the fitting one', async () => {
  const { messages } = await getChoices({ request: { purpose: 'paymentReceived' } });
  expect(messages[0]?.template.title).toBe('Payment received');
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
  ['upi', 'the library has no UPI ID', { templates: [createTemplate('Pay to {upi}')] }],
  [
    'unknownPlaceholder',
    'a placeholder is misspelt',
    { templates: [createTemplate('Hello {nme}')] },
  ],
])('a template is unavailable with reason %s when %s', async (reason, _description, options) => {
  expect(await getChoices(options)).toMatchObject({
    messages: [],
    unavailableTemplates: [{ reason }],
  });
});

test('a payment confirmation can state a true balance of ₹0', async () => {
  const templates = [createTemplate('Balance {due}', 'paymentReceived')];
  const { messages } = await getChoices({ templates, admission: { paidPaise: 800_00 } });
  expect(messages[0]?.text).toBe('Balance ₹0');
});
