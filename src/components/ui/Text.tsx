import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
