import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { createStyleHook } from '@/context/ThemeContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createTint } from '@/theme/colors';
import { PRESSED_OPACITY, RADII, SIZES, SPACING } from '@/theme/metrics';
import { LIMITED_FONT_SCALE } from '@/theme/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TABS = [
  { name: 'calculator', icon: 'calculator' },
  { name: 'patients', icon: 'people' },
  { name: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useI18n();
  const { playHaptic } = useServices();
  if (useIsKeyboardVisible()) return null;

  const activeRoute = state.routes[state.index];

  function selectTab(name: string) {
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeRoute?.name;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={t[name].title}
              aria-selected={isActive}
              onPress={() => selectTab(name)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
                <Icon name={isActive ? icon : `${icon}-outline`} color={color} size={21} />
              </View>
              <Text
                variant={isActive ? 'captionBold' : 'captionMedium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                style={styles.label}
              >
                {t[name].title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The negative margin lets content scroll behind the rounded corners.
  container: { marginTop: -RADII.card, paddingHorizontal: SPACING.md, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${createTint(colors.shadow, 0.12)}`,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, gap: 2 },
  pressed: { opacity: PRESSED_OPACITY },
  iconPill: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.md,
    overflow: 'hidden',
  },
  activeIconPill: { backgroundColor: createTint(colors.primary) },
  label: { fontSize: 12, lineHeight: 16 },
}));
