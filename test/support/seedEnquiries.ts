import { addDaysToDate } from '../../src/domain';
import { buildPlan, buildShift } from './mutationBuilders';
import { buildEnquiry } from './mutations/enquiryMutations';
import type { SeededLibrary } from './seedLibrary';

/** Fills a library of five seats, but for S4 in the morning and S5, which is lent for a trial. */
export async function seedWaitingList(library: SeededLibrary): Promise<void> {
  const { today } = library;
  const morning = buildShift();
  const evening = buildShift({ name: 'Evening', startTime: '14:00', endTime: '22:00' });
  const [morningId, eveningId] = [morning.input.id, evening.input.id];
  const shiftPricesPaise = { [morningId]: 500_00, [eveningId]: 500_00 };
  const plan = buildPlan({ name: 'One shift', type: 'shift', pricePaise: 0, shiftPricesPaise });
  const shiftIds = [morningId];
  const visitor = buildEnquiry({ name: 'Nisha Saini', mobile: '9811100006' });
  const trial = { seatId: library.getSeatId('S5'), startDate: today, endDate: today };
  await library.runMutations([
    morning,
    evening,
    plan,
    library.buildAdmission({
      name: 'Aarav Jain',
      seatLabel: 'S1',
      startDate: addDaysToDate(today, -26),
    }),
    library.buildAdmission({ name: 'Priya Sharma', seatLabel: 'S2' }),
    library.buildAdmission({ name: 'Imran Khan', seatLabel: 'S3' }),
    library.buildAdmission({
      name: 'Sana Mirza',
      seatLabel: 'S4',
      planId: plan.input.id,
      shiftId: eveningId,
    }),
    buildEnquiry({
      name: 'Kavita Rawat',
      mobile: '9811100001',
      shiftIds,
      note: 'Wants a seat near a socket.',
    }),
    buildEnquiry({ name: 'Harsh Mehta', mobile: '9811100002', shiftIds }),
    buildEnquiry({ name: 'पूजा यादव', mobile: '9811100003', shiftIds }),
    buildEnquiry({ name: 'Faiz Ahmed', mobile: '9811100004' }),
    buildEnquiry({ name: 'Divya Nair', mobile: '9811100005', callBackOn: today }),
    visitor,
    { type: 'setEnquiryTrial', input: { enquiryId: visitor.input.id, trial, expectedTrial: null } },
  ]);
}
