import { randomUUID } from 'node:crypto';

import { addDaysToDate, type Mutation, type MutationInput } from '../../../src/domain';
import type { SeededLibrary } from '../seedLibrary';

export function buildEnquiry(
  overrides: Partial<MutationInput<'addEnquiry'>> = {},
): Mutation<'addEnquiry'> {
  const defaults = { name: 'Kavita Rawat', mobile: '9811100001', note: '', callBackOn: null };
  return {
    type: 'addEnquiry',
    input: { id: randomUUID(), shiftIds: [], ...defaults, ...overrides },
  };
}

/** One of each type, which a new default library accepts. It leaves one enquiry waiting. */
export function listEnquiryMutations(library: SeededLibrary): Mutation[] {
  const enquiry = buildEnquiry();
  const enquiryId = enquiry.input.id;
  const trial = {
    seatId: library.getSeatId('S1'),
    startDate: library.today,
    endDate: addDaysToDate(library.today, 2),
  };
  return [
    enquiry,
    buildEnquiry({ name: 'Harsh Mehta', mobile: '9811100002', note: 'Private note' }),
    {
      type: 'editEnquiry',
      input: { enquiryId, changes: { note: 'Private note' }, expectedEnquiry: { note: '' } },
    },
    { type: 'setEnquiryTrial', input: { enquiryId, trial, expectedTrial: null } },
    { type: 'closeEnquiry', input: { enquiryId, expectedStatus: 'onTrial' } },
    { type: 'reopenEnquiry', input: { enquiryId } },
    { type: 'deleteEnquiry', input: { enquiryId, expectedStatus: 'onTrial' } },
  ];
}
