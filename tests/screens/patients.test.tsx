import { fireEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createClinic, createPatient, createPregnancy, createRecords } from '../support/records';
import {
  advanceTime,
  createPhone,
  launchApp,
  listOutline,
  PRO,
  renderApp,
  screen,
} from '../support/renderApp';

async function runRowAction(actionName) {
  const row = screen.getByRole('button', { name: /Ana Ruiz/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('the list', () => {
  test('a patient moves to Term when the app resumes on the next day', async () => {
    const records = createRecords(createPregnancy({ lmpDate: '2024-06-20' }));
    const app = await renderApp('/patients', { records, now: '2025-03-05T16:00:00Z' });
    expect(screen.getByText('36w 6d')).toBeOnTheScreen();

    jest.setSystemTime(new Date('2025-03-06T16:00:00Z'));
    await app.setAppState('active');
    expect(listOutline()).toEqual([
      'Patients',
      'Term',
      'Ana Ruiz · 37 weeks and 0 days · EDD 27/03/2025 · Early term',
    ]);
  });

  test('a patient over 44 weeks stays under Post-term with her stored due date', async () => {
    const records = createRecords(createPregnancy({ lmpDate: '2024-04-29' }));
    await renderApp('/patients', { records, now: '2025-03-07T16:00:00Z' });
    expect(listOutline()).toEqual([
      'Patients',
      'Post-term',
      'Ana Ruiz · 44 weeks and 4 days · EDD 03/02/2025 · Review pregnancy status',
    ]);
  });

  test('"nunez maria" finds María José Núñez', async () => {
    const patients = [createPatient(), createPatient({ id: 'p2', fullName: 'María José Núñez' })];
    const { user } = await renderApp('/patients', { records: { patients, pregnancies: [] } });
    await user.type('Search name or record number', 'nunez maria');
    expect(listOutline()).toEqual(['Patients', 'No active pregnancy', 'María José Núñez']);
  });

  test('a search with no match offers to show everyone', async () => {
    const { user } = await renderApp('/patients', { records: createRecords() });
    await user.type('Search name or record number', 'zz');
    await user.press('Show all patients');
    expect(screen.getByRole('button', { name: 'Ana Ruiz' })).toBeOnTheScreen();
  });

  test('the "Past due date" filter hides the other patients', async () => {
    const records = createClinic(2);
    records.pregnancies[1] = createPregnancy({ id: 'g2', patientId: 'p2', lmpDate: '2024-05-19' });
    const { user } = await renderApp('/patients', { records });
    await user.choose('Past due date · 1');
    expect(listOutline()).toEqual([
      'Patients',
      'Term',
      'Patient 2 · 41 weeks and 0 days · EDD 23/02/2025 · Late term',
    ]);
  });

  test('opening a patient from a search closes the keyboard', async () => {
    const { user } = await renderApp('/patients', { records: createRecords() });
    await user.type('Search name or record number', 'ana', { skipBlur: true });
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await user.press('Ana Ruiz');
    expect(dismiss).toHaveBeenCalled();
  });

  test('a free user sees the counter', async () => {
    await renderApp('/patients', { records: createClinic(3) });
    expect(screen.getByText('3/10')).toBeOnTheScreen();
  });

  test('a Pro user sees no counter', async () => {
    await renderApp('/patients', { records: createClinic(3), entitlement: PRO });
    expect(screen.queryByText('3/10')).toBeNull();
  });

  test("a row's edit action opens the form", async () => {
    await renderApp('/patients', { records: createRecords() });
    await runRowAction('edit');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
  });

  test("a row's delete action asks first, and Cancel keeps the patient", async () => {
    const { user, phone } = await renderApp('/patients', { records: createRecords() });
    await runRowAction('delete');
    await user.press('Cancel');
    expect(await phone.readRecords()).toEqual(createRecords());
  });

  test.each(['a%20b', '../a?b#c', 'a+b &c=ñ'])(
    'a patient with the imported id "%s" opens',
    async (id) => {
      const { user } = await renderApp('/patients', {
        records: { patients: [createPatient({ id })], pregnancies: [] },
      });
      await user.press('Ana Ruiz');
      expect(screen.getByRole('heading', { name: 'Ana Ruiz' })).toBeOnTheScreen();
    },
  );
});

describe('the patient form', () => {
  async function renderFormWithName(fullName, phoneOptions) {
    const app = await renderApp('/patient/new', phoneOptions);
    await app.user.type('Full name', fullName);
    return app;
  }

  test('a booking with a dating is one form and one Save', async () => {
    const { user } = await renderFormWithName('Eva Gil');
    await user.type('Record number', '007');
    await user.type('Last period', '0110');
    await user.press('Save');
    await user.openTab('Patients');
    expect(listOutline()).toContain('Eva Gil · 007 · 21 weeks and 5 days · EDD 08/07/2025');
  });

  test('a blank name is an error beside the field', async () => {
    const { user } = await renderFormWithName('  ');
    await user.press('Save');
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('a half-typed dating blocks the save and is not dropped', async () => {
    const { user, phone } = await renderFormWithName('Eva Gil');
    await user.type('Last period', '01102', { skipBlur: true });
    await user.press('Save');
    expect(screen.getByText('This date is incomplete.')).toBeOnTheScreen();
    expect((await phone.readRecords()).patients).toEqual([]);
  });

  test.each([
    ['01031990', '1990-03-01'],
    ['200568', '1968-05-20'],
  ])('the birth date %s is stored as %s, even while focused', async (digits, birthDate) => {
    const { user, phone } = await renderFormWithName('Eva Gil');
    await user.type('Date of birth', digits, { skipBlur: true });
    await user.press('Save');
    expect((await phone.readRecords()).patients).toMatchObject([{ birthDate }]);
  });

  test('a birth date needs its year', async () => {
    const { user } = await renderApp('/patient/new');
    await user.type('Date of birth', '0103');
    expect(screen.getByText('Add the year.')).toBeOnTheScreen();
  });

  test('an equal name offers to open that patient', async () => {
    const { user } = await renderFormWithName('ana ruiz', { records: createRecords() });
    await user.press('Open that patient');
    expect(screen.getByRole('heading', { name: 'Ana Ruiz' })).toBeOnTheScreen();
  });

  test('an equal name does not block the save', async () => {
    const { user, phone } = await renderFormWithName('Ana Ruiz', { records: createRecords() });
    await user.press('Save');
    expect((await phone.readRecords()).patients).toHaveLength(2);
  });

  test('a double tap on Save creates one record', async () => {
    const { phone } = await renderFormWithName('Eva Gil');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect((await phone.readRecords()).patients).toHaveLength(1);
  });

  test('closing with unsaved edits asks first, and can keep them', async () => {
    const { user } = await renderFormWithName('Eva Gil');
    await user.press('Close');
    await user.press('Keep editing');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Eva Gil');
  });

  test('Discard leaves the form', async () => {
    const { user } = await renderFormWithName('Eva Gil');
    await user.press('Close');
    await user.press('Discard');
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  test('a failed save says so, and keeps the form and its text', async () => {
    const fault = { kind: 'diskFull', stepIndex: 0 };
    const { user } = await launchApp(await createPhone(), '/patient/new', { fault });
    await user.type('Full name', 'Eva Gil');
    await user.press('Save');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();

    await user.press('Cancel');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Eva Gil');
  });

  test('"Try again" saves after a passing write error', async () => {
    const { user, phone, services } = await renderFormWithName('Eva Gil');
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full.'));
    await user.press('Save');
    await user.press('Try again');
    expect((await phone.readRecords()).patients).toMatchObject([{ fullName: 'Eva Gil' }]);
  });
});
