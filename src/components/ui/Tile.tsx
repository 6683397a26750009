import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/context/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Caption, Label, Text } from './Text';

export function Tile({ label, children }: PropsWithChildren<{ label?: string }>) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      {label && <Label>{label}</Label>}
      {children}
    </View>
  );
}

type ValueTileProps = { label: string; value: string; detail?: string; color?: ColorName };

export function ValueTile({ label, value, detail, color }: ValueTileProps) {
  return (
    <Tile label={label}>
      <Text variant="value" color={color}>
        {value}
      </Text>
      {detail && <Caption>{detail}</Caption>}
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.cardGap,
    paddingVertical: SPACING.md,
    gap: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
