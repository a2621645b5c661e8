import { router } from 'expo-router';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import {
  ActionSheet,
  BottomSheet,
  navigateBack,
  useConfirm,
  useSnackbar,
  type SheetAction,
} from '../../components';
import { formatRupees, getExpectedMemberships, type StudentDetail } from '../../domain';
import { useAccess } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, getStudentName, t } from '../../i18n';
import { MarkLeftForm } from './MarkLeftForm';

interface StudentMenuProps {
  detail: StudentDetail;
  isOpen: boolean;
  onClose: () => void;
  /** Absent when the member can cancel none of the memberships. */
  onCancelMembership?: () => void;
}

export function StudentMenu({ detail, isOpen, onClose, onCancelMembership }: StudentMenuProps) {
  const { student, status, duePaise, currentMembership } = detail.summary;
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [isMarkLeftOpen, setIsMarkLeftOpen] = useState(false);
  const hasLeft = status === 'left';
  const studentId = student.id;
  const name = getStudentName(student);
  const amount = formatRupees(duePaise);

  async function offerMarkLeft() {
    const isConfirmed = await requestConfirmation({
      title: t('students:delete.refusedTitle', { name }),
      message: t('students:delete.refusedMessage'),
      confirmLabel: t('students:menu.markLeft'),
    });
    if (isConfirmed) setIsMarkLeftOpen(true);
  }

  async function deleteStudent() {
    const isConfirmed = await requestConfirmation({
      title: t('students:delete.title', { name }),
      message:
        duePaise > 0
          ? t('students:delete.messageWithDue', { amount })
          : t('students:delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from showing "Not found" for a moment.
    navigateBack();
    const expectedMemberships = getExpectedMemberships(detail.records.memberships);
    const input = { studentId, expectedMemberships, expectedDuePaise: duePaise };
    const result = await saveMutation({ type: 'deleteStudent', input });
    showSnackbar(
      result.isAccepted
        ? t('students:delete.saved', { name })
        : t('students:delete.failed', { name, reason: result.message }),
    );
  }

  async function eraseStudent() {
    const sentences = [t('students:erase.message')];
    if (hasFeeAccess && duePaise > 0) sentences.push(t('students:erase.dueStays', { amount }));
    const isConfirmed = await requestConfirmation({
      title: t('students:erase.title', { name }),
      message: sentences.join(' '),
      confirmLabel: t('students:erase.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const input = { studentId, expectedStudent: { leftAt: student.leftAt } };
    const result = await saveMutation({ type: 'eraseStudent', input });
    showSnackbar(result.isAccepted ? t('students:erase.saved') : result.message);
  }

  const actions: (SheetAction | false)[] = [
    !hasLeft &&
      currentMembership !== null && {
        label: t('students:menu.editMembership'),
        description: formatPeriod(currentMembership, today),
        icon: CalendarCog,
        onPress: () => router.push(`/membership/${currentMembership.id}`),
      },
    onCancelMembership !== undefined && {
      label: t('students:menu.cancelMembership'),
      description: t('students:menu.cancelMembership.description'),
      icon: CalendarX,
      onPress: onCancelMembership,
    },
    !hasLeft && {
      label: t('students:menu.markLeft'),
      description: t('students:menu.markLeft.description'),
      icon: DoorOpen,
      onPress: () => setIsMarkLeftOpen(true),
    },
    hasLeft && {
      label: t('students:menu.erase'),
      description: t('students:menu.erase.description'),
      icon: Eraser,
      destructive: true,
      onPress: eraseStudent,
    },
    hasFeeAccess &&
      !(hasLeft && detail.hasPayments) && {
        label: t('students:menu.delete'),
        description: t('students:menu.delete.description'),
        icon: Trash2,
        destructive: true,
        onPress: detail.hasPayments ? offerMarkLeft : deleteStudent,
      },
  ];

  return (
    <>
      <ActionSheet isOpen={isOpen} onClose={onClose} title={name} actions={actions} />
      <BottomSheet isOpen={isMarkLeftOpen} onClose={() => setIsMarkLeftOpen(false)}>
        <MarkLeftForm detail={detail} onSaved={() => setIsMarkLeftOpen(false)} />
      </BottomSheet>
    </>
  );
}
