import { StyleSheet, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { type ColorName, getTintedSurface } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = {
  label: string;
  color?: ColorName;
  icon?: IconName;
  accessibilityLabel?: string;
  isSmall?: boolean;
};

export function Badge({ label, color = 'primary', icon, accessibilityLabel, isSmall }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        isSmall && styles.small,
        { backgroundColor: getTintedSurface(colors, color) },
      ]}
    >
      {icon && <Icon name={icon} color={color} size={12} />}
      <Text
        variant="captionBold"
        color={color}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function ProBadge() {
  const { t } = useI18n();
  return <Badge label={t.common.pro} color="warning" icon="lock-closed" />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  small: { paddingHorizontal: 7, paddingVertical: 1 },
  label: { flexShrink: 1 },
});
