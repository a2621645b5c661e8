import { DEFAULT_TENDER_CHOICE, restoreTenderChoice } from '../../billing/payments/tenders';
import { type LocalDate } from '../../common/dates';
import { formatAmountText, formatOptionalAmountText } from '../../common/money';
import type { Plan } from '../../plans/records';
import { toShiftIds } from '../../plans/shifts';
import type { Student } from '../../students/records';
import type { LibraryView } from '../../view/LibraryView';
import { listRecordsBy } from '../../view/recordIndexes';
import type { Enrolment } from '../enrolment';
import { getMembershipFields } from '../membershipChanges';
import { getRenewalStartDate } from '../memberships';
import { PERIOD_COUNTS } from '../pricing/planPeriods';
import { getSaleTerms, quoteSale } from '../pricing/saleQuote';
import type { Membership, MembershipFields } from '../records';
import type { BillingEntries } from './billingDraft';
import { findPlanForShifts, listPlansByUse, type MembershipChoices } from './membershipDraft';

/** The seat and shift that a form was opened for, from the seat map. */
export interface SeatPreset {
  seatId?: string;
  /** `null` is the full day. */
  shiftId?: string | null;
}

/** A form that was opened for a seat starts on a plan that holds one. */
function listPresetPlans(view: LibraryView, today: LocalDate, seatId: string | undefined): Plan[] {
  return listPlansByUse(view, today).filter(({ isUnreserved }) => !(seatId && isUnreserved));
}

export function getAdmissionChoices(
  view: LibraryView,
  today: LocalDate,
  { seatId, shiftId }: SeatPreset,
): MembershipChoices {
  const plans = listPresetPlans(view, today, seatId);
  const plan =
    (shiftId === undefined ? undefined : findPlanForShifts(plans, toShiftIds(shiftId))) ?? plans[0];
  return {
    planId: plan?.id ?? null,
    shiftIds: toShiftIds(shiftId ?? null),
    seatId: seatId || null,
    startDate: today,
    periodCount: 1,
    endDate: null,
  };
}

/** Repeats `previous` for a renewal or a rejoin, on a similar plan when its own is not on offer. */
export function getRepeatChoices(
  view: LibraryView,
  today: LocalDate,
  previous: Membership | null,
  preset: SeatPreset,
): MembershipChoices {
  if (!previous) return getAdmissionChoices(view, today, preset);
  const shiftIds = preset.shiftId === undefined ? previous.shiftIds : toShiftIds(preset.shiftId);
  const plans = listPresetPlans(view, today, preset.seatId);
  const samePlans = plans.filter(({ id }) => id === previous.planId);
  const similarPlans = plans.filter(
    ({ isUnreserved }) => isUnreserved === (previous.seatId === null),
  );
  const plan =
    findPlanForShifts([...samePlans, ...similarPlans, ...plans], shiftIds) ??
    samePlans[0] ??
    plans[0];
  return {
    planId: plan?.id ?? null,
    shiftIds,
    seatId: preset.seatId || previous.seatId,
    startDate:
      previous.releasedOn === null
        ? getRenewalStartDate(previous.endDate, today, view.library.graceDays)
        : today,
    periodCount: 1,
    endDate: null,
  };
}

function quoteFields(view: LibraryView, studentId: string, fields: MembershipFields) {
  const plan = view.getRecord('plans', fields.planId);
  if (!plan || plan.isArchived) return null;
  return quoteSale(getSaleTerms(view, studentId, { ...fields, plan }), fields);
}

/** The choices that give `fields` again. An end date that equals the plan's keeps following it. */
export function restoreMembershipChoices(
  view: LibraryView,
  studentId: string,
  fields: MembershipFields,
): MembershipChoices {
  const quotedCount = quoteFields(view, studentId, fields)?.periodCount;
  const periodCount = PERIOD_COUNTS.find((count) => count === quotedCount);
  return {
    ...getMembershipFields(fields),
    periodCount: periodCount ?? 1,
    endDate: periodCount ? null : fields.endDate,
  };
}

/** The entries that give the amounts of `enrolment` again, whatever its plan costs now. */
export function restoreBillingEntries(
  view: LibraryView,
  studentId: string,
  { membership, invoice, payment, agreedPrice }: Enrolment,
): BillingEntries {
  const isQuotedFee = quoteFields(view, studentId, membership)?.feePaise === invoice.feePaise;
  const { charges = [] } = invoice;
  return {
    keepsPrice: agreedPrice ? agreedPrice.pricePaise !== null : null,
    feeText: isQuotedFee ? null : formatAmountText(invoice.feePaise),
    registrationFeePaise: invoice.registrationFeePaise || null,
    hasRegistrationFee: invoice.registrationFeePaise > 0,
    hasLockerCharge: charges.some(({ kind }) => kind === 'locker'),
    charges: charges
      .filter(({ kind }) => kind === 'other')
      .map(({ name, amountPaise }) => ({ name, amountText: formatAmountText(amountPaise) })),
    depositText: formatOptionalAmountText(payment?.depositPaise ?? 0),
    hasEarlierDues: payment?.dues !== undefined,
    advancePaise: payment?.advancePaise ?? 0,
    discountText: formatOptionalAmountText(invoice.discountPaise),
    paidText: payment ? formatAmountText(payment.amountPaise) : '',
    tender: payment ? restoreTenderChoice(payment) : DEFAULT_TENDER_CHOICE,
    paidOn: payment?.paidOn ?? null,
  };
}

/** Another student with `mobile`: the one who has not left, else the one who left last. */
export function findMobileHolder(
  view: LibraryView,
  mobile: string,
  studentId: string,
): Student | null {
  let holder: Student | null = null;
  for (const student of listRecordsBy(view, 'students', 'mobile', mobile)) {
    if (student.id === studentId) continue;
    if (student.leftAt === null) return student;
    if (student.leftAt > (holder?.leftAt ?? '')) holder = student;
  }
  return holder;
}

/** The plan of `membership`, when it is no longer sold. */
export function findArchivedPlan(
  view: LibraryView,
  _today: LocalDate,
  membership: Membership | null,
): Plan | null {
  const plan = view.getRecord('plans', membership?.planId);
  return plan?.isArchived ? plan : null;
}
