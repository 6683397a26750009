import { isCalendarDate } from '@/lib/date/calendarDate';
import type { InlineCalendarProps } from '@/services/datePicker';
import type { PickedFile } from '@/services/fileExchange';
import type { Services } from '@/services/services';
import { createMemoryDirectory } from './memoryStorage';

function BrowserCalendar({ value, minDate, maxDate, onChange, colorScheme }: InlineCalendarProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
      style={{
        colorScheme,
        font: '17px sans-serif',
        padding: 14,
        borderRadius: 16,
        border: '1px solid gray',
      }}
    />
  );
}

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickBrowserFile(maxBytes: number): Promise<PickedFile> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return { status: 'cancelled' };
  if (file.size > maxBytes) return { status: 'tooLarge' };
  return { status: 'read', bytes: new Uint8Array(await file.arrayBuffer()) };
}

async function openHtmlTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    datePicker: { kind: 'inline', InlineCalendar: BrowserCalendar },
    recoveryDirectory: createMemoryDirectory(),
    fileExchange: {
      shareJsonFile: downloadFile,
      pickFile: pickBrowserFile,
      removeExpiredFiles: async () => {},
    },
    printer: { printHtml: openHtmlTab, sharePdf: openHtmlTab },
    deviceLock: {
      isEnrolled: async () => true,
      authenticate: async (promptMessage) => window.confirm(promptMessage),
    },
    network: { isOffline: async () => false },
    screenPrivacy: { setProtected: async () => {} },
    playHaptic: () => {},
  };
}
