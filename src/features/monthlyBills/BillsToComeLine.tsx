import { Text } from '../../components';
import { formatRupees, type Period } from '../../domain';
import { sumBillsToCome } from '../../domain/monthlyBills';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import type { Tone } from '../../theme';

/** Stands beside a profit, which counts only recorded expenses. It renders nothing at 0. */
export function BillsToComeLine({ period, tone }: { period: Period; tone: Tone }) {
  const toComePaise = useLibraryQuery(sumBillsToCome, period);
  if (toComePaise === 0) return null;
  return (
    <Text variant="secondaryStrong" tone={tone}>
      {t('monthlyBills:billsToCome', { amount: formatRupees(toComePaise) })}
    </Text>
  );
}
