import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { type ColorName, createTint } from '@/theme/colors';
import { RADII, SIZES } from '@/theme/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** Always decorative: the control around it carries the label. */
export function Icon({ name, color = 'primary', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({
  name,
  color = 'primary',
  isLarge = false,
}: Omit<IconProps, 'size'> & { isLarge?: boolean }) {
  const { colors } = useTheme();
  const backgroundColor = createTint(colors[color]);
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor }]}>
      <Icon name={name} color={color} size={isLarge ? 34 : 19} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: 72, height: 72, borderRadius: RADII.pill },
});
