import { z } from 'zod';

import {
  amountTextSchema,
  createCountSchema,
  createCountTextSchema,
  formatAmountText,
  formatOptionalAmountText,
  LIMITS,
  planFieldsSchema,
  type Duration,
  type NamedRecord,
  type PlanFields,
} from '../../domain';
import { formatDuration, t } from '../../i18n';
import { createUniqueNameSchema } from './uniqueNameSchema';

export interface PlanFormValues {
  name: string;
  type: PlanFields['type'];
  unitCount: string;
  durationUnit: PlanFields['durationUnit'];
  price: string;
  /** By shift id. A shift whose text is empty is not part of the plan. */
  shiftPrices: Record<string, string | undefined>;
  registrationFee: string;
  deposit: string;
  isUnreserved: boolean;
}

const DAYS_PER_MONTH = 30;
const MAX_CONVERTED_MONTH_COUNT = 6;

const unitCountSchemas = {
  day: createCountTextSchema(createCountSchema(1, LIMITS.durationDays)),
  month: createCountTextSchema(createCountSchema(1, LIMITS.durationMonths)),
};

// An empty fee is refused rather than read as 0, which would issue invoices for nothing.
const priceSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('plans:plan.priceRequired') })
  .pipe(amountTextSchema);

const shiftPricesSchema = z
  .record(z.string(), z.string().optional())
  .transform((texts) =>
    Object.fromEntries(Object.entries(texts).filter(([, text]) => text?.trim())),
  )
  .pipe(z.record(z.string(), z.string().optional().pipe(amountTextSchema)))
  .refine((prices) => Object.keys(prices).length > 0, {
    error: () => t('plans:plan.shiftPriceRequired'),
  });

/** Validates only the fields that the form shows for `type`. */
export function createPlanFormSchema(
  { type, durationUnit }: Pick<PlanFormValues, 'type' | 'durationUnit'>,
  otherPlans: readonly NamedRecord[],
) {
  return z
    .object({
      type: planFieldsSchema.shape.type,
      unitCount: unitCountSchemas[durationUnit],
      durationUnit: planFieldsSchema.shape.durationUnit,
      price: type === 'full_day' ? priceSchema : z.string().transform(() => 0),
      shiftPrices:
        type === 'shift'
          ? shiftPricesSchema
          : z.record(z.string(), z.string().optional()).transform(() => ({})),
      registrationFee: amountTextSchema,
      deposit: amountTextSchema,
      isUnreserved: z.boolean(),
      name: createUniqueNameSchema('plan', otherPlans),
    })
    .transform(({ price, shiftPrices, registrationFee, deposit, ...fields }): PlanFields => ({
      ...fields,
      pricePaise: price,
      shiftPricesPaise: shiftPrices,
      registrationFeePaise: registrationFee,
      depositPaise: deposit,
    }));
}

type DurationName = 'pass' | 'weekly' | 'monthly' | 'quarterly' | 'halfYearly' | 'yearly';

/** Keyed by `unitCount` and `durationUnit`. */
const DURATION_NAMES = new Map<string, DurationName>([
  ['1 day', 'pass'],
  ['7 day', 'weekly'],
  ['30 day', 'monthly'],
  ['1 month', 'monthly'],
  ['90 day', 'quarterly'],
  ['3 month', 'quarterly'],
  ['180 day', 'halfYearly'],
  ['6 month', 'halfYearly'],
  ['365 day', 'yearly'],
  ['12 month', 'yearly'],
]);

type DurationValues = Pick<PlanFormValues, 'unitCount' | 'durationUnit'>;

function parseDuration({ unitCount, durationUnit }: DurationValues): Duration | null {
  const result = unitCountSchemas[durationUnit].safeParse(unitCount);
  return result.success ? { unitCount: result.data, durationUnit } : null;
}

/** Full day monthly, or Shift 45 days */
export function suggestPlanName(
  values: DurationValues & Pick<PlanFormValues, 'type'> & { isUnreserved?: boolean },
): string {
  const type = values.isUnreserved ? t('common:unreserved') : t(`plans:name.${values.type}`);
  const duration = parseDuration(values);
  if (!duration) return type;
  const durationName = DURATION_NAMES.get(`${duration.unitCount} ${duration.durationUnit}`);
  return durationName
    ? t(`plans:name.${durationName}`, { type })
    : t('plans:name.other', { type, duration: formatDuration(duration) });
}

/**
 * Keeps 30 days from becoming 30 months, and 1 month from becoming 1 day. A count that already
 * suits `nextUnit` was typed for it, and stays.
 */
export function convertUnitCount(unitCount: string, nextUnit: Duration['durationUnit']): string {
  const count = parseDuration({ unitCount, durationUnit: 'day' })?.unitCount;
  if (!count) return unitCount;
  if (nextUnit === 'day')
    return count <= MAX_CONVERTED_MONTH_COUNT ? String(count * DAYS_PER_MONTH) : unitCount;
  return count >= DAYS_PER_MONTH ? String(Math.round(count / DAYS_PER_MONTH)) : unitCount;
}

/** The first plan is for the full day, and the second is for shifts if the library has any. */
export function getNewPlanValues(
  activePlans: readonly PlanFields[],
  hasShifts: boolean,
): PlanFormValues {
  const needsShiftPlan =
    hasShifts && activePlans.length > 0 && activePlans.every((plan) => plan.type === 'full_day');
  const values = {
    type: needsShiftPlan ? 'shift' : 'full_day',
    unitCount: String(DAYS_PER_MONTH),
    durationUnit: 'day',
  } as const;
  return {
    ...values,
    name: suggestPlanName(values),
    price: '',
    shiftPrices: {},
    registrationFee: '',
    deposit: '',
    isUnreserved: false,
  };
}

/** `shiftIds` are the shifts that exist: a price outlives the deletion of its shift. */
export function getEditedPlanValues(plan: PlanFields, shiftIds: readonly string[]): PlanFormValues {
  const shiftPrices = Object.entries(plan.shiftPricesPaise)
    .filter(([shiftId]) => shiftIds.includes(shiftId))
    .map(([shiftId, pricePaise]) => [shiftId, formatAmountText(pricePaise)] as const);
  return {
    name: plan.name,
    type: plan.type,
    unitCount: String(plan.unitCount),
    durationUnit: plan.durationUnit,
    price: plan.type === 'full_day' ? formatAmountText(plan.pricePaise) : '',
    shiftPrices: Object.fromEntries(shiftPrices),
    registrationFee: formatOptionalAmountText(plan.registrationFeePaise),
    deposit: formatOptionalAmountText(plan.depositPaise ?? 0),
    isUnreserved: plan.isUnreserved ?? false,
  };
}
