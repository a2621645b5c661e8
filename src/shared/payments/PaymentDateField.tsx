import type { ComponentProps } from 'react';

import { DateField, useConfirm } from '../../components';
import { countDaysBetween, getBackdatingLimit, getLaterDate, type LocalDate } from '../../domain';
import { useAccess } from '../../hooks/useLibrary';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, t } from '../../i18n';

type PaymentDateFieldProps = Omit<ComponentProps<typeof DateField>, 'maximumDate'>;

/**
 * The date of money that changes hands. A manager's picker ends at the backdating limit, and the
 * owner confirms a date before it. `minimumDate` is a further limit for both.
 */
export function PaymentDateField({ minimumDate, onChange, ...fieldProps }: PaymentDateFieldProps) {
  const today = useToday();
  const isOwner = useAccess('owner');
  const confirm = useConfirm();
  const backdatingLimit = getBackdatingLimit(today);

  async function changeDate(date: LocalDate) {
    if (isOwner && date < backdatingLimit && date !== fieldProps.value) {
      const isConfirmed = await confirm({
        title: t('fees:backdating.title', { date: formatFullDate(date) }),
        message: t('fees:backdating.message', { count: countDaysBetween(date, today) }),
        confirmLabel: t('fees:backdating.confirm'),
      });
      if (!isConfirmed) return;
    }
    onChange(date);
  }

  return (
    <DateField
      {...fieldProps}
      minimumDate={
        isOwner ? minimumDate : getLaterDate(backdatingLimit, minimumDate ?? backdatingLimit)
      }
      maximumDate={today}
      onChange={changeDate}
    />
  );
}
