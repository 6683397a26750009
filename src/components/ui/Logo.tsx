import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '@/theme/colors';

/** The mark of `assets/logo.svg`. */
export function Logo({ size }: { size: number }) {
  const { background, foreground, accent } = LOGO_COLORS;
  const ring = { fill: 'none', stroke: foreground, strokeWidth: 6 };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={background} />
        <Circle cx={48} cy={48} r={28} strokeOpacity={0.3} {...ring} />
        <Path d="M48 76A28 28 0 1 1 67.8 28.2" strokeLinecap="round" {...ring} />
        <Circle cx={46} cy={55} r={12} fill={foreground} />
        <Circle cx={67.8} cy={28.2} r={7.5} fill={accent} stroke={background} strokeWidth={3} />
      </Svg>
    </View>
  );
}
