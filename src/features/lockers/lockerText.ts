import { formatRupees } from '../../domain';
import type { Locker } from '../../domain/lockers';
import { t } from '../../i18n';

/** ₹100 a month */
export function describeLockerPrice({ pricePaise }: Pick<Locker, 'pricePaise'>): string {
  if (pricePaise === 0) return t('lockers:noCharge');
  return t('lockers:monthly', { amount: formatRupees(pricePaise) });
}
