import { z } from 'zod';

import { rejectAsInvoiceChanged, restoreWaivedDue } from '../billing/invoices/invoiceChanges';
import { isDateInPeriod } from '../common/dates';
import { amountPaiseSchema, idSchema, mobileSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { addEnquiryAdmission } from '../enquiries/admission';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  updateRecord,
  type MutationContext,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { clipPeriods } from '../pauses/pausedDays';
import { hasSameShifts } from '../plans/shifts';
import type { RecordChange } from '../records';
import type { Student } from '../students/records';
import {
  changeStudent,
  checkExpectedStudent,
  expectedStudentSchema,
  rejectStudentChange,
} from '../students/studentChanges';
import { buildMembership, enrolmentSchema, enrolStudent, newMembershipSchema } from './enrolment';
import { changeMembership } from './membershipChanges';
import { checkMembership, checkMobile } from './membershipChecks';
import { checkAgreedPrice, getAgreedPriceFields } from './pricing/agreedPrice';
import { listResumablePeriods, type ResumablePeriod } from './resumption';
import { readStudentRecords } from './studentRecords';

const returningStudentSchema = z.strictObject({
  studentId: idSchema,
  /** It can differ from the stored number, which another student may have taken since. */
  mobile: mobileSchema,
  expectedStudent: expectedStudentSchema.optional(),
});

/** `student` is the record before the rejoin. */
async function reinstateStudent(
  recordReader: RecordReader,
  { studentId, mobile, expectedStudent }: z.infer<typeof returningStudentSchema>,
  mutationContext: MutationContext,
): Promise<{ isAccepted: true; student: Student; rejoined: Student } | Rejected> {
  const student = await recordReader.getRecord('students', studentId);
  if (!student) return rejectAsNotFound('students');
  if (student.isErased) return rejectWith({ code: 'studentErased' });
  if (student.leftAt === null) return rejectStudentChange('studentNotLeft', student);
  const rejected =
    checkExpectedStudent(student, expectedStudent) ??
    (await checkMobile(recordReader, studentId, mobile));
  if (rejected) return rejected;
  const rejoined = changeStudent(student, { leftAt: null, mobile }, 'rejoin', mutationContext);
  return { isAccepted: true, student, rejoined };
}

export const rejoinStudent = defineMutation({
  permission: 'students',
  inputSchema: enrolmentSchema.extend(returningStudentSchema.shape),
  async applyMutation(recordReader, input, mutationContext) {
    const reinstated = await reinstateStudent(recordReader, input, mutationContext);
    if (!reinstated.isAccepted) return reinstated;
    const enrolled = await enrolStudent(recordReader, input, mutationContext, {
      studentId: input.studentId,
      isFirstAdmission: false,
    });
    if (!enrolled.isAccepted) return enrolled;
    const { student, rejoined } = reinstated;
    const studentChange = updateRecord('students', rejoined, getAgreedPriceFields(input));
    const rejoin = acceptChanges([studentChange, ...enrolled.changes], enrolled.details);
    return (
      checkAgreedPrice(student, input) ??
      addEnquiryAdmission(recordReader, rejoin, input, mutationContext)
    );
  },
});

const resumedMembershipSchema = newMembershipSchema.extend({
  /** The waived due that the user saw restored. Absent for a member who cannot read invoices. */
  restoredDuePaise: amountPaiseSchema.optional(),
});

type ResumedMembership = z.infer<typeof resumedMembershipSchema>;

function isPartOfPeriod(resumed: ResumedMembership, period: ResumablePeriod): boolean {
  return (
    resumed.planId === period.source.planId &&
    hasSameShifts(resumed.shiftIds, period.source.shiftIds) &&
    isDateInPeriod(resumed.startDate, period) &&
    isDateInPeriod(resumed.endDate, period)
  );
}

async function resumePeriod(
  recordReader: RecordReader,
  { restoredDuePaise: expectedPaise, ...fields }: ResumedMembership,
  { source, invoice, restoredDuePaise }: ResumablePeriod,
  mutationContext: MutationContext,
): Promise<{ isAccepted: true; changes: RecordChange[] } | Rejected> {
  if (invoice && expectedPaise !== undefined && expectedPaise !== restoredDuePaise) {
    return rejectAsInvoiceChanged(invoice);
  }
  const membership = changeMembership(
    buildMembership(fields, source.studentId),
    // Without its pauses, the days that they added would be billed days twice over.
    {
      resumedFromId: source.id,
      ...(source.pauses && { pauses: clipPeriods(source.pauses, fields) }),
    },
    'resumption',
    mutationContext,
  );
  // The days were sold on the source's plan and shift, so they can be resumed once archived.
  const checked = await checkMembership(recordReader, membership, source);
  if (!checked.isAccepted) return checked;
  const changes: RecordChange[] = [createRecord('memberships', membership)];
  if (invoice && restoredDuePaise > 0) {
    changes.push(updateRecord('invoices', restoreWaivedDue(invoice, mutationContext)));
  }
  return { isAccepted: true, changes };
}

/** A rejoin for days that were billed before the student left. It issues no invoice. */
export const resumeMembership = defineMutation({
  permission: 'students',
  inputSchema: returningStudentSchema.extend({
    membership: resumedMembershipSchema,
    /** The periods after the first, each on its own plan and shift. */
    renewals: z.array(resumedMembershipSchema).max(LIMITS.invoicesPerMutation).optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { studentId, membership, renewals = [] } = input;
    const reinstated = await reinstateStudent(recordReader, input, mutationContext);
    if (!reinstated.isAccepted) return reinstated;

    const records = await readStudentRecords(recordReader, studentId);
    let periods = listResumablePeriods(reinstated.student, records, mutationContext.today);
    const changes: RecordChange[] = [updateRecord('students', reinstated.rejoined)];
    let restoredDuePaise = 0;
    for (const resumed of [membership, ...renewals]) {
      const period = periods.find((candidate) => isPartOfPeriod(resumed, candidate));
      if (!period) return rejectWith({ code: 'noPaidDays' });
      periods = periods.filter((other) => other !== period);
      const outcome = await resumePeriod(recordReader, resumed, period, mutationContext);
      if (!outcome.isAccepted) return outcome;
      changes.push(...outcome.changes);
      restoredDuePaise += period.restoredDuePaise;
    }
    return acceptChanges(changes, { studentId, amountPaise: restoredDuePaise });
  },
});
