import { dateSchema } from '../fieldSchemas';
import { rejectWith } from '../rejections';
import { acceptChanges, defineMutation } from './definition';
import { enrolmentSchema, enrolStudent } from './enrolment';
import { checkMobile } from './membershipChecks';
import { createStudent, newStudentSchema } from './membershipMutations';

/** One row of a register: an admission with the dates that the register gives. */
export const importStudent = defineMutation({
  permission: 'owner',
  inputSchema: enrolmentSchema.extend({
    student: newStudentSchema,
    issuedOn: dateSchema,
    seatAssignedOn: dateSchema.nullable(),
    leftAt: dateSchema.nullable(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { student, membership, issuedOn, seatAssignedOn, leftAt } = input;
    const pastDates = [issuedOn, seatAssignedOn, leftAt];
    if (pastDates.some((date) => date !== null && date > mutationContext.today))
      return rejectWith({ code: 'futureDate' });
    if (leftAt === null) {
      const mobileRejection = await checkMobile(recordReader, student.id, student.mobile);
      if (mobileRejection) return mobileRejection;
    }
    const enrolled = await enrolStudent(recordReader, input, mutationContext, {
      studentId: student.id,
      isFirstAdmission: true,
      issuedOn,
      seatAssignedOn,
      releasedOn: leftAt,
    });
    if (!enrolled.isAccepted) return enrolled;
    const studentChange = createStudent(student, { joinedOn: membership.startDate, leftAt });
    return acceptChanges([studentChange, ...enrolled.changes], enrolled.details);
  },
});
