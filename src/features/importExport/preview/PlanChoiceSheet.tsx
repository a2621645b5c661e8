import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OptionSheet, useSnackbar, type Option } from '../../../components';
import { formatCount, listActivePlans } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { PlanSheet } from '../../plans/PlanSheet';
import type { PlanGroup } from '../../../registers/planning/planGroups';
import { describePlanTerms, getPlanGroupTitle } from './groupText';

const INFERRED_PLAN = 'inferred';
const CUSTOM_PLAN = 'custom';

interface PlanChoiceSheetProps {
  /** `null` closes the sheet. */
  group: PlanGroup | null;
  onClose: () => void;
  /** A `null` id creates the plan from the register's rows. */
  onChoose: (key: string, planId: string | null) => void;
}

export function PlanChoiceSheet({ group, onClose, onChoose }: PlanChoiceSheetProps) {
  const { view } = useLibrary();
  const showSnackbar = useSnackbar();
  const [customGroup, setCustomGroup] = useState<PlanGroup | null>(null);

  const options: Option[] = listActivePlans(view)
    .filter((plan) => plan.type === group?.type)
    .map((plan) => ({ value: plan.id, label: plan.name, description: describePlanTerms(plan) }));
  if (group?.plan && (group.isNew || group.text !== '')) {
    const description = group.isNew ? describePlanTerms(group.plan) : undefined;
    options.push({ value: INFERRED_PLAN, label: 'Create it from the register', description });
  }
  options.push({ value: CUSTOM_PLAN, label: 'Set up a new plan', icon: Plus });

  function handleChange(value: string) {
    if (value === CUSTOM_PLAN) setCustomGroup(group);
    else if (group) onChoose(group.key, value === INFERRED_PLAN ? null : value);
  }

  function handlePlanSaved(planId: string) {
    if (!customGroup) return;
    if (view.getRecord('plans', planId)?.type === customGroup.type)
      return onChoose(customGroup.key, planId);
    showSnackbar(
      `Plan saved, but these rows need a ${customGroup.type === 'shift' ? 'shift' : 'full-day'} plan`,
    );
  }

  return (
    <>
      <OptionSheet
        isOpen={group !== null}
        onClose={onClose}
        title={group ? getPlanGroupTitle(group) : ''}
        subtitle={`For ${formatCount(group?.rowCount ?? 0, 'row')}. A row’s own fee and dates are kept.`}
        options={options}
        value={group?.isNew ? INFERRED_PLAN : group?.plan?.id}
        onChange={handleChange}
      />
      <PlanSheet
        isOpen={customGroup !== null}
        onClose={() => setCustomGroup(null)}
        onSaved={handlePlanSaved}
      />
    </>
  );
}
