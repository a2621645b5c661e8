import {
  findActivityRecords,
  formatRupees,
  isMutationType,
  isTeamActivityType,
  joinDetails,
  type ActivityDetails,
  type ActivityEntry,
  type LibraryView,
  type LocalDate,
} from '../../domain';
import {
  formatPaymentPhrase,
  formatReceiptNumber,
  getStudentName,
  listHeldPhrases,
  t,
} from '../../i18n';
import { getPresenter } from '../presentations';
import type { Detail } from '../syncStatus/presenterTypes';
import { describeFieldChange } from './describeFieldChange';
import { describeTeamActivity } from './describeTeamActivity';

function describeAmount({ amountPaise, previousAmountPaise }: ActivityDetails): Detail {
  if (amountPaise === undefined || amountPaise === previousAmountPaise) return null;
  const amount = formatRupees(amountPaise);
  if (previousAmountPaise === undefined) return amount;
  return t('activity:amountChange', { previousAmount: formatRupees(previousAmountPaise), amount });
}

function describePaid({ paidPaise, mode, upiPaise }: ActivityDetails): Detail {
  if (!paidPaise || !mode) return null;
  if (upiPaise) {
    const payment = formatPaymentPhrase({ amountPaise: paidPaise, mode, upiPaise });
    return t('activity:paid.split', { payment });
  }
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
    ...listHeldPhrases(details),
  ];
}

export function describeActivity(
  { type, details, isAccepted }: ActivityEntry,
  view: LibraryView,
): { title: string; details: string } {
  if (isTeamActivityType(type)) return describeTeamActivity(type, details, view.library);
  // A newer server can log a type that this release does not know.
  if (!isMutationType(type)) return { title: t('activity:unknownChange'), details: '' };

  const missingName = t(isAccepted ? 'activity:deletedStudent' : 'syncStatus:entry.unnamedStudent');
  const { student, otherStudent, invoice } = findActivityRecords(view, details);
  const context = {
    name: student ? getStudentName(student) : missingName,
    otherName: otherStudent ? getStudentName(otherStudent) : missingName,
    details,
    view,
  };
  const presenter = getPresenter(type);
  return {
    title: presenter.getActivityTitle(context).trim(),
    details: joinDetails([
      invoice?.receiptNo && formatReceiptNumber(invoice),
      ...(presenter.listActivityDetails?.(context) ?? listDefaultDetails(details)),
    ]),
  };
}

/** The logged dates and the old and new values. Empty for an entry of release 1.0. */
export function describeActivityChanges(
  { fieldChanges = [], localDate, details }: ActivityEntry,
  view: LibraryView,
  today: LocalDate,
): string {
  return joinDetails(
    fieldChanges
      // Money that is dated on the day of its entry is the rule.
      .filter(
        ({ field, previous, next }) =>
          !(['paidOn', 'date'].includes(field) && previous === undefined && next === localDate),
      )
      // `describeActivity` has already stated this one.
      .filter(
        ({ field, previous, next }) =>
          !(
            field === 'amountPaise' &&
            previous === details.previousAmountPaise &&
            next === details.amountPaise
          ),
      )
      .map((change) => describeFieldChange(change, view, today)),
  );
}
