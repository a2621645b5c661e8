import {
  getExpectedMemberships,
  getExpectedStudent,
  getStudentDetail,
  getStudentRecords,
  hasAccess,
  isUnreleased,
  listUnstartedPeriods,
  planDeparture,
  sumInvoiceDues,
  type Mutation,
} from '../../../src/domain';
import { buildLockerReturn } from '../../../src/domain/lockers';
import { buildAdmission } from '../../support/mutationBuilders';
import { generateCancellation } from './memberships';
import type { UserContext, WeightedGenerator } from './userContext';

/** Unique, and without the run of twelve digits that the queue masks as an Aadhaar number. */
function generateText(random: UserContext['random']): string {
  return random.generateId().replace(/\d{4}/g, '$&x');
}

/** Few seats and few mobile numbers, so that the phones often conflict. */
export function generateAdmission({ random, view, member, today }: UserContext): Mutation {
  const plan = random.pickItem(view.listRecords('plans'));
  const pickShiftId = () => random.pickItem(view.listRecords('shifts')).id;
  const shiftIds = plan.type === 'shift' ? [...new Set([pickShiftId(), pickShiftId()])] : [];
  return buildAdmission({
    name: `Student ${generateText(random)}`,
    mobile: String(9_000_000_000 + random.nextInteger(0, 25)),
    planId: plan.id,
    seatId: plan.isUnreserved ? null : random.pickItem(view.listRecords('seats')).id,
    shiftIds,
    startDate: today,
    paidOn: today,
    paidPaise: hasAccess(member, 'fees') ? random.pickItem([0, 300_00, 800_00]) : 0,
  });
}

export function generateDeparture(context: UserContext, studentId: string): Mutation {
  const { random, view, member, today } = context;
  const detail = getStudentDetail(view, today, studentId);
  const periods = listUnstartedPeriods(detail, today).filter(() => random.nextBoolean());
  const hasFeeAccess = hasAccess(member, 'fees');
  const choice = hasFeeAccess ? random.pickItem(['return', 'keep', 'hold'] as const) : 'hold';
  const tender = { id: random.generateId(), mode: 'cash', paidOn: today, note: '' } as const;
  const cancellations = periods.map(({ membership }) => generateCancellation(context, membership));
  const isVoided = cancellations.some(({ settlement }) => settlement?.kind === 'void');
  const { heldSettlement, remainingDues } = planDeparture(detail, {
    cancelledPeriods: periods,
    settlementKind: isVoided ? 'void' : 'refund',
    heldMoney: choice,
  });
  return {
    type: 'markStudentLeft',
    input: {
      studentId,
      expectedMemberships: getExpectedMemberships(detail.records.memberships.filter(isUnreleased)),
      cancellations,
      waivers: hasFeeAccess && random.nextBoolean() ? remainingDues : [],
      ...(heldSettlement && { heldSettlement: { ...heldSettlement, ...tender } }),
      ...(detail.locker && { lockerReturn: buildLockerReturn(detail.locker) }),
    },
  };
}

function generateStudentChange(context: UserContext) {
  const { random, view } = context;
  const student = random.pickItem(view.listRecords('students'));
  if (!student) return undefined;
  const studentId = student.id;
  const { memberships, invoices } = getStudentRecords(view, studentId);
  const changes = { address: generateText(random) };
  return random.pickItem([
    {
      type: 'editStudent',
      input: { studentId, changes, expectedStudent: getExpectedStudent(student, changes) },
    },
    {
      type: 'deleteStudent',
      input: {
        studentId,
        expectedMemberships: getExpectedMemberships(memberships),
        expectedDuePaise: sumInvoiceDues(invoices),
      },
    },
    generateDeparture(context, studentId),
  ]);
}

function generateErasure(context: UserContext) {
  const { random, view } = context;
  const students = view.listRecords('students').filter(({ isErased }) => !isErased);
  const leftStudent = random.pickItem(students.filter(({ leftAt }) => leftAt !== null));
  if (leftStudent) {
    const { id: studentId, leftAt } = leftStudent;
    return { type: 'eraseStudent', input: { studentId, expectedStudent: { leftAt } } };
  }
  return students.length > 0 ? generateDeparture(context, random.pickItem(students).id) : undefined;
}

export const STUDENT_GENERATORS: WeightedGenerator[] = [
  [4, generateAdmission],
  [2, generateStudentChange],
  [3, generateErasure],
];
