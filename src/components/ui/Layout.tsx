import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { SPACING } from '@/theme/metrics';

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent, and shrinks so that its text wraps. */
  isFlexible?: boolean;
  /** Centres its children in the free height of its parent. */
  isCentered?: boolean;
  /** Keeps its children mounted, but out of the layout and of the accessibility tree. */
  isHidden?: boolean;
};

export function Column({ gap, isFlexible, isCentered, isHidden, style, ...props }: StackProps) {
  const gapStyle = gap && { gap: SPACING[gap] };
  return (
    <View
      style={[
        gapStyle,
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        isHidden && styles.hidden,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', style, ...props }: StackProps) {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

/** Spreads its children apart, and wraps them when they do not fit on one line. */
export function SpreadRow({ children }: PropsWithChildren) {
  return <View style={[styles.row, styles.spread]}>{children}</View>;
}

/** Equal columns, which stack on a narrow screen or at a large text size. */
export function AdaptiveRow({
  minScreenWidth,
  children,
}: PropsWithChildren<{ minScreenWidth?: number }>) {
  const isNarrow = useIsNarrowLayout(minScreenWidth);
  return (
    <View style={[styles.adaptive, !isNarrow && styles.adaptiveRow]}>
      {Children.map(
        children,
        (child) => child && <View style={!isNarrow && styles.flexible}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  adaptive: { gap: 10 },
  adaptiveRow: { flexDirection: 'row' },
});
