import { useState } from 'react';

import { PeriodStepper } from '../../components';
import { getMonthPeriod, type Period } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { isWholeMonth } from '../../i18n';
import { formatPeriodLabel } from './periodLabel';
import { PeriodSheet } from './PeriodSheet';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** For a header. The arrows step through months, and are disabled for a custom range. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isMonth = isWholeMonth(period);

  function createStepHandler(monthOffset: number) {
    return () => onChange(getMonthPeriod(period.startDate, monthOffset));
  }

  return (
    <>
      <PeriodStepper
        label={formatPeriodLabel(period, today)}
        onPressLabel={() => setIsOpen(true)}
        onPrevious={isMonth ? createStepHandler(-1) : undefined}
        onNext={isMonth && period.endDate < today ? createStepHandler(1) : undefined}
      />
      <PeriodSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        period={period}
        onChange={onChange}
      />
    </>
  );
}
