import { createClosedPregnancy, createPregnancy, createRecords } from '../support/records';
import { LAPSED, PRO, renderApp, screen } from '../support/renderApp';

const OVERDUE_PREGNANCY = createPregnancy({ lmpDate: '2024-04-29', notes: 'Moved away.' });
const OVERDUE_NOW = '2025-03-07T16:00:00Z';

function renderDetail(pregnancies, phoneOptions = {}) {
  return renderApp('/patient/detail?patientId=p1', {
    records: createRecords(...pregnancies),
    entitlement: PRO,
    ...phoneOptions,
  });
}

async function readPregnancies(phone) {
  return (await phone.readRecords()).pregnancies;
}

describe('the active pregnancy', () => {
  test('a new one previews its GA before it is saved', async () => {
    const { user } = await renderDetail([]);
    await user.press('New pregnancy');
    await user.type('Last period', '0110');
    expect(screen.getByText('21w 5d')).toBeOnTheScreen();
  });

  test('an embryo transfer is shown as such, never as an LMP', async () => {
    const { user } = await renderDetail([]);
    await user.press('New pregnancy');
    await user.choose('IVF');
    await user.choose('Day 3');
    await user.type('Transfer date', '2001');
    await user.press('Save');
    expect(screen.getByText('By day-3 embryo transfer 20/01/2025')).toBeOnTheScreen();
  });

  test('an embryo transfer is not offered a comparison with a scan', async () => {
    const datingOrigin = { method: 'embryoTransfer', transferDate: '2025-01-20', embryoAgeDays: 5 };
    await renderDetail([createPregnancy({ lmpDate: '2025-01-01', datingOrigin })]);
    expect(screen.queryByRole('button', { name: 'Compare with a scan' })).toBeNull();
  });

  test('its notes save after 310 days', async () => {
    const { user, phone } = await renderDetail([OVERDUE_PREGNANCY], { now: OVERDUE_NOW });
    await user.press('Edit dating');
    await user.type('Notes', 'Called.');
    await user.press('Save');
    expect(await readPregnancies(phone)).toMatchObject([
      { notes: 'Called.', eddDate: '2025-02-03' },
    ]);
  });

  test('a later scan warns before it replaces a first-trimester scan', async () => {
    const { user } = await renderDetail([
      createPregnancy({ usScanDate: '2024-12-24', usGaDaysAtScan: 84 }),
    ]);
    await user.press('Edit dating');
    await user.type('Scan date', '0103');
    await user.type('Weeks', '20');
    await user.press('Save');
    expect(screen.getByText(/would replace a first-trimester scan/)).toBeOnTheScreen();
  });

  test('deleting it keeps the patient', async () => {
    const { user, phone } = await renderDetail([createPregnancy()]);
    await user.press('Edit dating');
    await user.press('Delete pregnancy');
    await user.press('Delete');
    expect(await phone.readRecords()).toEqual(createRecords());
  });
});

describe('Compare with a scan', () => {
  const pregnancy = createPregnancy({ lmpDate: '2024-12-10' });

  async function renderComparison() {
    const app = await renderDetail([pregnancy], { now: '2025-03-04T16:00:00Z' });
    await app.user.press('Compare with a scan');
    await app.user.type('Scan date', '0403');
    await app.user.type('Weeks', '10');
    await app.user.type('Days', '5');
    return app;
  }

  test('using the scan shows the previous due date and when it changed', async () => {
    const { user } = await renderComparison();
    await user.choose(/Use the scan/);
    await user.press('Save');
    expect(screen.getByText('25/09/2025')).toBeOnTheScreen();
    expect(
      screen.getByText('Previous due date 16/09/2025 · changed on 04/03/2025'),
    ).toBeOnTheScreen();
  });

  test('keeping the LMP changes nothing', async () => {
    const { user, phone } = await renderComparison();
    await user.choose(/Keep the LMP/);
    await user.press('Done');
    expect(await readPregnancies(phone)).toEqual([pregnancy]);
  });

  test('saving without a choice asks for one', async () => {
    const { user } = await renderComparison();
    await user.press('Save');
    expect(screen.getByText('Choose one option.')).toBeOnTheScreen();
  });
});

describe('Record outcome', () => {
  async function renderOverdueForm() {
    const app = await renderDetail([OVERDUE_PREGNANCY], { now: OVERDUE_NOW });
    await app.user.press('Record outcome');
    return app;
  }

  test('after 42 weeks the date starts empty', async () => {
    await renderOverdueForm();
    expect(screen.getByLabelText('Outcome date')).toHaveDisplayValue('');
  });

  test("the pregnancy's notes are prefilled", async () => {
    await renderOverdueForm();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Moved away.');
  });

  test('a late entry shows the GA on the day of the birth', async () => {
    const { user } = await renderOverdueForm();
    await user.type('Outcome date', '1402');
    expect(screen.getByText('41w 4d')).toBeOnTheScreen();
  });

  test('an outcome above 44 weeks asks first', async () => {
    const { user } = await renderOverdueForm();
    await user.choose('Vaginal delivery');
    await user.type('Outcome date', '0703');
    await user.press('Save and close pregnancy');
    expect(
      screen.getByText('It gives 44w 4d at the outcome, which is over 44 weeks.'),
    ).toBeOnTheScreen();
  });

  test('no outcome type is preselected', async () => {
    const { user } = await renderDetail([createPregnancy()]);
    await user.press('Record outcome');
    await user.press('Save and close pregnancy');
    expect(screen.getByText('Choose one option.')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('Reopen asks first and then makes the pregnancy active', async () => {
    const { user, phone } = await renderDetail([createClosedPregnancy()]);
    await user.press('Caesarean section');
    await user.press('Reopen');
    await user.press('Reopen');
    expect(await readPregnancies(phone)).toMatchObject([{ status: 'active' }]);
  });

  test('Reopen is disabled while another pregnancy is active', async () => {
    const { user } = await renderDetail([createClosedPregnancy(), createPregnancy()]);
    await user.press('Caesarean section');
    expect(screen.getByRole('button', { name: 'Reopen' })).toBeDisabled();
  });

  test('a lapsed user can edit a closed pregnancy', async () => {
    const { user } = await renderDetail([createClosedPregnancy()], { entitlement: LAPSED });
    await user.press('Caesarean section');
    await user.press('Edit pregnancy');
    await user.type('Outcome date', '20042022');
    await user.press('Save');
    expect(screen.getByText('20/04/2022 · at 39w 2d')).toBeOnTheScreen();
  });

  test('a closed pregnancy with no outcome saves its notes without inventing one', async () => {
    const { user, phone } = await renderDetail([createPregnancy({ status: 'closed' })]);
    await user.press('Outcome not recorded');
    await user.press('Edit pregnancy');
    await user.type('Notes', 'Transferred.');
    await user.press('Save');
    const [{ notes, outcomeType, outcomeDate }] = await readPregnancies(phone);
    expect({ notes, outcomeType, outcomeDate }).toEqual({ notes: 'Transferred.' });
  });

  test('a closed pregnancy is deleted from its menu', async () => {
    const { user, phone } = await renderDetail([createClosedPregnancy(), createPregnancy()]);
    await user.press('Caesarean section');
    await user.press('Delete pregnancy');
    await user.press('Delete');
    expect(await readPregnancies(phone)).toEqual([createPregnancy()]);
  });

  test('a past pregnancy is added while another is active', async () => {
    const { user } = await renderDetail([createPregnancy()]);
    await user.press('Add past pregnancy');
    await user.choose('Vaginal delivery');
    await user.type('Outcome date', '19042022');
    await user.type('Weeks', '39');
    await user.type('Days', '1');
    await user.press('Save');
    expect(screen.getByText('19/04/2022 · at 39w 1d')).toBeOnTheScreen();
  });
});
