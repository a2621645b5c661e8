import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Icon, OptionSheet, Pressable, Text } from '../../../components';
import {
  countPeriodDays,
  multiplyDuration,
  type MembershipDraft,
  type Plan,
} from '../../../domain';
import { formatDuration, t } from '../../../i18n';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';

interface LengthChoiceProps {
  plan: Plan;
  draft: MembershipDraft;
  onChange: (periodCount: number) => void;
}

/** `null` when the end date is not that of whole periods. */
function getPeriodCount({ quote, endDate }: MembershipDraft): number | null {
  return quote?.endDate === endDate ? quote.periodCount : null;
}

/** "1 month", "2", "3": the first and the chosen chip carry the unit. */
export function LengthChips({ plan, draft, onChange }: LengthChoiceProps) {
  return (
    <View role="radiogroup" aria-label={t('enrolment:membership.length')} style={styles.chips}>
      <ChipRow>
        {draft.periodCounts.map((count) => {
          const duration = multiplyDuration(plan, count);
          const isSelected = count === getPeriodCount(draft);
          return (
            <Chip
              key={count}
              role="radio"
              label={
                isSelected || count === 1 ? formatDuration(duration) : String(duration.unitCount)
              }
              aria-label={formatDuration(duration)}
              isSelected={isSelected}
              onPress={() => onChange(count)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

/** States the length beside a section's label, and opens the choice of several periods. */
export function LengthMenu({ plan, draft, onChange }: LengthChoiceProps) {
  const [isOpen, setIsOpen] = useState(false);
  const periodCount = getPeriodCount(draft);
  const dayCount = countPeriodDays(draft);
  if (dayCount < 1) return null;
  const duration = formatDuration(
    periodCount
      ? multiplyDuration(plan, periodCount)
      : { unitCount: dayCount, durationUnit: 'day' },
  );
  if (draft.periodCounts.length < 2) return <Text variant="secondary">{duration}</Text>;
  return (
    <>
      <Pressable
        aria-label={t('enrolment:membership.changeLength', { duration })}
        onPress={() => setIsOpen(true)}
        style={styles.menu}
      >
        <Text variant="secondaryStrong">{duration}</Text>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('enrolment:membership.length')}
        options={draft.periodCounts.map((count) => ({
          value: String(count),
          label: formatDuration(multiplyDuration(plan, count)),
        }))}
        value={String(periodCount)}
        onChange={(value) => onChange(Number(value))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -spacing.xs },
  menu: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
