import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStyleHook, useTheme } from '@/context/ThemeContext';
import { type ColorName, createTint } from '@/theme/colors';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onPrimary',
  text: 'primary',
  dangerText: 'error',
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
};

function PrimaryGradient({ borderRadius }: { borderRadius: number }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryHighlight, colors.primary]}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isLoading, isDisabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <ScalingPressable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && <PrimaryGradient borderRadius={RADII.control} />}
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} size={18} />}
      <Text variant="bodyBold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </ScalingPressable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text';
  /** Matches the height and corners of a `Button` beside it. */
  isSquare?: boolean;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'secondary', isSquare } = props;
  const styles = useStyles();
  return (
    <ScalingPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.iconButton, isSquare && styles.square, styles[variant]]}
    >
      {variant === 'primary' && <PrimaryGradient borderRadius={RADII.pill} />}
      <Icon name={icon} color={CONTENT_COLORS[variant]} size={21} />
    </ScalingPressable>
  );
}

/** A low-emphasis action that sits at the start of a line, under a field or inside a notice. */
export function LinkButton({
  label,
  icon,
  onPress,
  color = 'primary',
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress'> & { color?: ColorName }) {
  const styles = useStyles();
  return (
    <ScalingPressable aria-label={label} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} color={color} size={17} />}
      <Text variant="bodyBold" color={color} style={styles.label}>
        {label}
      </Text>
    </ScalingPressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: SIZES.control, height: SIZES.control, borderRadius: RADII.control },
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  primary: {
    backgroundColor: colors.primary,
    boxShadow: `0 5px 12px ${createTint(colors.primary, 0.22)}`,
  },
  secondary: { backgroundColor: createTint(colors.primary) },
  danger: { backgroundColor: colors.error },
  text: {},
  dangerText: {},
}));
