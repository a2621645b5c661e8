import { z } from 'zod';

import { changeInvoice, rejectAsInvoiceChanged } from '../billing/invoices/invoiceChanges';
import { MAX_CHARGE_COUNT, type Invoice } from '../billing/records';
import { canReadCollection } from '../collections';
import { getDayOfMonth, getLaterDate, type LocalDate } from '../common/dates';
import { idSchema, positiveAmountPaiseSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { sumAmounts } from '../common/sums';
import { rejectMembershipChange } from '../memberships/membershipChanges';
import { findMembershipInvoice, isUnreleased } from '../memberships/memberships';
import { calculateSeriesPaise } from '../memberships/pricing/planPeriods';
import { getStudentRecords, type StudentRecords } from '../memberships/studentRecords';
import {
  acceptChanges,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import type { Plan } from '../plans/records';
import type { LibraryView } from '../view/LibraryView';
import { calculateLockerChargePaise } from './lockers';
import type { Locker } from './records';

/** A locker's rent for the remaining days of each membership that was sold without one. */
export const lockerRentsSchema = z
  .array(z.strictObject({ membershipId: idSchema, amountPaise: positiveAmountPaiseSchema }))
  .max(LIMITS.invoicesPerMutation);

export type LockerRents = z.infer<typeof lockerRentsSchema>;

type BilledRecords = Omit<StudentRecords, 'payments'>;

function hasLockerCharge(invoice: Invoice | undefined): boolean {
  return invoice?.charges?.some(({ kind }) => kind === 'locker') ?? false;
}

/** A whole period costs what its renewal would have charged. */
export function listLockerRents(
  records: BilledRecords,
  { locker, plans, today }: { locker: Locker; plans: readonly Plan[]; today: LocalDate },
): LockerRents {
  return records.memberships
    .filter((membership) => isUnreleased(membership) && membership.endDate >= today)
    .filter((membership) => !hasLockerCharge(findMembershipInvoice(records, membership)))
    .flatMap((membership) => {
      const plan = plans.find(({ id }) => id === membership.planId);
      if (!plan) return [];
      const startDate = getLaterDate(membership.startDate, today);
      const series = { plan, startDate, billingDay: getDayOfMonth(startDate) };
      const pricePaise = calculateLockerChargePaise(locker, plan);
      const amountPaise = calculateSeriesPaise(series, membership.endDate, pricePaise);
      return amountPaise > 0 ? [{ membershipId: membership.id, amountPaise }] : [];
    });
}

export function getLockerRents(
  view: LibraryView,
  today: LocalDate,
  { studentId, locker }: { studentId: string; locker: Locker | undefined },
): LockerRents {
  if (!locker) return [];
  const plans = view.listRecords('plans');
  return listLockerRents(getStudentRecords(view, studentId), { locker, plans, today });
}

/** Adds one line to each invoice that bills the memberships of `rents`. */
export function chargeLockerRents(
  records: BilledRecords,
  { locker, rents }: { locker: Locker; rents: LockerRents },
  mutationContext: MutationContext,
): MutationOutcome {
  const rentsByInvoice = new Map<Invoice, LockerRents>();
  for (const rent of rents) {
    const membership = records.memberships.find(({ id }) => id === rent.membershipId);
    if (!membership) return rejectAsNotFound('memberships');
    if (!isUnreleased(membership)) return rejectMembershipChange('membershipChanged', membership);
    const invoice = findMembershipInvoice(records, membership);
    if (invoice) rentsByInvoice.set(invoice, [...(rentsByInvoice.get(invoice) ?? []), rent]);
  }

  const changes = [];
  let chargedPaise = 0;
  for (const [invoice, invoiceRents] of rentsByInvoice) {
    if (hasLockerCharge(invoice)) {
      // A member who cannot read invoices is told that days which are already billed cost nothing.
      if (!canReadCollection(mutationContext.member, 'invoices')) continue;
      return rejectAsInvoiceChanged(invoice);
    }
    const rentPaise = sumAmounts(invoiceRents);
    const amountPaise = invoice.amountPaise + rentPaise;
    const charge = { kind: 'locker', name: locker.label, amountPaise: rentPaise } as const;
    const charges = [charge, ...(invoice.charges ?? [])];
    if (amountPaise > LIMITS.amountPaise) return rejectWith({ code: 'amountAboveLimit' });
    if (charges.length > MAX_CHARGE_COUNT) {
      return rejectWith({ code: 'limitReached', limitName: 'invoiceLineCount' });
    }
    const charged = changeInvoice(invoice, { amountPaise, charges }, 'edit', mutationContext);
    changes.push(updateRecord('invoices', charged));
    chargedPaise += rentPaise;
  }
  return acceptChanges(changes, chargedPaise > 0 ? { amountPaise: chargedPaise } : {});
}
