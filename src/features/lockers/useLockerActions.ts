import { useConfirm, useSnackbar } from '../../components';
import type { Mutation, Student } from '../../domain';
import { buildLockerReturn, type Locker, type LockerRents } from '../../domain/lockers';
import { useSaveMutation } from '../../hooks/useSave';
import { getStudentName, t } from '../../i18n';

/** Each action reports its outcome in a snackbar. */
export function useLockerActions() {
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function saveAction(mutation: Mutation, savedMessage: string) {
    const result = await saveMutation(mutation);
    showSnackbar(result.isAccepted ? savedMessage : result.message);
  }

  function giveLocker(
    { id: lockerId, label }: Locker,
    { id: studentId, name }: Student,
    rents: LockerRents,
  ) {
    const input = { lockerId, studentId, ...(rents.length > 0 && { rents }) };
    return saveAction({ type: 'giveLocker', input }, t('lockers:give.saved', { label, name }));
  }

  async function returnLocker(locker: Locker, student: Student) {
    const { label } = locker;
    const isConfirmed = await requestConfirmation({
      title: t('lockers:return.title', { label, name: getStudentName(student) }),
      message: t('lockers:return.message'),
      confirmLabel: t('lockers:return.action'),
    });
    if (!isConfirmed) return;
    const input = { studentId: student.id, ...buildLockerReturn(locker) };
    await saveAction({ type: 'returnLocker', input }, t('lockers:return.saved', { label }));
  }

  async function deleteLocker({ id: lockerId, label }: Locker) {
    const isConfirmed = await requestConfirmation({
      title: t('lockers:delete.title', { label }),
      message: t('lockers:delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveAction(
      { type: 'deleteLocker', input: { lockerId } },
      t('lockers:delete.saved', { label }),
    );
  }

  return { giveLocker, returnLocker, deleteLocker };
}
