import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, FieldMessage, OptionSheet, Panel, Text } from '../../components';
import {
  comparePlans,
  formatRupees,
  getPlanPricePaise,
  joinDetails,
  PLAN_TYPE_LABELS,
  type MembershipDraft,
  type Plan,
} from '../../domain';
import { useAccess } from '../../hooks/useLibrary';
import { formatDuration } from '../../i18n';
import { spacing } from '../../theme';
import { PlanSheet } from '../plans/PlanSheet';

interface PlanChoiceProps {
  draft: MembershipDraft;
  onChange: (planId: string) => void;
}

/** More plans than this are listed in a sheet. */
const MAX_CHIP_COUNT = 3;

function describePrice(plan: Plan, shiftId: string | null): string | null {
  const pricePaise = getPlanPricePaise(plan, shiftId);
  if (pricePaise !== null) return formatRupees(pricePaise);
  const shiftPrices = Object.values(plan.shiftPricesPaise);
  if (shiftPrices.length === 0) return null;
  const lowestPaise = Math.min(...shiftPrices);
  return `${lowestPaise < Math.max(...shiftPrices) ? 'from ' : ''}${formatRupees(lowestPaise)}`;
}

/** The most used plans and the chosen one, in an order that a choice does not change. */
function listChipPlans({ plans, plan }: MembershipDraft): Plan[] {
  const chipCount = plans.length > MAX_CHIP_COUNT ? MAX_CHIP_COUNT - 1 : MAX_CHIP_COUNT;
  return plans.filter((other, index) => index < chipCount || other === plan).sort(comparePlans);
}

function NoPlanPanel({ onCreate, error }: { onCreate: () => void; error?: string }) {
  const canCreatePlan = useAccess('plans');
  const { isSubmitted } = useFormState();
  return (
    <View>
      <Panel tone={isSubmitted ? 'error' : 'default'}>
        <Text variant="rowTitle">No plan yet</Text>
        <Text variant="secondary">
          {canCreatePlan
            ? 'A plan sets the fee and the length of a membership. Create one here; what you have typed stays.'
            : 'A plan sets the fee and the length of a membership. Ask the owner to create one.'}
        </Text>
        {canCreatePlan && <Button icon={Plus} label="Create a plan" onPress={onCreate} />}
      </Panel>
      <FieldMessage error={isSubmitted ? error : undefined} />
    </View>
  );
}

export function PlanChoice({ draft, onChange }: PlanChoiceProps) {
  const hasFeeAccess = useAccess('fees');
  const [openSheet, setOpenSheet] = useState<'list' | 'create' | null>(null);
  const { plans, shiftId, errors } = draft;

  function closeSheet() {
    setOpenSheet(null);
  }

  function getPriceText(plan: Plan) {
    return hasFeeAccess && describePrice(plan, shiftId);
  }

  return (
    <>
      {plans.length === 0 ? (
        <NoPlanPanel onCreate={() => setOpenSheet('create')} error={errors.planId} />
      ) : (
        <View role="radiogroup" aria-label="Plan" style={styles.chips}>
          <ChipRow>
            {listChipPlans(draft).map((plan) => (
              <Chip
                key={plan.id}
                role="radio"
                label={joinDetails([plan.name, plan.isArchived ? 'archived' : getPriceText(plan)])}
                isSelected={plan === draft.plan}
                onPress={() => onChange(plan.id)}
              />
            ))}
            {plans.length > MAX_CHIP_COUNT && (
              <Chip
                label="All plans"
                trailingIcon={ChevronDown}
                onPress={() => setOpenSheet('list')}
              />
            )}
          </ChipRow>
          <FieldMessage error={errors.planId} />
        </View>
      )}
      <OptionSheet
        isOpen={openSheet === 'list'}
        onClose={closeSheet}
        title="Choose a plan"
        options={[...plans].sort(comparePlans).map((plan) => ({
          value: plan.id,
          label: plan.name,
          description: joinDetails([
            PLAN_TYPE_LABELS[plan.type],
            formatDuration(plan),
            getPriceText(plan),
          ]),
        }))}
        value={draft.plan?.id}
        onChange={onChange}
      />
      <PlanSheet isOpen={openSheet === 'create'} onClose={closeSheet} onSaved={onChange} />
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -spacing.xs } });
