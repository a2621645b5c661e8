import type { Mutation } from '../mutations/registry';
import type { StudentFields } from './records';

export const ERASED_STUDENT_FIELDS: StudentFields = {
  name: 'Former student',
  mobile: '',
  altMobile: '',
  address: '',
  photoPath: null,
};

export const ERASED_VOID_REASON = 'Reason erased';

/** The input without what `eraseStudent` removes from the records. Ids, dates and amounts stay. */
export function eraseInputDetails({ type, input }: Mutation): Mutation['input'] {
  if (type === 'editStudent') return { ...input, changes: {} };
  return {
    ...input,
    ...('student' in input && { student: { ...input.student, ...ERASED_STUDENT_FIELDS } }),
    ...('mobile' in input && { mobile: ERASED_STUDENT_FIELDS.mobile }),
    ...('payment' in input && input.payment && { payment: { ...input.payment, note: '' } }),
    ...('note' in input && { note: '' }),
    ...('reason' in input && { reason: ERASED_VOID_REASON }),
  };
}
