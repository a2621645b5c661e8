import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { ChipGroup, MenuRow, RowGroup, SheetContent } from '../../components';
import type { SeatDetail } from '../../domain';
import { useAccess } from '../../hooks/useLibrary';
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
  detail: { seat, freeShifts },
  preferredShiftId,
  onClose,
}: AssignSeatContentProps) {
  const canEnrol = useAccess('students');
  const [chosenShiftId, setChosenShiftId] = useState(preferredShiftId);
  const [isSearching, setIsSearching] = useState(false);
  const shift = freeShifts.find(({ shiftId }) => shiftId === chosenShiftId) ?? freeShifts[0];
  const position = { seatId: seat.id, shiftId: shift?.shiftId ?? null };

  function admitNewStudent() {
    onClose();
    openAdmissionForm(position);
  }

  if (isSearching) return <ExistingStudentContent position={position} onClose={onClose} />;
  return (
    <SheetContent
      title={`Assign ${seat.label}`}
      subtitle={freeShifts.length === 1 ? shift?.name : undefined}
    >
      {freeShifts.length > 1 && (
        <ChipGroup
          label="Shift"
          options={freeShifts.map(({ shiftId, name }) => ({
            value: shiftId ?? FULL_DAY,
            label: name,
          }))}
          value={position.shiftId ?? FULL_DAY}
          onChange={(value) => setChosenShiftId(value === FULL_DAY ? null : value)}
        />
      )}
      <RowGroup>
        {canEnrol && (
          <MenuRow
            icon={UserPlus}
            label="New student"
            description="Admit them with this seat filled in"
            onPress={admitNewStudent}
          />
        )}
        <MenuRow
          icon={Search}
          label="Existing student"
          description={canEnrol ? 'Move, renew or rejoin them here' : 'Move them here'}
          onPress={() => setIsSearching(true)}
        />
      </RowGroup>
    </SheetContent>
  );
}
