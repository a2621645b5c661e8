import { DetailRow, Panel } from '../../components';
import type { SchedulePreview } from '../../domain/pauses';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatPeriod, t } from '../../i18n';
import { describeDayChange } from './pauseText';

/** The dates that a pause or an early return gives the membership and its renewals. */
export function SchedulePanel({ preview }: { preview: SchedulePreview }) {
  const today = useToday();
  const [previous] = preview.schedule.previous;
  const [first, ...renewals] = preview.schedule.rescheduled;
  if (!previous || !first) return null;
  return (
    <Panel label={describeDayChange(preview.addedDayCount)}>
      <DetailRow label={t('pauses:preview.oldEnd')} value={formatDate(previous.endDate, today)} />
      <DetailRow
        isTotal
        label={t('pauses:preview.newEnd')}
        value={formatDate(first.endDate, today)}
      />
      {renewals.map((renewal) => (
        <DetailRow
          key={renewal.id}
          label={t('pauses:preview.renewal')}
          value={formatPeriod(renewal, today)}
        />
      ))}
    </Panel>
  );
}
