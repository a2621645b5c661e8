import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { ChipGroup, MenuRow, RowGroup, SheetContent } from '../../components';
import { toShiftIds, type SeatDetail } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { getShiftName, t } from '../../i18n';
import { ExistingStudentContent } from './ExistingStudentContent';
import { openAdmissionForm } from './seatNavigation';

interface AssignSeatContentProps {
  detail: SeatDetail;
  /** Preselected if it is free. */
  preferredShiftId: string | null;
  onClose: () => void;
}

const FULL_DAY = 'fullDay';

export function AssignSeatContent({
  detail: { seat, freeShiftIds },
  preferredShiftId,
  onClose,
}: AssignSeatContentProps) {
  const { view } = useLibrary();
  const canEnrol = useAccess('students');
  const [chosenShiftId, setChosenShiftId] = useState(preferredShiftId);
  const [isSearching, setIsSearching] = useState(false);
  const shiftId = freeShiftIds.includes(chosenShiftId) ? chosenShiftId : (freeShiftIds[0] ?? null);
  const position = { seatId: seat.id, shiftIds: toShiftIds(shiftId) };

  function admitNewStudent() {
    onClose();
    openAdmissionForm(position);
  }

  if (isSearching) return <ExistingStudentContent position={position} onClose={onClose} />;
  return (
    <SheetContent
      title={t('seats:assign.title', { seat: seat.label })}
      subtitle={freeShiftIds.length === 1 ? getShiftName(view, shiftId) : undefined}
    >
      {freeShiftIds.length > 1 && (
        <ChipGroup
          label={t('seats:assign.shift')}
          options={freeShiftIds.map((freeShiftId) => ({
            value: freeShiftId ?? FULL_DAY,
            label: getShiftName(view, freeShiftId),
          }))}
          value={shiftId ?? FULL_DAY}
          onChange={(value) => setChosenShiftId(value === FULL_DAY ? null : value)}
        />
      )}
      <RowGroup>
        {canEnrol && (
          <MenuRow
            icon={UserPlus}
            label={t('seats:assign.newStudent')}
            description={t('seats:assign.newStudentHint')}
            onPress={admitNewStudent}
          />
        )}
        <MenuRow
          icon={Search}
          label={t('seats:assign.existingStudent')}
          description={
            canEnrol ? t('seats:assign.existingStudentHint') : t('seats:assign.moveOnlyHint')
          }
          onPress={() => setIsSearching(true)}
        />
      </RowGroup>
    </SheetContent>
  );
}
