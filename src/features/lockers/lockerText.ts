import { formatRupees, type Locker } from '../../domain';
import { t } from '../../i18n';

/** ₹100 a month */
export function describeLockerPrice({ pricePaise }: Pick<Locker, 'pricePaise'>): string {
  if (pricePaise === 0) return t('lockers:noCharge');
  return t('lockers:monthly', { amount: formatRupees(pricePaise) });
}
