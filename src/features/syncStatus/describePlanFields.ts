import { formatRupees, PLAN_TYPE_LABELS, type LibraryView, type PlanFields } from '../../domain';
import { formatDuration, getShiftName } from '../../i18n';

/** One detail for each of `fields`. `storedPlan` completes a duration of which one half changed. */
export function describePlanFields(
  fields: Partial<PlanFields>,
  storedPlan: PlanFields | undefined,
  view: LibraryView | null,
): string[] {
  const { type, unitCount, durationUnit } = { ...storedPlan, ...fields };
  const details: string[] = [];
  if (fields.type) details.push(PLAN_TYPE_LABELS[fields.type]);
  if (fields.unitCount !== undefined || fields.durationUnit) {
    details.push(
      unitCount && durationUnit
        ? formatDuration({ unitCount, durationUnit })
        : `Duration ${unitCount ?? `in ${durationUnit}s`}`,
    );
  }
  if (fields.pricePaise !== undefined && type !== 'shift') {
    details.push(`Fee ${formatRupees(fields.pricePaise)}`);
  }
  for (const [shiftId, pricePaise] of Object.entries(fields.shiftPricesPaise ?? {})) {
    details.push(`${view ? getShiftName(view, shiftId) : 'Shift'} ${formatRupees(pricePaise)}`);
  }
  if (fields.registrationFeePaise !== undefined) {
    details.push(`Registration fee ${formatRupees(fields.registrationFeePaise)}`);
  }
  return details;
}
