import { useState } from 'react';

import {
  Columns,
  EmptyState,
  Figure,
  Header,
  PeriodStepper,
  Screen,
  SyncBanner,
} from '../../components';
import { addDaysToDate, formatRupees, getCashSummary } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../i18n';
import { StaffCashPanel } from './StaffCashPanel';

export function CashSummaryScreen() {
  const { datePicker } = useServices();
  const today = useToday();
  const [date, setDate] = useState(today);
  const { staff, collectedPaise, cashBalancePaise } = useLibraryQuery(getCashSummary, date);

  async function pickDate() {
    const pickedDate = await datePicker.pickDate({
      title: 'Day',
      initialDate: date,
      maximumDate: today,
    });
    if (pickedDate) setDate(pickedDate);
  }

  function createStepHandler(dayCount: number) {
    return () => setDate(addDaysToDate(date, dayCount));
  }

  return (
    <Screen
      header={
        <Header title="Daily cash" hasBackButton>
          <Columns>
            <Figure
              tone="onHeaderAccent"
              label={cashBalancePaise < 0 ? 'Cash paid out' : 'Cash to expect'}
              value={formatRupees(Math.abs(cashBalancePaise))}
            />
            <Figure tone="onHeader" label="Fees, all modes" value={formatRupees(collectedPaise)} />
          </Columns>
          <PeriodStepper
            unitName="day"
            label={formatRelativeDate(date, today)}
            onPressLabel={pickDate}
            onPrevious={createStepHandler(-1)}
            onNext={date < today ? createStepHandler(1) : undefined}
          />
        </Header>
      }
    >
      <SyncBanner />
      {staff.map((summary) => (
        <StaffCashPanel key={summary.userId} summary={summary} />
      ))}
      {staff.length === 0 && (
        <EmptyState
          illustration="wallet"
          title={date === today ? 'Nothing yet today' : 'Nothing on this day'}
          message="Fees, refunds and cash expenses appear here under the person who recorded them."
          secondaryAction={{ label: 'See the day before', onPress: createStepHandler(-1) }}
        />
      )}
    </Screen>
  );
}
