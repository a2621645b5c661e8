import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { t } from '../../i18n';
import { createThemedStyles, MAX_FONT_SCALE, spacing, useColors } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { useInputFont } from '../primitives/useInputFont';
import { FieldMessage } from './FieldMessage';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as "₹" or "+91". */
  prefix?: string;
  isPassword?: boolean;
  /** `large` is for the one amount that a sheet or form is about. */
  size?: 'regular' | 'large';
  ref?: Ref<TextInput | null>;
}

/** The longest text that a `large` field fits at full size on a 320 dp screen. */
const LARGE_TEXT_LENGTH = 7;

/** Return moves to the next field, unless `onSubmitEditing` or `returnKeyType` is given. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  isPassword = false,
  size = 'regular',
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const { multiline, onSubmitEditing, returnKeyType } = inputProps;
  const hasNextField = !multiline && !onSubmitEditing && !returnKeyType;
  const isLarge = size === 'large';
  const isLongAmount = isLarge && (inputProps.value?.length ?? 0) > LARGE_TEXT_LENGTH;
  const largeVariant = isLongAmount ? 'heading' : 'mainFigure';
  const variant = isLarge ? largeVariant : 'input';
  const inputFont = useInputFont(variant, inputProps.value || inputProps.placeholder);

  return (
    <View>
      <View style={fieldStyles.box}>
        {/* Extends the touch target only: the input is the control that screen readers announce. */}
        <Pressable
          testID="text-field-box"
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={[fieldStyles.texts, styles.noOutline]}
        >
          <Text aria-hidden variant="caption" tone={error ? 'error' : 'secondary'}>
            {label}
          </Text>
          <View style={styles.inputRow}>
            {prefix ? (
              <Text aria-hidden variant={variant} style={prefix.length > 1 && styles.spacedPrefix}>
                {prefix}
              </Text>
            ) : null}
            <TextInput
              ref={inputRef}
              aria-label={label}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              placeholderTextColor={colors.textSecondary}
              selectionColor={colors.selection}
              cursorColor={colors.text}
              secureTextEntry={isPassword && !isPasswordVisible}
              {...(isPassword && passwordInputProps)}
              {...(hasNextField && nextFieldInputProps)}
              {...inputProps}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[styles.input, styles.noOutline, inputFont, multiline && styles.multiline]}
            />
          </View>
        </Pressable>
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? t('components:hidePassword') : t('components:showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}

        {isFocused || error ? (
          <View style={[fieldStyles.ring, error ? fieldStyles.errorRing : null]} />
        ) : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const passwordInputProps: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const nextFieldInputProps: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const useStyles = createThemedStyles((colors) => ({
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  spacedPrefix: { marginRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 24,
    padding: 0,
    color: colors.text,
  },
  noOutline: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 88, paddingTop: 2, textAlignVertical: 'top' },
}));
