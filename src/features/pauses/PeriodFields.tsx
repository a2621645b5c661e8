import { Columns, DateField } from '../../components';
import { addDaysToDate, countDaysBetween, LIMITS, type LocalDate, type Period } from '../../domain';
import { t } from '../../i18n';

interface PeriodFieldsProps {
  period: Period;
  minimumDate?: LocalDate;
  onChange: (period: Period) => void;
}

/** The first and last day of a pause or a closure. A first day past the last takes it along. */
export function PeriodFields({ period, minimumDate, onChange }: PeriodFieldsProps) {
  const { startDate, endDate } = period;

  function changeStartDate(date: LocalDate) {
    const offsetDayCount = date > endDate ? countDaysBetween(startDate, date) : 0;
    onChange({ startDate: date, endDate: addDaysToDate(endDate, offsetDayCount) });
  }

  return (
    <Columns>
      <DateField
        label={t('pauses:firstDay')}
        value={startDate}
        minimumDate={minimumDate}
        onChange={changeStartDate}
      />
      <DateField
        label={t('pauses:lastDay')}
        value={endDate}
        minimumDate={startDate}
        maximumDate={addDaysToDate(startDate, LIMITS.pauseDays - 1)}
        onChange={(date) => onChange({ startDate, endDate: date })}
      />
    </Columns>
  );
}
