import { useI18n } from '@/context/I18nContext';
import { useShowToast } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import type { CalendarDate } from '@/lib/date/calendarDate';
import { calculateDueDate, calculateGaDays, type Dating } from '@/lib/dating/gestationalAge';
import { IconButton } from '../ui/Button';

type CopyResultButtonProps = { dating: Dating; referenceDate: CalendarDate; isSquare?: boolean };

/** The clipboard can sync to other devices, so the line never identifies the patient. */
export function CopyResultButton({ dating, referenceDate, isSquare }: CopyResultButtonProps) {
  const { t, formatGa, formatDate, formatDating } = useI18n();
  const { copyText } = useServices();
  const showToast = useShowToast();

  function copyResult() {
    const chartNote = t.ga.chartNote(
      formatGa(calculateGaDays(dating, referenceDate)),
      formatDate(referenceDate),
      formatDate(calculateDueDate(dating)),
      formatDating(dating),
    );
    copyText(chartNote).then(
      () => showToast(t.ga.copied),
      () => showToast(t.ga.copyFailed, 'error'),
    );
  }

  return (
    <IconButton icon="copy-outline" label={t.ga.copy} isSquare={isSquare} onPress={copyResult} />
  );
}
