import { z } from 'zod';

import {
  amountPaiseSchema,
  createChangesSchema,
  dateSchema,
  idSchema,
} from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { findOverwrittenField } from '../records';
import { getSeatLabelKey } from '../seats/seats';
import { rejectStudentChange } from '../students/studentChanges';
import { chargeLockerRents, lockerRentsSchema } from './lockerRent';
import { lockerFieldsSchema, type Locker } from './records';

function getRejectionFields({ label, lastChange }: Locker) {
  return { label, ...(lastChange && { lastChange }) };
}

function checkFree(locker: Locker): Rejected | null {
  const { studentId } = locker;
  return studentId
    ? rejectWith({ code: 'lockerTaken', studentId, ...getRejectionFields(locker) })
    : null;
}

function checkLabels(lockers: readonly { label: string }[]): Rejected | null {
  const labelKeys = new Set<string>();
  for (const { label } of lockers) {
    const labelKey = getSeatLabelKey(label);
    if (labelKeys.has(labelKey)) return rejectWith({ code: 'duplicateLockerLabel', label });
    labelKeys.add(labelKey);
  }
  return null;
}

function updateLocker(locker: Locker, changes: Partial<Locker>, mutationContext: MutationContext) {
  const lastChange = getAttribution(mutationContext);
  return updateRecord('lockers', locker, { ...changes, lastChange });
}

const addLockers = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({
    lockers: z
      .array(z.strictObject({ id: idSchema, label: lockerFieldsSchema.shape.label }))
      .min(1)
      .max(LIMITS.lockerCount),
    pricePaise: amountPaiseSchema,
  }),
  async applyMutation(recordReader, { lockers, pricePaise }) {
    const allLockers = [...(await recordReader.listAll('lockers')), ...lockers];
    if (allLockers.length > LIMITS.lockerCount) {
      return rejectWith({ code: 'limitReached', limitName: 'lockerCount' });
    }
    const changes = lockers.map((locker) =>
      createRecord('lockers', { ...locker, pricePaise, studentId: null, givenOn: null }),
    );
    return checkLabels(allLockers) ?? acceptChanges(changes, { recordCount: lockers.length });
  },
});

const editLocker = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({
    lockerId: idSchema,
    changes: createChangesSchema(lockerFieldsSchema),
    expectedFields: lockerFieldsSchema,
  }),
  async applyMutation(recordReader, { lockerId, changes, expectedFields }, mutationContext) {
    const locker = await recordReader.getRecord('lockers', lockerId);
    if (!locker) return rejectAsNotFound('lockers');
    if (findOverwrittenField(locker, expectedFields, changes)) {
      return rejectWith({ code: 'lockerChanged', ...getRejectionFields(locker) });
    }
    const { label, pricePaise = locker.pricePaise } = changes;
    if (label !== undefined) {
      const others = (await recordReader.listAll('lockers')).filter(({ id }) => id !== lockerId);
      const rejected = checkLabels([...others, { label }]);
      if (rejected) return rejected;
    }
    return acceptChanges([updateLocker(locker, changes, mutationContext)], {
      recordId: lockerId,
      previousAmountPaise: locker.pricePaise,
      amountPaise: pricePaise,
    });
  },
});

const deleteLocker = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({ lockerId: idSchema }),
  async applyMutation(recordReader, { lockerId }) {
    const locker = await recordReader.getRecord('lockers', lockerId);
    if (!locker) return rejectAsNotFound('lockers');
    return (
      checkFree(locker) ??
      acceptChanges([deleteRecord('lockers', lockerId)], { recordId: lockerId })
    );
  },
});

const giveLocker = defineMutation({
  permission: 'students',
  inputSchema: z.strictObject({
    lockerId: idSchema,
    studentId: idSchema,
    /** Absent when the rent starts with the next renewal. */
    rents: lockerRentsSchema.optional(),
  }),
  async applyMutation(recordReader, { lockerId, studentId, rents }, mutationContext) {
    const [locker, student, [heldLocker]] = await Promise.all([
      recordReader.getRecord('lockers', lockerId),
      recordReader.getRecord('students', studentId),
      recordReader.listStudentRecords('lockers', studentId),
    ]);
    if (!locker) return rejectAsNotFound('lockers');
    if (!student) return rejectAsNotFound('students');
    if (student.leftAt !== null) return rejectStudentChange('studentLeft', student);
    if (heldLocker) return rejectWith({ code: 'studentHasLocker', label: heldLocker.label });
    const holder = { studentId, givenOn: mutationContext.today };
    const change = updateLocker(locker, holder, mutationContext);
    const details = { studentId, recordId: lockerId };
    const rejected = checkFree(locker);
    if (rejected || !rents) return rejected ?? acceptChanges([change], details);

    const [memberships, invoices] = await Promise.all([
      recordReader.listStudentRecords('memberships', studentId),
      recordReader.listStudentRecords('invoices', studentId),
    ]);
    const records = { memberships, invoices };
    const charged = chargeLockerRents(records, { locker, rents }, mutationContext);
    if (!charged.isAccepted) return charged;
    return acceptChanges([change, ...charged.changes], { ...details, ...charged.details });
  },
});

/** `expectedGivenOn` keeps a late return from ending a later loan to the same student. */
export const lockerReturnSchema = z.strictObject({
  lockerId: idSchema,
  expectedGivenOn: dateSchema.nullable(),
});

export type LockerReturn = z.infer<typeof lockerReturnSchema>;

export function buildLockerReturn({ id, givenOn }: Locker): LockerReturn {
  return { lockerId: id, expectedGivenOn: givenOn };
}

export async function applyLockerReturn(
  recordReader: RecordReader,
  { studentId, lockerId, expectedGivenOn }: LockerReturn & { studentId: string },
  mutationContext: MutationContext,
): Promise<MutationOutcome> {
  const locker = await recordReader.getRecord('lockers', lockerId);
  if (!locker) return rejectAsNotFound('lockers');
  if (locker.studentId !== studentId || locker.givenOn !== expectedGivenOn) {
    return rejectWith({ code: 'lockerChanged', ...getRejectionFields(locker) });
  }
  const change = updateLocker(locker, { studentId: null, givenOn: null }, mutationContext);
  return acceptChanges([change], { studentId, recordId: lockerId });
}

const returnLocker = defineMutation({
  permission: 'students',
  inputSchema: lockerReturnSchema.extend({ studentId: idSchema }),
  applyMutation: applyLockerReturn,
});

export const LOCKER_MUTATIONS = { addLockers, editLocker, deleteLocker, giveLocker, returnLocker };
