import { DetailRow, Panel } from '../../../components';
import { formatRupees, joinDetails, type StudentDetail } from '../../../domain';
import { useAccess } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { describeLockerPrice } from '../../lockers/lockerText';

/** What a renewal charges beyond the plan's own price. Renders nothing without any. */
export function TermsPanel({ detail: { agreedPrice, locker } }: { detail: StudentDetail }) {
  const isPriceShown = useAccess(['students', 'fees']) && agreedPrice !== null;
  if (!isPriceShown && !locker) return null;
  return (
    <Panel label={t('students:terms.title')}>
      {isPriceShown && (
        <DetailRow
          label={t('students:terms.agreedPrice')}
          value={joinDetails([
            formatRupees(agreedPrice.pricePaise),
            agreedPrice.planName,
            agreedPrice.shiftName,
          ])}
        />
      )}
      {locker && (
        <DetailRow
          label={t('lockers:locker')}
          value={joinDetails([locker.label, describeLockerPrice(locker)])}
        />
      )}
    </Panel>
  );
}
