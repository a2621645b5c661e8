import { useState } from 'react';

import { MenuRow, RowGroup, SheetContent } from '../../components';
import { formatCount, getMoveRequest, getSeatMap, type Membership } from '../../domain';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { getShiftName } from '../../i18n';
import { SeatPicker } from '../enrolment/SeatPicker';
import { getHolderName } from '../enrolment/seatText';
import { useMoveStudent } from './useMoveStudent';

interface MoveStudentContentProps {
  membership: Membership;
  onClose: () => void;
}

/** Asks for the shift where there is a choice, and then for the seat. */
export function MoveStudentContent({ membership, onClose }: MoveStudentContentProps) {
  const { view, today } = useLibrary();
  const { shiftCounts } = useLibraryQuery(getSeatMap);
  const moveStudent = useMoveStudent();
  const hasShiftChoice =
    membership.shiftId !== null &&
    shiftCounts.some(({ shiftId }) => shiftId !== null && shiftId !== membership.shiftId);
  const [isChoosingShift, setIsChoosingShift] = useState(hasShiftChoice);
  const [targetShiftId, setTargetShiftId] = useState(membership.shiftId);
  const title = `Move ${getHolderName(view, membership)}`;

  function chooseShift(shiftId: string | null) {
    setTargetShiftId(shiftId);
    setIsChoosingShift(false);
  }

  async function chooseSeat(seatId: string) {
    if (await moveStudent(membership, { seatId, shiftId: targetShiftId })) onClose();
  }

  if (!isChoosingShift) {
    return (
      <SeatPicker
        title={title}
        initialFilter="free"
        request={getMoveRequest(view, today, membership, targetShiftId)}
        selectedSeatId={membership.seatId}
        onSelect={chooseSeat}
      />
    );
  }
  return (
    <SheetContent title={title} subtitle="Choose the shift, then the seat.">
      <RowGroup>
        <MenuRow
          label={getShiftName(view, membership.shiftId)}
          description="Same shift, another seat"
          onPress={() => chooseShift(membership.shiftId)}
        />
        {shiftCounts
          .filter(({ shiftId }) => shiftId !== membership.shiftId)
          .map(({ shiftId, name, freeCount }) => (
            <MenuRow
              key={shiftId}
              label={name}
              description={`${formatCount(freeCount, 'seat')} free today`}
              onPress={() => chooseShift(shiftId)}
            />
          ))}
      </RowGroup>
    </SheetContent>
  );
}
