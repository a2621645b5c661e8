import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eraser from 'lucide-react-native/icons/eraser';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import {
  ActionSheet,
  BottomSheet,
  navigateBack,
  useConfirm,
  useSnackbar,
  type SheetAction,
} from '../../../components';
import {
  canHaveIdCard,
  formatRupees,
  getExpectedMemberships,
  type StudentDetail,
} from '../../../domain';
import { countLockers } from '../../../domain/lockers';
import { useAccess, useLibraryQuery } from '../../../hooks/useLibrary';
import { useSaveMutation } from '../../../hooks/useSave';
import { useToday } from '../../../hooks/useToday';
import { formatPeriod, getStudentName, t } from '../../../i18n';
import { openHeldMoney } from '../../heldMoney/heldMoneyNavigation';
import { IdCardsContent } from '../../idCards/IdCardsContent';
import { GiveLockerForm } from '../../lockers/GiveLockerForm';
import { useLockerActions } from '../../lockers/useLockerActions';
import { ChangePlanForm } from '../../pauses/ChangePlanForm';
import { MarkLeftForm } from '../departure/MarkLeftForm';

interface StudentMenuProps {
  detail: StudentDetail;
  isOpen: boolean;
  onClose: () => void;
  /** Absent when the member can cancel none of the memberships. */
  onCancelMembership?: () => void;
  /** Absent when the student has no days left to pause. */
  onPause?: () => void;
}

export function StudentMenu({
  detail,
  isOpen,
  onClose,
  onCancelMembership,
  onPause,
}: StudentMenuProps) {
  const { student, status, duePaise, currentMembership } = detail.summary;
  const today = useToday();
  const canEdit = useAccess('students');
  const hasFeeAccess = useAccess('fees');
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const { returnLocker } = useLockerActions();
  const hasLockers = useLibraryQuery(countLockers) > 0;
  const [openSheet, setOpenSheet] = useState<
    'markLeft' | 'changePlan' | 'locker' | 'idCard' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const { locker } = detail;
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
    if (isConfirmed) setOpenSheet('markLeft');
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

  const heldMoneyAction = hasFeeAccess && {
    label: t('heldMoney:title'),
    icon: PiggyBank,
    onPress: () => openHeldMoney(studentId),
  };
  const actions: (SheetAction | false)[] = [
    onPause !== undefined && { label: t('pauses:form.title'), icon: Pause, onPress: onPause },
    hasFeeAccess &&
      (status === 'active' || status === 'expiring') && {
        label: t('pauses:change.title'),
        description: t('pauses:change.description'),
        icon: ArrowLeftRight,
        onPress: () => setOpenSheet('changePlan'),
      },
    heldMoneyAction,
    hasLockers &&
      !hasLeft &&
      locker === null && {
        label: t('lockers:give.title'),
        icon: KeyRound,
        onPress: () => setOpenSheet('locker'),
      },
    locker !== null && {
      label: t('lockers:return.named', { label: locker.label }),
      icon: KeyRound,
      onPress: () => returnLocker(locker, student),
    },
    canHaveIdCard(detail.summary) && {
      label: t('studentDetails:card.title'),
      icon: IdCard,
      onPress: () => setOpenSheet('idCard'),
    },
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
      onPress: () => setOpenSheet('markLeft'),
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
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={name}
        actions={canEdit ? actions : [heldMoneyAction]}
      />
      <BottomSheet isOpen={openSheet === 'markLeft'} onClose={closeSheet}>
        <MarkLeftForm detail={detail} onSaved={closeSheet} />
      </BottomSheet>
      <BottomSheet isOpen={openSheet === 'changePlan'} onClose={closeSheet}>
        <ChangePlanForm summary={detail.summary} onSaved={closeSheet} />
      </BottomSheet>
      <BottomSheet isOpen={openSheet === 'locker'} onClose={closeSheet}>
        <GiveLockerForm student={student} onSaved={closeSheet} />
      </BottomSheet>
      <BottomSheet isOpen={openSheet === 'idCard'} onClose={closeSheet}>
        <IdCardsContent summaries={[detail.summary]} />
      </BottomSheet>
    </>
  );
}
