import { useDatabase } from '@/context/DatabaseContext';
import { useI18n } from '@/context/I18nContext';
import { useShowToast } from '@/context/OverlayContext';
import { useRecords } from '@/context/RecordsContext';
import { deleteAllRecords, deletePatient } from '@/lib/patients/patientOperations';
import { deletePregnancy } from '@/lib/pregnancies/pregnancyOperations';
import type { Operation } from '@/lib/records/operation';
import { listPregnancies } from '@/lib/records/queries';
import type { Patient, Pregnancy } from '@/lib/records/types';
import { Notice } from '../ui/Notice';
import { useDialogs } from '../ui/useDialogs';
import { useSave } from './useSave';

type Deletion = {
  operation: Operation;
  title: string;
  message: string;
  successMessage: string;
  /** Retained data cannot be edited, so removing a patient means removing all of it. */
  removesRetainedData: boolean;
  /** Lets a screen that shows the record close before the record disappears. */
  onConfirmed?: () => void;
};

/** Every deletion asks first, and then takes the record out of the recovery copy at once. */
export function useDeletion() {
  const { t, formatDate, formatRecordCounts } = useI18n();
  const { records } = useRecords();
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();
  const { saveOperation } = useSave();
  const showToast = useShowToast();

  async function requestDeletion(deletion: Deletion): Promise<void> {
    const affectsRetainedData =
      deletion.removesRetainedData && (await database.hasRetainedData().catch(() => true));
    const isConfirmed = await requestConfirmation({
      title: deletion.title,
      message: deletion.message,
      details: affectsRetainedData && <Notice>{t.storage.retainedDataWarning}</Notice>,
      confirmLabel: t.common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.onConfirmed?.();
    if (!(await saveOperation(deletion.operation, deletion.successMessage))) return;
    if (affectsRetainedData) {
      await database
        .removeRetainedData()
        .catch(() => showToast(t.storage.retainedDataNotRemoved, 'error'));
    }
    await database.flushRecoveryCopy();
  }

  return {
    requestPatientDeletion: (patient: Patient, onConfirmed?: () => void) =>
      requestDeletion({
        operation: deletePatient(patient.id),
        title: t.patient.deleteTitle,
        message: t.patient.deleteMessage(
          patient.fullName,
          listPregnancies(records, patient.id).length,
        ),
        successMessage: t.patient.deleted,
        removesRetainedData: true,
        onConfirmed,
      }),

    requestPregnancyDeletion: (pregnancy: Pregnancy, onConfirmed?: () => void) =>
      requestDeletion({
        operation: deletePregnancy(pregnancy.id),
        title: t.pregnancy.deleteTitle,
        message: t.pregnancy.deleteMessage(formatDate(pregnancy.eddDate)),
        successMessage: t.pregnancy.deleted,
        removesRetainedData: false,
        onConfirmed,
      }),

    requestFullDeletion: () =>
      requestDeletion({
        operation: deleteAllRecords(),
        title: t.settings.deleteAllTitle,
        message: t.settings.deleteAllMessage(formatRecordCounts(records)),
        successMessage: t.settings.deletedAll,
        removesRetainedData: true,
      }),
  };
}
