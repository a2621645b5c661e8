import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, FieldMessage } from '../../../components';
import { hasShiftOverlap, toggleShift, type MembershipDraft, type Shift } from '../../../domain';
import { formatShortShiftHours, t } from '../../../i18n';
import { spacing } from '../../../theme';
import { useChoiceErrorText } from '../draftErrors';

interface ShiftChoiceProps {
  draft: MembershipDraft;
  onChange: (shiftIds: string[]) => void;
}

/** A tap replaces the shift until the user asks for several, so that no fee doubles by accident. */
export function ShiftChoice({ draft: { shifts, shiftIds, errors }, onChange }: ShiftChoiceProps) {
  const errorText = useChoiceErrorText(errors.shiftIds);
  const [isSeveralRequested, setIsSeveralRequested] = useState(false);
  const isSeveral = isSeveralRequested || shiftIds.length > 1;
  const chosenShifts = shifts.filter(({ id }) => shiftIds.includes(id));
  const canCombine = shifts.some((first) =>
    shifts.some((second) => !hasShiftOverlap(first, second)),
  );

  function chooseShift(shift: Shift) {
    onChange((isSeveral ? toggleShift(chosenShifts, shift) : [shift]).map(({ id }) => id));
  }

  return (
    <View
      role={isSeveral ? 'group' : 'radiogroup'}
      aria-label={t('enrolment:membership.shift')}
      style={styles.chips}
    >
      <ChipRow>
        {shifts.map((shift) => (
          <Chip
            key={shift.id}
            role={isSeveral ? 'checkbox' : 'radio'}
            label={shift.name}
            description={formatShortShiftHours(shift)}
            isSelected={shiftIds.includes(shift.id)}
            onPress={() => chooseShift(shift)}
          />
        ))}
        {canCombine && !isSeveral && (
          <Chip
            icon={Plus}
            label=""
            aria-label={t('enrolment:membership.severalShiftsLabel')}
            onPress={() => setIsSeveralRequested(true)}
          />
        )}
      </ChipRow>
      <FieldMessage
        error={errorText}
        hint={isSeveral ? t('enrolment:membership.severalHint') : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -spacing.xs } });
