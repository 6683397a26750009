import { type AccessibilityProps, Pressable, View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { createStyleHook } from '@/context/ThemeContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { joinDetails } from '@/i18n/formatter';
import { getBand, getStage, needsStatusReview } from '@/lib/dating/bands';
import type { PatientListEntry } from '@/lib/patients/patientList';
import { SPACING } from '@/theme/metrics';
import { Badge } from '../ui/Badge';
import { Caption, Text } from '../ui/Text';
import { Avatar } from './Avatar';

type PatientRowProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> & {
  entry: PatientListEntry;
  onPress: () => void;
};

/** The label that a row carries from 37w 0d, or when its GA is implausible. */
function useStatusBadge(gaDays: number | undefined) {
  const { t } = useI18n();
  if (gaDays === undefined) return undefined;
  if (needsStatusReview(gaDays)) {
    return { label: t.ga.reviewStatus, color: 'error', icon: 'alert-circle' } as const;
  }
  const stage = getStage(gaDays);
  const label = t.stages[stage];
  if (stage === 'postTerm') return { label, color: 'postTerm', icon: 'flag' } as const;
  if (stage === 'lateTerm') return { label, color: 'term', icon: 'time' } as const;
  return getBand(gaDays) === 'term' ? ({ label, color: 'textSecondary' } as const) : undefined;
}

export function PatientRow({ entry: { patient, pregnancy }, ...pressableProps }: PatientRowProps) {
  const styles = useStyles();
  const { t, formatGa, formatForSpeech, formatDate } = useI18n();
  const isNarrow = useIsNarrowLayout();
  const badge = useStatusBadge(pregnancy?.gaDays);
  const color = pregnancy ? getBand(pregnancy.gaDays) : 'textSecondary';
  const dueDate = pregnancy && t.ga.edd(formatDate(pregnancy.eddDate));
  const spokenGa = pregnancy && formatForSpeech(formatGa(pregnancy.gaDays));

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        patient.fullName,
        patient.recordNumber,
        spokenGa,
        dueDate,
        badge?.label,
      )}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      <Avatar fullName={patient.fullName} color={color} />
      <View style={[styles.content, !isNarrow && styles.wideContent]}>
        <View style={[styles.identity, !isNarrow && styles.wideIdentity]}>
          <Text variant="bodyBold" numberOfLines={2}>
            {patient.fullName}
          </Text>
          {(patient.recordNumber ?? badge) && (
            <View style={styles.details}>
              {patient.recordNumber && (
                <Caption style={styles.shrinkable}>{patient.recordNumber}</Caption>
              )}
              {badge && <Badge {...badge} isSmall />}
            </View>
          )}
        </View>
        {pregnancy && (
          <View style={isNarrow ? styles.details : styles.wideDates}>
            <Text variant="figure" color={color}>
              {formatGa(pregnancy.gaDays)}
            </Text>
            <Caption>{dueDate}</Caption>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.cardGap,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  content: { flex: 1, gap: 2 },
  wideContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  identity: { gap: 1 },
  wideIdentity: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  shrinkable: { maxWidth: '100%' },
  wideDates: { alignItems: 'flex-end' },
}));
