import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/context/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { Caption, Label, Text } from './Text';

type TileProps = PropsWithChildren<{
  label?: string;
  /** By default a tile grows to the height of the tile beside it. */
  isCompact?: boolean;
}>;

export function Tile({ label, isCompact, children }: TileProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, !isCompact && styles.growing]}>
      {label && <Label>{label}</Label>}
      {children}
    </View>
  );
}

type ValueTileProps = { label: string; value: string; detail?: string; color?: ColorName };

export function ValueTile({ label, value, detail, color }: ValueTileProps) {
  return (
    <Tile label={label}>
      <Text variant="value" numberOfLines={1} adjustsFontSizeToFit color={color}>
        {value}
      </Text>
      {detail && <Caption>{detail}</Caption>}
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  growing: { flexGrow: 1 },
  tile: {
    justifyContent: 'center',
    padding: SPACING.md,
    gap: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
