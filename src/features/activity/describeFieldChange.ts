import {
  EXPENSE_CATEGORIES,
  findLoggedName,
  formatRupees,
  LOGGED_FIELDS,
  type FieldChange,
  type LibraryView,
  type LocalDate,
  type LoggedField,
  type LoggedValue,
  type PaymentMode,
} from '../../domain';
import {
  formatDate,
  formatTime,
  getPaymentModeLabel,
  getShiftName,
  getShiftNames,
  t,
} from '../../i18n';

function formatValue(
  field: LoggedField,
  value: LoggedValue,
  view: LibraryView,
  today: LocalDate,
): string {
  const kind = LOGGED_FIELDS[field];
  if (value === null) return t('activity:value.none');
  const text = String(value);
  switch (kind) {
    case 'amount':
      return formatRupees(Number(value));
    case 'date':
      return formatDate(text, today);
    case 'time':
      return formatTime(text);
    case 'seat':
    case 'plan':
      return findLoggedName(view, kind, text) ?? t('activity:value.removed');
    case 'shifts':
      return getShiftNames(view, value as string[]);
    case 'shiftPrices':
      return (
        Object.entries(value)
          .map(
            ([shiftId, pricePaise]) =>
              `${getShiftName(view, shiftId)} ${formatRupees(Number(pricePaise))}`,
          )
          .join(', ') || t('activity:value.none')
      );
    case 'mode':
      return getPaymentModeLabel(text as PaymentMode);
    case 'category':
      return t(
        `common:expenseCategory.${EXPENSE_CATEGORIES.find((name) => name === text) ?? 'other'}`,
      );
    case 'durationUnit':
      return t(value === 'month' ? 'activity:value.month' : 'activity:value.day');
    case 'flag':
      return t(value ? 'activity:value.yes' : 'activity:value.no');
    case 'text':
    case 'private':
      return text;
  }
}

/** `null` for a field that only a newer release knows. */
export function describeFieldChange(
  { field, previous, next }: FieldChange,
  view: LibraryView,
  today: LocalDate,
): string | null {
  if (!Object.hasOwn(LOGGED_FIELDS, field)) return null;
  const label = t(`activity:field.${field}`);
  const [previousText, nextText] = [previous, next].map((value) =>
    value === undefined ? undefined : formatValue(field, value, view, today),
  );
  if (previousText !== undefined && nextText !== undefined && previous !== null) {
    return t('activity:change.edited', { field: label, previous: previousText, next: nextText });
  }
  const value = nextText ?? previousText;
  return value === undefined
    ? t('activity:change.private', { field: label })
    : t('activity:change.value', { field: label, value });
}
