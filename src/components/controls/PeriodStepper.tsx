import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  label: string;
  onPressLabel: () => void;
  /** An arrow without a handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** Selects the arrows' screen reader labels: "Previous month". */
  unitName?: 'day' | 'month';
}

export function PeriodStepper({
  label,
  onPressLabel,
  onPrevious,
  onNext,
  unitName = 'month',
}: PeriodStepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <IconButton
        isRepeatable
        icon={ChevronLeft}
        label={t(`components:previous.${unitName}`)}
        tone="onHeader"
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Pressable
        aria-label={t('components:changePeriod', { period: label })}
        onPress={() => onPressLabel()}
        style={styles.label}
      >
        <Text variant="bodyStrong" tone="onHeader" align="center">
          {label}
        </Text>
      </Pressable>
      <IconButton
        isRepeatable
        icon={ChevronRight}
        label={t(`components:next.${unitName}`)}
        tone="onHeader"
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.headerField },
  label: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
