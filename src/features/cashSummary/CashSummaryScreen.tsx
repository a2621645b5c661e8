import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import {
  Columns,
  EmptyState,
  Figure,
  Header,
  IconButton,
  PeriodStepper,
  Screen,
  SyncBanner,
} from '../../components';
import { addDaysToDate, formatRupees, getCashSummary, getOffDateEntries } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, t } from '../../i18n';
import { DayClosingsPanel } from '../closings/DayClosingsPanel';
import { OffDatePanel } from './OffDatePanel';
import { StaffCashPanel } from './StaffCashPanel';

export function CashSummaryScreen() {
  const { datePicker } = useServices();
  const today = useToday();
  const [date, setDate] = useState(today);
  const { staff, collectedPaise, cashBalancePaise } = useLibraryQuery(getCashSummary, date);
  const offDateEntries = useLibraryQuery(getOffDateEntries, date);
  const hasOffDateEntries = offDateEntries.payments.length + offDateEntries.expenses.length > 0;

  async function pickDate() {
    const pickedDate = await datePicker.pickDate({
      title: t('cashSummary:day'),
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
        <Header
          title={t('cashSummary:title')}
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={History}
              label={t('closings:list.title')}
              onPress={() => router.push('/closings')}
            />
          }
        >
          <Columns>
            <Figure
              tone="onHeaderAccent"
              label={
                cashBalancePaise < 0 ? t('cashSummary:cashPaidOut') : t('cashSummary:cashToExpect')
              }
              value={formatRupees(Math.abs(cashBalancePaise))}
            />
            <Figure
              tone="onHeader"
              label={t('cashSummary:allModes')}
              value={formatRupees(collectedPaise)}
            />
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
      <DayClosingsPanel date={date} />
      {hasOffDateEntries && <OffDatePanel entries={offDateEntries} />}
      {staff.length === 0 && !hasOffDateEntries && (
        <EmptyState
          illustration="wallet"
          title={date === today ? t('cashSummary:empty.today') : t('cashSummary:empty.otherDay')}
          message={t('cashSummary:empty.message')}
          secondaryAction={{
            label: t('cashSummary:empty.dayBefore'),
            onPress: createStepHandler(-1),
          }}
        />
      )}
    </Screen>
  );
}
