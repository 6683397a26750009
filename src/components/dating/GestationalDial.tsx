import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { BAND_START_DAYS, getBand } from '@/lib/dating/bands';
import { DURATIONS_MS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { Text } from '../ui/Text';
import {
  ARC_RADIUS,
  buildArcPath,
  DIAL_HEIGHT,
  DIAL_LABELS,
  DIAL_MAX_DAYS,
  DIAL_SEGMENTS,
  DIAL_WIDTH,
  type DialSegment,
  getDialPoint,
  TICKS_PATH,
} from './dialGeometry';
import { StageBadges } from './StageBadges';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type SegmentArcProps = DialSegment & { sweepDays: SharedValue<number> };

function SegmentArc({ band, startDays, endDays, sweepDays }: SegmentArcProps) {
  const stroke = { stroke: useTheme().colors[band], strokeWidth: 13, fill: 'none' };
  const fillProps = useAnimatedProps(() => ({
    d: buildArcPath(startDays, Math.min(sweepDays.get(), endDays)),
  }));
  return (
    <>
      <Path d={buildArcPath(startDays, endDays)} strokeOpacity={0.2} {...stroke} />
      <AnimatedPath animatedProps={fillProps} {...stroke} />
    </>
  );
}

const DialScale = memo(function DialScale({ sweepDays }: { sweepDays: SharedValue<number> }) {
  const { textSecondary } = useTheme().colors;
  return (
    <>
      {DIAL_SEGMENTS.map((segment) => (
        <SegmentArc key={segment.band} {...segment} sweepDays={sweepDays} />
      ))}
      <Path d={TICKS_PATH} stroke={textSecondary} strokeOpacity={0.5} strokeWidth={1} />
      {DIAL_LABELS.map(({ weeks, x, y }) => (
        <SvgText
          key={weeks}
          x={x}
          y={y + 4}
          fill={textSecondary}
          fontFamily={FONTS.medium}
          fontSize={11}
          textAnchor="middle"
        >
          {weeks}
        </SvgText>
      ))}
    </>
  );
});

/** A half circle from 0 to 44 weeks in the five bands, filled up to `gaDays`. */
export function GestationalDial({ gaDays }: { gaDays: number }) {
  const { colors } = useTheme();
  const { formatGa } = useI18n();
  const isNarrow = useIsNarrowLayout();
  const sweepDays = useSharedValue(0);
  const markerProps = useAnimatedProps(() => {
    const { x, y } = getDialPoint(sweepDays.get(), ARC_RADIUS);
    return { cx: x, cy: y };
  });

  useEffect(() => {
    const targetDays = Math.min(Math.max(gaDays, 0), DIAL_MAX_DAYS);
    const config = { duration: DURATIONS_MS.sweep, easing: Easing.out(Easing.cubic) };
    sweepDays.set(withTiming(targetDays, config));
  }, [gaDays, sweepDays]);

  // One badge fits inside the dial. Two badges, or larger text, go below it.
  const hasBadgeInside = !isNarrow && gaDays < BAND_START_DAYS.term;
  return (
    <View style={styles.container}>
      <View style={styles.dial}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`}>
            <DialScale sweepDays={sweepDays} />
            <AnimatedCircle
              animatedProps={markerProps}
              r={9.5}
              fill={colors.surface}
              stroke={colors[getBand(gaDays)]}
              strokeWidth={4}
            />
          </Svg>
        </View>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1}
          style={!hasBadgeInside && styles.gaWithoutBadge}
        >
          {formatGa(gaDays)}
        </Text>
        {hasBadgeInside && <StageBadges gaDays={gaDays} />}
      </View>
      {!hasBadgeInside && <StageBadges gaDays={gaDays} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  dial: {
    width: '100%',
    maxWidth: DIAL_WIDTH,
    aspectRatio: DIAL_WIDTH / DIAL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
    gap: 2,
  },
  gaWithoutBadge: { marginBottom: -SPACING.xs },
});
