import { BarRow, DetailRow, Divider, Panel, Text } from '../../components';
import {
  FORECAST_DAY_COUNT,
  formatInteger,
  formatRupees,
  getPlanningFigures,
  type Period,
} from '../../domain';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { getShiftName, t } from '../../i18n';
import { formatPeriodLabel } from '../../shared/periods/periodLabel';

export function PlanningPanel({ period }: { period: Period }) {
  const { view, today } = useLibrary();
  const { admissionCount, departureCount, endedCount, renewedCount, seatMap, forecast } =
    useLibraryQuery(getPlanningFigures, period);
  const { shiftCounts, activeSeatCount } = seatMap;

  return (
    <Panel
      testID="planning"
      label={t('profit:planning.title')}
      trailing={formatPeriodLabel(period, today)}
    >
      <DetailRow label={t('profit:planning.admissions')} value={formatInteger(admissionCount)} />
      <DetailRow label={t('profit:planning.leavers')} value={formatInteger(departureCount)} />
      {endedCount > 0 && (
        <DetailRow
          label={t('profit:planning.renewed')}
          value={t('profit:planning.renewedShare', {
            percent: Math.round((100 * renewedCount) / endedCount),
            renewedCount,
            endedCount,
          })}
        />
      )}
      {activeSeatCount > 0 && (
        <>
          <Divider />
          <Text variant="secondary">{t('profit:planning.seats')}</Text>
          {shiftCounts.map(({ shiftId, takenCount }) => (
            <BarRow
              key={shiftId ?? 'fullDay'}
              label={getShiftName(view, shiftId)}
              value={t('libraries:figures.percentFull', {
                percent: Math.round((100 * takenCount) / activeSeatCount),
              })}
              fraction={takenCount / activeSeatCount}
            />
          ))}
        </>
      )}
      <Divider />
      <Text variant="secondary">
        {t('profit:planning.forecast', { dayCount: FORECAST_DAY_COUNT })}
      </Text>
      <DetailRow
        label={t('profit:planning.renewals')}
        value={formatInteger(forecast.renewalCount)}
      />
      <DetailRow
        isTotal
        label={t('profit:planning.ifAllRenew')}
        value={formatRupees(forecast.totalPaise)}
      />
    </Panel>
  );
}
