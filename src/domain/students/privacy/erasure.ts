import { eraseVoidReason } from '../../billing/corrections/voidReasons';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getCollection,
  type CollectionName,
  type StudentCollectionName,
} from '../../collections';
import { clearFields, clearText, eraseFields, type Erasers } from '../../common/erasers';
import { updateRecord } from '../../mutations/definition';
import type { RecordReader } from '../../mutations/recordReader';
import type { Mutation, MutationInput, MutationType } from '../../mutations/registry';
import type { RecordChange } from '../../records';
import type { Student } from '../records';

function hasPersonalFields(name: CollectionName): name is StudentCollectionName {
  return name !== 'students' && Object.keys(COLLECTIONS[name].personalFields).length > 0;
}

async function eraseStudentRecords<Name extends StudentCollectionName>(
  recordReader: RecordReader,
  collectionName: Name,
  studentId: string,
) {
  const records = await recordReader.listStudentRecords(collectionName, studentId);
  return records.flatMap((record) => {
    const erased = eraseFields(record, getCollection(collectionName).personalFields);
    const isChanged = JSON.stringify(erased) !== JSON.stringify(record);
    return isChanged ? [updateRecord(collectionName, erased)] : [];
  });
}

/** Erases the `personalFields` of every collection in the student and in their records. */
export async function listErasureChanges(
  recordReader: RecordReader,
  student: Student,
): Promise<RecordChange[]> {
  const recordChanges = await Promise.all(
    COLLECTION_NAMES.filter(hasPersonalFields).map((name) =>
      eraseStudentRecords(recordReader, name, student.id),
    ),
  );
  const erasedStudent = eraseFields(student, COLLECTIONS.students.personalFields);
  return [updateRecord('students', erasedStudent, { isErased: true }), ...recordChanges.flat()];
}

const INVOICE_INPUT = { charges: { name: clearText } };
const PAYMENT_INPUT = { note: clearText };
const ENROLMENT_INPUT = { invoice: INVOICE_INPUT, payment: PAYMENT_INPUT };
const ADMISSION_INPUT = { ...ENROLMENT_INPUT, student: COLLECTIONS.students.personalFields };
const CANCELLATION_INPUT = { settlement: PAYMENT_INPUT };
const RETURN_INPUT = { mobile: clearText, expectedStudent: clearFields };

/** The parts of each input that hold what `listErasureChanges` removes from the records. */
export const PERSONAL_INPUT_FIELDS: { [Type in MutationType]?: Erasers<MutationInput<Type>> } = {
  admitStudent: ADMISSION_INPUT,
  importRenewal: { ...ENROLMENT_INPUT, pauses: { reason: clearText } },
  importStudent: { ...ADMISSION_INPUT, pauses: { reason: clearText } },
  editStudent: { changes: clearFields, expectedStudent: clearFields },
  addEnquiry: { name: clearText, mobile: clearText, note: clearText },
  editEnquiry: { changes: clearFields, expectedEnquiry: clearFields },
  eraseStudent: { expectedStudent: clearFields },
  renewMembership: ENROLMENT_INPUT,
  rejoinStudent: { ...ENROLMENT_INPUT, ...RETURN_INPUT },
  resumeMembership: RETURN_INPUT,
  pauseMembership: { pause: { reason: clearText } },
  addClosureDays: { closure: { reason: clearText } },
  cancelMembership: CANCELLATION_INPUT,
  markStudentLeft: { cancellations: CANCELLATION_INPUT, heldSettlement: PAYMENT_INPUT },
  changePlan: { refund: PAYMENT_INPUT },
  collectPayment: PAYMENT_INPUT,
  correctPayment: PAYMENT_INPUT,
  refundPayment: PAYMENT_INPUT,
  recordRejectedRefund: { refunds: PAYMENT_INPUT, heldReturn: PAYMENT_INPUT },
  settleHeldMoney: PAYMENT_INPUT,
  editInvoice: { changes: INVOICE_INPUT },
  voidPayment: { reason: eraseVoidReason },
};

/** Ids, dates and amounts stay. */
export function eraseInputDetails({ type, input }: Mutation): Mutation['input'] {
  return eraseFields(input, (PERSONAL_INPUT_FIELDS[type] ?? {}) as Erasers<Mutation['input']>);
}
