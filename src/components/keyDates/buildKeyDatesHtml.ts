import { joinDetails } from '@/i18n/formatter';
import type { I18n } from '@/i18n/i18n';
import type { CalendarDate } from '@/lib/date/calendarDate';
import { calculateDueDate, calculateGaDays, type Dating } from '@/lib/dating/gestationalAge';
import { type KeyDate, listKeyDates } from '@/lib/dating/keyDates';
import type { Patient } from '@/lib/records/types';
import { COLORS } from '@/theme/colors';

export type KeyDatesSubject = { dating: Dating; referenceDate: CalendarDate; patient?: Patient };

const { text, textSecondary, primary, outline, surfaceVariant } = COLORS.light;

const STYLE_SHEET = `
  @page { margin: 14mm; }
  body { margin: 0; padding: 16px; color: ${text}; font: 13px/1.4 -apple-system, Roboto, sans-serif; }
  h1, strong { font-family: Georgia, serif; }
  h1 { margin: 0; font-size: 28px; }
  h2 { margin: 4px 0 0; font-size: 16px; overflow-wrap: anywhere; }
  th, small { color: ${textSecondary}; font-size: 10px; letter-spacing: 0.08em; text-transform: uppercase; }
  header { padding-bottom: 10px; border-bottom: 3px solid ${primary}; }
  section { display: flex; gap: 48px; margin: 16px 0 0; }
  strong { display: block; font-size: 24px; }
  p { color: ${textSecondary}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px; border-bottom: 1px solid ${outline}; text-align: left; }
  .current { background: ${surfaceVariant}; font-weight: bold; }
`;

function escapeHtml(value: string): string {
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The only way that text enters the page, so that every value is escaped. */
function buildElement(tag: string, content: string): string {
  return `<${tag}>${escapeHtml(content)}</${tag}>`;
}

function buildRow(keyDate: KeyDate, { t, formatDate, formatGaRange }: I18n): string {
  const { id, status, startGaDays, endGaDays, startDate, endDate } = keyDate;
  const cells = [
    t.keyDates.names[id],
    formatGaRange(startGaDays, endGaDays),
    endDate ? `${formatDate(startDate)} – ${formatDate(endDate)}` : formatDate(startDate),
    status === 'upcoming' ? '' : t.keyDates.statuses[status],
  ];
  return `<tr class="${status}">${cells.map((cell) => buildElement('td', cell)).join('')}</tr>`;
}

/** One self-contained page: it loads no font, image or script. */
export function buildKeyDatesHtml(subject: KeyDatesSubject, i18n: I18n): string {
  const { dating, referenceDate, patient } = subject;
  const { t, language, dateFormat, formatDate, formatGa, formatDating } = i18n;
  const datesTitle = `${t.keyDates.columns.dates} (${t.calendar.formats[dateFormat]})`;
  const columnTitles = [t.keyDates.columns.item, t.ga.title, datesTitle, ''];
  const rows = listKeyDates(dating, referenceDate).map((keyDate) => buildRow(keyDate, i18n));
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${buildElement('title', t.keyDates.title)}
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header>
    ${buildElement('small', t.common.appName)}
    ${buildElement('h1', t.keyDates.title)}
    ${patient ? buildElement('h2', joinDetails(patient.fullName, patient.recordNumber)) : ''}
  </header>
  <section>
    <div>
      ${buildElement('small', t.keyDates.names.dueDate)}
      ${buildElement('strong', formatDate(calculateDueDate(dating)))}
    </div>
    <div>
      ${buildElement('small', joinDetails(t.ga.title, formatDate(referenceDate)))}
      ${buildElement('strong', formatGa(calculateGaDays(dating, referenceDate)))}
    </div>
  </section>
  ${buildElement('p', formatDating(dating))}
  <table>
    <tr>${columnTitles.map((title) => buildElement('th', title)).join('')}</tr>
    ${rows.join('\n    ')}
  </table>
  ${buildElement('p', t.keyDates.protocolNote)}
</body>
</html>`;
}
