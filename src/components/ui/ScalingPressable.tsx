import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DISABLED_OPACITY, DURATIONS_MS } from '@/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type ScalingPressableProps = Omit<PressableProps, 'style'> & {
  'aria-label': string;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Shrinks and fades slightly while pressed. Reanimated skips the easing under reduced motion. */
export function ScalingPressable({ style, isDimmed, ...props }: ScalingPressableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * 0.15),
    transform: [{ scale: 1 - pressProgress.get() * 0.03 }],
  }));
  const animatePress = (target: number) =>
    pressProgress.set(withTiming(target, { duration: DURATIONS_MS.press }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
