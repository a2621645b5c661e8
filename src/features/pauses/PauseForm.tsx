import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Chip,
  ChipRow,
  FormTextField,
  SheetContent,
  SwitchRow,
  useSnackbar,
} from '../../components';
import {
  addDaysToDate,
  countPeriodDays,
  getLaterDate,
  type LocalDate,
  type StudentSummary,
} from '../../domain';
import { buildScheduleInput, pauseReasonSchema, previewPause } from '../../domain/pauses';
import { useFormSave } from '../../hooks/useFormSave';
import { useAccess, useLibraryQuery } from '../../hooks/useLibrary';
import { useRecordId } from '../../hooks/useRecordId';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, t } from '../../i18n';
import { PeriodFields } from './PeriodFields';
import { canSaveSchedule, ScheduleOutcome } from './ScheduleOutcome';
import { useFreezableValue } from './useFreezableValue';

const DEFAULT_DAY_COUNT = 7;
const COMMON_REASONS = ['home', 'exam', 'unwell'] as const;

const reasonFormSchema = z.object({ reason: pauseReasonSchema });

function getDefaultPeriod({ currentMembership, pause }: StudentSummary, today: LocalDate) {
  const startDate = pause
    ? addDaysToDate(pause.endDate, 1)
    : getLaterDate(today, currentMembership?.startDate ?? today);
  return { startDate, endDate: addDaysToDate(startDate, DEFAULT_DAY_COUNT - 1) };
}

export function PauseForm({ summary, onSaved }: { summary: StudentSummary; onSaved: () => void }) {
  const { student, currentMembership, seatLabel } = summary;
  const today = useToday();
  const hasFeeAccess = useAccess('fees');
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const id = useRecordId();
  const [period, setPeriod] = useState(() => getDefaultPeriod(summary, today));
  const [isSeatKept, setIsSeatKept] = useState(true);
  const [seatId, setSeatId] = useState<string | null>(null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  const { isDirty } = useFormState({ control });
  const studentId = student.id;
  const fields = { id, ...period, isSeatKept };
  const [preview, saveFrozen] = useFreezableValue(
    useLibraryQuery(previewPause, {
      studentId,
      pause: { ...fields, kind: 'pause', reason: '' },
    }),
  );

  const handleSave = handleSubmit(async ({ reason }) => {
    if (!preview.isAccepted) return;
    const pause = { ...fields, reason };
    const input = { studentId, pause, ...buildScheduleInput(preview, seatId) };
    if (!(await saveFrozen(() => saveForm({ type: 'pauseMembership', input })))) return;
    onSaved();
    showSnackbar(
      t('pauses:form.saved', { name: student.name, period: formatPeriod(period, today) }),
    );
  });

  return (
    <SheetContent
      title={t('pauses:form.title')}
      subtitle={student.name}
      isDirty={isDirty}
      error={saveError}
      footer={
        <Button
          variant="accent"
          label={t('pauses:form.confirm', { count: Math.max(0, countPeriodDays(period)) })}
          disabled={!canSaveSchedule({ preview, seatId })}
          onPress={handleSave}
        />
      }
    >
      <PeriodFields
        period={period}
        minimumDate={hasFeeAccess ? undefined : today}
        onChange={setPeriod}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('pauses:reason')}
        returnKeyType="done"
      />
      <ChipRow>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`pauses:reason.${reason}`)}
            onPress={() =>
              setValue('reason', t(`pauses:reason.${reason}`), { shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      {currentMembership?.seatId && (
        <SwitchRow
          label={t('pauses:form.keepSeat', { seat: seatLabel })}
          description={t(isSeatKept ? 'pauses:form.seatKept' : 'pauses:form.seatReleased')}
          value={isSeatKept}
          onChange={setIsSeatKept}
        />
      )}
      <ScheduleOutcome preview={preview} seatId={seatId} onSeatChange={setSeatId} />
    </SheetContent>
  );
}
