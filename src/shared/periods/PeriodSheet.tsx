import { useState } from 'react';

import {
  BottomSheet,
  Button,
  Columns,
  DateField,
  SectionLabel,
  SheetContent,
} from '../../components';
import { getEarlierDate, getLaterDate, getMonthPeriod, type Period } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { MonthGrid } from './MonthGrid';
import { formatPeriodLabel } from './periodLabel';

interface PeriodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  period: Period | null;
  onChange: (period: Period) => void;
  /** Adds an "All dates" button. */
  onClear?: () => void;
}

/** Chooses a month or a custom range, and then closes itself. */
export function PeriodSheet({ isOpen, ...formProps }: PeriodSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={formProps.onClose}>
      <PeriodForm {...formProps} />
    </BottomSheet>
  );
}

function PeriodForm({ period, onChange, onClear, onClose }: Omit<PeriodSheetProps, 'isOpen'>) {
  const today = useToday();
  const [range, setRange] = useState<Period>(() => {
    const { startDate, endDate } = period ?? getMonthPeriod(today);
    return { startDate, endDate: endDate < today ? endDate : getLaterDate(startDate, today) };
  });

  function selectPeriod(selectedPeriod: Period) {
    onClose();
    onChange(selectedPeriod);
  }

  function clearPeriod() {
    onClose();
    onClear?.();
  }

  // Either date moves the other one with it, so the range is never reversed.
  function changeStartDate(startDate: string) {
    setRange({ startDate, endDate: getLaterDate(startDate, range.endDate) });
  }

  function changeEndDate(endDate: string) {
    setRange({ startDate: getEarlierDate(range.startDate, endDate), endDate });
  }

  return (
    <SheetContent
      title={t('periods:title')}
      footer={
        <>
          <Button
            label={t('periods:show', { period: formatPeriodLabel(range, today) })}
            onPress={() => selectPeriod(range)}
          />
          {onClear && (
            <Button variant="outline" label={t('periods:allDates')} onPress={clearPeriod} />
          )}
        </>
      }
    >
      <MonthGrid period={period} onChange={selectPeriod} />
      <SectionLabel>{t('periods:customRange')}</SectionLabel>
      <Columns>
        <DateField
          label={t('periods:from')}
          value={range.startDate}
          maximumDate={today}
          onChange={changeStartDate}
        />
        <DateField
          label={t('periods:to')}
          value={range.endDate}
          maximumDate={today}
          onChange={changeEndDate}
        />
      </Columns>
    </SheetContent>
  );
}
