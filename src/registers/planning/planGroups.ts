import {
  listActivePlans,
  groupItems,
  type Duration,
  type LibraryView,
  type MutationInput,
  type PlanFields,
} from '../../domain';
import { formatDuration, t } from '../../i18n';
import type { RegisterRow } from '../reading/readRow';
import { estimateDayCount } from '../reading/rowPeriod';
import { getNameKey } from './grouping';
import type { ImportChoices } from './importChoices';
import { inferDuration, inferPrices } from './inferPlan';

type PlanInput = MutationInput<'addPlan'>;

/** A plan is for the full day or for shifts, and with or without a seat. */
type PlanKind = Required<Pick<PlanFields, 'type' | 'isUnreserved'>>;

/** The rows of one kind that name one plan. */
export interface PlanGroup extends PlanKind {
  key: string;
  /** As the register spells it; empty for the rows that name none. */
  text: string;
  rowCount: number;
  /** Whether the library has a plan with this name. */
  isKnown: boolean;
  isNew: boolean;
  /** `null` when the library has no plan that fits and the rows give no fee to create one from. */
  plan: PlanInput | null;
}

interface RowSeating {
  getShiftIds: (row: RegisterRow) => string[];
  isUnreserved: (row: RegisterRow) => boolean;
}

export function isPlanOfKind(plan: PlanFields, { type, isUnreserved }: PlanKind): boolean {
  return plan.type === type && Boolean(plan.isUnreserved) === isUnreserved;
}

/** One name in a register can need a plan of each kind, and a library's plans have unique names. */
function listNameVariants(name: string, { type, isUnreserved }: PlanKind): string[] {
  const typedName = t(`registers:planName.${type}`, { name });
  if (!isUnreserved) return [name, typedName];
  return [
    name,
    ...[name, typedName].map((other) => t('registers:planName.unreserved', { name: other })),
  ];
}

function findClosestPlan(plans: readonly PlanInput[], duration: Duration): PlanInput | undefined {
  function getDistance(plan: PlanInput): number {
    return Math.abs(estimateDayCount(plan) - estimateDayCount(duration));
  }
  return [...plans].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export function groupRowsByPlan(
  view: LibraryView,
  rows: readonly RegisterRow[],
  seating: RowSeating,
  choices: ImportChoices,
  generateId: () => string,
): Map<RegisterRow, PlanGroup> {
  const activePlans = listActivePlans(view);
  const takenNameKeys = new Set(activePlans.map((plan) => getNameKey(plan.name)));

  function getPlanKind(row: RegisterRow): PlanKind {
    const type = seating.getShiftIds(row).length === 0 ? 'full_day' : 'shift';
    return { type, isUnreserved: seating.isUnreserved(row) };
  }

  function reserveName(name: string, kind: PlanKind): string {
    const variants = listNameVariants(name, kind);
    const freeName = variants.find((variant) => !takenNameKeys.has(getNameKey(variant))) ?? name;
    takenNameKeys.add(getNameKey(freeName));
    return freeName;
  }

  function buildGroup(key: string, groupRows: [RegisterRow, ...RegisterRow[]]): PlanGroup {
    const text = groupRows[0].plan;
    const kind = getPlanKind(groupRows[0]);
    const plans = activePlans.filter((plan) => isPlanOfKind(plan, kind));
    const nameKeys = listNameVariants(text, kind).map(getNameKey);
    const knownPlan = plans.find((plan) => nameKeys.includes(getNameKey(plan.name)));
    const group = { key, text, ...kind, rowCount: groupRows.length, isKnown: Boolean(knownPlan) };

    const duration = inferDuration(groupRows);
    const existingPlan =
      knownPlan ??
      plans.find((plan) => plan.id === choices.planIdsByKey.get(key)) ??
      (text === '' ? findClosestPlan(plans, duration) : undefined);
    if (existingPlan) return { ...group, isNew: false, plan: existingPlan };

    const prices = inferPrices(groupRows, duration, seating.getShiftIds);
    if (!prices) return { ...group, isNew: false, plan: null };
    const name = reserveName(text || formatDuration(duration), kind);
    const plan = {
      id: generateId(),
      name,
      ...kind,
      ...duration,
      ...prices,
      registrationFeePaise: 0,
    };
    return { ...group, isNew: true, plan };
  }

  const groupsByRow = new Map<RegisterRow, PlanGroup>();
  const rowsByKey = groupItems(rows, (row) => {
    const { type, isUnreserved } = getPlanKind(row);
    return `${type} ${isUnreserved} ${getNameKey(row.plan)}`;
  });
  for (const [key, groupRows] of rowsByKey) {
    const group = buildGroup(key, groupRows);
    for (const row of groupRows) groupsByRow.set(row, group);
  }
  return groupsByRow;
}
