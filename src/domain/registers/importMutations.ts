import { z } from 'zod';

import { countPeriodDays, type LocalDate } from '../common/dates';
import { dateSchema, idSchema, optionalMobileSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { normalizeSearchText } from '../common/text';
import { encodeIssue } from '../common/validationIssues';
import { enrolmentSchema, enrolStudent } from '../memberships/enrolment';
import { checkMobile } from '../memberships/membershipChecks';
import { applyRenewal, createStudent, newStudentSchema } from '../memberships/membershipMutations';
import { getAgreedPriceFields } from '../memberships/pricing/agreedPrice';
import { acceptChanges, defineMutation } from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { pauseReasonSchema } from '../pauses/pauseMutations';
import type { Student } from '../students/records';

/** Left students can share a mobile number, so `checkMobile` would let one be imported twice. */
async function checkLeftStudent(
  recordReader: RecordReader,
  { name, mobile }: Pick<Student, 'name' | 'mobile'>,
  joinedOn: LocalDate,
): Promise<Rejected | null> {
  if (mobile === '') return null;
  const students = await recordReader.listStudentsByMobile(mobile);
  const isDuplicate = students.some(
    (other) =>
      other.leftAt !== null &&
      other.joinedOn === joinedOn &&
      normalizeSearchText(other.name) === normalizeSearchText(name),
  );
  return isDuplicate ? rejectWith({ code: 'alreadyExists' }) : null;
}

const importedPauseSchema = z
  .strictObject({
    id: idSchema,
    kind: z.enum(['pause', 'closure']),
    startDate: dateSchema,
    endDate: dateSchema,
    isSeatKept: z.boolean(),
    /** An erased student's pause has none. */
    reason: z.literal('').or(pauseReasonSchema),
  })
  .refine(
    (pause) => pause.startDate <= pause.endDate && countPeriodDays(pause) <= LIMITS.pauseDays,
    { path: ['endDate'], message: encodeIssue('dateOutOfRange') },
  );

const MAX_PAUSE_COUNT = 100;

const importedEnrolmentSchema = enrolmentSchema.extend({
  /** The membership's `endDate` already includes their days. The earliest is first. */
  pauses: z.array(importedPauseSchema).max(MAX_PAUSE_COUNT).optional(),
  issuedOn: dateSchema,
  seatAssignedOn: dateSchema.nullable(),
});

function checkPastDates(dates: readonly (LocalDate | null)[], today: LocalDate): Rejected | null {
  const hasFutureDate = dates.some((date) => date !== null && date > today);
  return hasFutureDate ? rejectWith({ code: 'futureDate' }) : null;
}

const importedStudentSchema = importedEnrolmentSchema
  .extend({
    /** An empty `mobile` marks a left student whose details were erased. */
    student: newStudentSchema.extend({ mobile: optionalMobileSchema }),
    /** Defaults to the membership's `startDate`. */
    joinedOn: dateSchema.optional(),
    leftAt: dateSchema.nullable(),
  })
  .refine(({ student, leftAt }) => student.mobile !== '' || leftAt !== null, {
    path: ['student', 'mobile'],
    message: encodeIssue('mobile'),
  });

/** One row of a register: an admission with the dates that the register gives. */
export const importStudent = defineMutation({
  permission: 'owner',
  // An import parses thousands of inputs. Compiling waits for the first, to keep it out of a start.
  inputSchema: z.lazy(() => z.compile(importedStudentSchema)),
  async applyMutation(recordReader, input, mutationContext) {
    const { student, membership, issuedOn, seatAssignedOn, leftAt } = input;
    const dateRejection = checkPastDates([issuedOn, seatAssignedOn, leftAt], mutationContext.today);
    if (dateRejection) return dateRejection;

    const joinedOn = input.joinedOn ?? membership.startDate;
    const [studentRejection, enrolled] = await Promise.all([
      leftAt === null
        ? checkMobile(recordReader, student.id, student.mobile)
        : checkLeftStudent(recordReader, student, joinedOn),
      enrolStudent(recordReader, input, mutationContext, {
        studentId: student.id,
        isFirstAdmission: true,
        issuedOn,
        seatAssignedOn,
        releasedOn: leftAt,
        pauses: input.pauses,
        isImported: true,
      }),
    ]);
    if (studentRejection) return studentRejection;
    if (!enrolled.isAccepted) return enrolled;

    const isErased = student.mobile === '';
    const studentChange = createStudent(
      { ...student, ...getAgreedPriceFields(input) },
      { joinedOn, leftAt },
      isErased,
    );
    return acceptChanges([studentChange, ...enrolled.changes], enrolled.details);
  },
});

/** A known student's later period in a register. Like every import, it moves no cash in a drawer. */
export const importRenewal = defineMutation({
  permission: 'owner',
  inputSchema: importedEnrolmentSchema.extend({ studentId: idSchema }),
  async applyMutation(recordReader, input, mutationContext) {
    const { issuedOn, seatAssignedOn } = input;
    return (
      checkPastDates([issuedOn, seatAssignedOn], mutationContext.today) ??
      applyRenewal(recordReader, input, mutationContext, {
        issuedOn,
        seatAssignedOn,
        pauses: input.pauses,
        isImported: true,
      })
    );
  },
});
