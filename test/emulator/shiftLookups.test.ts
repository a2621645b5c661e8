import { getLibraryDocumentPath } from '../../src/domain';
import { sendMutation } from '../support/functionCalls';
import { buildPlan, buildShift } from '../support/mutationBuilders';
import { seedLibrary } from '../support/seedLibrary';
import { server } from './support/emulators';

/** S1 has one student in the Morning, stored as release 1.0 did, and another in the Evening. */
async function seedSharedSeat() {
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const [morningId, eveningId] = [morning.input.id, evening.input.id];
  const plan = buildPlan({
    type: 'shift',
    shiftPricesPaise: { [morningId]: 500_00, [eveningId]: 500_00 },
  });
  const library = await seedLibrary(server, { mutations: [morning, evening, plan] });
  library.planId = plan.input.id;

  await library.admitStudent({ shiftId: morningId });
  const [{ shiftIds, ...membership }] = await library.listRecords('memberships');
  const path = getLibraryDocumentPath(library.libraryId, 'memberships', membership.id);
  await server.writeDocuments([[path, { ...membership, shiftId: shiftIds[0] }]]);
  await library.admitStudent({ shiftId: eveningId });
  return { library, morningId };
}

test('a membership of release 1.0 keeps its shift from being deleted', async () => {
  const { library, morningId } = await seedSharedSeat();

  const outcome = await sendMutation(library, {
    type: 'deleteShift',
    input: { shiftId: morningId },
  });

  expect(outcome).toBe('shiftInUse');
});

test('a change of hours finds the memberships of both formats', async () => {
  const { library, morningId } = await seedSharedSeat();
  const input = { shiftId: morningId, changes: { endTime: '15:00' } };

  expect(await sendMutation(library, { type: 'editShift', input })).toBe('shiftHoursConflict');
});
