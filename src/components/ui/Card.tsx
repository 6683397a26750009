import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '@/context/ThemeContext';
import { type ColorName, createTint } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';

export function Card({ children, borderColor }: PropsWithChildren<{ borderColor?: ColorName }>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const borderStyle = borderColor && { borderColor: colors[borderColor] };
  return <View style={[styles.card, styles.padded, borderStyle]}>{children}</View>;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.clip}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: `0 6px 16px ${createTint(colors.shadow, 0.05)}`,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clip: { borderRadius: RADII.card - 1, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
