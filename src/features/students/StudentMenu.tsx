import { router } from 'expo-router';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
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
import { formatRupees, type Membership, type StudentDetail } from '../../domain';
import { useAccess } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { formatPeriod } from '../../i18n';
import { MarkLeftForm } from './MarkLeftForm';

interface StudentMenuProps {
  detail: StudentDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function StudentMenu({ detail, isOpen, onClose }: StudentMenuProps) {
  const { student, status, duePaise, currentMembership, latestMembership } = detail.summary;
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [isMarkLeftOpen, setIsMarkLeftOpen] = useState(false);
  const hasLeft = status === 'left';
  const input = { studentId: student.id };

  async function offerMarkLeft() {
    const isConfirmed = await requestConfirmation({
      title: `${student.name} cannot be deleted`,
      message:
        'Their payments are part of your accounts. Mark them as left to take them off your list.',
      confirmLabel: 'Mark left',
    });
    if (isConfirmed) setIsMarkLeftOpen(true);
  }

  async function deleteStudent() {
    const dueText = duePaise > 0 ? `, with the ${formatRupees(duePaise)} due` : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${student.name}?`,
      message: `Their memberships and invoices are deleted too${dueText}. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from showing "Not found" for a moment.
    navigateBack();
    const result = await saveMutation({ type: 'deleteStudent', input });
    showSnackbar(
      result.isAccepted
        ? `${student.name} deleted`
        : `${student.name} was not deleted. ${result.message}`,
    );
  }

  async function eraseStudent() {
    const dueText =
      hasFeeAccess && duePaise > 0 ? ` The ${formatRupees(duePaise)} due stays too.` : '';
    const isConfirmed = await requestConfirmation({
      title: `Erase the details of ${student.name}?`,
      message: `Their name, numbers, address, photo and payment notes are removed permanently. Amounts stay in your accounts under “Former student”.${dueText}`,
      confirmLabel: 'Erase',
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await saveMutation({ type: 'eraseStudent', input });
    showSnackbar(result.isAccepted ? 'Personal details erased' : result.message);
  }

  function buildEditAction(label: string, membership: Membership | null): SheetAction | false {
    if (!membership || hasLeft) return false;
    return {
      label,
      description: formatPeriod(membership, today),
      icon: CalendarCog,
      onPress: () => router.push(`/membership/${membership.id}`),
    };
  }

  const actions: (SheetAction | false)[] = [
    buildEditAction('Edit membership', currentMembership),
    latestMembership !== currentMembership && buildEditAction('Edit renewal', latestMembership),
    !hasLeft && {
      label: 'Mark left',
      description: 'Frees the seat and keeps the history',
      icon: DoorOpen,
      onPress: () => setIsMarkLeftOpen(true),
    },
    hasLeft && {
      label: 'Erase personal details',
      description: 'Keeps the amounts in your accounts',
      icon: Eraser,
      destructive: true,
      onPress: eraseStudent,
    },
    hasFeeAccess &&
      !(hasLeft && detail.hasPayments) && {
        label: 'Delete student',
        description: 'For a student who was added by mistake',
        icon: Trash2,
        destructive: true,
        onPress: detail.hasPayments ? offerMarkLeft : deleteStudent,
      },
  ];

  return (
    <>
      <ActionSheet isOpen={isOpen} onClose={onClose} title={student.name} actions={actions} />
      <BottomSheet isOpen={isMarkLeftOpen} onClose={() => setIsMarkLeftOpen(false)}>
        <MarkLeftForm detail={detail} onSaved={() => setIsMarkLeftOpen(false)} />
      </BottomSheet>
    </>
  );
}
