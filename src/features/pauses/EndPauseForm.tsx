import { useState } from 'react';

import { Button, DateField, SheetContent, Text, useSnackbar } from '../../components';
import { isDateInPeriod, joinDetails, type Student } from '../../domain';
import { buildScheduleInput, previewReturn, type Pause } from '../../domain/pauses';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatPeriod, t } from '../../i18n';
import { describeDayChange } from './pauseText';
import { canSaveSchedule, ScheduleOutcome } from './ScheduleOutcome';
import { useFreezableValue } from './useFreezableValue';

interface EndPauseFormProps {
  student: Student;
  pause: Pause;
  onSaved: () => void;
}

export function EndPauseForm({ student, pause, onSaved }: EndPauseFormProps) {
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [returnDate, setReturnDate] = useState(
    isDateInPeriod(today, pause) ? today : pause.startDate,
  );
  const [seatId, setSeatId] = useState<string | null>(null);
  const request = { studentId: student.id, pauseId: pause.id, returnDate };
  const [preview, saveFrozen] = useFreezableValue(useLibraryQuery(previewReturn, request));
  const isRemoved = returnDate <= pause.startDate;

  async function handleSave() {
    if (!preview.isAccepted) return;
    const input = { ...request, ...buildScheduleInput(preview, seatId) };
    if (!(await saveFrozen(() => saveForm({ type: 'endPause', input })))) return;
    onSaved();
    showSnackbar(joinDetails([student.name, describeDayChange(preview.addedDayCount)]));
  }

  return (
    <SheetContent
      title={t('pauses:end.title')}
      subtitle={joinDetails([student.name, formatPeriod(pause, today)])}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={
            isRemoved
              ? t('pauses:end.remove')
              : t('pauses:backOn', { date: formatDate(returnDate, today) })
          }
          disabled={!canSaveSchedule({ preview, seatId })}
          onPress={handleSave}
        />
      }
    >
      <DateField
        label={t('pauses:end.date')}
        value={returnDate}
        minimumDate={pause.startDate}
        maximumDate={pause.endDate}
        onChange={setReturnDate}
      />
      <Text variant="secondary">
        {t(isRemoved ? 'pauses:end.noDayMissed' : 'pauses:end.effect')}
      </Text>
      <ScheduleOutcome preview={preview} seatId={seatId} onSeatChange={setSeatId} />
    </SheetContent>
  );
}
