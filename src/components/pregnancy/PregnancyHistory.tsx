import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { getPatientPath } from '@/hooks/navigation';
import { openPaywall, useProGate } from '@/hooks/useProGate';
import { listClosedPregnancies } from '@/lib/records/queries';
import { ListCard } from '../ui/Card';
import { ActionRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { ClosedPregnancyRow } from './ClosedPregnancyRow';

type PregnancyHistoryProps = { patientId: string; hasActivePregnancy: boolean };

/** Existing history is readable on every tier. Only a free user with none sees the lock alone. */
export function PregnancyHistory({ patientId, hasActivePregnancy }: PregnancyHistoryProps) {
  const { t } = useI18n();
  const pregnancies = listClosedPregnancies(useRecords().records, patientId);
  const { isAllowed, openGatedPath } = useProGate();
  const isLocked = !isAllowed('addPastPregnancy');
  const isEmpty = pregnancies.length === 0;

  return (
    <>
      <SectionTitle
        title={t.pregnancy.history}
        detail={isEmpty ? undefined : String(pregnancies.length)}
      />
      <ListCard>
        {pregnancies.map((pregnancy) => (
          <ClosedPregnancyRow
            key={pregnancy.id}
            pregnancy={pregnancy}
            canReopen={!hasActivePregnancy}
          />
        ))}
        {isLocked && isEmpty ? (
          <ActionRow
            icon="time-outline"
            title={t.pregnancy.historyLocked}
            isLocked
            onPress={() => openPaywall('viewHistory')}
          />
        ) : (
          <ActionRow
            icon="add"
            title={t.pregnancy.addPast}
            subtitle={isEmpty ? t.pregnancy.historyEmpty : undefined}
            isLocked={isLocked}
            onPress={() =>
              openGatedPath('addPastPregnancy', getPatientPath('past-pregnancy', patientId))
            }
          />
        )}
      </ListCard>
    </>
  );
}
