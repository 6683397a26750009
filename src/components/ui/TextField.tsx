import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStyleHook, useTheme } from '@/context/ThemeContext';
import type { InputError } from '@/lib/inputError';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';
import { FieldError } from './FieldError';
import { Caption, Label } from './Text';

type InputProps = Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> & {
  label: string;
  tone?: 'error' | 'warning';
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
};

/** The bordered input alone. `label` is read by screen readers and not displayed. */
export function InputBox({ label, tone, leading, trailing, onBlur, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[tone ?? (isFocused ? 'primary' : 'outline')];
  return (
    <View style={[styles.box, { borderColor }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        // Patient data must not reach the keyboard's dictionary or an autofill service.
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(trailing) && styles.inputBeforeTrailing,
        ]}
        {...inputProps}
        // Selecting is deferred, and must not swallow the first keystrokes in an empty field.
        selectTextOnFocus={inputProps.selectTextOnFocus && !isFocused && inputProps.value !== ''}
      />
      {trailing}
    </View>
  );
}

type TextFieldProps = InputProps & { hint?: string; error?: InputError };

/** Sets no `maxLength`, which would silently cut pasted text. A long value gets an error. */
export function TextField({ hint, error, tone, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Label aria-hidden>{inputProps.label}</Label>
      <InputBox tone={error ? 'error' : tone} {...inputProps} />
      {error && <FieldError error={error} />}
      {!error && hint !== undefined && (
        <Caption color={tone ?? 'textSecondary'} style={styles.hint}>
          {hint}
        </Caption>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  leading: { paddingLeft: SPACING.cardGap, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 4,
    paddingHorizontal: SPACING.cardGap,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The text may run into the blank margin of the trailing button.
  inputBeforeTrailing: { paddingRight: 0, marginRight: -SPACING.sm },
  multiline: { minHeight: 104, maxHeight: 200, paddingTop: SPACING.md, verticalAlign: 'top' },
  // An empty hint keeps its line, so that the layout does not jump while a date is typed.
  hint: { minHeight: 18 },
}));
