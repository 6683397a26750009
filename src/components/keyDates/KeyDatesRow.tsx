import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import type { I18n } from '@/i18n/i18n';
import type { Dating } from '@/lib/dating/gestationalAge';
import { findNearestKeyDate, type KeyDate } from '@/lib/dating/keyDates';
import { ActionRow } from '../ui/ListRow';

function describeKeyDate({ id, status, startDate, endDate }: KeyDate, { t, formatDate }: I18n) {
  const name = t.keyDates.names[id];
  if (status === 'upcoming') return t.keyDates.next(name, formatDate(startDate));
  return endDate ? t.keyDates.nowUntil(name, formatDate(endDate)) : t.keyDates.now(name);
}

type KeyDatesRowProps = { dating: Dating; showsNearest: boolean; onPress: () => void };

export function KeyDatesRow({ dating, showsNearest, onPress }: KeyDatesRowProps) {
  const i18n = useI18n();
  const today = useToday();
  const keyDate = showsNearest ? findNearestKeyDate(dating, today) : undefined;
  return (
    <ActionRow
      icon="calendar-number-outline"
      title={i18n.t.keyDates.title}
      subtitle={keyDate ? describeKeyDate(keyDate, i18n) : i18n.t.keyDates.summary}
      onPress={onPress}
    />
  );
}
