import { useState } from 'react';

import { MenuRow, RowGroup, SheetContent, Text } from '../../components';
import { getMoveRequest, joinDetails, listMoveShifts, type SeatedMembership } from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { getShiftName, getShiftNames, t } from '../../i18n';
import { SeatPicker } from '../enrolment/fields/SeatPicker';
import { getHolderName } from '../enrolment/seatText';
import { useMoveStudent } from './useMoveStudent';

interface MoveStudentContentProps {
  membership: SeatedMembership;
  onClose: () => void;
}

/** Asks for the shift where there is a choice, and then for the seat. */
export function MoveStudentContent({ membership, onClose }: MoveStudentContentProps) {
  const { view, today } = useLibrary();
  const canBill = useAccess('fees');
  const moveStudent = useMoveStudent();
  const otherShifts = useLibraryQuery(listMoveShifts, membership);
  const offeredShifts = otherShifts.filter(({ isHigherPriced }) => canBill || !isHigherPriced);
  const withheldShifts = otherShifts.filter((shift) => !offeredShifts.includes(shift));
  const [isChoosingShift, setIsChoosingShift] = useState(otherShifts.length > 0);
  const [targetShiftIds, setTargetShiftIds] = useState(membership.shiftIds);
  const title = t('seats:move.student', { name: getHolderName(view, membership) });

  function chooseShift(shiftIds: string[]) {
    setTargetShiftIds(shiftIds);
    setIsChoosingShift(false);
  }

  async function chooseSeat(seatId: string) {
    if (await moveStudent(membership, { seatId, shiftIds: targetShiftIds })) onClose();
  }

  if (!isChoosingShift) {
    return (
      <SeatPicker
        title={title}
        initialFilter="free"
        request={getMoveRequest(view, today, membership, targetShiftIds)}
        selectedSeatId={membership.seatId}
        onSelect={chooseSeat}
      />
    );
  }
  return (
    <SheetContent title={title} subtitle={t('seats:move.chooseShift')}>
      <RowGroup>
        <MenuRow
          label={getShiftNames(view, membership.shiftIds)}
          description={t('seats:move.sameShift')}
          onPress={() => chooseShift(membership.shiftIds)}
        />
        {offeredShifts.map(({ shiftId, freeCount, isHigherPriced }) => (
          <MenuRow
            key={shiftId}
            label={getShiftName(view, shiftId)}
            description={joinDetails([
              t('seats:move.freeToday', { count: freeCount }),
              isHigherPriced && t('seats:move.higherPricedShift'),
            ])}
            onPress={() => chooseShift([shiftId])}
          />
        ))}
      </RowGroup>
      {withheldShifts.length > 0 && (
        <Text variant="secondary">
          {t('seats:move.higherPricedShiftsHidden', {
            shifts: withheldShifts.map(({ shiftId }) => getShiftName(view, shiftId)).join(', '),
          })}
        </Text>
      )}
    </SheetContent>
  );
}
