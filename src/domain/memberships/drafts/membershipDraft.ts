import { z } from 'zod';

import { getLaterDate, type LocalDate } from '../../common/dates';
import type { Rejection } from '../../mutations/rejections';
import { listActivePlans } from '../../plans/catalogue';
import { countStudentsBySetupId } from '../../plans/planCatalogue';
import { getPlanPricePaise } from '../../plans/plans';
import type { Plan, Shift } from '../../plans/records';
import { compareShifts } from '../../plans/shifts';
import {
  getSeatAvailability,
  type SeatAvailability,
  type SeatOption,
  type SeatRequest,
} from '../../seats/seatAvailability';
import type { LibraryView } from '../../view/LibraryView';
import { memoize } from '../../view/memoize';
import { getNewSeatClaim } from '../membershipChecks';
import { isUnreleased } from '../memberships';
import type { SaleQuote } from '../pricing/saleQuote';
import type { Membership, MembershipFields } from '../records';
import { draftPeriod } from './periodDraft';

/** What the user has chosen in a form. A `null` field follows its default. */
export const membershipChoicesSchema = z.object({
  planId: z.string().nullable(),
  /** An empty list takes the first shift that the plan offers. */
  shiftIds: z.array(z.string()),
  seatId: z.string().nullable(),
  startDate: z.string(),
  periodCount: z.int(),
  endDate: z.string().nullable(),
});

export type MembershipChoices = z.infer<typeof membershipChoicesSchema>;

export interface MembershipDraftRequest {
  studentId: string;
  choices: MembershipChoices;
  /** The membership that is edited or resumed. Its plan and shift stay valid once archived. */
  previous?: Membership;
  /** The seat is not needed before this date. */
  seatAssignedOn?: LocalDate | null;
  /** A membership of a student who has left holds no seat. */
  isReleased?: boolean;
  /** The member lacks `fees`, and can save only what the invoice buys. */
  isLimitedToInvoice?: boolean;
}

type MissingChoice = 'noPlan' | 'choosePlan' | 'noShift' | 'chooseShift' | 'noSeat' | 'chooseSeat';

export type ChoiceError = MissingChoice | Rejection;

/** A form's choices with their defaults applied, checked against the library. */
export interface MembershipDraft {
  /** The plans that can be chosen, the most used first. */
  plans: readonly Plan[];
  plan: Plan | null;
  /** The shifts that can be chosen with `plan`. */
  shifts: readonly Shift[];
  shiftIds: string[];
  /** The membership holds no seat. */
  isUnreserved: boolean;
  /** `null` without a plan. */
  quote: SaleQuote | null;
  /** The numbers of periods on offer. An edit has none. */
  periodCounts: readonly number[];
  startDate: LocalDate;
  endDate: LocalDate;
  /** The end date while the user has not chosen one. */
  defaultEndDate: LocalDate;
  seatRequest: SeatRequest;
  availability: SeatAvailability;
  seatId: string | null;
  seatLabel: string;
  seatOption: SeatOption | null;
  errors: Partial<Record<keyof MembershipChoices, ChoiceError>>;
  /** `null` while there is an error. */
  fields: MembershipFields | null;
}

/** The active plans, by the number of students on each today. */
export const listPlansByUse = memoize((view: LibraryView, today: LocalDate): readonly Plan[] => {
  const useCounts = countStudentsBySetupId(view, today);
  return listActivePlans(view).sort(
    (first, second) => (useCounts.get(second.id) ?? 0) - (useCounts.get(first.id) ?? 0),
  );
});

/** Returns the first of `plans` that is sold for `shiftIds`. */
export function findPlanForShifts(
  plans: readonly Plan[],
  shiftIds: readonly string[],
): Plan | undefined {
  return plans.find(
    (plan) =>
      (plan.type === 'shift') === shiftIds.length > 0 && getPlanPricePaise(plan, shiftIds) !== null,
  );
}

function listPlanShifts(view: LibraryView, plan: Plan | null, previous?: Membership): Shift[] {
  if (!plan) return [];
  const keptShiftIds = plan.id === previous?.planId ? previous.shiftIds : [];
  return view
    .listRecords('shifts')
    .filter(
      ({ id, isArchived }) =>
        keptShiftIds.includes(id) ||
        (plan.type === 'shift' && !isArchived && getPlanPricePaise(plan, [id]) !== null),
    )
    .sort(compareShifts);
}

/** An edit needs its seat only for days that the membership does not hold already. */
function hasNewSeatDays(changes: Partial<MembershipFields>, previous?: Membership): boolean {
  if (!previous || !isUnreleased(previous)) return true;
  const claim = getNewSeatClaim({ ...previous, ...changes }, previous);
  return claim.startDate <= claim.endDate;
}

function findSeatRejection(
  view: LibraryView,
  seatId: string,
  seatOption: SeatOption | null,
  isSeatNeeded: boolean,
): Rejection | null {
  if (!view.getRecord('seats', seatId)) return { code: 'notFound', collectionName: 'seats' };
  if (!isSeatNeeded) return null;
  if (!seatOption) return { code: 'seatInactive', seatId };
  return seatOption.conflict && { code: 'seatConflict', ...seatOption.conflict };
}

export function getMembershipDraft(
  view: LibraryView,
  today: LocalDate,
  request: MembershipDraftRequest,
): MembershipDraft {
  const { studentId, choices, previous, seatAssignedOn, isReleased = false } = request;
  const errors: MembershipDraft['errors'] = {};

  const plans = [...listPlansByUse(view, today)];
  const previousPlan = view.getRecord('plans', previous?.planId);
  if (previousPlan?.isArchived) plans.unshift(previousPlan);
  const plan = plans.find(({ id }) => choices.planId === null || id === choices.planId) ?? null;
  if (!plan) errors.planId = plans.length > 0 ? 'choosePlan' : 'noPlan';

  // A plan's type can have changed since `previous` was sold.
  const isKeptFullDay = previous?.shiftIds.length === 0 && previous.planId === plan?.id;
  const shifts = isKeptFullDay ? [] : listPlanShifts(view, plan, previous);
  const shiftIds = shifts
    .map(({ id }) => id)
    .filter((id, index) =>
      choices.shiftIds.length > 0 ? choices.shiftIds.includes(id) : index === 0,
    );
  const hasMissingShift = shiftIds.length < Math.max(choices.shiftIds.length, 1);
  if (plan?.type === 'shift' && hasMissingShift && !isKeptFullDay) {
    errors.shiftIds = shifts.length > 0 ? 'chooseShift' : 'noShift';
  }

  const { startDate } = choices;
  const period = plan && draftPeriod(view, today, request, { plan, shiftIds });
  const { endDate = startDate, defaultEndDate = startDate, rejection } = period ?? {};
  if (rejection) errors[rejection.code === 'priceAboveInvoice' ? 'planId' : 'endDate'] = rejection;

  // A change to a membership that has not ended needs the seat only from today.
  const heldFrom = previous && endDate >= today ? today : (seatAssignedOn ?? startDate);
  const heldDays = { shiftIds, startDate: getLaterDate(startDate, heldFrom), endDate };
  const pauses = previous?.pauses;
  const seatRequest = {
    studentId,
    ...heldDays,
    ...(pauses && { claims: [{ id: '', ...heldDays, seatAssignedOn: null, pauses }] }),
  };
  const availability = getSeatAvailability(view, today, seatRequest);
  const isUnreserved =
    previous && previous.planId === plan?.id ? previous.seatId === null : !!plan?.isUnreserved;
  const seatId = isUnreserved ? null : (choices.seatId ?? availability.suggestedSeatId);
  const seatOption = availability.options.find(({ seat }) => seat.id === seatId) ?? null;
  if (seatId === null) {
    if (!isUnreserved) errors.seatId = availability.freeCount > 0 ? 'chooseSeat' : 'noSeat';
  } else {
    const isSeatNeeded =
      !isReleased && hasNewSeatDays({ seatId, shiftIds, startDate, endDate }, previous);
    const seatRejection = findSeatRejection(view, seatId, seatOption, isSeatNeeded);
    if (seatRejection) errors.seatId = seatRejection;
  }

  const isValid = plan !== null && Object.keys(errors).length === 0;
  return {
    plans,
    plan,
    shifts,
    shiftIds,
    isUnreserved,
    quote: period?.quote ?? null,
    periodCounts: period?.periodCounts ?? [],
    startDate,
    endDate,
    defaultEndDate,
    seatRequest,
    availability,
    seatId,
    seatLabel: view.getRecord('seats', seatId)?.label ?? '',
    seatOption,
    errors,
    fields: isValid ? { planId: plan.id, seatId, shiftIds, startDate, endDate } : null,
  };
}
