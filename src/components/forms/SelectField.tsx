import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { t } from '../../i18n';
import { useExclusivePress } from '../controls/useExclusivePress';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { FieldMessage } from './FieldMessage';
import { useFieldStyles } from './useFieldStyles';

export interface SelectFieldProps {
  label: string;
  /** The chosen value as the user reads it. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconComponent;
  error?: string;
  hint?: string;
  onPress: () => unknown;
}

export function SelectField({
  label,
  value,
  placeholder,
  icon = ChevronDown,
  error,
  hint,
  onPress,
}: SelectFieldProps) {
  const styles = useFieldStyles();
  const { handlePress } = useExclusivePress(onPress);
  // A date in half of a narrow row leaves no width for the icon beside it.
  const isNarrow = useIsNarrowWindow();
  const valueText = value || (placeholder ?? t('components:choose'));
  return (
    <View>
      <Pressable
        aria-label={`${label}: ${valueText}`}

        onPress={handlePress}
        style={styles.box}
      >
        <View style={[styles.texts, { paddingRight: 2 }]}>
          <Text variant="caption" tone={error ? 'error' : 'secondary'}>
            {label}
          </Text>
          <Text variant="input" tone={value ? 'default' : 'secondary'} numberOfLines={2}>
            {valueText}
          </Text>
        </View>
        <View style={isNarrow ? styles.cornerIcon : styles.icon}>
          <Icon icon={icon} size={isNarrow ? 16 : 18} />
        </View>
        {error ? <View style={[styles.ring, styles.errorRing]} /> : null}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
