import { router } from 'expo-router';

import { Banner } from '../../components';
import { formatRupees } from '../../domain';
import { getHeldOverview, sumHeldBalances } from '../../domain/heldMoney';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';

/** Explains why the drawer holds more than the income. Renders nothing when nothing is held. */
export function HeldMoneyNote() {
  const heldPaise = sumHeldBalances(useLibraryQuery(getHeldOverview).totals);
  if (heldPaise === 0) return null;
  return (
    <Banner
      message={t('heldMoney:notIncome', { amount: formatRupees(heldPaise) })}
      action={{ label: t('heldMoney:list.open'), onPress: () => router.push('/deposits') }}
    />
  );
}
