import {
  formatRupees,
  isMutationType,
  joinDetails,
  type ActivityDetails,
  type ActivityEntry,
  type LibraryView,
} from '../../domain';
import { formatPaymentPhrase, formatReceiptNumber, t } from '../../i18n';
import { getPresenter } from '../syncStatus/presenters';
import type { Detail } from '../syncStatus/presenterTypes';

function describeAmount({ amountPaise, previousAmountPaise }: ActivityDetails): Detail {
  if (amountPaise === undefined || amountPaise === previousAmountPaise) return null;
  const amount = formatRupees(amountPaise);
  if (previousAmountPaise === undefined) return amount;
  return t('activity:amountChange', { previousAmount: formatRupees(previousAmountPaise), amount });
}

function describePaid({ paidPaise, mode }: ActivityDetails): Detail {
  if (!paidPaise || !mode) return null;
  if (paidPaise > 0) return t(`activity:paid.${mode}`, { amount: formatRupees(paidPaise) });
  return t('activity:refund', { payment: formatPaymentPhrase({ amountPaise: -paidPaise, mode }) });
}

function listDefaultDetails(details: ActivityDetails): Detail[] {
  const { category, discountPaise } = details;
  return [
    category && t(`common:expenseCategory.${category}`),
    describeAmount(details),
    discountPaise && t('activity:discount', { amount: formatRupees(discountPaise) }),
    describePaid(details),
  ];
}

export function describeActivity(
  { type, details, isAccepted }: ActivityEntry,
  view: LibraryView,
): { title: string; details: string } {
  // A newer server can log a type that this release does not know.
  if (!isMutationType(type)) return { title: t('activity:unknownChange'), details: '' };

  const missingName = t(isAccepted ? 'activity:deletedStudent' : 'syncStatus:entry.unnamedStudent');
  const context = {
    name: view.getRecord('students', details.studentId)?.name ?? missingName,
    otherName: view.getRecord('students', details.otherStudentId)?.name ?? missingName,
    details,
    view,
  };
  const presenter = getPresenter(type);
  const invoice = view.getRecord('invoices', details.invoiceId);
  return {
    title: presenter.getActivityTitle(context).trim(),
    details: joinDetails([
      invoice?.receiptNo && formatReceiptNumber(invoice),
      ...(presenter.listActivityDetails?.(context) ?? listDefaultDetails(details)),
    ]),
  };
}
