import {
  formatRupees,
  getTemplateLanguage,
  hasPlaceholder,
  renderTemplate,
  type MessageValues,
  type TemplateFields,
} from '../../domain';
import { formatFullDate, runInLanguage, t } from '../../i18n';

/** Dates are in the template's language. A reminder that does not state a due gains a line for it. */
export function fillMessage(
  { body, purpose }: Pick<TemplateFields, 'body' | 'purpose'>,
  values: MessageValues,
): string {
  return runInLanguage(getTemplateLanguage(body), () => {
    const due = values.due === undefined ? undefined : formatRupees(values.due);
    const text = renderTemplate(body, {
      ...values,
      due,
      end_date: values.end_date && formatFullDate(values.end_date),
    });
    const isDueOmitted =
      (purpose === 'expiring' || purpose === 'expired') && !hasPlaceholder(body, 'due');
    return isDueOmitted && values.due
      ? `${text}\n${t('messages:alsoDue', { amount: formatRupees(values.due) })}`
      : text;
  });
}
