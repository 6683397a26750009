import { ActivityIndicator, View } from 'react-native';
import { createStyleHook, useTheme } from '@/context/ThemeContext';
import { RADII, SIZES } from '@/theme/metrics';
import { Column, Row } from './Layout';
import { Caption } from './Text';

/** Without `fraction`, only the spinner shows. */
export function Progress({ label, fraction }: { label: string; fraction?: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <Column accessible role="progressbar" aria-label={label} aria-valuenow={percentage} gap="xs">
      <Row style={styles.status}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Caption style={styles.label}>{label}</Caption>
      </Row>
      {percentage !== undefined && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  status: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  label: { flexShrink: 1 },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.outline },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
