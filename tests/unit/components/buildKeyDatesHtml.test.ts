import { buildKeyDatesHtml } from '@/components/keyDates/buildKeyDatesHtml';
import { createI18n } from '@/i18n/i18n';
import { createPatient, TODAY } from '../../support/records';

const SUBJECT = { dating: { method: 'lmp', lmpDate: '2024-10-01' }, referenceDate: TODAY };

test.each(['fullName', 'recordNumber'])('markup in the %s stays text', (field) => {
  const patient = createPatient({ [field]: '<img src=x>' });
  const html = buildKeyDatesHtml({ ...SUBJECT, patient }, createI18n('en', 'dmy'));
  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test("the page uses the app's language and date format", () => {
  expect(buildKeyDatesHtml(SUBJECT, createI18n('es', 'mdy'))).toContain(
    '<td>Eco morfológica</td><td>18s 0d – 22s 0d</td><td>02/04/2025 – 03/04/2025</td><td>Ahora</td>',
  );
});
