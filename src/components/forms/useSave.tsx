import { router } from 'expo-router';
import { useI18n } from '@/context/I18nContext';
import { useShowToast } from '@/context/OverlayContext';
import { type SaveError, useRecords } from '@/context/RecordsContext';
import { useServices } from '@/context/ServicesContext';
import { openPaywall } from '@/hooks/useProGate';
import type { InputError } from '@/lib/inputError';
import type { Operation } from '@/lib/records/operation';
import { FieldError } from '../ui/FieldError';
import { useDialogs } from '../ui/useDialogs';

/** Both save functions report the result to the user, and resolve with whether the change is stored. */
export function useSave() {
  const { t } = useI18n();
  const { runOperation } = useRecords();
  const { playHaptic } = useServices();
  const { requestConfirmation, showMessage } = useDialogs();
  const showToast = useShowToast();

  const title = t.storage.saveFailedTitle;

  function showInputError(error: InputError): Promise<void> {
    return showMessage({ title, details: <FieldError error={error} /> });
  }

  /** Resolves with whether the user asked to try again. */
  async function explainError(error: SaveError): Promise<boolean> {
    if (error.code === 'proRequired') {
      openPaywall(error.action);
      return false;
    }
    playHaptic('error');
    if (error.code === 'invalidInput') {
      await showInputError(error.inputError);
      return false;
    }
    const content = { title, message: t.storage.saveErrors[error.code] };
    switch (error.code) {
      case 'writeFailed':
        return requestConfirmation({ ...content, confirmLabel: t.common.retry });
      case 'storeUnreadable':
        if (await requestConfirmation({ ...content, confirmLabel: t.storage.seeOptions })) {
          router.navigate('/recovery');
        }
        return false;
      default:
        await showMessage(content);
        return false;
    }
  }

  async function saveWithFeedback(
    attemptSave: () => Promise<SaveError | undefined>,
    successMessage: string,
  ): Promise<boolean> {
    const error = await attemptSave();
    if (error) return (await explainError(error)) && saveWithFeedback(attemptSave, successMessage);
    showToast(successMessage);
    return true;
  }

  function saveOperation(operation: Operation, successMessage: string): Promise<boolean> {
    return saveWithFeedback(() => runOperation(operation), successMessage);
  }

  return { saveOperation, saveWithFeedback, showInputError };
}
