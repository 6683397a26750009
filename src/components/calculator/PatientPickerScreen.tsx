import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useCalculator } from '@/context/CalculatorContext';
import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { useToday } from '@/context/TodayContext';
import { getPatientPath } from '@/hooks/navigation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { usePatientSections } from '@/hooks/usePatientSections';
import type { Dating } from '@/lib/dating/gestationalAge';
import { searchPatientList } from '@/lib/patients/patientList';
import { startPregnancy, updatePregnancy } from '@/lib/pregnancies/pregnancyOperations';
import { findActivePregnancy } from '@/lib/records/queries';
import type { Patient } from '@/lib/records/types';
import { useDatingSummary } from '../dating/DatingPreview';
import { useDatingChangeConfirmation } from '../dating/useDatingChangeConfirmation';
import { useSave } from '../forms/useSave';
import { NoMatchState, PatientList } from '../patients/PatientList';
import { PatientRow } from '../patients/PatientRow';
import { PatientSearchField } from '../patients/PatientSearchField';
import { ListCard } from '../ui/Card';
import { ActionRow } from '../ui/ListRow';
import { CloseButton, ScreenHeader } from '../ui/ScreenHeader';
import { NEW_PATIENT_FROM_CALCULATOR_PATH } from './SaveToPatientButton';

export function PatientPickerScreen({ dating }: { dating: Dating }) {
  const { t } = useI18n();
  const { records } = useRecords();
  const { clearCalculator } = useCalculator();
  const { saveOperation } = useSave();
  const { runTask } = useExclusiveTask();
  const confirmDatingChange = useDatingChangeConfirmation();
  const summary = useDatingSummary(dating, useToday());
  const allSections = usePatientSections();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => searchPatientList(allSections, query), [allSections, query]);

  async function saveDating(patient: Patient) {
    const pregnancy = findActivePregnancy(records, patient.id);
    if (pregnancy && !(await confirmDatingChange(patient, pregnancy, dating))) return;
    const operation = pregnancy
      ? updatePregnancy(pregnancy.id, { dating, notes: pregnancy.notes ?? '' })
      : startPregnancy(patient.id, { dating, notes: '' });
    if (!(await saveOperation(operation, t.pregnancy.saved))) return;
    router.replace(getPatientPath('detail', patient.id));
    clearCalculator();
  }

  return (
    <PatientList
      sections={sections}
      scrollResetKey={query}
      emptyState={<NoMatchState onShowAll={() => setQuery('')} />}
      renderRow={(entry) => (
        <PatientRow entry={entry} onPress={() => runTask(() => saveDating(entry.patient))} />
      )}
      header={
        <>
          <ScreenHeader
            title={t.calculator.saveToPatient}
            subtitle={summary}
            actions={<CloseButton />}
          />
          <PatientSearchField query={query} onChange={setQuery} />
        </>
      }
      leadingContent={
        <ListCard>
          <ActionRow
            icon="person-add-outline"
            title={t.patient.newTitle}
            subtitle={t.calculator.newPatientHint}
            isEmphasized
            onPress={() => router.replace(NEW_PATIENT_FROM_CALCULATOR_PATH)}
          />
        </ListCard>
      }
    />
  );
}
