import { z } from 'zod';

import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { checkMobile } from '../memberships/membershipChecks';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
  type MutationContext,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import { findSeatConflict } from '../seats/seats';
import { changeOpenCount, countOpenEnquiries } from './openCount';
import {
  ENQUIRY_STATUSES,
  enquiryFieldsSchema,
  getEnquiryStatus,
  isEnquiryOpen,
  trialSchema,
  type Enquiry,
  type Trial,
} from './records';

const enquiryReferenceSchema = z.strictObject({ enquiryId: idSchema });
const expectedStatusSchema = z.enum(ENQUIRY_STATUSES);

function rejectAsChanged({ studentId, lastChange }: Enquiry): Rejected {
  return rejectWith({ code: studentId ? 'enquiryAdmitted' : 'enquiryChanged', change: lastChange });
}

/** An open enquiry shares its mobile number with no other, and with no current student. */
async function checkEnquiryMobile(
  recordReader: RecordReader,
  { id, mobile }: Pick<Enquiry, 'id' | 'mobile'>,
): Promise<Rejected | null> {
  const [studentRejection, enquiries] = await Promise.all([
    checkMobile(recordReader, '', mobile),
    recordReader.listEnquiriesByMobile(mobile),
  ]);
  const duplicate = enquiries.find((other) => other.id !== id && isEnquiryOpen(other));
  if (duplicate) return rejectWith({ code: 'duplicateEnquiry', enquiryId: duplicate.id });
  return studentRejection;
}

async function checkOpening(recordReader: RecordReader, enquiry: Pick<Enquiry, 'id' | 'mobile'>) {
  if (countOpenEnquiries(recordReader.library) >= LIMITS.openEnquiryCount)
    return rejectWith({ code: 'limitReached', limitName: 'openEnquiryCount' });
  return checkEnquiryMobile(recordReader, enquiry);
}

async function checkTrialSeat(
  recordReader: RecordReader,
  { shiftIds }: Enquiry,
  { seatId, startDate, endDate }: Trial,
): Promise<Rejected | null> {
  const [seat, shifts, holders] = await Promise.all([
    recordReader.getRecord('seats', seatId),
    recordReader.listAll('shifts'),
    recordReader.listSeatMemberships(seatId, startDate),
  ]);
  if (!seat) return rejectAsNotFound('seats');
  if (!seat.isActive) return rejectWith({ code: 'seatInactive', seatId });
  const claim = { id: '', shiftIds, startDate, endDate, seatAssignedOn: null };
  const conflict = findSeatConflict(claim, holders, shifts);
  return conflict && rejectWith({ code: 'seatConflict', ...conflict });
}

function acceptEnquiryChange(
  { library }: RecordReader,
  enquiry: Enquiry,
  changes: Partial<Enquiry>,
  mutationContext: MutationContext,
) {
  const changed = { ...enquiry, ...changes, lastChange: getAttribution(mutationContext) };
  const openDelta = Number(isEnquiryOpen(changed)) - Number(isEnquiryOpen(enquiry));
  return acceptChanges(
    [updateRecord('enquiries', changed)],
    { recordId: enquiry.id },
    changeOpenCount(library, openDelta),
  );
}

const addEnquiry = defineMutation({
  permission: 'students',
  inputSchema: enquiryFieldsSchema.extend({ id: idSchema }),
  async applyMutation(recordReader, fields, mutationContext) {
    const rejected = await checkOpening(recordReader, fields);
    if (rejected) return rejected;
    const change = createRecord('enquiries', {
      ...fields,
      askedOn: mutationContext.today,
      askedAtMs: mutationContext.createdAtMs,
      trial: null,
      closedOn: null,
      studentId: null,
      lastChange: getAttribution(mutationContext),
    });
    const libraryChanges = changeOpenCount(recordReader.library, 1);
    return acceptChanges([change], { recordId: fields.id }, libraryChanges);
  },
});

const editEnquiry = defineMutation({
  permission: 'students',
  inputSchema: enquiryReferenceSchema.extend({
    changes: createChangesSchema(enquiryFieldsSchema),
    /** The values that the user saw in the changed fields. */
    expectedEnquiry: createChangesSchema(enquiryFieldsSchema),
  }),
  async applyMutation(recordReader, { enquiryId, changes, expectedEnquiry }, mutationContext) {
    const enquiry = await recordReader.getRecord('enquiries', enquiryId);
    if (!enquiry) return rejectAsNotFound('enquiries');
    if (!isEnquiryOpen(enquiry) || findOverwrittenField(enquiry, expectedEnquiry, changes))
      return rejectAsChanged(enquiry);
    const { mobile } = changes;
    const rejected = mobile && (await checkEnquiryMobile(recordReader, { id: enquiryId, mobile }));
    return rejected || acceptEnquiryChange(recordReader, enquiry, changes, mutationContext);
  },
});

/** A `trial` of `null` returns the enquiry to its position in the waiting list. */
const setEnquiryTrial = defineMutation({
  permission: 'students',
  inputSchema: enquiryReferenceSchema.extend({
    trial: trialSchema.nullable(),
    expectedTrial: trialSchema.nullable(),
  }),
  async applyMutation(recordReader, { enquiryId, trial, expectedTrial }, mutationContext) {
    const enquiry = await recordReader.getRecord('enquiries', enquiryId);
    if (!enquiry) return rejectAsNotFound('enquiries');
    const isOverwritten = findOverwrittenField(enquiry, { trial: expectedTrial }, { trial });
    if (!isEnquiryOpen(enquiry) || isOverwritten) return rejectAsChanged(enquiry);
    const rejected = trial && (await checkTrialSeat(recordReader, enquiry, trial));
    return rejected ?? acceptEnquiryChange(recordReader, enquiry, { trial }, mutationContext);
  },
});

const closeEnquiry = defineMutation({
  permission: 'students',
  inputSchema: enquiryReferenceSchema.extend({ expectedStatus: z.enum(['waiting', 'onTrial']) }),
  async applyMutation(recordReader, { enquiryId, expectedStatus }, mutationContext) {
    const enquiry = await recordReader.getRecord('enquiries', enquiryId);
    if (!enquiry) return rejectAsNotFound('enquiries');
    if (getEnquiryStatus(enquiry) !== expectedStatus) return rejectAsChanged(enquiry);
    const changes = { closedOn: mutationContext.today };
    return acceptEnquiryChange(recordReader, enquiry, changes, mutationContext);
  },
});

/** On the day of closing it undoes the closing. Later, the enquiry joins the end of the list. */
const reopenEnquiry = defineMutation({
  permission: 'students',
  inputSchema: enquiryReferenceSchema,
  async applyMutation(recordReader, { enquiryId }, mutationContext) {
    const { today, createdAtMs } = mutationContext;
    const enquiry = await recordReader.getRecord('enquiries', enquiryId);
    if (!enquiry) return rejectAsNotFound('enquiries');
    if (getEnquiryStatus(enquiry) !== 'closed') return rejectAsChanged(enquiry);
    const rejected = await checkOpening(recordReader, enquiry);
    if (rejected) return rejected;
    const newRequest = { askedOn: today, askedAtMs: createdAtMs, trial: null, callBackOn: null };
    const changes = { closedOn: null, ...(enquiry.closedOn !== today && newRequest) };
    return acceptEnquiryChange(recordReader, enquiry, changes, mutationContext);
  },
});

const deleteEnquiry = defineMutation({
  permission: 'students',
  inputSchema: enquiryReferenceSchema.extend({ expectedStatus: expectedStatusSchema }),
  async applyMutation(recordReader, { enquiryId, expectedStatus }) {
    const enquiry = await recordReader.getRecord('enquiries', enquiryId);
    if (!enquiry) return rejectAsNotFound('enquiries');
    if (getEnquiryStatus(enquiry) !== expectedStatus) return rejectAsChanged(enquiry);
    return acceptChanges(
      [deleteRecord('enquiries', enquiryId)],
      { recordId: enquiryId },
      changeOpenCount(recordReader.library, isEnquiryOpen(enquiry) ? -1 : 0),
    );
  },
});

export const ENQUIRY_MUTATIONS = {
  addEnquiry,
  editEnquiry,
  setEnquiryTrial,
  closeEnquiry,
  reopenEnquiry,
  deleteEnquiry,
};
