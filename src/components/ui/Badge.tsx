import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { type ColorName, createTint, getTintedSurface } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { LIMITED_FONT_SCALE, MAX_FONT_SCALE } from '@/theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = {
  label: string;
  color?: ColorName;
  icon?: IconName;
  accessibilityLabel?: string;
  isSmall?: boolean;
  /** For a badge that shares its line with a title, which it must not squeeze. */
  hasLimitedScale?: boolean;
};

export function Badge(props: BadgeProps) {
  const { label, color = 'primary', icon, accessibilityLabel, isSmall, hasLimitedScale } = props;
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: getTintedSurface(colors, color),
    borderColor: createTint(colors[color]),
  };
  return (
    <View style={[styles.badge, isSmall && styles.small, colorStyle]}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <Text
        variant="captionBold"
        color={color}
        aria-label={accessibilityLabel}
        maxFontSizeMultiplier={hasLimitedScale ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function ProBadge() {
  const { t } = useI18n();
  return <Badge label={t.common.pro} color="warning" icon="lock-closed" hasLimitedScale />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  small: { paddingHorizontal: 6, paddingVertical: 0 },
  label: { flexShrink: 1 },
});
