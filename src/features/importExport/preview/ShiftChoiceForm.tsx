import { useState } from 'react';

import {
  Button,
  Columns,
  OptionList,
  SheetContent,
  TimeField,
  type Option,
} from '../../../components';
import { listActiveShifts } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { describeRejection, formatShiftHours, t } from '../../../i18n';
import type { ShiftChoice } from '../../../registers/planning/importChoices';
import type { ShiftGroup } from '../../../registers/planning/shiftGroups';
import { getShiftGroupTitle } from './groupText';

const NEW_SHIFT = 'new';
const FULL_DAY = 'fullDay';

function getInitialValue({ target }: ShiftGroup): string {
  if (target.kind === 'existing') return target.shift.id;
  return target.kind === 'fullDay' ? FULL_DAY : NEW_SHIFT;
}

interface ShiftChoiceFormProps {
  group: ShiftGroup;
  onChoose: (choice: ShiftChoice) => void;
}

export function ShiftChoiceForm({ group, onChoose }: ShiftChoiceFormProps) {
  const { view, today } = useLibrary();
  const newShift = group.target.kind === 'new' ? group.target.shift : null;
  const [value, setValue] = useState(getInitialValue(group));
  const [startTime, setStartTime] = useState(newShift?.startTime);
  const [endTime, setEndTime] = useState(newShift?.endTime);
  const [error, setError] = useState<string | null>(null);

  const options: Option[] = [
    { value: FULL_DAY, label: t('common:fullDay') },
    ...listActiveShifts(view).map((shift) => ({
      value: shift.id,
      label: shift.name,
      description: formatShiftHours(shift),
    })),
    ...(group.text === ''
      ? []
      : [{ value: NEW_SHIFT, label: t('importExport:shift.create', { name: group.text }) }]),
  ];

  function handleSave() {
    if (value !== NEW_SHIFT) return onChoose({ shiftId: value === FULL_DAY ? null : value });
    if (!startTime || !endTime) return setError(t('importExport:shift.missingHours'));
    if (startTime === endTime)
      return setError(describeRejection({ code: 'equalShiftTimes' }, view, today));
    onChoose({ hours: { startTime, endTime } });
  }

  return (
    <SheetContent
      title={getShiftGroupTitle(group)}
      subtitle={t('importExport:shift.subtitle', { count: group.rowCount })}
      error={error}
      footer={<Button variant="accent" label={t('importExport:shift.save')} onPress={handleSave} />}
    >
      <OptionList
        label={t('registers:field.shift')}
        options={options}
        value={value}
        onChange={setValue}
      />
      {value === NEW_SHIFT && (
        <Columns>
          <TimeField
            label={t('importExport:shift.starts')}
            value={startTime}
            onChange={setStartTime}
          />
          <TimeField label={t('importExport:shift.ends')} value={endTime} onChange={setEndTime} />
        </Columns>
      )}
    </SheetContent>
  );
}
