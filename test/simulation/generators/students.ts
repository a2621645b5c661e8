import { hasAccess, type Mutation } from '../../../src/domain';
import { buildAdmission, buildDeparture } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

/** Few seats and few mobile numbers, so that the phones often conflict. */
export function generateAdmission({ random, view, member, today }: UserContext): Mutation {
  const plan = random.pickItem(view.listRecords('plans'));
  const shiftId = plan.type === 'shift' ? random.pickItem(view.listRecords('shifts')).id : null;
  return buildAdmission({
    name: `Student ${random.generateId()}`,
    mobile: String(9_000_000_000 + random.nextInteger(0, 25)),
    planId: plan.id,
    seatId: random.pickItem(view.listRecords('seats')).id,
    shiftId,
    startDate: today,
    paidOn: today,
    paidPaise: hasAccess(member, 'fees') ? random.pickItem([0, 300_00, 800_00]) : 0,
  });
}

function generateStudentChange({ random, view }: UserContext) {
  const studentId = random.pickItem(view.listRecords('students'))?.id;
  if (!studentId) return undefined;
  return random.pickItem([
    { type: 'editStudent', input: { studentId, changes: { address: random.generateId() } } },
    { type: 'deleteStudent', input: { studentId } },
    buildDeparture(studentId),
  ]);
}

function generateErasure({ random, view }: UserContext) {
  const students = view.listRecords('students').filter(({ isErased }) => !isErased);
  const leftStudent = random.pickItem(students.filter(({ leftAt }) => leftAt !== null));
  if (leftStudent) return { type: 'eraseStudent', input: { studentId: leftStudent.id } };
  return students.length > 0 ? buildDeparture(random.pickItem(students).id) : undefined;
}

export const STUDENT_GENERATORS: WeightedGenerator[] = [
  [4, generateAdmission],
  [2, generateStudentChange],
  [3, generateErasure],
];
