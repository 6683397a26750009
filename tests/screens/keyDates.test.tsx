import { createPatient, createPregnancy, createRecords } from '../support/records';
import { renderApp, screen } from '../support/renderApp';

const PATH = '/pregnancy/key-dates?pregnancyId=g1';
const records = createRecords(createPregnancy());

test('with a due date of 2025-04-13, 39w 0d falls on Sunday 2025-04-06', async () => {
  const { user } = await renderApp('/calculator');
  await user.choose('Due date');
  await user.type('Known due date', '1304');
  await user.press('Key dates');
  expect(screen.getByText('Sun 6 Apr 2025 · in 35 days')).toBeOnTheScreen();
});

test('typing a GA gives its date', async () => {
  const { user } = await renderApp(PATH, { records });
  await user.type('Weeks', '28');
  expect(screen.getByLabelText('Falls on')).toHaveDisplayValue('15/04/2025');
});

test('typing a date gives its GA', async () => {
  const { user } = await renderApp(PATH, { records });
  await user.type('Falls on', '1704');
  expect(screen.getByLabelText('Weeks')).toHaveDisplayValue('28');
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('2');
});

test("the patient's screen names the current window", async () => {
  await renderApp('/patient/detail?patientId=p1', { records });
  expect(screen.getByText('Now: Anatomy scan, until 04/03/2025')).toBeOnTheScreen();
});

test.each([
  ['Print', 'printHtml'],
  ['Save or share a PDF', 'sharePdf'],
])('"%s" sends the page to %s', async (label, method) => {
  const { user, services } = await renderApp(PATH, { records });
  await user.press('Print or save as PDF');
  await user.press(label);
  expect(services.printer[method]).toHaveBeenCalledWith(
    expect.stringContaining('<h2>Ana Ruiz</h2>'),
  );
});

test('a failure to print is reported', async () => {
  const { user, services } = await renderApp(PATH, { records });
  services.printer.printHtml.mockRejectedValue(new Error('No printer.'));
  await user.press('Print or save as PDF');
  await user.press('Print');
  expect(screen.getByText('The page could not be prepared.')).toBeOnTheScreen();
});

test('the chart note is one line with no name or record number', async () => {
  const { user, services } = await renderApp('/patient/detail?patientId=p1', {
    records: { ...records, patients: [createPatient({ recordNumber: 'HX-1' })] },
  });
  await user.press('Copy for a chart note');
  expect(services.copyText).toHaveBeenCalledWith(
    'GA 21w 5d on 02/03/2025. EDD 08/07/2025. By LMP 01/10/2024.',
  );
});

test('Methods and sources lists the redating thresholds', async () => {
  const { user } = await renderApp('/settings');
  await user.press('Methods and sources');
  expect(screen.getByText('9w 0d – 15w 6d')).toBeOnTheScreen();
  expect(screen.getByText('More than 7 days')).toBeOnTheScreen();
});
