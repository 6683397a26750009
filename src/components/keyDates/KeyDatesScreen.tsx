import { useI18n } from '@/context/I18nContext';
import { useOpenSheet, useShowToast } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TodayContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { listKeyDates } from '@/lib/dating/keyDates';
import type { PrinterService } from '@/services/printer';
import { useDatingSummary } from '../dating/DatingPreview';
import { IconButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ActionRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BackBar, ScreenHeader } from '../ui/ScreenHeader';
import { CancelButton, SheetContent } from '../ui/SheetContent';
import { Caption } from '../ui/Text';
import { buildKeyDatesHtml, type KeyDatesSubject } from './buildKeyDatesHtml';
import { GaLookupCard } from './GaLookupCard';
import { KeyDatesTimeline } from './KeyDatesTimeline';

function PrintButton({ subject }: { subject: KeyDatesSubject }) {
  const i18n = useI18n();
  const { printOrShare, includesName, print, sharePdf, printFailed } = i18n.t.keyDates;
  const { printer } = useServices();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { runTask } = useExclusiveTask();

  async function chooseOutput() {
    const method = await openSheet<keyof PrinterService>((close) => (
      <SheetContent title={printOrShare} message={subject.patient && includesName}>
        <ListCard>
          <ActionRow icon="print-outline" title={print} onPress={() => close('printHtml')} />
          <ActionRow icon="share-outline" title={sharePdf} onPress={() => close('sharePdf')} />
        </ListCard>
        <CancelButton close={close} />
      </SheetContent>
    ));
    if (!method) return;
    const html = buildKeyDatesHtml(subject, i18n);
    await printer[method](html).catch(() => showToast(printFailed, 'error'));
  }

  return (
    <IconButton icon="print-outline" label={printOrShare} onPress={() => runTask(chooseOutput)} />
  );
}

export function KeyDatesScreen(subject: KeyDatesSubject) {
  const { dating, referenceDate, patient } = subject;
  const { t, formatDate } = useI18n();
  const today = useToday();
  return (
    <Screen>
      <BackBar>
        <PrintButton subject={subject} />
      </BackBar>
      <ScreenHeader
        title={t.keyDates.title}
        overline={patient?.fullName}
        subtitle={useDatingSummary(dating, referenceDate)}
      />
      {referenceDate !== today && (
        <Notice>{t.keyDates.markedFor(formatDate(referenceDate))}</Notice>
      )}
      <GaLookupCard dating={dating} />
      <KeyDatesTimeline keyDates={listKeyDates(dating, referenceDate)} />
      <Caption align="center">{t.keyDates.protocolNote}</Caption>
    </Screen>
  );
}
