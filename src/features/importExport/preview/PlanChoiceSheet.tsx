import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OptionSheet, type Option } from '../../../components';
import { listActivePlans } from '../../../domain';
import { useLibraryQuery } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { isPlanOfKind, type PlanGroup } from '../../../registers/planning/planGroups';
import { PlanSheet } from '../../plans/PlanSheet';
import { describePlanKind, describePlanTerms, getPlanGroupTitle } from './groupText';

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
  const plans = useLibraryQuery(listActivePlans);
  const [customGroup, setCustomGroup] = useState<PlanGroup | null>(null);

  const options: Option[] = plans
    .filter((plan) => group && isPlanOfKind(plan, group))
    .map((plan) => ({ value: plan.id, label: plan.name, description: describePlanTerms(plan) }));
  if (group?.plan && (group.isNew || group.text !== '')) {
    const description = group.isNew ? describePlanTerms(group.plan) : undefined;
    options.push({ value: INFERRED_PLAN, label: t('importExport:plan.infer'), description });
  }
  options.push({
    value: CUSTOM_PLAN,
    label: t('importExport:plan.custom'),
    description: t('importExport:plan.customKind', { kind: group ? describePlanKind(group) : '' }),
    icon: Plus,
  });

  function handleChange(value: string) {
    if (value === CUSTOM_PLAN) setCustomGroup(group);
    else if (group) onChoose(group.key, value === INFERRED_PLAN ? null : value);
  }

  return (
    <>
      <OptionSheet
        isOpen={group !== null}
        onClose={onClose}
        title={group ? getPlanGroupTitle(group) : ''}
        subtitle={t('importExport:plan.subtitle', { count: group?.rowCount ?? 0 })}
        options={options}
        value={group?.isNew ? INFERRED_PLAN : group?.plan?.id}
        onChange={handleChange}
      />
      <PlanSheet
        isOpen={customGroup !== null}
        onClose={() => setCustomGroup(null)}
        onSaved={(planId) => customGroup && onChoose(customGroup.key, planId)}
      />
    </>
  );
}
