import { View } from 'react-native';
import { useI18n } from '@/context/I18nContext';
import { createStyleHook } from '@/context/ThemeContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { joinDetails } from '@/i18n/formatter';
import type { KeyDate, KeyDateStatus } from '@/lib/dating/keyDates';
import { createTint } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { type IconName, IconTile } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';

/** A past window gets a clock, not a tick: the app does not know what was done. */
const STATUS_ICONS: Record<KeyDateStatus, IconName> = {
  past: 'time-outline',
  current: 'radio-button-on',
  upcoming: 'ellipse-outline',
};

function KeyDateRow({ keyDate }: { keyDate: KeyDate }) {
  const { id, status, startGaDays, endGaDays, startDate, endDate } = keyDate;
  const styles = useStyles();
  const { t, formatDate, formatGaRange } = useI18n();
  const isNarrow = useIsNarrowLayout();
  const isPast = status === 'past';
  const textColor = isPast ? 'textSecondary' : 'text';

  const dates = (
    <View style={isNarrow ? styles.inline : styles.stackedDates}>
      <Text variant="captionMedium" color={textColor}>
        {formatDate(startDate)}
      </Text>
      {endDate && <Caption>{t.keyDates.until(formatDate(endDate))}</Caption>}
    </View>
  );
  return (
    <Row accessible gap="md" style={[styles.row, status === 'current' && styles.currentRow]}>
      <IconTile
        name={id === 'dueDate' ? 'flag' : STATUS_ICONS[status]}
        color={isPast ? 'textSecondary' : 'primary'}
      />
      <Column isFlexible>
        <View style={styles.inline}>
          <Text variant="bodyMedium" color={textColor} style={styles.name}>
            {t.keyDates.names[id]}
          </Text>
          {status === 'current' && <Badge label={t.keyDates.statuses.current} isSmall />}
        </View>
        <Caption>
          {joinDetails(formatGaRange(startGaDays, endGaDays), isPast && t.keyDates.statuses.past)}
        </Caption>
        {isNarrow && dates}
      </Column>
      {!isNarrow && dates}
    </Row>
  );
}

export function KeyDatesTimeline({ keyDates }: { keyDates: KeyDate[] }) {
  return (
    <ListCard>
      {keyDates.map((keyDate) => (
        <KeyDateRow key={keyDate.id} keyDate={keyDate} />
      ))}
    </ListCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingHorizontal: SPACING.cardGap, paddingVertical: 10 },
  currentRow: { backgroundColor: createTint(colors.primary, 0.05) },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { maxWidth: '100%' },
  stackedDates: { alignItems: 'flex-end' },
}));
