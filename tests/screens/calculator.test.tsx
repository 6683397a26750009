import { Keyboard, Platform } from 'react-native';
import { createPregnancy, createRecords } from '../support/records';
import { advanceTime, emitKeyboardEvent, renderApp, screen } from '../support/renderApp';

const GA_PATTERN = /^\d+w \dd$/;

async function renderResult(digits, phoneOptions) {
  const app = await renderApp('/calculator', phoneOptions);
  await app.user.type('Last period', digits);
  return app;
}

async function enterScan(user, digits, weeks, days) {
  await user.choose('Ultrasound');
  await user.type('Scan date', digits);
  await user.type('Weeks', weeks);
  await user.type('Days', days);
}

describe('typing a date', () => {
  test('four digits give the result while the field is still focused', async () => {
    const { user } = await renderApp('/calculator');
    await user.type('Last period', '0110', { skipBlur: true });
    expect(screen.getByRole('heading', { name: '21 weeks and 5 days' })).toBeOnTheScreen();
  });

  test('a fifth digit clears the result without an error', async () => {
    const { user } = await renderApp('/calculator');
    await user.type('Last period', '01102', { skipBlur: true });
    expect(screen.getByText('Enter the last period')).toBeOnTheScreen();
  });

  test('the field echoes the weekday and the month', async () => {
    await renderResult('0110');
    expect(screen.getByText('Tue 1 Oct 2024')).toBeOnTheScreen();
  });

  test.each([
    ['dmy', '10/11/2025'],
    ['mdy', '12/07/2025'],
  ])('03/02/2025 under %s is due on %s', async (dateFormat, expectedDate) => {
    await renderResult('03022025', { settings: { dateFormat } });
    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test('a change of date format rewrites the field', async () => {
    const { user } = await renderResult('0110');
    await user.openTab('Settings');
    await user.choose('mm/dd/yyyy');
    await user.openTab('Calculator');
    expect(screen.getByLabelText('Last period')).toHaveDisplayValue('10/01/2024');
  });

  test('an LMP is not reused as the scan date', async () => {
    const { user } = await renderResult('0110');
    await user.choose('Ultrasound');
    expect(screen.getByLabelText('Scan date')).toHaveDisplayValue('');
  });
});

describe('the native calendar', () => {
  test('fills the field with the picked date', async () => {
    const { user } = await renderApp('/calculator', { pickedDate: '2025-01-15' });
    await user.press('Last period: open calendar');
    if (Platform.OS === 'ios') {
      await user.press('Day');
      await user.press('Done');
    }
    expect(screen.getByText('22/10/2025')).toBeOnTheScreen();
  });

  test('leaves the field empty when it is cancelled', async () => {
    const { user } = await renderApp('/calculator');
    await user.press('Last period: open calendar');
    if (Platform.OS === 'ios') await user.press('Cancel');
    expect(screen.getByLabelText('Last period')).toHaveDisplayValue('');
  });
});

test.each([
  ['02032025', '0w 0d'],
  ['01102024', '128 days'],
  ['26052024', 'Due today'],
  ['23052024', '3 days past due date'],
  ['16062024', 'Early term'],
  ['16062024', 'Third trimester'],
  ['27042024', 'Review pregnancy status'],
  ['25042024', 'Date out of obstetric range'],
  ['30022025', 'This date does not exist.'],
])('an LMP of %s shows "%s"', async (digits, expectedText) => {
  await renderResult(digits);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a scan with a wrong year is out of range', async () => {
  const { user } = await renderApp('/calculator', { now: '2025-03-04T16:00:00Z' });
  await enterScan(user, '04032024', '20', '0');
  expect(screen.getByText('Date out of obstetric range')).toBeOnTheScreen();
});

describe('the reference date', () => {
  test('before the LMP gives an error and no result', async () => {
    const { user } = await renderResult('06012025');
    await user.type('Reference date', '03012025');
    expect(screen.getByText('This date is before the pregnancy began.')).toBeOnTheScreen();
    expect(screen.queryByText(GA_PATTERN)).toBeNull();
  });

  test('is marked on the result when it is not today', async () => {
    const { user } = await renderResult('0110');
    await user.type('Reference date', '1506');
    expect(screen.getByText('Not today: on 15/06/2025')).toBeOnTheScreen();
  });

  test('returns to today with one tap', async () => {
    const { user } = await renderResult('0110');
    await user.type('Reference date', '1506');
    await user.press('Back to today');
    expect(screen.getByText('21w 5d')).toBeOnTheScreen();
  });

  test('moves on at midnight', async () => {
    await renderResult('0110', { now: '2025-03-02T23:58:00-06:00' });
    await advanceTime(120_000);
    expect(screen.getByText('21w 6d')).toBeOnTheScreen();
  });
});

describe('other methods', () => {
  test('a day-5 transfer on 2025-01-20 is 8w 6d on 2025-03-04, due on 2025-10-08', async () => {
    const { user } = await renderApp('/calculator', { now: '2025-03-04T16:00:00Z' });
    await user.choose('IVF');
    await user.type('Transfer date', '2001');
    expect(screen.getByText('8w 6d')).toBeOnTheScreen();
    expect(screen.getByText('08/10/2025')).toBeOnTheScreen();
  });

  test('a known due date of 13 April gives 34w 0d', async () => {
    const { user } = await renderApp('/calculator');
    await user.choose('Due date');
    await user.type('Known due date', '1304');
    expect(screen.getByText('34w 0d')).toBeOnTheScreen();
  });

  test.each([
    ['Robinson', '45,0', '11w 2d at the scan'],
    ['INTERGROWTH-21st', '45', '11w 1d at the scan'],
    ['Robinson', '90', 'Enter a CRL from 5 to 84 mm.'],
  ])('%s with a CRL of %s shows "%s"', async (formula, crlText, expectedText) => {
    const { user } = await renderApp('/calculator');
    await user.choose('Ultrasound');
    await user.press('Use CRL');
    await user.choose(formula);
    await user.type('CRL (mm)', crlText);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a scan compared with the LMP', () => {
  async function renderComparison() {
    const app = await renderApp('/calculator', { now: '2025-03-04T16:00:00Z' });
    await enterScan(app.user, '0403', '10', '5');
    await app.user.press('Compare with the LMP');
    await app.user.type('Last period, to compare', '1012');
    return app;
  }

  test('shows both due dates, the difference and the threshold', async () => {
    await renderComparison();
    expect(screen.getByText('9 days from the LMP')).toBeOnTheScreen();
    expect(screen.getByText(/more than 7 days/)).toBeOnTheScreen();
    expect(screen.getByText('EDD 16/09/2025')).toBeOnTheScreen();
    expect(screen.getByText('EDD 25/09/2025 · Supported by ACOG 700')).toBeOnTheScreen();
  });

  test('is not saved until a due date is chosen', async () => {
    const { user, getPathname } = await renderComparison();
    await user.press('Save to patient');
    expect(screen.getByText('Choose which due date to keep.')).toBeOnTheScreen();
    expect(getPathname()).toBe('/calculator');
  });

  test('shows the result by LMP when the LMP is kept', async () => {
    const { user } = await renderComparison();
    await user.choose(/Keep the LMP/);
    expect(screen.getByText('12w 0d')).toBeOnTheScreen();
  });
});

describe('Save to patient', () => {
  test('a calculation alone stores nothing', async () => {
    const { phone } = await renderResult('0110');
    expect(phone.device.readDisk()).not.toContain('2024-10-01');
  });

  test('creates a new patient with the dating prefilled', async () => {
    const { user, phone } = await renderResult('0110');
    await user.press('Save to patient');
    await user.type('Full name', 'Eva Gil');
    await user.press('Save');
    expect((await phone.readRecords()).pregnancies).toMatchObject([{ eddDate: '2025-07-08' }]);
  });

  test('starts a pregnancy for a patient found by search', async () => {
    const { user, phone } = await renderResult('0110', { records: createRecords() });
    await user.press('Save to patient');
    await user.type('Search name or record number', 'ruiz');
    await user.press('Ana Ruiz');
    expect((await phone.readRecords()).pregnancies).toMatchObject([
      { patientId: 'p1', eddDate: '2025-07-08' },
    ]);
  });

  test('clears the calculator afterwards', async () => {
    const { user } = await renderResult('0110', { records: createRecords() });
    await user.press('Save to patient');
    await user.press('Ana Ruiz');
    await user.press('Back');
    expect(screen.getByLabelText('Last period')).toHaveDisplayValue('');
  });

  test('shows the old and the new due date before it changes an active pregnancy', async () => {
    const records = createRecords(createPregnancy());
    const { user, phone } = await renderResult('0810', { records });
    await user.press('Save to patient');
    await user.press(/Ana Ruiz/);
    expect(screen.getByText('08/07/2025')).toBeOnTheScreen();
    expect(screen.getByText('15/07/2025')).toBeOnTheScreen();
    expect(await phone.readRecords()).toEqual(records);
  });

  test("keeps the active pregnancy's notes", async () => {
    const records = createRecords(createPregnancy({ notes: 'Twins.' }));
    const { user, phone } = await renderResult('0810', { records });
    await user.press('Save to patient');
    await user.press(/Ana Ruiz/);
    await user.press('Change dating');
    expect((await phone.readRecords()).pregnancies).toMatchObject([
      { eddDate: '2025-07-15', notes: 'Twins.' },
    ]);
  });

  test('validates against today, not against the reference date', async () => {
    const { user } = await renderResult('01012020');
    await user.type('Reference date', '01062020');
    await user.press('Save to patient');
    expect(screen.getByText('Date out of obstetric range')).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  test('the result stays in view above it', async () => {
    await renderResult('0110');
    await emitKeyboardEvent('Show');
    expect(screen.getByText('21w 5d · EDD 08/07/2025')).toBeOnTheScreen();
  });

  test('Done closes it', async () => {
    const { user } = await renderApp('/calculator');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await emitKeyboardEvent('Show');
    await user.press('Done');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
