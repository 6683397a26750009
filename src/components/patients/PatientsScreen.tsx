import { type ReactNode, useMemo, useState } from 'react';
import { useEntitlement } from '@/context/EntitlementContext';
import { useI18n } from '@/context/I18nContext';
import { usePatientSections } from '@/hooks/usePatientSections';
import { useProGate } from '@/hooks/useProGate';
import { FREE_PATIENT_LIMIT } from '@/lib/entitlement/access';
import {
  countEntries,
  filterPatientList,
  type PatientFilter,
  type PatientSection,
  searchPatientList,
} from '@/lib/patients/patientList';
import type { Patient } from '@/lib/records/types';
import { ExportReminder } from '../backup/ExportReminder';
import { useDeletion } from '../forms/useDeletion';
import { StorageNotices } from '../storage/StorageNotices';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FilterChips } from './FilterChips';
import { NoMatchState, PatientList } from './PatientList';
import { PatientSearchField } from './PatientSearchField';
import { SwipeablePatientRow } from './SwipeablePatientRow';

type HeaderProps = { sections: PatientSection[]; onAdd: () => void };

function PatientsHeader({ sections, onAdd }: HeaderProps) {
  const { t } = useI18n();
  const { isPro } = useEntitlement();
  const patientCount = countEntries(sections);
  const activeCount = countEntries(sections.filter(({ group }) => group !== 'noActivePregnancy'));
  return (
    <ScreenHeader
      title={t.patients.title}
      overline={t.patients.activeCount(activeCount)}
      actions={
        <>
          {!isPro && (
            <Badge
              label={`${patientCount}/${FREE_PATIENT_LIMIT}`}
              hasLimitedScale
              accessibilityLabel={t.patients.limit(patientCount, FREE_PATIENT_LIMIT)}
              color={patientCount < FREE_PATIENT_LIMIT ? 'primary' : 'warning'}
            />
          )}
          <IconButton icon="add" variant="primary" label={t.patients.add} onPress={onAdd} />
        </>
      }
    />
  );
}

type SearchableListProps = {
  allSections: PatientSection[];
  title: ReactNode;
  onDelete: (patient: Patient) => void;
};

/** Holds the query, so that a keystroke does not render the rest of the screen again. */
function SearchableList({ allSections, title, onDelete }: SearchableListProps) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PatientFilter>('all');
  const sections = useMemo(
    () => searchPatientList(filterPatientList(allSections, filter), query),
    [allSections, filter, query],
  );

  function showAllPatients() {
    setQuery('');
    setFilter('all');
  }

  return (
    <PatientList
      sections={sections}
      scrollResetKey={`${filter}:${query}`}
      renderRow={(entry) => <SwipeablePatientRow entry={entry} onDelete={onDelete} />}
      emptyState={<NoMatchState onShowAll={showAllPatients} />}
      header={
        <>
          {title}
          <PatientSearchField query={query} onChange={setQuery} />
        </>
      }
      leadingContent={
        <>
          <StorageNotices />
          <ExportReminder />
          <FilterChips allSections={allSections} selectedFilter={filter} onChange={setFilter} />
        </>
      }
    />
  );
}

export function PatientsScreen() {
  const { t } = useI18n();
  const sections = usePatientSections();
  const { openGatedPath } = useProGate();
  const { requestPatientDeletion } = useDeletion();
  const openPatientForm = () => openGatedPath('addPatient', '/patient/new');
  const title = <PatientsHeader sections={sections} onAdd={openPatientForm} />;

  if (sections.length > 0) {
    return (
      <SearchableList allSections={sections} title={title} onDelete={requestPatientDeletion} />
    );
  }
  return (
    <Screen hasTabBar>
      {title}
      <StorageNotices />
      <Column isCentered>
        <EmptyState
          icon="people-outline"
          title={t.patients.emptyTitle}
          message={t.patients.emptyMessage}
        >
          <Button icon="add" label={t.patients.add} onPress={openPatientForm} />
        </EmptyState>
      </Column>
    </Screen>
  );
}
