import { router } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { useToday } from '@/context/TodayContext';
import { getPregnancyPath } from '@/hooks/navigation';
import { useProGate } from '@/hooks/useProGate';
import { joinDetails } from '@/i18n/formatter';
import { getDating } from '@/lib/records/storedDating';
import type { Pregnancy } from '@/lib/records/types';
import { DatingResult } from '../dating/DatingResult';
import { KeyDatesRow } from '../keyDates/KeyDatesRow';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { AdaptiveRow } from '../ui/Layout';
import { ActionRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { NotesCard } from './NotesCard';

export function ActivePregnancySection({ pregnancy }: { pregnancy: Pregnancy }) {
  const { id, previousEddDate, eddChangedOn } = pregnancy;
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { isAllowed, openGatedPath } = useProGate();
  const dating = getDating(pregnancy);
  const isOutcomeLocked = !isAllowed('recordOutcome');

  return (
    <>
      <Card>
        <DatingResult label={t.pregnancy.active} dating={dating} referenceDate={today} />
        {previousEddDate && (
          <Notice tone="primary">
            {joinDetails(
              t.redating.previousEdd(formatDate(previousEddDate)),
              eddChangedOn && t.redating.changedOn(formatDate(eddChangedOn)),
            )}
          </Notice>
        )}
        <AdaptiveRow>
          <Button
            variant="secondary"
            label={t.pregnancy.editDating}
            onPress={() => router.navigate(getPregnancyPath('edit', id))}
          />
          <Button
            label={t.outcome.record}
            icon={isOutcomeLocked ? 'lock-closed' : undefined}
            accessibilityLabel={isOutcomeLocked ? t.common.needsPro(t.outcome.record) : undefined}
            onPress={() => openGatedPath('recordOutcome', getPregnancyPath('outcome', id))}
          />
        </AdaptiveRow>
      </Card>
      <ListCard>
        <KeyDatesRow
          dating={dating}
          showsNearest
          onPress={() => router.navigate(getPregnancyPath('key-dates', id))}
        />
        {dating.method === 'lmp' && (
          <ActionRow
            icon="git-compare-outline"
            title={t.redating.compareWithScan}
            subtitle={t.redating.compareHint}
            onPress={() => router.navigate(getPregnancyPath('compare', id))}
          />
        )}
      </ListCard>
      <NotesCard label={t.pregnancy.notes} notes={pregnancy.notes} />
    </>
  );
}
