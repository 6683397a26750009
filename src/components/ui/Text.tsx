import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { formatForSpeech } = useI18n();
  const spokenText =
    typeof props.children === 'string' ? formatForSpeech(props.children) : undefined;
  return (
    <NativeText
      aria-label={spokenText === props.children ? undefined : spokenText}
      maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS[variant].fontSize)}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Secondary text under a title or a value. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

/** The uppercase name above a value or a field. */
export function Label(props: TextProps) {
  return <Text variant="label" color="textSecondary" {...props} />;
}
