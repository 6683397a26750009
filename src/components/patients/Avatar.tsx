import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { getInitials } from '@/lib/patients/getInitials';
import { type ColorName, createTint } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { Text } from '../ui/Text';

type AvatarProps = { fullName: string; color: ColorName; isLarge?: boolean };

export function Avatar({ fullName, color, isLarge }: AvatarProps) {
  const backgroundColor = createTint(useTheme().colors[color]);
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor }]}>
      <Text variant={isLarge ? 'value' : 'bodyBold'} color={color} maxFontSizeMultiplier={1}>
        {getInitials(fullName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 54, height: 54 },
});
