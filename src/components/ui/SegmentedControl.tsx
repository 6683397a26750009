import { useState } from 'react';
import { type LayoutRectangle, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '@/context/ServicesContext';
import { createStyleHook } from '@/context/ThemeContext';
import { DURATIONS_MS, PRESSED_OPACITY, SIZES, SPACING } from '@/theme/metrics';
import { Label, Text } from './Text';

type SegmentedControlProps<Value> = {
  label: string;
  isLabelHidden?: boolean;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

const TRACK_PADDING = 3;

function SelectionIndicator({ x, y, width, height }: LayoutRectangle) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const config = { duration: DURATIONS_MS.transition };
    return {
      left: withTiming(x, config),
      top: withTiming(y, config),
      width: withTiming(width, config),
    };
  });
  return <Animated.View style={[styles.indicator, { height }, animatedStyle]} />;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, isLabelHidden, values, selectedValue, getLabel, onChange } = props;
  const styles = useStyles();
  const { playHaptic } = useServices();
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[selectedValue];

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Label>{label}</Label>}
      <View style={styles.track}>
        <View role="radiogroup" aria-label={label} style={styles.segments}>
          {selectedLayout && <SelectionIndicator {...selectedLayout} />}
          {values.map((value) => {
            const isSelected = value === selectedValue;
            return (
              <Pressable
                key={value}
                role="radio"
                aria-label={getLabel(value)}
                aria-checked={isSelected}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLayouts((current) => ({ ...current, [value]: layout }))
                }
                onPress={() => {
                  playHaptic('selection');
                  onChange(value);
                }}
                style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
              >
                <Text
                  variant={isSelected ? 'bodyBold' : 'bodyMedium'}
                  color={isSelected ? 'text' : 'textSecondary'}
                  align="center"
                >
                  {getLabel(value)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  track: {
    padding: TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SIZES.control / 2,
    backgroundColor: colors.surfaceVariant,
  },
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
  indicator: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.surface,
  },
}));
