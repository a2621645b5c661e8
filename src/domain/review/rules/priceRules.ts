import { listInvoiceLines, type InvoiceLine } from '../../billing/invoices/invoiceLines';
import type { Invoice } from '../../billing/records';
import { calculateEndDate, type LocalDate } from '../../common/dates';
import { sumAmounts, sumBy } from '../../common/sums';
import { listLockerRents } from '../../lockers/lockerRent';
import { findAgreedPricePaise, quoteSale } from '../../memberships/pricing/saleQuote';
import { readSaleTerms } from '../../memberships/saleChecks';
import { getPlanPricePaise, listPlanPricesPaise } from '../../plans/plans';
import type { Plan } from '../../plans/records';
import type { Student } from '../../students/records';
import { createFinding, findDecrease, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding } from '../records';

const QUOTED_LINE_KINDS: InvoiceLine['kind'][] = ['fee', 'registration', 'locker'];

/** An agreed price is reviewed when it is set, and not again at each renewal. */
async function findLowFee(diff: MutationDiff, invoice: Invoice): Promise<Finding[]> {
  const membership = diff.listCreated('memberships').find(({ id }) => id === invoice.membershipId);
  const plan = membership && (await diff.recordReader.getRecord('plans', membership.planId));
  if (!membership || !plan) return [];
  const quote = quoteSale(await readSaleTerms(diff.recordReader, membership, plan), membership);
  const isFirstAdmission = diff.listCreated('students').length > 0;
  const expectedPaise = quote.totalPaise + (isFirstAdmission ? plan.registrationFeePaise : 0);
  const quotedLines = listInvoiceLines(invoice).filter(({ kind }) =>
    QUOTED_LINE_KINDS.includes(kind),
  );
  const billedPaise = sumAmounts(quotedLines);
  return findDecrease('feeBelowPlan', invoice, expectedPaise, billedPaise);
}

async function findLowFees(diff: MutationDiff): Promise<Finding[]> {
  const invoices = diff.listCreated('invoices');
  return (await Promise.all(invoices.map((invoice) => findLowFee(diff, invoice)))).flat();
}

async function findLowAgreedPrice(diff: MutationDiff, previous: Student | null, next: Student) {
  const { id, agreedPrice } = next;
  const plan = agreedPrice && (await diff.recordReader.getRecord('plans', agreedPrice.planId));
  if (!agreedPrice || !plan) return [];
  const previousPaise =
    findAgreedPricePaise(previous?.agreedPrice, agreedPrice) ??
    getPlanPricePaise(plan, agreedPrice.shiftIds) ??
    0;
  return findDecrease('agreedPrice', { id, studentId: id }, previousPaise, agreedPrice.pricePaise);
}

async function findLowAgreedPrices(diff: MutationDiff): Promise<Finding[]> {
  const findings = await Promise.all([
    ...diff.listCreated('students').map((next) => findLowAgreedPrice(diff, null, next)),
    ...diff
      .listUpdated('students')
      .map(({ previous, next }) => findLowAgreedPrice(diff, previous, next)),
  ]);
  return findings.flat();
}

/** Otherwise a manager could lower a plan's price, sell at it and raise it again. */
function findLoweredPlanPrices(diff: MutationDiff): Finding[] {
  return diff.listUpdated('plans').flatMap(({ previous, next }) => {
    const pricePairs = [
      [previous.pricePaise, next.pricePaise],
      [previous.registrationFeePaise, next.registrationFeePaise],
      ...Object.entries(next.shiftPricesPaise).map(
        ([shiftId, pricePaise]) => [previous.shiftPricesPaise[shiftId] ?? 0, pricePaise] as const,
      ),
    ] as const;
    return pricePairs.flatMap(([previousPaise, nextPaise]) =>
      findDecrease('loweredPlanPrice', next, previousPaise, nextPaise),
    );
  });
}

/** The lowest price of `plan`, and the days that it buys from `startDate`. */
function describeOffer(plan: Plan, startDate: LocalDate) {
  const period = { startDate, endDate: calculateEndDate(startDate, plan) };
  return { amountPaise: Math.min(...listPlanPricesPaise(plan)), period };
}

/** A sale at a plan's own price is not reviewed, so a new plan and a longer period are. */
function findNewOffers(diff: MutationDiff): Finding[] {
  const { today } = diff.context;
  const newPlans = diff
    .listCreated('plans')
    .map((plan) => createFinding('newPlan', plan, null, describeOffer(plan, today)));
  const longerPlans = diff.listUpdated('plans').flatMap(({ previous, next }) => {
    const [previousOffer, nextOffer] = [describeOffer(previous, today), describeOffer(next, today)];
    const isLonger = nextOffer.period.endDate > previousOffer.period.endDate;
    return isLonger ? [createFinding('lengthenedPlan', next, previousOffer, nextOffer)] : [];
  });
  return [...newPlans, ...longerPlans];
}

function findLoweredLockerPrices(diff: MutationDiff): Finding[] {
  return diff
    .listUpdated('lockers')
    .flatMap(({ previous, next }) =>
      findDecrease('loweredLockerPrice', next, previous.pricePaise, next.pricePaise),
    );
}

/** Otherwise a manager could take a locker back, renew without its charge and give it again. */
async function findUnbilledLockers(diff: MutationDiff): Promise<Finding[]> {
  const locker = diff
    .listUpdated('lockers')
    .find(({ previous, next }) => next.studentId !== previous.studentId)?.next;
  if (!locker?.studentId) return [];
  const { recordReader, context } = diff;
  const [memberships, invoices, plans] = await Promise.all([
    recordReader.listStudentRecords('memberships', locker.studentId),
    recordReader.listStudentRecords('invoices', locker.studentId),
    recordReader.listAll('plans'),
  ]);
  const rents = listLockerRents({ memberships, invoices }, { locker, plans, today: context.today });
  const billedPaise = sumBy(
    diff.listUpdated('invoices'),
    ({ previous, next }) => next.amountPaise - previous.amountPaise,
  );
  return findDecrease('unbilledLocker', locker, sumAmounts(rents), billedPaise);
}

export const PRICE_RULES: ReviewRule[] = [
  findLowFees,
  findLowAgreedPrices,
  findLoweredPlanPrices,
  findNewOffers,
  findLoweredLockerPrices,
  findUnbilledLockers,
];
