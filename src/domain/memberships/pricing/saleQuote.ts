import type { Charge } from '../../billing/records';
import type { LocalDate, Period } from '../../common/dates';
import { calculateLockerChargePaise, findStudentLocker } from '../../lockers/lockers';
import type { Locker } from '../../lockers/records';
import { getPlanPricePaise } from '../../plans/plans';
import type { Plan } from '../../plans/records';
import { hasSameShifts } from '../../plans/shifts';
import type { LibraryView } from '../../view/LibraryView';
import { findBillingDay } from '../billingDay';
import type { AgreedPrice, MembershipFields } from '../records';
import {
  calculateSeriesEndDate,
  calculateSeriesPaise,
  findPeriodCount,
  type PeriodSeries,
} from './planPeriods';

/** All that decides the price of a sale, besides its length. */
export interface SaleTerms extends PeriodSeries {
  plan: Plan;
  shiftIds: string[];
  agreedPrice: AgreedPrice | null;
  locker: Locker | null;
}

export interface SaleQuote extends Period {
  /** `null` when the dates are not whole periods of the plan. */
  periodCount: number | null;
  /** The plan's price for one period. `null` when it has none for the shifts. */
  planPricePaise: number | null;
  agreedPricePaise: number | null;
  /** The price of one period: the agreed one, or else the plan's. */
  pricePaise: number;
  feePaise: number;
  /** `null` without a locker, or with a free one. */
  lockerCharge: Charge | null;
  /** The fee and the locker's charge. */
  totalPaise: number;
}

export function findAgreedPricePaise(
  agreedPrice: AgreedPrice | null | undefined,
  { planId, shiftIds }: Pick<MembershipFields, 'planId' | 'shiftIds'>,
): number | null {
  const isMatch = agreedPrice?.planId === planId && hasSameShifts(agreedPrice.shiftIds, shiftIds);
  return isMatch ? agreedPrice.pricePaise : null;
}

function quoteLocker(
  { locker, plan }: SaleTerms,
  calculateSalePaise: (periodPaise: number) => number,
): Charge | null {
  if (!locker) return null;
  const amountPaise = calculateSalePaise(calculateLockerChargePaise(locker, plan));
  return amountPaise > 0 ? { kind: 'locker', name: locker.label, amountPaise } : null;
}

/** What a sale costs. The forms, the Renew buttons, the forecast and the server all ask here. */
export function quoteSale(
  terms: SaleTerms,
  length: { periodCount: number } | { endDate: LocalDate },
): SaleQuote {
  const { plan, shiftIds, startDate } = terms;
  const endDate =
    'endDate' in length ? length.endDate : calculateSeriesEndDate(terms, length.periodCount);
  const planPricePaise = getPlanPricePaise(plan, shiftIds);
  const agreedPricePaise = findAgreedPricePaise(terms.agreedPrice, { planId: plan.id, shiftIds });
  const pricePaise = agreedPricePaise ?? planPricePaise ?? 0;
  const periodCount = 'endDate' in length ? findPeriodCount(terms, endDate) : length.periodCount;
  const calculateSalePaise = (periodPaise: number) =>
    periodCount ? periodCount * periodPaise : calculateSeriesPaise(terms, endDate, periodPaise);
  const feePaise = calculateSalePaise(pricePaise);
  const lockerCharge = quoteLocker(terms, calculateSalePaise);
  return {
    startDate,
    endDate,
    periodCount,
    planPricePaise,
    agreedPricePaise,
    pricePaise,
    feePaise,
    lockerCharge,
    totalPaise: feePaise + (lockerCharge?.amountPaise ?? 0),
  };
}

export function getSaleTerms(
  view: LibraryView,
  studentId: string,
  { plan, shiftIds, startDate }: Pick<SaleTerms, 'plan' | 'shiftIds' | 'startDate'>,
): SaleTerms {
  const memberships = view.listStudentRecords('memberships', studentId);
  return {
    plan,
    shiftIds,
    startDate,
    billingDay: findBillingDay(memberships, view.listRecords('plans'), startDate),
    agreedPrice: view.getRecord('students', studentId)?.agreedPrice ?? null,
    locker: findStudentLocker(view, studentId),
  };
}
