import { z } from 'zod';

import { calculateEndDate, countPeriodDays, getLaterDate, type LocalDate } from '../common/dates';
import { LIMITS } from '../common/limits';
import type { Rejection } from '../mutations/rejections';
import { listActivePlans } from '../plans/catalogue';
import { getPlanPricePaise } from '../plans/plans';
import type { Plan, Shift } from '../plans/records';
import { compareShifts } from '../plans/shifts';
import { describeRejection } from '../rejectionText';
import {
  getSeatAvailability,
  type SeatAvailability,
  type SeatOption,
  type SeatRequest,
} from '../seats/seatAvailability';
import { getSeatMap } from '../seats/seatMap';
import type { LibraryView } from '../view/LibraryView';
import type { Membership, MembershipFields } from './records';

/** What the user has chosen in a form. A `null` field follows its default. */
export const membershipChoicesSchema = z.object({
  planId: z.string().nullable(),
  shiftId: z.string().nullable(),
  seatId: z.string().nullable(),
  startDate: z.string(),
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
}

/** A form's choices with their defaults applied, checked against the library. */
export interface MembershipDraft {
  /** The plans that can be chosen, the most used first. */
  plans: readonly Plan[];
  plan: Plan | null;
  /** The shifts that can be chosen with `plan`. */
  shifts: readonly Shift[];
  shiftId: string | null;
  pricePaise: number | null;
  startDate: LocalDate;
  endDate: LocalDate;
  /** The end date while the user has not chosen one. */
  defaultEndDate: LocalDate;
  seatRequest: SeatRequest;
  availability: SeatAvailability;
  seatId: string | null;
  seatOption: SeatOption | null;
  /** In the user's words. */
  errors: Partial<Record<keyof MembershipChoices, string>>;
  /** `null` while there is an error. */
  fields: MembershipFields | null;
}

/** The active plans, by the number of students who hold a seat on each today. */
export function listPlansByUse(view: LibraryView, today: LocalDate): Plan[] {
  const useCounts = new Map<string, number>();
  for (const { occupants } of getSeatMap(view, today).summaries) {
    for (const { planId } of occupants) useCounts.set(planId, (useCounts.get(planId) ?? 0) + 1);
  }
  return listActivePlans(view).sort(
    (first, second) => (useCounts.get(second.id) ?? 0) - (useCounts.get(first.id) ?? 0),
  );
}

/** Returns the first of `plans` that is sold for `shiftId`, where `null` is the full day. */
export function findPlanForShift(plans: readonly Plan[], shiftId: string | null): Plan | undefined {
  return plans.find(
    (plan) =>
      (plan.type === 'shift') === (shiftId !== null) && getPlanPricePaise(plan, shiftId) !== null,
  );
}

function listPlanShifts(view: LibraryView, plan: Plan | null, previous?: Membership): Shift[] {
  if (!plan) return [];
  const keptShiftId = plan.id === previous?.planId ? previous.shiftId : null;
  return view
    .listRecords('shifts')
    .filter(
      ({ id, isArchived }) =>
        id === keptShiftId ||
        (plan.type === 'shift' && !isArchived && getPlanPricePaise(plan, id) !== null),
    )
    .sort(compareShifts);
}

function getDefaultEndDate(plan: Plan | null, startDate: LocalDate, previous?: Membership) {
  const isUnchanged = previous && previous.planId === plan?.id && previous.startDate === startDate;
  if (isUnchanged) return previous.endDate;
  return plan ? calculateEndDate(startDate, plan) : startDate;
}

function findSeatRejection(
  view: LibraryView,
  seatId: string,
  seatOption: SeatOption | null,
  isReleased: boolean,
): Rejection | null {
  if (!view.getRecord('seats', seatId)) return { code: 'notFound', collectionName: 'seats' };
  if (isReleased) return null;
  if (!seatOption) return { code: 'seatInactive', seatId };
  return seatOption.conflict && { code: 'seatConflict', ...seatOption.conflict };
}

export function getMembershipDraft(
  view: LibraryView,
  today: LocalDate,
  { studentId, choices, previous, seatAssignedOn, isReleased = false }: MembershipDraftRequest,
): MembershipDraft {
  const errors: MembershipDraft['errors'] = {};

  const plans = listPlansByUse(view, today);
  const previousPlan = view.getRecord('plans', previous?.planId);
  if (previousPlan?.isArchived) plans.unshift(previousPlan);
  const plan = plans.find(({ id }) => choices.planId === null || id === choices.planId) ?? null;
  if (!plan) errors.planId = plans.length > 0 ? 'Choose a plan.' : 'A plan is needed first.';

  // A plan's type can have changed since `previous` was sold.
  const isKeptFullDay = previous?.shiftId === null && previous.planId === plan?.id;
  const shifts = isKeptFullDay ? [] : listPlanShifts(view, plan, previous);
  const shift = shifts.find(({ id }) => choices.shiftId === null || id === choices.shiftId);
  const shiftId = shift?.id ?? null;
  if (plan?.type === 'shift' && !shift && !isKeptFullDay) {
    errors.shiftId = shifts.length > 0 ? 'Choose a shift.' : 'This plan has no shift on offer.';
  }

  const { startDate } = choices;
  const defaultEndDate = getDefaultEndDate(plan, startDate, previous);
  const endDate = choices.endDate ?? defaultEndDate;
  const dayCount = countPeriodDays({ startDate, endDate });
  if (dayCount < 1 || dayCount > LIMITS.membershipDays) {
    errors.endDate = describeRejection({ code: 'invalidPeriod' }, view, today);
  }

  // A change to a membership that has not ended needs the seat only from today.
  const heldFrom = previous && endDate >= today ? today : (seatAssignedOn ?? startDate);
  const seatRequest = { studentId, shiftId, startDate: getLaterDate(startDate, heldFrom), endDate };
  const availability = getSeatAvailability(view, today, seatRequest);
  const seatId = choices.seatId ?? availability.suggestedSeatId;
  const seatOption = availability.options.find(({ seat }) => seat.id === seatId) ?? null;
  if (seatId === null) {
    errors.seatId =
      availability.freeCount > 0 ? 'Choose a seat.' : 'No seat is free for this shift and dates.';
  } else {
    const seatRejection = findSeatRejection(view, seatId, seatOption, isReleased);
    if (seatRejection) errors.seatId = describeRejection(seatRejection, view, today);
  }

  const isValid = plan !== null && seatId !== null && Object.keys(errors).length === 0;
  return {
    plans,
    plan,
    shifts,
    shiftId,
    pricePaise: plan && getPlanPricePaise(plan, shiftId),
    startDate,
    endDate,
    defaultEndDate,
    seatRequest,
    availability,
    seatId,
    seatOption,
    errors,
    fields: isValid ? { planId: plan.id, seatId, shiftId, startDate, endDate } : null,
  };
}
