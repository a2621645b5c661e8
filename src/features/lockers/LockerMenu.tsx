import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { ActionSheet, BottomSheet, type SheetAction } from '../../components';
import type { LockerRow } from '../../domain/lockers';
import { useAccess } from '../../hooks/useLibrary';
import { getStudentName, t } from '../../i18n';
import { EditLockerForm } from './EditLockerForm';
import { LockerStudentPicker } from './LockerStudentPicker';
import { useLockerActions } from './useLockerActions';

interface LockerMenuProps {
  /** As it was when the user tapped it. */
  row: LockerRow;
  isOpen: boolean;
  onClose: () => void;
}

export function LockerMenu({ row: { locker, student }, isOpen, onClose }: LockerMenuProps) {
  const canGive = useAccess('students');
  const canSetUp = useAccess('seats');
  const { returnLocker, deleteLocker } = useLockerActions();
  const [openSheet, setOpenSheet] = useState<'give' | 'edit' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions: (SheetAction | false)[] = [
    canGive &&
      student === null && {
        label: t('lockers:give.action'),
        icon: KeyRound,
        onPress: () => setOpenSheet('give'),
      },
    canGive &&
      student !== null && {
        label: t('lockers:return.action'),
        icon: Undo2,
        onPress: () => returnLocker(locker, student),
      },
    canGive &&
      student !== null && {
        label: t('studentMutations:openStudent'),
        description: getStudentName(student),
        icon: User,
        onPress: () => router.push(`/student/${student.id}`),
      },
    canSetUp && {
      label: t('lockers:edit.action'),
      icon: Pencil,
      onPress: () => setOpenSheet('edit'),
    },
    canSetUp &&
      student === null && {
        label: t('common:delete'),
        icon: Trash2,
        destructive: true,
        onPress: () => deleteLocker(locker),
      },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('lockers:named', { label: locker.label })}
        actions={actions}
      />
      <BottomSheet isOpen={openSheet === 'give'} onClose={closeSheet}>
        <LockerStudentPicker locker={locker} onSaved={closeSheet} />
      </BottomSheet>
      <BottomSheet isOpen={openSheet === 'edit'} onClose={closeSheet}>
        <EditLockerForm locker={locker} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}
