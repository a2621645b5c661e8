import {
  BottomSheet,
  Button,
  ChipGroup,
  DateField,
  SectionLabel,
  SheetContent,
} from '../../components';
import { listActiveShifts } from '../../domain';
import type { Round } from '../../domain/attendance';
import { listFloors } from '../../domain/rooms';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { listFloorOptions } from '../../shared/floorPlan/floorNames';
import { getEarliestRoundDate, type AttendanceLink } from './attendanceLink';

interface RoundSheetProps {
  round: Round;
  onChange: (changes: AttendanceLink) => void;
  onClose: () => void;
}

function RoundChoices({ round, onChange, onClose }: RoundSheetProps) {
  const today = useToday();
  const shifts = useLibraryQuery(listActiveShifts);
  const floors = useLibraryQuery(listFloors);
  return (
    <SheetContent
      title={t('attendance:change')}
      footer={<Button label={t('attendance:done')} onPress={onClose} />}
    >
      <DateField
        label={t('attendance:field.date')}
        value={round.date}
        minimumDate={getEarliestRoundDate(today)}
        maximumDate={today}
        onChange={(date) => onChange({ date })}
      />
      {shifts.length > 1 && (
        <>
          <SectionLabel>{t('attendance:field.shift')}</SectionLabel>
          <ChipGroup
            label={t('attendance:field.shift')}
            options={shifts.map(({ id, name }) => ({ value: id, label: name }))}
            value={round.shiftId}
            onChange={(shiftId) => onChange({ shiftId })}
          />
        </>
      )}
      {floors.length > 1 && (
        <>
          <SectionLabel>{t('attendance:field.room')}</SectionLabel>
          <ChipGroup
            label={t('attendance:field.room')}
            options={listFloorOptions(floors)}
            value={round.floor.id}
            onChange={(floorId) => onChange({ floorId })}
          />
        </>
      )}
    </SheetContent>
  );
}

export function RoundSheet({ isOpen, ...choiceProps }: RoundSheetProps & { isOpen: boolean }) {
  return (
    <BottomSheet isOpen={isOpen} onClose={choiceProps.onClose}>
      <RoundChoices {...choiceProps} />
    </BottomSheet>
  );
}
