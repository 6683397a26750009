import {
  createClinic,
  createPregnancy,
  createRecords,
  encodeBackup,
  encodeText,
  LATER,
  readFixture,
} from '../support/records';
import { advanceTime, PRO, renderApp, screen, selectFile } from '../support/renderApp';

const REMINDER = /changes from more than 30 days ago/;

async function startImport(records, bytes) {
  const app = await renderApp('/backup', { records, entitlement: PRO });
  selectFile(app.phone, bytes);
  await app.user.press('Import backup');
  return app;
}

describe('export', () => {
  test('shows the date of the last export', async () => {
    const { user } = await renderApp('/backup', { records: createClinic(1), entitlement: PRO });
    await user.press('Export backup');
    expect(screen.getByText('Last export 02/03/2025')).toBeOnTheScreen();
  });

  test('does not count an export that failed', async () => {
    const { user, services } = await renderApp('/backup', {
      records: createClinic(1),
      entitlement: PRO,
    });
    services.fileExchange.shareJsonFile = () => Promise.reject(new Error('Disk is full.'));
    await user.press('Export backup');
    await user.press('Close');
    expect(screen.getByText('No export yet')).toBeOnTheScreen();
  });
});

describe('the export reminder', () => {
  async function renderDaysAfterChange(dayCount) {
    const app = await renderApp('/patient/new', { entitlement: PRO });
    await app.user.type('Full name', 'Eva Gil');
    await app.user.press('Save');
    jest.setSystemTime(Date.now() + dayCount * 86_400_000);
    return app.restart('/patients');
  }

  test('is absent 29 days after a change', async () => {
    await renderDaysAfterChange(29);
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('shows 30 days after a change', async () => {
    await renderDaysAfterChange(30);
    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    const { user } = await renderDaysAfterChange(30);
    await user.press('Dismiss');
    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('ends with an export', async () => {
    const { user } = await renderDaysAfterChange(30);
    await user.press('Export backup');
    await user.press('Export backup');
    await user.press('Back');
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

describe('import', () => {
  test('summarises a desktop file before it changes anything', async () => {
    const { phone } = await startImport(
      createClinic(1),
      readFixture('backups/desktop-windows.json'),
    );
    expect(screen.getByText('From the desktop app · exported 28/02/2025')).toBeOnTheScreen();
    expect(screen.getByText(/Adds 2 patients and 3 pregnancies/)).toBeOnTheScreen();
    expect(await phone.readRecords()).toEqual(createClinic(1));
  });

  test('Merge adds the records with recomputed due dates', async () => {
    const { user, phone } = await startImport(
      undefined,
      readFixture('backups/desktop-windows.json'),
    );
    await user.press('Merge');
    const dueDates = (await phone.readRecords()).pregnancies.map(({ eddDate }) => eddDate);
    expect(dueDates).toEqual(['2025-07-08', '2022-04-25', '2025-08-17']);
  });

  test('names a patient whose due date would change', async () => {
    const imported = createRecords(createPregnancy({ lmpDate: '2024-10-08', updatedAt: LATER }));
    await startImport(createRecords(createPregnancy()), encodeBackup(imported));
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.getByText('EDD 08/07/2025 → 15/07/2025')).toBeOnTheScreen();
  });

  test('refuses a PDF and keeps the patients', async () => {
    const { phone } = await startImport(createClinic(3), encodeText('%PDF-1.7'));
    expect(screen.getByText('Unrecognised backup file')).toBeOnTheScreen();
    expect(await phone.readRecords()).toEqual(createClinic(3));
  });

  test('a refusal names the cause and the record', async () => {
    await startImport(undefined, readFixture('backups/invalid-date.json'));
    expect(screen.getByText(/A date is impossible/)).toBeOnTheScreen();
    expect(screen.getByText('Pregnancy 1 · María José Núñez · lmpDate')).toBeOnTheScreen();
  });

  test("refuses text that is not UTF-8, with the phone's own decoder", async () => {
    await startImport(undefined, new Uint8Array(Buffer.from('{"a":"Núñez"}', 'latin1')));
    expect(screen.getByText('The file is not UTF-8 text.')).toBeOnTheScreen();
  });

  test('refuses a file over 100 MB', async () => {
    const { user } = await renderApp('/backup', {
      entitlement: PRO,
      pickedFile: { status: 'tooLarge' },
    });
    await user.press('Import backup');
    expect(screen.getByText('The file is larger than 100 MB.')).toBeOnTheScreen();
  });

  test('shows progress while it checks a large file', async () => {
    const { user, phone } = await renderApp('/backup', { entitlement: PRO });
    selectFile(phone, encodeBackup(createClinic(3000)));
    await user.events.press(screen.getByRole('button', { name: 'Import backup' }));
    expect(screen.getByRole('progressbar', { name: 'Checking the file…' })).toBeOnTheScreen();
    await advanceTime(100);
  });
});

describe('Replace', () => {
  async function startReplace() {
    const app = await startImport(createClinic(3), encodeBackup(createClinic(1)));
    await app.user.choose(/^Replace/);
    await app.user.press('Replace');
    return app;
  }

  test('counts the records that would be lost', async () => {
    await startReplace();
    expect(screen.getByText(/newer on this phone: 2 patients and 2 pregnancies/)).toBeOnTheScreen();
  });

  test('offers to export the local records first', async () => {
    const { user, phone } = await startReplace();
    await user.press('Export first');
    expect(JSON.parse(Buffer.from(phone.sharedFile.bytes))).toMatchObject(createClinic(3));
  });

  test('takes the replaced patients out of the recovery copy at once', async () => {
    const { user, phone } = await startReplace();
    await user.press('Replace');
    expect([...phone.recoveryFiles.values()].map(JSON.parse)).toMatchObject([createClinic(1)]);
  });
});

describe('a merge that would give two active pregnancies', () => {
  const local = createPregnancy({ lmpDate: '2025-01-01', notes: 'Local notes.' });
  const imported = createPregnancy({ id: 'g2', lmpDate: '2025-01-08' });

  async function startConflict() {
    const file = { patients: createClinic(2).patients, pregnancies: [imported] };
    const app = await startImport(createRecords(local), encodeBackup(file));
    await app.user.press('Merge');
    return app;
  }

  test.each([
    [/EDD 08\/10\/2025 · On this phone/, local],
    [/EDD 15\/10\/2025 · In the file/, imported],
  ])('keeps the chosen one: %s', async (choice, expectedPregnancy) => {
    const { user, phone } = await startConflict();
    await user.choose(choice);
    await user.press('Continue');
    await user.press('Drop it');
    expect((await phone.readRecords()).pregnancies).toEqual([expectedPregnancy]);
  });

  test('shows the notes of the one to be dropped', async () => {
    const { user } = await startConflict();
    await user.choose(/In the file/);
    await user.press('Continue');
    expect(screen.getByText('Local notes.')).toBeOnTheScreen();
  });

  test('is aborted whole by Cancel', async () => {
    const { user, phone } = await startConflict();
    await user.press('Cancel');
    expect(await phone.readRecords()).toEqual(createRecords(local));
  });
});
