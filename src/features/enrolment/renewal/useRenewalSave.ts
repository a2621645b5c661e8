import type { Student } from '../../../domain';
import { useToday } from '../../../hooks/useToday';
import { formatDate, t } from '../../../i18n';
import type { EnrolmentFormState } from '../useEnrolmentForm';
import { useEnrolmentSnackbar } from '../useEnrolmentSnackbar';

/** The returned function saves the renewal in `state` with `paidPaise` handed over. */
export function useRenewalSave(state: EnrolmentFormState, student: Student, onSaved: () => void) {
  const today = useToday();
  const showEnrolmentSnackbar = useEnrolmentSnackbar();

  return function saveRenewal(paidPaise: number) {
    return state.submitForm(async (fields) => {
      const input = { studentId: student.id, ...state.buildEnrolment(fields, paidPaise) };
      if (!(await state.saveForm({ type: 'renewMembership', input }))) return;
      const date = formatDate(fields.endDate, today);
      showEnrolmentSnackbar(
        t('enrolment:renew.saved', { name: student.name, date }),
        student.id,
        input,
      );
      onSaved();
    }, paidPaise);
  };
}
