import { buildTemplate, createLibraryFixture } from '../../../test/support/libraryFixture';
import { getMessageChoices, STARTER_TEMPLATES } from '../../domain';
import { fillMessage } from './fillMessage';
import { listSeatlessTemplates } from './seatlessTemplates';

async function listMessages({ isUnreserved }: { isUnreserved: boolean }) {
  const library = await createLibraryFixture();
  for (const template of STARTER_TEMPLATES) await library.acceptMutation(buildTemplate(template));
  const planId = await library.addPlan({ isUnreserved });
  const { studentId } = await library.admitStudent({
    name: 'Asha',
    planId,
    paidPaise: 800_00,
    ...(isUnreserved && { seatId: null }),
  });
  const choices = getMessageChoices(library.view, library.today, { studentId, canSeeDues: true });
  return listSeatlessTemplates(choices, 'en').map((template) =>
    fillMessage(template, choices.values),
  );
}

test('an unreserved student gets a reminder and a welcome that name no seat', async () => {
  expect(await listMessages({ isUnreserved: true })).toEqual([
    'Hello Asha, your membership at North Hall ends on 8 Feb 2027.',
    'Welcome to North Hall, Asha! Your membership runs until 8 Feb 2027.',
  ]);
});

test('a student with a seat gets no built-in message', async () => {
  expect(await listMessages({ isUnreserved: false })).toEqual([]);
});
