import { screen, waitFor } from '@testing-library/react-native';

import { buildPlan, buildShift } from '../../../test/support/mutationBuilders';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/screenActions';

test('a shift is created from the plan form, which keeps what was typed', async () => {
  const library = await seedTestLibrary({ plan: null });
  await renderApp('/plans', { library });
  await pressControl('Add plan');
  await pressControl('By shift', 'radio');
  await fillField('Registration fee (optional)', '100');
  await pressControl('Other shift');
  await pressControl('Save shift');
  await fillField('Morning · 6:00 am – 12:00 pm', '500');
  await pressControl('Save plan');

  await waitFor(async () => expect(await library.listRecords('plans')).toHaveLength(1));
  const [shift] = await library.listRecords('shifts');
  expect(await library.listRecords('plans')).toMatchObject([
    {
      name: 'Shift monthly',
      shiftPricesPaise: { [shift!.id]: 500_00 },
      registrationFeePaise: 100_00,
    },
  ]);
});

test('the error about missing shift fees goes once a fee is typed', async () => {
  await renderApp('/plans', { library: await seedTestLibrary({ mutations: [buildShift()] }) });
  await pressControl('Add plan');
  await pressControl('Save plan');
  await screen.findByText('Enter a fee for at least one shift.');
  await fillField(/^Morning ·/, '500');
  await waitFor(() => expect(screen.queryByText('Enter a fee for at least one shift.')).toBeNull());
});

test('an untouched shift plan form closes without a question', async () => {
  await renderApp('/plans', { library: await seedTestLibrary({ mutations: [buildShift()] }) });
  await pressControl('Add plan');
  await screen.findByLabelText(/^Morning ·/);
  await pressControl('Close sheet');
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('an edit keeps a change that another phone made to another field', async () => {
  const library = await seedTestLibrary();
  await renderApp('/plans', { library });
  await pressControl(/^Monthly/);
  await fillField('Fee', '900');
  await library.runMutations([
    { type: 'editPlan', input: { planId: library.planId, changes: { name: 'Regular' } } },
  ]);
  await pressControl('Save plan');
  await waitFor(async () =>
    expect(await library.listRecords('plans')).toMatchObject([
      { name: 'Regular', pricePaise: 900_00 },
    ]),
  );
});

test('a plan that was used can be archived and not deleted', async () => {
  const library = await seedTestLibrary();
  await library.admitStudent();
  await renderApp('/plans', { library });
  await pressControl('Options for Monthly');
  expect(await screen.findByText('Archive')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).toBeNull();
});

test('a plan that was never used can be deleted', async () => {
  await renderApp('/plans', { library: await seedTestLibrary() });
  await pressControl('Options for Monthly');
  await pressControl('Delete');
  await pressControl('Delete plan');
  expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
});

test('an archived plan can be restored', async () => {
  const library = await seedTestLibrary();
  await library.runMutations([
    { type: 'editPlan', input: { planId: library.planId, changes: { isArchived: true } } },
  ]);
  await renderApp('/plans', { library });
  await pressControl(/^Monthly/);
  await pressControl(/^Restore/);
  expect(await screen.findByText('₹800')).toBeOnTheScreen();
});

test('a change of hours that would share a seat names the seat and both students', async () => {
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const plan = buildPlan({
    type: 'shift',
    shiftPricesPaise: { [morning.input.id]: 500_00, [evening.input.id]: 500_00 },
  });
  const library = await seedTestLibrary({ plan: null, mutations: [morning, evening, plan] });
  await library.admitStudent({ name: 'Asha', planId: plan.input.id, shiftId: morning.input.id });
  await library.admitStudent({ name: 'Bala', planId: plan.input.id, shiftId: evening.input.id });
  const app = await renderApp('/plans', { library });

  await pressControl(/^Morning/);
  app.services.datePicker.nextTime = '15:00';
  await pressControl(/^Ends/);
  await pressControl('Save shift');
  expect(
    await screen.findByText(
      'S1 would be shared by Asha and Bala at the same time. Move one of them first.',
    ),
  ).toBeOnTheScreen();
});
