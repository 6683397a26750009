import { router } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { useRecords } from '@/context/RecordsContext';
import { useToday } from '@/context/TodayContext';
import { getPatientPath } from '@/hooks/navigation';
import { joinDetails } from '@/i18n/formatter';
import { countFullYears } from '@/lib/date/calendarDate';
import { findActivePregnancy } from '@/lib/records/queries';
import { getDating } from '@/lib/records/storedDating';
import type { Patient } from '@/lib/records/types';
import { CopyResultButton } from '../dating/CopyResultButton';
import { ActivePregnancySection } from '../pregnancy/ActivePregnancySection';
import { NotesCard } from '../pregnancy/NotesCard';
import { PregnancyHistory } from '../pregnancy/PregnancyHistory';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { BackBar } from '../ui/ScreenHeader';
import { Caption, Text } from '../ui/Text';
import { Avatar } from './Avatar';

const LONG_NAME_LENGTH = 40;

function PatientIdentity({ patient: { fullName, recordNumber, birthDate } }: { patient: Patient }) {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const details = joinDetails(
    recordNumber,
    birthDate && birthDate <= today && t.patient.age(countFullYears(birthDate, today)),
    birthDate && t.patient.born(formatDate(birthDate)),
  );
  return (
    <Row gap="md">
      <Avatar fullName={fullName} color="primary" isLarge />
      <Column isFlexible>
        <Text role="heading" variant={fullName.length > LONG_NAME_LENGTH ? 'figure' : 'headline'}>
          {fullName}
        </Text>
        {details !== '' && <Caption>{details}</Caption>}
      </Column>
    </Row>
  );
}

export function PatientDetailScreen({ patient }: { patient: Patient }) {
  const { t } = useI18n();
  const today = useToday();
  const pregnancy = findActivePregnancy(useRecords().records, patient.id);
  const newPregnancyButton = (
    <Button
      variant={pregnancy ? 'secondary' : 'primary'}
      icon="add"
      label={t.pregnancy.new}
      isDisabled={pregnancy !== undefined}
      onPress={() => router.navigate(getPatientPath('new-pregnancy', patient.id))}
    />
  );

  return (
    <Screen>
      <BackBar>
        {pregnancy && <CopyResultButton dating={getDating(pregnancy)} referenceDate={today} />}
        <IconButton
          icon="create-outline"
          label={t.patient.editTitle}
          onPress={() => router.navigate(getPatientPath('edit', patient.id))}
        />
      </BackBar>
      <PatientIdentity patient={patient} />
      {pregnancy ? (
        <ActivePregnancySection pregnancy={pregnancy} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t.stages.noActivePregnancy}
          message={t.pregnancy.noneMessage}
        >
          {newPregnancyButton}
        </EmptyState>
      )}
      <NotesCard label={t.common.notes} notes={patient.notes} />
      <PregnancyHistory patientId={patient.id} hasActivePregnancy={pregnancy !== undefined} />
      {pregnancy && (
        <Column gap="sm">
          {newPregnancyButton}
          <Caption align="center">{t.pregnancy.newUnavailable}</Caption>
        </Column>
      )}
    </Screen>
  );
}
