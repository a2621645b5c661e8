import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, FieldMessage, OptionSheet, Panel, Text } from '../../../components';
import {
  comparePlans,
  formatRupees,
  getPlanPricePaise,
  joinDetails,
  type MembershipDraft,
  type Plan,
} from '../../../domain';
import { useAccess } from '../../../hooks/useLibrary';
import { formatDuration, t } from '../../../i18n';
import { spacing } from '../../../theme';
import { PlanSheet } from '../../plans/PlanSheet';
import { useChoiceErrorText } from '../draftErrors';

interface PlanChoiceProps {
  draft: MembershipDraft;
  onChange: (planId: string) => void;
}

/** More plans than this are listed in a sheet. */
const MAX_CHIP_COUNT = 3;

function describePrice(plan: Plan, shiftIds: readonly string[]): string | null {
  const pricePaise = getPlanPricePaise(plan, shiftIds);
  if (pricePaise !== null) return formatRupees(pricePaise);
  const shiftPrices = Object.values(plan.shiftPricesPaise);
  if (shiftPrices.length === 0) return null;
  const lowestPaise = Math.min(...shiftPrices);
  const amount = formatRupees(lowestPaise);
  return lowestPaise < Math.max(...shiftPrices)
    ? t('enrolment:plan.fromPrice', { amount })
    : amount;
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
        <Text variant="rowTitle">{t('enrolment:plan.none')}</Text>
        <Text variant="secondary">
          {canCreatePlan ? t('enrolment:plan.createHere') : t('enrolment:plan.askOwner')}
        </Text>
        {canCreatePlan && (
          <Button icon={Plus} label={t('enrolment:plan.create')} onPress={onCreate} />
        )}
      </Panel>
      <FieldMessage error={isSubmitted ? error : undefined} />
    </View>
  );
}

export function PlanChoice({ draft, onChange }: PlanChoiceProps) {
  const hasFeeAccess = useAccess('fees');
  const [openSheet, setOpenSheet] = useState<'list' | 'create' | null>(null);
  const { plans, shiftIds, errors } = draft;
  const errorText = useChoiceErrorText(errors.planId);

  function closeSheet() {
    setOpenSheet(null);
  }

  function getPriceText(plan: Plan) {
    return hasFeeAccess && describePrice(plan, shiftIds);
  }

  return (
    <>
      {plans.length === 0 ? (
        <NoPlanPanel onCreate={() => setOpenSheet('create')} error={errorText} />
      ) : (
        <View role="radiogroup" aria-label={t('enrolment:plan.label')} style={styles.chips}>
          <ChipRow>
            {listChipPlans(draft).map((plan) => (
              <Chip
                key={plan.id}
                role="radio"
                label={joinDetails([
                  plan.name,
                  plan.isArchived ? t('enrolment:plan.archived') : getPriceText(plan),
                ])}
                isSelected={plan === draft.plan}
                onPress={() => onChange(plan.id)}
              />
            ))}
            {plans.length > MAX_CHIP_COUNT && (
              <Chip
                icon={ChevronDown}
                label=""
                aria-label={t('enrolment:plan.all')}
                onPress={() => setOpenSheet('list')}
              />
            )}
          </ChipRow>
          <FieldMessage error={errorText} />
        </View>
      )}
      <OptionSheet
        isOpen={openSheet === 'list'}
        onClose={closeSheet}
        title={t('enrolment:plan.choose')}
        options={[...plans].sort(comparePlans).map((plan) => ({
          value: plan.id,
          label: plan.name,
          description: joinDetails([
            t(`common:planType.${plan.type}`),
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
