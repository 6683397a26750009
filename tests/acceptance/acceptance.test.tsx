import {
  createClinic,
  createClosedPregnancy,
  createPatient,
  createPregnancy,
  createRecords,
  readFixture,
} from '../support/records';
import { listOutline, PRO, renderApp, screen, selectFile } from '../support/renderApp';

test('1: an LMP of 2024-10-01 gives 21w 5d and EDD 2025-07-08 on 2025-03-02', async () => {
  const { user } = await renderApp('/calculator', { now: '2025-05-20T16:00:00Z' });
  await user.paste('Reference date', '02/03/2025');
  await user.type('Last period', '01102024');

  expect(screen.getByText('21w 5d')).toBeOnTheScreen();
  expect(screen.getByText('08/07/2025')).toBeOnTheScreen();
});

test('2: a scan of 2025-02-02 at 12w 0d gives 16w 0d and EDD 2025-08-17', async () => {
  const { user } = await renderApp('/calculator');
  await user.choose('Ultrasound');
  await user.type('Scan date', '02022025');
  await user.type('Weeks', '12');
  await user.type('Days', '0');

  expect(screen.getByText('16w 0d')).toBeOnTheScreen();
  expect(screen.getByText('17/08/2025')).toBeOnTheScreen();
});

test('3: an LMP of tomorrow shows an error and no result', async () => {
  const { user } = await renderApp('/calculator');
  await user.type('Last period', '03032025');

  expect(screen.getByText('This date cannot be in the future.')).toBeOnTheScreen();
  expect(screen.queryByText(/^\d+w \dd$/)).toBeNull();
});

test('4: a fresh install shows the empty state, and then the first patient', async () => {
  const { user } = await renderApp('/', { settings: null });
  await user.press('I understand');
  expect(screen.getByText('No patients yet')).toBeOnTheScreen();

  await user.events.press(screen.getAllByRole('button', { name: 'Add patient' })[1]);
  await user.type('Full name', 'Test A');
  await user.press('Save');

  expect(listOutline()).toEqual(['Patients', 'No active pregnancy', 'Test A']);
});

test('5: a patient at 38w is under Term, above one at 30w under Third trimester', async () => {
  const records = {
    patients: [createPatient({ fullName: 'Ana' }), createPatient({ id: 'p2', fullName: 'Zoe' })],
    pregnancies: [
      createPregnancy({ lmpDate: '2024-08-04' }),
      createPregnancy({ id: 'g2', patientId: 'p2', lmpDate: '2024-06-09' }),
    ],
  };
  await renderApp('/patients', { records });

  expect(listOutline()).toEqual([
    'Patients',
    'Term',
    'Zoe · 38 weeks and 0 days · EDD 16/03/2025 · Early term',
    'Third trimester',
    'Ana · 30 weeks and 0 days · EDD 11/05/2025',
  ]);
});

test('6: with 10 patients on the free tier, "+" opens the Paywall and adds nobody', async () => {
  const { user, phone } = await renderApp('/patients', { records: createClinic(10) });
  await user.press('Add patient');

  expect(screen.getByText('You have reached 10 patients on the free plan.')).toBeOnTheScreen();
  expect((await phone.readRecords()).patients).toHaveLength(10);
});

test('7: a caesarean today moves the pregnancy to history and enables a new one', async () => {
  const records = createRecords(createPregnancy({ lmpDate: '2024-05-26' }));
  const { user } = await renderApp('/patients', { records, entitlement: PRO });
  await user.press(/Ana Ruiz/);
  expect(screen.getByRole('button', { name: 'New pregnancy' })).toBeDisabled();

  await user.press('Record outcome');
  await user.choose('Caesarean section');
  await user.press('Save and close pregnancy');
  expect(screen.getByText('02/03/2025 · at 40w 0d')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New pregnancy' })).toBeEnabled();

  await user.press('Back');
  expect(listOutline()).toEqual(['Patients', 'No active pregnancy', 'Ana Ruiz']);
});

test('8: export, delete all data and Replace restore every record', async () => {
  const records = createClinic(3);
  const { user, phone } = await renderApp('/settings', { records, entitlement: PRO });
  await user.press('Backup');
  await user.press('Export backup');
  await user.press('Back');
  await user.press('Delete all data');
  await user.press('Delete');
  expect(await phone.readRecords()).toEqual({ patients: [], pregnancies: [] });

  selectFile(phone, phone.sharedFile.bytes);
  await user.press('Backup');
  await user.press('Import backup');
  await user.choose(/^Replace/);
  await user.press('Replace');
  await user.press('Replace');

  expect(await phone.readRecords()).toEqual(records);
});

test('9: a file with formatVersion 2 is refused and the data is unchanged', async () => {
  const records = createClinic(3);
  const { user, phone } = await renderApp('/backup', { records, entitlement: PRO });
  selectFile(phone, readFixture('backups/invalid-format-version.json'));
  await user.press('Import backup');

  expect(screen.getByText('Unrecognised backup file')).toBeOnTheScreen();
  expect(await phone.readRecords()).toEqual(records);
});

test('10: switching from Spanish to English changes the labels and not the data', async () => {
  const records = createRecords(createPregnancy());
  const { user, phone } = await renderApp('/patients', { records, settings: { language: 'es' } });
  expect(screen.getByText('21s 5d')).toBeOnTheScreen();

  await user.openTab('Ajustes');
  await user.choose('English');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

  await user.openTab('Patients');
  expect(screen.getByText('21w 5d')).toBeOnTheScreen();
  expect(await phone.readRecords()).toEqual(records);
});

test('11: a cached Pro entitlement allows an export in airplane mode', async () => {
  const { user, phone } = await renderApp('/settings', {
    records: createClinic(1),
    entitlement: PRO,
    isOffline: true,
    billingMode: 'unreachable',
  });
  await user.press('Backup');
  await user.press('Export backup');

  expect(phone.sharedFile.fileName).toBe('gestara-backup-2025-03-02.json');
});

test('12: deleting a patient removes both of her pregnancies', async () => {
  const records = createRecords(createPregnancy(), createClosedPregnancy());
  const { user, phone } = await renderApp('/patients', { records });
  await user.press(/Ana Ruiz/);
  await user.press('Edit patient');
  await user.press('Delete patient');
  await user.press('Delete');

  expect(screen.getByText('No patients yet')).toBeOnTheScreen();
  expect(await phone.readRecords()).toEqual({ patients: [], pregnancies: [] });
});
