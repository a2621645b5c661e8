import { eraseFields, type Erasers } from '../../common/erasers';
import type { Mutation, MutationInput, MutationType } from '../../mutations/registry';
import { getIdLastFour } from '../optionalDetails';
import type { StudentFields } from '../records';
import { maskAadhaarNumbers } from './aadhaar';

const STUDENT_MASKS = {
  name: maskAadhaarNumbers,
  address: maskAadhaarNumbers,
  guardianName: maskAadhaarNumbers,
  exam: maskAadhaarNumbers,
  notes: maskAadhaarNumbers,
  idLastFour: getIdLastFour,
};

const ENQUIRY_MASKS = { name: maskAadhaarNumbers, note: maskAadhaarNumbers };

const INPUT_MASKS: { [Type in MutationType]?: Erasers<MutationInput<Type>> } = {
  admitStudent: { student: STUDENT_MASKS },
  importStudent: { student: STUDENT_MASKS },
  editStudent: { changes: STUDENT_MASKS, expectedStudent: STUDENT_MASKS },
  addEnquiry: ENQUIRY_MASKS,
  editEnquiry: { changes: ENQUIRY_MASKS },
};

/** For values that reach storage without passing through `studentFieldsSchema`. */
export function maskStudentFields<Fields extends Partial<StudentFields>>(fields: Fields): Fields {
  return eraseFields(fields, STUDENT_MASKS as Erasers<Fields>);
}

/** For the parts of an input that its schema does not mask, and for an input that fails it. */
export function maskMutationInput({ type, input }: Mutation): Mutation['input'] {
  const masks = INPUT_MASKS[type] as Erasers<Mutation['input']> | undefined;
  return masks ? eraseFields(input, masks) : input;
}
