import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { t } from '../../i18n';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  useColors,
} from '../../theme';
import { Icon } from '../primitives/Icon';
import { useInputFont } from '../primitives/useInputFont';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Read by screen readers. */
  label?: string;
  /** `surface` is for a search outside the header, such as in a sheet. */
  variant?: 'header' | 'surface';
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label,
  variant = 'header',
  autoFocus,
}: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputFont = useInputFont('body', value || placeholder);
  const isOnHeader = variant === 'header';
  const iconTone = isOnHeader ? 'onHeaderSecondary' : 'secondary';
  return (
    <View style={[styles.box, styles[variant]]}>
      <Icon icon={Search} tone={iconTone} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('components:search')}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={isOnHeader ? colors.onHeaderSecondary : colors.textSecondary}
        selectionColor={colors.selection}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputFont, { color: isOnHeader ? colors.onHeader : colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('components:clearSearch')}
          tone={iconTone}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  header: { backgroundColor: colors.headerField },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineStrong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
