import { t } from '../../i18n';

/** 10 days added, or 4 days taken back */
export function describeDayChange(dayCount: number): string {
  const count = Math.abs(dayCount);
  return dayCount < 0 ? t('pauses:daysRemoved', { count }) : t('pauses:daysAdded', { count });
}
