import { addDaysToDate, type Mutation } from '../../../src/domain';
import { getEnquiryStatus } from '../../../src/domain/enquiries';
import { buildEnquiry } from '../../support/mutations/enquiryMutations';
import type { UserContext, WeightedGenerator } from './userContext';

/** The numbers overlap those of admissions, which then close the enquiries. */
function generateEnquiry({ random }: UserContext): Mutation {
  const mobile = String(9_000_000_000 + random.nextInteger(15, 35));
  return buildEnquiry({
    id: random.generateId(),
    name: `Visitor ${random.nextInteger(0, 999_999)}`,
    mobile,
  });
}

function generateEnquiryChange({ random, view, today }: UserContext) {
  const enquiry = random.pickItem(view.listRecords('enquiries'));
  if (!enquiry) return undefined;
  const enquiryId = enquiry.id;
  const expectedStatus = getEnquiryStatus(enquiry);
  const deletion = { type: 'deleteEnquiry', input: { enquiryId, expectedStatus } };
  if (expectedStatus === 'admitted') return deletion;
  if (expectedStatus === 'closed') return { type: 'reopenEnquiry', input: { enquiryId } };
  const trial = {
    seatId: random.pickItem(view.listRecords('seats')).id,
    startDate: today,
    endDate: addDaysToDate(today, random.nextInteger(0, 6)),
  };
  const changes = { note: `Note ${random.nextInteger(0, 999_999)}` };
  return random.pickItem([
    deletion,
    { type: 'closeEnquiry', input: { enquiryId, expectedStatus } },
    { type: 'editEnquiry', input: { enquiryId, changes, expectedEnquiry: { note: enquiry.note } } },
    {
      type: 'setEnquiryTrial',
      input: { enquiryId, trial: enquiry.trial ? null : trial, expectedTrial: enquiry.trial },
    },
  ]);
}

export const ENQUIRY_GENERATORS: WeightedGenerator[] = [
  [2, generateEnquiry],
  [2, generateEnquiryChange],
];
