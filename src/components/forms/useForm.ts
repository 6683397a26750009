import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useShowToast } from '@/context/OverlayContext';
import { closeScreen } from '@/hooks/navigation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useDialogs } from '../ui/useDialogs';

/** Holds a form's values, asks before unsaved edits are discarded, and submits at most once. */
export function useForm<Values extends object>(initialValues: Values) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { requestConfirmation } = useDialogs();
  const { isRunning: isSaving, runTask } = useExclusiveTask();
  const [values, setValues] = useState(initialValues);
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isLeaving = useRef(false);

  usePreventRemove(JSON.stringify(values) !== initialJson, async ({ data }) => {
    const mayLeave =
      isLeaving.current ||
      (await requestConfirmation({
        title: t.form.discardTitle,
        message: t.form.discardMessage,
        confirmLabel: t.form.discard,
        cancelLabel: t.form.keepEditing,
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function updateValues(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  /** Navigates away without asking about unsaved edits. */
  function leaveForm(navigate = closeScreen): void {
    isLeaving.current = true;
    navigate();
  }

  /** Shows the errors of empty and unfinished fields too. */
  function rejectSubmit(): void {
    setIsSubmitted(true);
    showToast(t.form.checkFields, 'error');
  }

  /** Leaves once `save` resolves with true. Otherwise the form and its values stay. */
  function submitForm(save: () => Promise<boolean>, navigate = closeScreen): void {
    if (isLeaving.current) return;
    runTask(async () => {
      if (await save()) leaveForm(navigate);
    });
  }

  return { values, updateValues, isSubmitted, isSaving, rejectSubmit, submitForm, leaveForm };
}
