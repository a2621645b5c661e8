import { formatRupees, type LibraryView, type PlanFields } from '../../domain';
import { formatDuration, getShiftName, t } from '../../i18n';

/** One detail for each of `fields`. `storedPlan` completes a duration of which one half changed. */
export function describePlanFields(
  fields: Partial<PlanFields>,
  storedPlan: PlanFields | undefined,
  view: LibraryView | null,
): string[] {
  const { type, unitCount, durationUnit } = { ...storedPlan, ...fields };
  const details: string[] = [];
  if (fields.type) details.push(t(`common:planType.${fields.type}`));
  if (fields.unitCount !== undefined || fields.durationUnit) {
    if (unitCount && durationUnit) details.push(formatDuration({ unitCount, durationUnit }));
    else if (unitCount) details.push(t('planMutations:duration', { unitCount }));
    else if (durationUnit) details.push(t(`planMutations:durationUnit.${durationUnit}`));
  }
  if (fields.pricePaise !== undefined && type !== 'shift') {
    details.push(t('planMutations:fee', { amount: formatRupees(fields.pricePaise) }));
  }
  for (const [shiftId, pricePaise] of Object.entries(fields.shiftPricesPaise ?? {})) {
    details.push(
      `${view ? getShiftName(view, shiftId) : t('planMutations:shift')} ${formatRupees(pricePaise)}`,
    );
  }
  if (fields.registrationFeePaise !== undefined) {
    details.push(
      t('planMutations:registrationFee', { amount: formatRupees(fields.registrationFeePaise) }),
    );
  }
  // A new plan names only the options that it uses.
  const { depositPaise, isUnreserved } = fields;
  if (depositPaise !== undefined && depositPaise !== (storedPlan?.depositPaise ?? 0))
    details.push(t('planMutations:deposit', { amount: formatRupees(depositPaise) }));
  if (isUnreserved) details.push(t('common:unreserved'));
  else if (isUnreserved === false && storedPlan?.isUnreserved)
    details.push(t('planMutations:reserved'));
  return details;
}
