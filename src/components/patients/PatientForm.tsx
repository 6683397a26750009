import { router } from 'expo-router';
import { useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TodayContext';
import { closeScreen } from '@/hooks/navigation';
import type { Dating } from '@/lib/dating/gestationalAge';
import { createPatientFormValues, evaluatePatientForm } from '@/lib/patients/patientForm';
import { addPatient, updatePatient } from '@/lib/patients/patientOperations';
import type { Patient } from '@/lib/records/types';
import { ActiveDatingSection } from '../dating/ActiveDatingSection';
import { useDatingSummary } from '../dating/DatingPreview';
import { FormScreen } from '../forms/FormScreen';
import { NotesField } from '../forms/NotesField';
import { useDeletion } from '../forms/useDeletion';
import { useForm } from '../forms/useForm';
import { useSave } from '../forms/useSave';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { AdaptiveRow } from '../ui/Layout';
import { SectionTitle } from '../ui/SectionTitle';
import { TextField } from '../ui/TextField';
import { DuplicateNotice } from './DuplicateNotice';

type PatientFormProps = {
  /** Absent for a new patient, whose form also takes an optional dating. */
  patient?: Patient;
  initialDating?: Dating;
  /** Navigates away after a save. By default the form closes. */
  onSaved?: (patientId: string) => void;
};

export function PatientForm({ patient, initialDating, onSaved = closeScreen }: PatientFormProps) {
  const { t } = useI18n();
  const today = useToday();
  const { generateId } = useServices();
  const { saveOperation } = useSave();
  const { requestPatientDeletion } = useDeletion();
  const [patientId] = useState(() => patient?.id ?? generateId());
  const form = useForm(createPatientFormValues(patient, initialDating));
  const { values, updateValues } = form;
  const { errors, datingEvaluation } = evaluatePatientForm(values, today, form.isSubmitted);
  const summary = useDatingSummary(datingEvaluation.confirmedDating, today);

  function handleSave() {
    const submission = evaluatePatientForm(values, today, true);
    if (!submission.isValid) return form.rejectSubmit();
    const operation = patient
      ? updatePatient(patientId, submission.input)
      : addPatient(patientId, submission.input, submission.datingEvaluation.confirmedDating);
    return form.submitForm(
      () => saveOperation(operation, t.patient.saved),
      () => onSaved(patientId),
    );
  }

  const leaveToPatients = () => form.leaveForm(() => router.dismissTo('/patients'));

  return (
    <FormScreen
      title={patient ? t.patient.editTitle : t.patient.newTitle}
      overline={patient?.fullName}
      keyboardSummary={summary}
      isSaving={form.isSaving}
      onSave={handleSave}
    >
      <TextField
        label={t.patient.fullName}
        value={values.fullName}
        error={errors.fullName}
        autoCapitalize="words"
        onChangeText={(fullName) => updateValues({ fullName })}
      />
      <AdaptiveRow>
        <TextField
          label={t.patient.recordNumber}
          placeholder={t.common.optional}
          value={values.recordNumber}
          error={errors.recordNumber}
          autoCapitalize="characters"
          onChangeText={(recordNumber) => updateValues({ recordNumber })}
        />
        <DateField
          label={t.patient.birthDate}
          entry={values.birthDate}
          error={errors.birthDate}
          onChange={(birthDate) => updateValues({ birthDate })}
        />
      </AdaptiveRow>
      <DuplicateNotice
        patientId={patientId}
        fullName={values.fullName}
        recordNumber={values.recordNumber}
      />
      {!patient && (
        <>
          <SectionTitle title={t.patient.datingSection} detail={t.common.optional} />
          <ActiveDatingSection
            draft={values.datingDraft}
            evaluation={datingEvaluation}
            onChange={(changes) =>
              updateValues({ datingDraft: { ...values.datingDraft, ...changes } })
            }
          />
        </>
      )}
      <NotesField
        value={values.notes}
        error={errors.notes}
        onChange={(notes) => updateValues({ notes })}
      />
      {patient && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t.patient.delete}
          onPress={() => requestPatientDeletion(patient, leaveToPatients)}
        />
      )}
    </FormScreen>
  );
}
